import fc from 'fast-check';
import { extractRecipe } from '@/core/importing/web/extractRecipe';
import { readableText } from '@/core/importing/web/readableText';
import { LIMITS } from '@/core/model';
import { INGREDIENTS, LISTS, page, read, readMarkup, RECIPE, script, STEPS, WHOLE } from './pages';

const SEEDED = { seed: 3, numRuns: 300 };

function expectValid(recipe) {
  if (!recipe) return;
  expect(recipe.title.length).toBeLessThanOrEqual(LIMITS.titleLength);
  for (const { text } of [...recipe.ingredients, ...recipe.steps]) expect(text).toMatch(/^\S(?:.*\S)?$/);
  expect(recipe.servings ?? 1).toBeGreaterThan(0);
  for (const minutes of [recipe.prepMin, recipe.cookMin])
    expect(String(minutes)).toMatch(/^(?:null|[1-9]\d*)$/);
  expect(String(recipe.imageUrl)).toMatch(/^(?:null$|https?:\/\/)/);
}

test('any value in any property gives a valid draft or none', () => {
  const keys = [...Object.keys(RECIPE), 'image', 'prepTime', 'cookTime', 'description'];
  const part = fc.dictionary(
    fc.constantFrom('name', 'text', 'itemListElement', '@id', 'value', 'url'),
    fc.jsonValue(),
  );
  const fields = fc.dictionary(fc.constantFrom(...keys), fc.oneof(fc.jsonValue(), part, fc.array(part)));
  fc.assert(
    fc.property(fields, some => expectValid(extractRecipe(script({ ...RECIPE, ...some })))),
    SEEDED,
  );
});

test('any soup of tags gives a valid draft or none', () => {
  const pieces = page(LISTS, script(RECIPE)).split(/(?=<)/);
  const attributes = [
    '<div itemscope itemtype="Recipe">',
    '<p itemprop="recipeIngredient name">',
    '<div class="ingredients">',
    '</div>',
  ];
  const soup = fc.array(fc.oneof(fc.constantFrom(...pieces, ...attributes), fc.string()), {
    maxLength: 120,
    size: 'max',
  });
  fc.assert(
    fc.property(soup, parts => {
      expectValid(extractRecipe(parts.join('')));
      expect(readableText(parts.join(''))).not.toMatch(/^$\n/m);
    }),
    SEEDED,
  );
});

test('no markup is left, however it is nested and escaped', () => {
  const escape = text => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
  const wrapped = fc.array(fc.constantFrom('b', 'em', 'span class="a"', 'a href="/x?a&b"', 'p'), {
    maxLength: 4,
  });
  fc.assert(
    fc.property(wrapped, fc.nat(2), (tags, escapes) => {
      let text = tags.reduce((inner, tag) => `<${tag}>${inner}</${tag.split(' ')[0]}>`, 'Salt &amp; stir.');
      for (let i = 0; i < escapes; i += 1) text = escape(text);
      const recipe = readMarkup({ name: text, recipeInstructions: [...STEPS, text] });
      expect([recipe?.title, recipe?.steps.at(-1)]).toEqual(['Salt & stir.', 'Salt & stir.']);
    }),
    SEEDED,
  );
});

describe('deep nesting', () => {
  const DEPTH = 50_000;

  test('of elements', () => {
    expect(read(page(LISTS + '<div><b>'.repeat(DEPTH)))).toMatchObject(WHOLE);
    expect(readableText(`${'<div>'.repeat(DEPTH)}Tea<script>go()</script>`)).toBe('Tea');
  });

  test('of JSON', () => {
    const nest = json => '['.repeat(DEPTH) + json + ']'.repeat(DEPTH);
    expect(read(script(nest(JSON.stringify(RECIPE))))).toMatchObject(WHOLE);
    const json = JSON.stringify({ ...RECIPE, recipeInstructions: 0, name: 0 }).replaceAll(
      ':0',
      `:${nest('"a"')}`,
    );
    expect(read(script(json))?.ingredients).toEqual(INGREDIENTS);
  });

  test('of references that lead in a circle', () => {
    const section = { '@id': '#a', '@type': 'HowToSection', itemListElement: [{ '@id': '#a' }, ...STEPS] };
    expect(read(script([section, { ...RECIPE, recipeInstructions: { '@id': '#a' } }]))).toMatchObject(WHOLE);
  });
});
