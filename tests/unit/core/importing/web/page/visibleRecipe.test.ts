import { extractRecipe } from '@/core/importing/web/extractRecipe';
import { each, INGREDIENTS, list, LISTS, METHOD, page, read, RECIPE, script, STEPS, WHOLE } from '../pages';

const CELLS = [
  ['200 g', 'pearl barley'],
  ['2', 'leeks, sliced'],
  ['1 tbsp', 'butter'],
];
const cells = row => CELLS.map(([amount, food]) => row(amount, food)).join('');
const numbered = row => STEPS.map((text, i) => row(i + 1, text)).join('');

test.each([
  ['a list', list(INGREDIENTS)],
  ['one paragraph', `<p>${INGREDIENTS.map(text => `– ${text}`).join('<br>')}</p>`],
  ['preformatted text', `<pre>${INGREDIENTS.join('\n')}</pre>`],
  ['a table', `<table>${cells((amount, food) => `<tr><td>${amount}<td>${food}`)}</table>`],
  ['a table of blocks', `<table>${cells((amount, food) => `<tr><td><p>${amount}<td><p>${food}`)}</table>`],
  ['a definition list', `<dl>${cells((amount, food) => `<dt>${amount}<dd>${food}`)}</dl>`],
  ['a grid', cells((amount, food) => `<div><div>${amount}</div><div>${food}</div></div>`)],
  ['spans without spaces', cells((amount, food) => `<p><span>${amount}</span><span>${food}</span></p>`)],
  ['a list with buttons', list(INGREDIENTS.map(text => `${text} <button>Swap</button>`))],
  [
    'a list after controls',
    `<p>Metric US</p><div>1x 2x 3x</div>${list(INGREDIENTS)}<a href="/l">Add to list</a>`,
  ],
  ['two unit systems', list(INGREDIENTS) + list(['7 oz pearl barley', ...INGREDIENTS.slice(1)])],
  ['a list before equipment', `${list(INGREDIENTS)}<h3>Equipment</h3>${list(['1 large pot', '2 bowls'])}`],
])('ingredients in %s', (_, html) => {
  expect(read(page(`<h2>Ingredients</h2>${html}${METHOD}`))).toMatchObject(WHOLE);
});

test.each([
  ['paragraphs', each('p', STEPS)],
  ['one numbered paragraph', `<p>${numbered((n, text) => `${n}. ${text}<br>`)}</p>`],
  ['boxes with numbers', numbered((n, text) => `<div><div>${n}</div><p>${text}</p></div>`)],
  ['paragraphs under numbered headings', numbered((n, text) => `<h2>Step ${n}</h2><p>${text}</p>`)],
  [
    'a list with captions',
    list(
      STEPS.map(text => `${text}<figure><figcaption>The pot</figcaption></figure>`),
      'ol',
    ),
  ],
  [
    'paragraphs between adverts',
    STEPS.map(text => `<p>${text}</p><div class="ad-slot">Try our pans.</div>`).join(''),
  ],
  [
    'paragraphs before other posts',
    `${each('p', STEPS)}<h2>Autumn favourites</h2><p>I love a stew on a wet day.</p>`,
  ],
  [
    'a list before a farewell',
    `${list(STEPS, 'ol')}<p>Serve it to your friends and tell me how it went!</p>`,
  ],
])('steps in %s', (_, html) => {
  expect(read(page(`<h2>Ingredients</h2>${list(INGREDIENTS)}<h2>Method</h2>${html}`))).toMatchObject(WHOLE);
});

test.each([
  [
    'Zutaten für 4 Personen',
    'Zubereitung',
    ['200 g Graupen', '2 Stangen Lauch'],
    ['Den Lauch in Ringe schneiden.'],
  ],
  ['Ingrédients', 'Préparation', ["200 g d'orge", '1 oignon'], ["Faites cuire l'orge 30 minutes."]],
  [
    'Składniki',
    'Przygotowanie',
    ['200 g pęczaku', '2 pory'],
    ['Kaszę gotujemy w osolonej wodzie do miękkości.'],
  ],
])('the headings %s and %s', (first, second, ingredients, steps) => {
  const html = page(`<h2>${first}</h2>${list(ingredients)}<h2>${second}</h2>${each('p', steps)}`);
  expect(read(html)).toMatchObject({ ingredients, steps });
});

test('without headings, the shape of the lines decides', () => {
  const html = page(
    `<p>My aunt made this every winter, and I still love it.</p>${list(INGREDIENTS)}${each('p', STEPS)}`,
  );
  expect(read(html)).toMatchObject(WHOLE);
});

test('a card wins over the post above it and the comments below it', () => {
  const post = `<h2>Ingredients</h2>${list(['Barley: I like the pearled kind.', 'Leeks: any size will do.'])}
    <h2>How to make it</h2>${each('p', ['Start by rinsing the barley in a bowl.', 'Then cook it all in one pot.'])}`;
  const card = `<div class="x-recipe"><h2 class="x-recipe-name">Leek and barley pot</h2>
    <div><div>Prep time</div><div>10 mins</div></div><div><div>1 hour</div><div>Cook time</div></div>
    <div>Servings <input type="number" value="4"></div>
    <div class="x-ingredients">${list(INGREDIENTS)}</div><div class="x-instructions">${list(STEPS, 'ol')}</div>
    <h3>Notes</h3><p>Keeps for three days.</p></div>`;
  const comment = `<div id="comments">${list(['1 cup rice', '2 cups milk', '3 tbsp sugar', '1 tsp salt'])}</div>`;
  const head = '<meta property="og:image" content="/pot.jpg">';
  expect(read(page(post + card + comment, head), 'https://cook.example/a')).toEqual({
    ...WHOLE,
    title: 'Leek and barley pot',
    notes: 'Keeps for three days.',
    servings: 4,
    prepMin: 10,
    cookMin: 60,
    sourceUrl: 'https://cook.example/a',
    imageUrl: 'https://cook.example/pot.jpg',
  });
});

test('sections keep their headings', () => {
  const html = `<h2>Ingredients</h2><h3>Pot</h3>${list(INGREDIENTS)}<p>Topping</p>${list(['50 g hazelnuts'])}
    ${METHOD}<p><b>Topping</b></p>${list(['Toast the nuts.'], 'ol')}`;
  expect(read(page(html))).toMatchObject({
    ingredients: ['Pot:', ...INGREDIENTS, 'Topping:', '50 g hazelnuts'],
    steps: [...STEPS, 'Topping:', 'Toast the nuts.'],
  });
});

test('a recipe written part by part is gathered into two lists', () => {
  const nuts = ['50 g hazelnuts', '1 tsp thyme leaves', '30 g hard cheese'];
  const toast = ['Toast the nuts in a dry pan.', 'Chop them with the thyme and cheese.'];
  const recipe = read(page(`${LISTS}<h2>Ingredients</h2>${list(nuts)}<h2>Method</h2>${list(toast, 'ol')}`));
  expect(recipe).toMatchObject({ ingredients: [...INGREDIENTS, ...nuts], steps: [...STEPS, ...toast] });
});

test('a paragraph between numbered steps is marked as a guess', () => {
  const aside = 'Keep the pan warm in the oven meanwhile.';
  const html = `${LISTS.replace('</li><li>Add', `</li></ol><p>${aside}</p><ol><li>Add`)}`;
  const doubted = extractRecipe(page(html))?.steps.filter(line => line.doubt);
  expect(doubted).toEqual([{ text: aside, doubt: { reason: 'role' } }]);
});

describe('no recipe', () => {
  const dishes = ['15 minute pasta', '3 bean chilli', '2 egg omelette', '5 spice pork'];
  const index = body => `<title>Weeknight dinners</title><h1>Weeknight dinners</h1>${body}`;
  const card = name => `<article itemscope itemtype="https://schema.org/Recipe" class="recipe-card">
    <h2 itemprop="name"><a href="/r">${name}</a></h2><p itemprop="description">Serve it with rice and salad.</p>
    <p>Prep: 10 min</p><p class="ingredient-count">5 ingredients</p><p itemprop="recipeIngredient">garlic</p></article>`;
  const items = dishes.map(name => ({ '@type': 'ListItem', item: { ...RECIPE, name } }));

  test.each([
    ['a list of links', index(`<h2>Ingredients</h2>${list(dishes.map(name => `<a href="/r">${name}</a>`))}`)],
    ['an ItemList of recipes', index(script({ '@type': 'ItemList', itemListElement: items }))],
    ['a script for each teaser', index(dishes.map(name => script({ ...RECIPE, name })).join(''))],
    ['teaser cards in microdata', index(dishes.map(card).join(''))],
    ['markup that only carries a rating', index(script({ '@type': 'Recipe', name: 'Weeknight dinners' }))],
    [
      'a filter by ingredient',
      index(
        `<h2>Ingredients</h2>${list(['Beef (12)', 'Rice (40)'])}<h2>Method</h2>${list(['Bake (3)', 'Fry (8)'])}`,
      ),
    ],
    [
      'a product',
      index('<h2>Ingredients</h2><p>Oats, sugar, salt.</p><h2>Directions</h2><p>Store in a dry place.</p>'),
    ],
    [
      'a guide to shelves',
      index(
        `<h2>What you need</h2>${list(['2 planks', '8 screws', '1 drill'])}<h2>Steps</h2>${list(['Cut the planks to length.', 'Drill the holes.'], 'ol')}`,
      ),
    ],
    ['a browser check', '<title>One moment</title><h1>Checking your browser</h1>'],
    ['an empty page', ''],
  ])('in %s', (_, html) => {
    expect(extractRecipe(html)).toBeNull();
  });
});
