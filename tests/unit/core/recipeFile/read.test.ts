import fc from 'fast-check';
import { FILE_LIMITS } from '@/core/recipeFile/format';
import { readRecipeFile } from '@/core/recipeFile/read';
import { fileOf, recipeFile } from '../../../support/memoryFiles';

async function read(file) {
  const entries = [];
  await readRecipeFile(file, some => entries.push(...some));
  return entries;
}

const sound = JSON.stringify(recipeFile([{ title: 'Crème' }, { title: 'Dal' }]));

test('only a title is required', async () => {
  expect(await read(fileOf(recipeFile([{ title: ' Dal ' }])))).toMatchObject([
    { title: 'Dal', id: null, rating: 0, ingredients: [], tags: [], photo: null },
  ]);
});

test('a byte-order mark, other line ends and another key order change nothing', async () => {
  const resaved = JSON.stringify(
    { extra: [{ recipes: [{}] }], recipes: JSON.parse(sound).recipes, version: 1, format: 'recipe-file' },
    null,
    2,
  );
  expect(await read(fileOf(`\uFEFF${resaved.replaceAll('\n', '\r\n')}`, 2))).toEqual(
    await read(fileOf(sound)),
  );
});

test('chunks may end anywhere', async () => {
  const awkward = fc.string({ unit: fc.constantFrom(...'"\\{}[]é🍋a\n') });
  await fc.assert(
    fc.asyncProperty(fc.array(awkward), fc.integer({ min: 1, max: 9 }), async (notes, size) => {
      const file = fileOf(recipeFile(notes.map(text => ({ title: 'T', notes: text }))), size);
      expect((await read(file)).map(entry => entry.notes)).toEqual(notes);
    }),
    { seed: 8 },
  );
});

test.each([
  ['an empty file', '', { kind: 'foreign' }],
  ['a web page', '<html><p>Soup</p>', { kind: 'foreign' }],
  ['another app’s recipes', { recipes: [{ name: 'Soup' }] }, { kind: 'foreign' }],
  ['deep nesting', '['.repeat(100_000), { kind: 'foreign' }],
  ['a later version', { ...recipeFile([{ name: 'Soup' }]), version: 2 }, { kind: 'version' }],
  ['a file cut short', sound.slice(0, -8), { kind: 'syntax' }],
  ['a missing comma', sound.replace('},{', '}{'), { kind: 'syntax' }],
  ['an item that is no recipe', recipeFile([{ title: 'Dal' }, 0]), { kind: 'syntax' }],
  ['Latin-1', Buffer.from(sound, 'latin1'), { kind: 'encoding' }],
  ['a missing title', recipeFile([{ title: 'Dal' }, {}]), { kind: 'field', position: 2, field: 'title' }],
  ['a damaged photo', recipeFile([{ title: 'Dal', photo: '/9j/??' }]), { kind: 'field', field: 'photo' }],
  ['too many recipes', recipeFile(Array(FILE_LIMITS.recipes + 1).fill({ title: 'T' })), { kind: 'tooLarge' }],
])('refuses %s', async (_name, content, fault) => {
  await expect(read(fileOf(content))).rejects.toMatchObject({ fault });
});

test('refuses an oversized file without reading it', async () => {
  await expect(read({ size: FILE_LIMITS.bytes + 1 })).rejects.toMatchObject({ fault: { kind: 'tooLarge' } });
});
