import fc from 'fast-check';
import { parseIngredient } from '@/core/quantities/parseIngredient';

describe('quantity, unit and item', () => {
  test.each([
    ['1 1/2 cups flour', 1.5, 'cups', 'flour'],
    ['1½ cups flour', 1.5, 'cups', 'flour'],
    ['1 ½ cups flour', 1.5, 'cups', 'flour'],
    ['1\u00a01⁄2\u00a0cups flour', 1.5, 'cups', 'flour'],
    ['1-1/2 cups oats', 1.5, 'cups', 'oats'],
    ['2 and 1/4 tsp. yeast', 2.25, 'tsp', 'yeast'],
    ['¹⁄₂ tsp mace', 0.5, 'tsp', 'mace'],
    ['.5 oz bitters', 0.5, 'oz', 'bitters'],
    ['3-4 quinces', 3, null, 'quinces'],
    ['250g/9oz spelt', 250, 'g', 'spelt'],
    ['4 fl oz of perry', 4, 'fl oz', 'perry'],
    ['2 heaped tbsp miso', 2, 'tbsp', 'miso'],
    ['1 (400 g) tin tomatoes', 1, 'tin', 'tomatoes'],
    ['3 x 90g packs halloumi', 3, 'packs', 'halloumi'],
    ['1,000 g rye', 1000, 'g', 'rye'],
    ['1.250 g Roggen', 1250, 'g', 'Roggen'],
    ['1 000 g de seigle', 1000, 'g', 'seigle'],
    ['1,250 kg de coings', 1.25, 'kg', 'coings'],
    ['1.125 cups whey', 1.125, 'cups', 'whey'],
    ['2 c. à soupe d’huile', 2, 'c. à soupe', 'huile'],
    ['0,5 TL Kümmel', 0.5, 'TL', 'Kümmel'],
    ['dos dientes de ajo', 2, 'dientes', 'ajo'],
    ['mezzo bicchiere di marsala', 0.5, 'bicchiere', 'marsala'],
    ['3 colheres (sopa) de fubá', 3, 'colheres (sopa)', 'fubá'],
    ['anderhalve eetlepel stroop', 1.5, 'eetlepel', 'stroop'],
    ['eine halbe Quitte', 0.5, null, 'Quitte'],
    ['one and a half cups suet', 1.5, 'cups', 'suet'],
    ['Two-thirds of a cup of lard', 2 / 3, 'cup', 'lard'],
    ['twenty-four cockles', 24, null, 'cockles'],
    ['a cup of sago', 1, 'cup', 'sago'],
    ['Juice of 3 yuzu', 3, null, 'yuzu'],
    ['Ricotta: 250 g', 250, 'g', 'Ricotta'],
    ['Uova 3', 3, null, 'Uova'],
    ['Farina 00 300 g', 300, 'g', 'Farina 00'],
    ['3 cm ginger', 3, 'cm', 'ginger'],
    ['- 2 pears', 2, null, 'pears'],
  ])('%s', (text, quantity, unit, item) => {
    expect(parseIngredient(text)).toMatchObject({
      quantity: expect.closeTo(quantity),
      unit,
      item,
      parsed: true,
    });
  });
});

test.each([
  '',
  'Salt to taste',
  '2% milk',
  '9-inch pie shell',
  '9 inch pie shell',
  '9 x 13 inch baking dish',
  '14-ounce can hominy',
  '00 flour, for dusting',
  'Mehl Type 405',
  'Farine T55',
  '5 spice powder',
  'Five-spice powder',
  'quatre épices',
  'half and half',
  'half-fat crème fraîche',
  'a little oil',
  'un peu de sel',
  'ein paar Kapern',
  '11/2 cups flour',
  '1/0 cup flour',
  '1.2.3 cups flour',
  '0 g sugar',
  '1 cup and a half of milk',
  'two hundred grams of rice',
  'Fudge, cut into 2 cm cubes',
  '1 g '.repeat(101),
])('gives no number for %j', text => {
  expect(parseIngredient(text)).toMatchObject({ quantity: null, parsed: false, amounts: [] });
});

test.each([
  ['400g tin tomatoes', 400],
  ['4 cod fillets (150 g)', 4],
  ['2 - 8 oz steaks', 2],
  ['1 500 g de farine', 1],
  ['3 limes, 1 of them sliced', 3],
])('knows the quantity of %j but would not scale it', (text, quantity) => {
  expect(parseIngredient(text)).toMatchObject({ quantity, parsed: false, amounts: [] });
});

test('any line gives positive amounts that lie in order inside it', () => {
  const pieces = [
    '1',
    '2',
    '10',
    '0',
    '½',
    '⅓',
    '/',
    '-',
    '.',
    ',',
    ' ',
    ' ',
    '(',
    ')',
    'x',
    'g',
    'cup',
    'tin',
  ];
  const words = ['half', 'a', 'one', 'and', 'or', 'of', 'to', 'inch', '%', '¹', 'İ', '😀'];
  const line = fc.array(fc.constantFrom(...pieces, ...words), { maxLength: 14 }).map(parts => parts.join(''));
  fc.assert(
    fc.property(fc.oneof(line, fc.string({ unit: 'grapheme' })), text => {
      const { amounts, parsed, quantity } = parseIngredient(text);
      expect(amounts.length > 0).toBe(parsed);
      expect(quantity === null || (quantity > 0 && Number.isFinite(quantity))).toBe(true);
      let from = 0;
      for (const { start, end, value } of amounts) {
        expect([start >= from, end > start, end <= text.length, value > 0]).toEqual([true, true, true, true]);
        from = end;
      }
    }),
    { seed: 4, numRuns: 3000 },
  );
});
