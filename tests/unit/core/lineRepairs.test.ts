import fc from 'fast-check';
import * as repairs from '@/core/lineRepairs';
import { content, nextId } from '../../support/testStore';

const texts = lines => lines.map(line => line.text);
const first = sheet => ({ list: 'steps', id: sheet.steps[0].id });

it.each([
  ['Stir.\n', ['Stir.', '']],
  ['\nStir.', ['', 'Stir.']],
  ['Stir. \nBake.', ['Stir.', 'Bake.']],
  ['1. Stir.\r\n\r\n2. Bake.', ['Stir.', 'Bake.']],
  ['- 2 eggs\n- 1.5 dl milk', ['2 eggs', '1.5 dl milk']],
  ['Stir ', ['Stir ']],
])('makes rows of %j', (typed, rows) => {
  const sheet = content({ steps: ['x'] });
  expect(texts(repairs.setLineText(sheet, first(sheet), typed, nextId).steps)).toEqual(rows);
});

it.each([
  ['Stir well. Bake.', 4, ['Stir', 'well. Bake.']],
  ['Stir 1.5 minutes. Bake.', 0, ['Stir 1.5 minutes.', 'Bake.']],
  ['1,5 dl milk, 2 eggs', 99, ['1,5 dl milk', '2 eggs']],
])('splits %j at %d', (text, cursor, rows) => {
  const sheet = content({ steps: [text] });
  expect(texts(repairs.splitLine(sheet, first(sheet), cursor, nextId).steps)).toEqual(rows);
});

it('loses no letter in any run of repairs', () => {
  const letters = sheet =>
    [
      ...[sheet.title, sheet.notes, ...texts(sheet.ingredients), ...texts(sheet.steps)]
        .join('')
        .replace(/\W/g, ''),
    ]
      .sort()
      .join('');
  const moves = [
    repairs.mergeWithNext,
    repairs.moveToNotes,
    repairs.moveToOtherList,
    repairs.toggleHeading,
    repairs.makeTitle,
    repairs.moveLineTo,
    (sheet, address, number) => repairs.splitLine(sheet, address, number, nextId),
    (sheet, address, number) => repairs.moveFromNotes(sheet, number, address.list, nextId()),
  ];
  const lines = fc.array(fc.lorem({ mode: 'sentences', maxCount: 2 }));
  const step = fc.tuple(
    fc.constantFrom(...moves),
    fc.constantFrom('ingredients', 'steps'),
    fc.nat(),
    fc.nat(8),
  );
  fc.assert(
    fc.property(lines, lines, fc.array(step), (ingredients, steps, run) => {
      const start = content({ ingredients, steps });
      const end = run.reduce((sheet, [move, list, at, number]) => {
        const line = sheet[list][at % sheet[list].length];
        return line ? move(sheet, { list, id: line.id }, number) : sheet;
      }, start);
      expect(letters(end)).toBe(letters(start));
    }),
    { seed: 1 },
  );
});
