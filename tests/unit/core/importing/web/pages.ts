import { extractRecipe } from '@/core/importing/web/extractRecipe';

export const INGREDIENTS = ['200 g pearl barley', '2 leeks, sliced', '1 tbsp butter'];
export const STEPS = [
  'Rinse the barley well.',
  'Fry the leeks in the butter for 5 minutes.',
  'Add the barley and simmer until soft.',
];
export const RECIPE = {
  '@type': 'Recipe',
  name: 'Barley pot',
  recipeYield: '4',
  recipeIngredient: INGREDIENTS,
  recipeInstructions: STEPS.map(text => ({ '@type': 'HowToStep', text })),
};

export const script = json =>
  `<script type="application/ld+json">${typeof json === 'string' ? json : JSON.stringify(json)}</script>`;
export const each = (tag, texts) => texts.map(text => `<${tag}>${text}</${tag.split(' ')[0]}>`).join('');
export const list = (texts, tag = 'ul') => `<${tag}>${each('li', texts)}</${tag}>`;
export const METHOD = `<h2>Method</h2>${list(STEPS, 'ol')}`;
export const LISTS = `<h2>Ingredients</h2>${list(INGREDIENTS)}${METHOD}`;

export const page = (body, head = '') => `<!doctype html>
<html><head><title>Barley pot | Hob and Hearth</title>${head}</head><body>
<nav>${list(['<a href="/">Home</a>', '<a href="/a">Ingredients</a>', '<a href="/b">30 minute meals</a>'])}</nav>
<main><h1>Barley pot</h1>${body}</main>
<footer><p>Made in a small kitchen.</p></footer></body></html>`;

/** The draft with its lines as plain text. */
export function read(html, url?) {
  const recipe = extractRecipe(html, url);
  const texts = lines => lines.map(line => line.text);
  return recipe && { ...recipe, ingredients: texts(recipe.ingredients), steps: texts(recipe.steps) };
}

export const readMarkup = (fields, body = '') => read(page(body, script({ ...RECIPE, ...fields })));
export const WHOLE = { title: 'Barley pot', ingredients: INGREDIENTS, steps: STEPS };
