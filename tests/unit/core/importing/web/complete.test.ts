import { INGREDIENTS, list, LISTS, METHOD, readMarkup, STEPS, WHOLE } from './pages';

test.each([
  ['no ingredients', { recipeIngredient: undefined }],
  ['no steps', { recipeInstructions: [] }],
  ['no name', { name: '' }],
  ['no amounts', { recipeIngredient: ['pearl barley', 'leeks', 'butter'] }],
  ['ingredients in one lump', { recipeIngredient: INGREDIENTS.join(' ') }],
  ['ingredients cut at commas', { recipeIngredient: INGREDIENTS.join(', ').split(',') }],
  ['steps in one lump', { recipeInstructions: STEPS.join(' ') }],
  ['only the first step', { recipeInstructions: STEPS.slice(0, 1) }],
  ["the site's name in the title", { name: 'Barley pot | Hob and Hearth' }],
])('markup with %s is completed from the page', (_, fields) => {
  expect(readMarkup(fields, LISTS)).toMatchObject(WHOLE);
});

test('servings that the markup lacks are taken from the page', () => {
  expect(readMarkup({ recipeYield: null }, `<p>Serves 6</p>${LISTS}`)?.servings).toBe(6);
});

test('another list on the page does not replace the markup', () => {
  const other = `<h2>Ingredients</h2>${list(['1 cup rice', '2 cups milk', '3 tbsp sugar', '1 tsp mace'])}`;
  const recipeIngredient = ['2 figs', '1 pear'];
  expect(readMarkup({ recipeIngredient }, other)?.ingredients).toEqual(recipeIngredient);
});

describe('a recipe card', () => {
  const card = (
    ...groups
  ) => `<div class="card-ingredients"><h3>Ingredients</h3><button>2x</button>${groups.join('')}</div>
    <div class="card-instructions">${METHOD}</div>
    <div class="recipe-notes"><h3>Notes</h3><div><p>Keeps for three days.</p></div><p>Spelt works too.</p></div>
    <p>Thanks for reading.</p>`;

  test('gives the headings of the ingredients, and the notes', () => {
    const body = card(list(INGREDIENTS.slice(0, 2)), '<h4>To finish</h4>', list(INGREDIENTS.slice(2)));
    expect(readMarkup({ description: 'A winter supper.' }, body)).toMatchObject({
      ingredients: [INGREDIENTS[0], INGREDIENTS[1], 'To finish:', INGREDIENTS[2]],
      notes: 'A winter supper.\n\nKeeps for three days.\nSpelt works too.',
    });
  });

  test('gives a section that the markup left out', () => {
    const topping = ['50 g hazelnuts', '1 tsp thyme leaves', '30 g hard cheese'];
    const body = card(list(INGREDIENTS), '<h4>Topping</h4>', list(topping));
    expect(readMarkup({}, body)?.ingredients).toEqual([...INGREDIENTS, 'Topping:', ...topping]);
  });
});
