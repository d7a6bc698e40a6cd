import { joinText } from '@/core/importing/text/rewrap';
import { draftOf } from './samples';

it.each([
  ['mix the ingre-', 'dients', 'mix the ingredients'],
  ['sift the all-', 'purpose flour', 'sift the all-purpose flour'],
  ['a 9-', 'inch tin', 'a 9-inch tin'],
  ['stir', 'well', 'stir well'],
])('joins %j and %j', (before, after, whole) => {
  expect(joinText(before, after)).toBe(whole);
});

it('rejoins an ingredient that runs on, but not the next one', () => {
  const { ingredients } = draftOf(
    'Salsa\n2 tomatoes, seeded and\nfinely diced\n1 lime\n(juice only)\nsalt,\npepper',
  );
  expect(ingredients).toEqual([
    '2 tomatoes, seeded and finely diced',
    '1 lime (juice only)',
    'salt,',
    'pepper',
  ]);
});
