import { INGREDIENTS, page, read, RECIPE, script, STEPS, WHOLE } from '../pages';

const json = JSON.stringify(RECIPE);

describe('finding the recipe', () => {
  test.each([
    ['in a graph', script({ '@graph': [{ '@type': 'WebSite' }, RECIPE] })],
    ['as the main entity', script([{ '@type': 'WebPage', mainEntity: RECIPE }])],
    ['with several types', script({ ...RECIPE, '@type': ['NewsArticle', 'http://schema.org/Recipe'] })],
    ['after a broken script', script('{"@type":"Recipe" "name"') + script(RECIPE)],
    ['under an unquoted type', `<SCRIPT type=application/ld+json id=a>${json}</SCRIPT>`],
    ['under an escaped type', `<script type="application&#x2F;ld&#x2B;json">${json}</script>`],
    ['in CDATA', script(`// <![CDATA[\n${json};\n// ]]>`)],
    ['escaped as HTML', script(json.replaceAll('"', '&quot;'))],
    ['with trailing commas', script(json.replaceAll(']', ',]'))],
    ['with raw line breaks', script(json.replace('Rinse the', 'Rinse\n\tthe'))],
    ['with a comment', script(json.replace('"name"', '// the dish\'s "name"\n"name"'))],
    ['next to another object', script(`{"@type":"WebSite"}\n${json}`)],
  ])('%s', (_, head) => {
    expect(read(page('', head))).toMatchObject(WHOLE);
  });

  test('with stray quotes and escapes in a string', () => {
    const broken = json.replace('Barley pot', 'Gran\\\'s 9" barley pie');
    expect(read(script(broken))?.title).toBe('Gran\'s 9" barley pie');
  });

  test('references are followed', () => {
    const steps = STEPS.map((text, i) => ({ '@id': `#${i}`, '@type': 'HowToStep', text }));
    const recipeInstructions = steps.map(step => ({ '@id': step['@id'] }));
    const image = { '@id': '#photo', '@type': 'ImageObject', url: 'https://cook.example/pot.jpg' };
    const graph = [image, { ...RECIPE, recipeInstructions, image: { '@id': '#photo' } }, ...steps];
    expect(read(script({ '@graph': graph }))).toMatchObject({ ...WHOLE, imageUrl: image.url });
  });

  test('of several recipes, the one that the page is named after', () => {
    const others = ['Leek tart', 'Oat cakes'].map(name => ({ ...RECIPE, name }));
    expect(read(page('', script([...others, RECIPE])))?.title).toBe('Barley pot');
  });

  test('a whole recipe rather than a stub that carries its rating', () => {
    const stub = { '@type': 'Recipe', name: 'Barley pot', aggregateRating: { ratingValue: 5 } };
    expect(read(page('', script(stub) + script(RECIPE)))?.ingredients).toEqual(INGREDIENTS);
  });
});
