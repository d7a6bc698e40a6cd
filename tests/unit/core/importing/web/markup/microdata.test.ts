import { each, INGREDIENTS, list, LISTS, page, read, STEPS, WHOLE } from '../pages';

const scope = (type, inner, property = '') =>
  `<div ${property && `itemprop="${property}"`} itemscope itemtype="https://schema.org/${type}">${inner}</div>`;

test("microdata gives the recipe, and not its author's name", () => {
  const steps = STEPS.map(text => scope('HowToStep', `<p itemprop="text">${text}</p>`, 'recipeInstructions'));
  const inner = `${scope('Person', '<span itemprop="name">A. Cook</span>', 'author')}
    <b itemprop="name">Barley pot</b><img itemprop="image" src="https://cook.example/pot.jpg">
    <meta itemprop="prepTime" content="PT10M"><time itemprop="cookTime" datetime="PT1H">a while</time>
    <span itemprop="recipeYield">4 bowls</span>${each('p itemprop="recipeIngredient"', INGREDIENTS)}${steps.join('')}`;
  expect(read(scope('Recipe', inner))).toMatchObject({
    ...WHOLE,
    servings: 4,
    prepMin: 10,
    cookMin: 60,
    imageUrl: 'https://cook.example/pot.jpg',
  });
});

test('RDFa gives the recipe', () => {
  const html = `<div typeof="schema:Recipe"><b property="schema:name">Barley pot</b>
    ${each('p property="schema:recipeIngredient"', INGREDIENTS)}
    <div property="schema:recipeInstructions">${list(STEPS, 'ol')}</div></div>`;
  expect(read(html)).toMatchObject(WHOLE);
});

test('amounts outside the marked names are taken from the page', () => {
  const marked = INGREDIENTS.map(text =>
    text.replace(/(pearl barley|leeks|butter)/, '<span itemprop="ingredients">$1</span>'),
  );
  expect(read(page(scope('Recipe', LISTS.replace(list(INGREDIENTS), list(marked)))))).toMatchObject(WHOLE);
});

test("a teaser in the margin does not replace the page's own recipe", () => {
  const teaser = scope(
    'Recipe',
    '<a href="/tart" itemprop="name">Leek tart</a><meta itemprop="cookTime" content="PT9M">',
  );
  expect(read(page(LISTS + teaser))).toMatchObject({ ...WHOLE, cookMin: null });
});

test('a marked box loses its heading and buttons, and a list that is there twice counts once', () => {
  const method = `<div itemprop="recipeInstructions"><h2>Method</h2>${list(STEPS, 'ol')}<button>Start cooking</button></div>`;
  const ingredients = `<ul>${each('li itemprop="recipeIngredient"', INGREDIENTS)}</ul>`;
  const inner = `<span itemprop="name">A. Cook</span>${ingredients}${ingredients}${method}`;
  expect(read(page(scope('Recipe', inner)))).toMatchObject(WHOLE);
});
