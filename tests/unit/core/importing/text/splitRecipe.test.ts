import { splitLines, splitText } from '@/core/importing/text/splitRecipe';
import { draftOf, SAMPLES } from './samples';

const HEADING = /^(#* ?)(ingredients|method|instructions|directions|steps|notes|what you need|how to)\b/gim;
const RESPELLINGS = {
  CRLF: text => text.replaceAll('\n', '\r\n'),
  'a byte-order mark': text => `\uFEFF${text}`,
  'non-breaking spaces': text => text.replaceAll(' ', '\u00A0'),
  'doubled blank lines': text => text.replaceAll('\n\n', '\n\n\n\n'),
  tabs: text => text.replaceAll(' ', '\t').replace(/^/gm, '\t'),
  'upper-case headings': text => text.replace(HEADING, heading => heading.toUpperCase()),
};

describe.each(Object.entries(SAMPLES))('%s', (_, { text, draft }) => {
  it('gives a clean draft', () => {
    expect(draftOf(text)).toMatchObject(draft);
  });

  it.each(Object.entries(RESPELLINGS))('gives the same draft with %s', (_, respell) => {
    expect(splitText(respell(text))).toEqual(splitText(text));
  });
});

it.each([
  [
    'Crêpes',
    'Pour 4 personnes',
    'Ingrédients :',
    '250 g de farine',
    'sel',
    'Préparation :',
    'Mélanger le tout.',
  ],
  ['Spätzle', 'Für 4 Portionen', 'Zutaten', '500 g Mehl', 'Salz', 'Zubereitung', 'Alles verrühren'],
  ['Tortilla', '4 raciones', 'Ingredientes', '6 huevos', 'Aceite', 'Elaboración', 'Batimos los huevos.'],
  [
    'Risotto',
    'Dosi per 4 persone',
    'Ingredienti',
    'Riso 320 g',
    'Sale q.b.',
    'Preparazione',
    'Tostate il riso.',
  ],
  ['Farofa', 'Rende 4 porções', 'Ingredientes', '2 ovos', 'sal a gosto', 'Modo de preparo', 'Misture tudo.'],
  ['Stamppot', '4 personen', 'Ingrediënten', '1 kg aardappels', 'zout', 'Bereiding', 'Kook de aardappels.'],
])(
  'reads %s with its headings and without',
  (title, servings, heading, first, second, stepsHeading, step) => {
    const draft = { title, servings: 4, ingredients: [first, second], steps: [step] };
    expect(draftOf([title, servings, heading, first, second, stepsHeading, step].join('\n'))).toMatchObject(
      draft,
    );
    expect(draftOf([title, servings, first, second, step].join('\n'))).toMatchObject(draft);
  },
);

describe('steps', () => {
  it('keeps headings, and drops numbers that restart under each', () => {
    expect(draftOf('Base:\n1. Crush the biscuits.\nTopping:\n1. Whip the cream.')).toMatchObject({
      title: '',
      ingredients: [],
      steps: ['Base:', 'Crush the biscuits.', 'Topping:', 'Whip the cream.'],
    });
  });

  it('tells a bare step number from an amount', () => {
    expect(
      draftOf('Hash\n1 Onion\n2 Potatoes\n1 Fry the onion in a pan.\n2 Add the potatoes.'),
    ).toMatchObject({
      ingredients: ['1 Onion', '2 Potatoes'],
      steps: ['Fry the onion in a pan.', 'Add the potatoes.'],
    });
  });

  it('keeps steps that resemble times, buttons or amounts', () => {
    const steps = ['Cook 10 minutes', 'Save the rind', 'Share between two bowls', '200C for 10 mins'];
    expect(draftOf(['Ham', 'Ingredients', '1 ham', 'Method', ...steps].join('\n'))).toMatchObject({
      steps,
      cookMin: null,
    });
  });

  it('goes on after a tip between two numbered steps', () => {
    const { steps } = draftOf('Rice\n1 cup rice\n1. Rinse the rice.\nTip:\nCold water is best.\n2. Boil it.');
    expect(steps).toEqual(['Rinse the rice. Tip: Cold water is best.', 'Boil it.']);
  });
});

describe('the title', () => {
  it.each([
    ['3 Bean Chili\n1 onion\n3 cans beans', '3 Bean Chili'],
    ['Pancakes:\n2 eggs\n1 cup flour', 'Pancakes'],
    ['Vinaigrette - 3 tbsp oil, 1 tbsp vinegar, salt. Shake in a jar.', 'Vinaigrette'],
    ['Sc nes', 'Sc nes'],
    ['2 eggs\n1 cup flour', ''],
    ['flour\nsugar\neggs', ''],
  ])('of %j is %j', (text, title) => {
    expect(splitText(text).title).toBe(title);
  });
});

describe('doubts', () => {
  const doubted = recipe =>
    [...recipe.ingredients, ...recipe.steps].filter(line => line.doubt).map(line => line.text);

  it('marks a line that could belong to either list, and no other', () => {
    expect(doubted(splitText('Dal\n1 cup lentils\n1 onion\nghee\nBoil the lentils.'))).toEqual([]);
    expect(doubted(splitText('Dal\n1 cup lentils\n1 onion\nTadka over it\nBoil the lentils.'))).toEqual([
      'Tadka over it',
    ]);
  });

  it('offers the amounts of a recipe told in prose, each marked', () => {
    const step =
      'Wash half a cup of rice, add one quart of milk and two eggs, and bake two hours in a 9-inch dish.';
    const recipe = splitText(`Rice Pudding\n\n${step}`);
    expect(doubted(recipe)).toEqual(['half a cup of rice', 'one quart of milk', 'two eggs']);
    expect(recipe.steps).toEqual([{ text: step }]);
  });

  it("carries a source's doubt through a join", () => {
    const doubt = { reason: 'amount', region: { image: 0, x: 0, y: 0.5, width: 1, height: 0.1 } };
    const { steps } = splitLines([
      { text: '1. Stir the soda into the warm milk and' },
      { text: 'add 14 tsp salt.', doubt },
    ]);
    expect(steps).toEqual([{ text: 'Stir the soda into the warm milk and add 14 tsp salt.', doubt }]);
  });
});

it("believes a source's emphasis and list items", () => {
  const recipe = splitLines([
    { text: 'Winter baking' },
    { text: 'Parkin', emphasis: 'title' },
    { text: 'Dry', emphasis: 'heading' },
    { text: 'Oatmeal', listItem: 'bullet' },
    { text: '2 tsp ginger', listItem: 'bullet' },
    { text: 'Into the tin it goes', listItem: 'number' },
  ]);
  expect(recipe).toMatchObject({
    title: 'Parkin',
    ingredients: [{ text: 'Dry:' }, { text: 'Oatmeal' }, { text: '2 tsp ginger' }],
    steps: [{ text: 'Into the tin it goes' }],
  });
});

it('finds no lists in text that is no recipe, and keeps it', () => {
  const text = 'The meeting has moved to Thursday, so could you bring the slides?';
  expect(draftOf(text)).toMatchObject({ title: '', ingredients: [], steps: [], notes: text });
  expect(draftOf(' \n')).toMatchObject({ title: '', ingredients: [], steps: [], notes: '' });
});

it('keeps the lines past its limit as notes', () => {
  const { ingredients, notes } = splitText(`${'1 egg\n'.repeat(5000)}2 figs`);
  expect([ingredients.length, notes]).toEqual([5000, '2 figs']);
});
