import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { LIMITS } from '@/core/model';
import { recordOfRecipe, recordOfTag, recordSchema } from '@/core/sync/record';
import { resolveTags, TAG_COLORS } from '@/core/tags';
import { premiumEvaluated } from '@/store/entitlement/slice';
import { readThroughGate } from '@/store/library/read';
import { selectSavedRecipes, selectTagIndex } from '@/store/library/selectors';
import { createTag } from '@/store/library/tags';
import { removeRecipes } from '@/store/library/write';
import { exportFile } from '@/store/recipeFile/exportFile';
import { importFile } from '@/store/recipeFile/importFile';
import { fileOf, memoryFiles, recipeFile } from '../../../support/memoryFiles';
import { nextId, openTestStore } from '../../../support/testStore';

const JPEG = '/9j/AAAA';
const idsOf = app => selectSavedRecipes(app.getState()).map(recipe => recipe.id);
const recipesOf = async app =>
  (await app.dispatch(readThroughGate(idsOf(app), 'use'))).map(({ recipe }) => recipe);

/** The Library from the top, without what an import makes afresh. */
async function libraryOf(app) {
  const lines = list => list.map(({ id, ...line }) => line);
  return (await recipesOf(app)).map(({ updatedAt, saves, photoPath, tagIds, ...recipe }) => ({
    ...recipe,
    ingredients: lines(recipe.ingredients),
    steps: lines(recipe.steps),
    photo: app.services.photos.files.get(photoPath),
    tags: resolveTags(selectTagIndex(app.getState()), tagIds).map(({ name, color }) => ({ name, color })),
  }));
}

async function exported(app, purpose = 'export') {
  const files = memoryFiles();
  const outcome = await app.dispatch(exportFile(idsOf(app), purpose, files));
  return { outcome, ...files.written };
}

test('export then import loses nothing', async () => {
  const text = fc.string({ unit: 'binary', maxLength: 15 });
  const name = text.filter(value => value.trim() !== '');
  const recipe = fc.record({
    title: name,
    notes: text,
    sourceUrl: fc.option(fc.webUrl()),
    servings: fc.option(fc.double({ min: 0.25, max: LIMITS.servings, noNaN: true })),
    prepMin: fc.option(fc.nat(LIMITS.minutes)),
    cookMin: fc.option(fc.nat(LIMITS.minutes)),
    rating: fc.nat(5),
    ingredients: fc.array(fc.oneof(text, fc.constant('1½ cups flour'))),
    steps: fc.array(fc.oneof(text, fc.constant('Bake 25 minutes.'))),
    tags: fc.array(fc.tuple(name, fc.constantFrom(...Object.values(TAG_COLORS))), { maxLength: 3 }),
    photo: fc.option(fc.base64String()),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(recipe, { minLength: 1, maxLength: 5 }), async recipes => {
      const [from, to] = [await openTestStore(), await openTestStore()];
      for (const { tags, photo, ...fields } of recipes) {
        const photoPath = photo === null ? null : `${nextId()}.jpg`;
        if (photoPath) await from.services.photos.write([[photoPath, JPEG + photo]]);
        const tagIds = await Promise.all(tags.map(tag => from.dispatch(createTag(...tag))));
        await from.add({ ...fields, photoPath, tagIds });
      }
      await to.dispatch(importFile(fileOf((await exported(from)).text, 61)));
      expect(await libraryOf(to)).toEqual(await libraryOf(from));
    }),
    { seed: 9, numRuns: 50 },
  );
});

test('a file of the first release still imports', async () => {
  const app = await openTestStore();
  await app.dispatch(importFile(fileOf(readFileSync('tests/data/v1/library.recipehog.json'))));
  expect(await libraryOf(app)).toMatchObject([
    { title: 'Toast' },
    {
      title: 'Plum cake with crème fraîche',
      sourceUrl: 'https://cook.example/plum',
      servings: 8,
      prepMin: 15,
      cookMin: 40,
      rating: 4,
      notes: 'Best the next day.',
      createdAt: '2027-01-01T10:00:00.000Z',
      ingredients: [{ text: 'Batter:' }, { text: '1½ cups flour', quantity: 1.5 }, { text: '6 plums' }],
      steps: [{ text: 'Mix the batter.' }, { durationSec: 2400 }],
      tags: [{ name: 'Baking', color: '#2E8B4F' }],
      photo: expect.stringMatching(/^\/9j\//),
    },
  ]);
});

test('an id that a recipe, a tombstone or the file itself has taken gives a copy', async () => {
  const app = await openTestStore();
  const [kept, deleted] = [await app.add({ title: 'Kept' }), await app.add({ title: 'Deleted' })];
  await app.dispatch(removeRecipes([deleted]));
  await app.dispatch(
    importFile(fileOf(recipeFile([kept, deleted, 'new', 'new'].map(id => ({ id, title: 'Copy' }))))),
  );
  expect(idsOf(app)).toHaveLength(5);
  expect(idsOf(app)).toContain('new');
  expect(app.getState().library.recipes).toMatchObject({
    [kept]: { title: 'Kept' },
    [deleted]: { deleted: true },
  });
});

test('tags merge by name, foreign bookkeeping is ignored, and all of it can sync', async () => {
  const app = await openTestStore({ encodeJpeg: async () => JPEG });
  const dinner = await app.dispatch(createTag('Dinner', '#C62F2F'));
  const foreign = {
    id: '../x',
    title: 'Dal',
    sourceUrl: 'javascript:alert(1)',
    createdAt: 'yesterday',
    status: 'draft',
    deleted: true,
    photoPath: '../secret.jpg',
    photo: JPEG + 'A'.repeat(LIMITS.photoBase64Length),
    tags: [
      { name: ' dinner', color: '#000000' },
      { name: 'Quick', color: '#0a0' },
      { name: 'Odd', color: 'url(x)' },
    ],
  };
  await app.dispatch(importFile(fileOf(recipeFile([foreign]))));
  const [recipe] = await recipesOf(app);
  const tags = selectTagIndex(app.getState()).list;
  expect(recipe).toMatchObject({ sourceUrl: null, tagIds: [dinner, expect.any(String), expect.any(String)] });
  expect(tags.map(tag => tag.color)).toEqual(['#C62F2F', TAG_COLORS.orange, '#00aa00']);
  const records = [
    recordOfRecipe(recipe, app.services.photos.files.get(recipe.photoPath)),
    ...tags.map(recordOfTag),
  ];
  expect(records.map(record => recordSchema.safeParse(record).error)).toEqual(Array(4).fill(undefined));
});

test('a damaged file or a failed write leaves no recipe, tag or photo', async () => {
  const app = await openTestStore();
  const good = { title: 'Dal', photo: JPEG, tags: ['Dinner'] };
  await expect(app.dispatch(importFile(fileOf(recipeFile([good, { title: 7 }]), 20)))).rejects.toThrow();
  app.services.database.transact = () => Promise.reject(new Error('disk is full'));
  await expect(app.dispatch(importFile(fileOf(recipeFile([good]))))).rejects.toThrow('full');
  expect([idsOf(app), selectTagIndex(app.getState()).list, [...app.services.photos.files]]).toEqual([
    [],
    [],
    [],
  ]);
});

test('sharing leaves ratings out, and export keeps them', async () => {
  const app = await openTestStore();
  await app.add({ title: 'Mac/cheese?', rating: 2 });
  expect((await exported(app, 'share')).text).not.toContain('rating');
  expect(await exported(app)).toMatchObject({
    name: 'Mac cheese.recipehog.json',
    text: expect.stringContaining('"rating":2'),
  });
});

test('locked recipes, and one that the reader would refuse, are left out and counted', async () => {
  const app = await openTestStore();
  for (let number = 0; number < 41; number++) await app.add({ title: number < 2 ? 'Secret' : 'Open' });
  await app.add({ steps: ['x'.repeat(LIMITS.lineLength + 1)] });
  app.dispatch(premiumEvaluated(false));
  const { outcome, text } = await exported(app);
  expect(outcome).toMatchObject({ written: 39, locked: 2, damaged: 1 });
  expect(text).not.toContain('Secret');
  expect(await app.dispatch(importFile(fileOf(text)))).toBe(39);
});
