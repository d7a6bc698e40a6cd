import fc from 'fast-check';
import { parseIngredient } from '@/core/quantities/parseIngredient';
import { formatAmount, scaleLine, shownText } from '@/core/quantities/scale';

test.each([
  ['1 1/2 cups flour', 2, '3 cups flour'],
  ['⅛ tsp cloves', 0.25, '<⅛ tsp cloves'],
  ['⅓ cup oil', 1, '⅓ cup oil'],
  ['⅓ cup oil', 3, '1 cup oil'],
  ['¾ cup (150 g) sugar', 2, '1½ cup (300 g) sugar'],
  ['1 (400 g) tin tomatoes', 2, '2 (400 g) tin tomatoes'],
  ['3 - 4 tbsp milk', 2, '6 - 8 tbsp milk'],
  ['1-1/2 cups oats', 2, '3 cups oats'],
  ['1.1 kg plums', 3, '≈3¼ kg plums'],
  ['125 g spelt', 0.25, '≈31 g spelt'],
  ['500g/1lb 2oz quinces', 2, '1000g/2lb 4oz quinces'],
  ['2 x 90g packs halloumi', 2, '4 x 90g packs halloumi'],
  ['2x90g packs halloumi', 2, '4x90g packs halloumi'],
  ['1 can (15 oz/425 g) hominy', 3, '3 can (15 oz/425 g) hominy'],
  ['2 Dosen Tomaten (à 400 g)', 2, '4 Dosen Tomaten (à 400 g)'],
  ['1 boîte de 400 g de tomates', 2, '2 boîte de 400 g de tomates'],
  ['2 hake steaks (about 170 g each)', 2, '4 hake steaks (about 170 g each)'],
  ['3 leeks (about 450 g)', 2, '6 leeks (about 900 g)'],
  ['2 sticks (226 g) butter', 0.5, '1 sticks (113 g) butter'],
  ['1 cup rye, plus 2 tbsp for dusting', 2, '2 cup rye, plus 4 tbsp for dusting'],
  ['1 tbsp lovage or one tsp dried', 2, '2 tbsp lovage or 2 tsp dried'],
  ['2 swedes, cut into 2 cm cubes', 2, '4 swedes, cut into 2 cm cubes'],
  ['1 swede, in strips (5 by 1 cm)', 2, '2 swede, in strips (5 by 1 cm)'],
  ['1 cup 2% milk at 40°C', 2, '2 cup 2% milk at 40°C'],
  ['500 g Mehl Type 550', 2, '1000 g Mehl Type 550'],
  ['200 g 00 flour', 2, '400 g 00 flour'],
  ['1 tsp 5 spice', 2, '2 tsp 5 spice'],
  ['1 cup peas from a can', 2, '2 cup peas from a can'],
  ['50 g sago, soaked for 20 minutes', 2, '100 g sago, soaked for 20 minutes'],
  ['Juice of half a yuzu', 2, 'Juice of 1 yuzu'],
  ['two or three sage leaves', 2, '4 or 6 sage leaves'],
  ['One ½-inch slice galangal', 2, '2 × ½-inch slice galangal'],
  ['Two half-pound steaks', 2, '4 half-pound steaks'],
  ['1. 2 cups rye', 2, '1. 4 cups rye'],
  ['2 tbsp lard ($0.30)', 2, '4 tbsp lard ($0.30)'],
  ['Ricotta: 250 g', 0.5, 'Ricotta: 125 g'],
])('%s × %s', (text, multiplier, shown) => {
  const line = scaleLine(text, multiplier);
  expect([shownText(line), line.isUnscaled]).toEqual([shown, false]);
  const unbreakable = scaleLine(text.replaceAll(' ', '\u00a0'), multiplier);
  expect(shownText(unbreakable).replaceAll('\u00a0', ' ')).toBe(shown);
});

test.each(['2% milk', '9-inch pie shell', 'Salt to taste'])(
  '%s stays as it is, flagged unless at × 1',
  text => {
    expect(scaleLine(text, 2)).toEqual({ parts: [{ text, isAmount: false }], isUnscaled: true });
    expect(scaleLine(text, 1).isUnscaled).toBe(false);
  },
);

test.each([
  [2.5 * 3, '7½'],
  [2 / 3, '≈⅝'],
  [9.99, '≈10'],
  [10.5, '≈11'],
  [1 / 16, '≈⅛'],
])('%s is shown as %s', (value, shown) => {
  expect(formatAmount(value)).toBe(shown);
});

test('× 1 never changes a line', () => {
  const line = fc.stringMatching(/^[0-9½⅓ /.,()gx-]{0,20}(cup|tin|half a)?$/);
  fc.assert(
    fc.property(line, text => shownText(scaleLine(text, 1)) === text),
    { seed: 4, numRuns: 1000 },
  );
});

test('a scaled line reads back as the product, to within the rounding', () => {
  const [eighths, quarters] = [fc.integer({ min: 2, max: 79 }), fc.integer({ min: 1, max: 40 })];
  fc.assert(
    fc.property(eighths, quarters, fc.constantFrom('cups rye', 'g salt', 'pears'), (amount, times, rest) => {
      const product = (amount / 8) * (times / 4);
      const shown = shownText(scaleLine(`${formatAmount(amount / 8)} ${rest}`, times / 4));
      const error = Math.abs(parseIngredient(shown).quantity - product);
      expect(error).toBeLessThanOrEqual(product < 10 ? 1 / 16 : 1 / 2);
      expect(shown.startsWith('≈')).toBe(error > 0);
    }),
    { seed: 4, numRuns: 500 },
  );
});
