import { stripMarker } from '@/core/importing/text/markers';

it.each([
  ['- 2 eggs', '2 eggs', 'bullet'],
  ['-2 eggs', '2 eggs', 'bullet'],
  ['- [x] ice', 'ice', 'bullet'],
  ['▢ ½ lime', '½ lime', 'bullet'],
  ['👩🏽‍🍳 Stir', 'Stir', 'bullet'],
  ['3) Stir', 'Stir', 'number'],
  ['Step 2: Stir', 'Stir', 'number'],
  ['Schritt 12', '', 'number'],
  ['2️⃣ Stir', 'Stir', 'number'],
  ['1. 2 slices bread', '2 slices bread', 'number'],
])('strips %j', (line, text, marker) => {
  expect(stripMarker(line)).toEqual({ text, marker });
});

it.each(['1.5 cups milk', '2 eggs', '1-2 limes', '(400 g) tin', '*Or use honey', '0,5 l Milch'])(
  'keeps %j whole',
  text => {
    expect(stripMarker(text)).toEqual({ text, marker: null });
  },
);
