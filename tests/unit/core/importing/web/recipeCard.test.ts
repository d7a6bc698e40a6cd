import { extractRecipe } from '@/core/importing/web/extractRecipe';

const texts = lines => lines.map(line => line.text);
const list = items => `<ul>${items.map(item => `<li>${item}</li>`).join('')}</ul>`;
const STEPS = ['Peel and slice the pears.', 'Melt the butter in a pan.', 'Bake for 20 minutes.'];
const method = `<h2>Method</h2>${list(STEPS)}`;

function markedPage(recipeIngredient, body = '') {
  const recipe = {
    '@type': 'Recipe',
    name: 'Pears',
    recipeYield: 4,
    recipeIngredient,
    recipeInstructions: STEPS,
  };
  return `<script type="application/ld+json">${JSON.stringify(recipe)}</script><body>${body}`;
}

it('keeps a long remark that only the card shows', () => {
  const shown = '4 pears <i>firm ones, such as Conference, peeled and cored the night before</i>';
  const card = `<div class="ingredients">${list([shown, '50 g butter', '1 tsp sugar'])}</div>`;
  const recipe = extractRecipe(markedPage(['4 pears', '50 g butter', '1 tsp sugar'], card));
  expect(recipe.notes).toBe('4 pears firm ones, such as Conference, peeled and cored the night before');
});

it('drops the stray letter of text that a site encoded twice', () => {
  const recipe = extractRecipe(markedPage(['1Â½ cups cream', '2Â\u00a0pears', '1 tsp sugar']));
  expect(texts(recipe.ingredients)).toEqual(['1½ cups cream', '2 pears', '1 tsp sugar']);
});

it('takes one of two unit systems although a food is renamed, and a title after its rubric', () => {
  const metric = ['4 ripe dessert pears, peeled and cored', '50 g butter', '1 tsp sugar'];
  const imperial = ['4 ripe Bartlett pears, peeled and cored', '2 oz butter', '1 tsp sugar'];
  const recipe = extractRecipe(
    `<title>Recipe - Baked pears</title><h2>Ingredients</h2>${list([...metric, ...imperial])}${method}`,
  );
  expect(texts(recipe.ingredients)).toEqual(metric);
  expect(recipe.title).toBe('Baked pears');
});
