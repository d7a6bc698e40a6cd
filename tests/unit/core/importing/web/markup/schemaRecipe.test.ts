import { decodeBuffer } from 'encoding-sniffer';
import { parseIngredient } from '@/core/quantities/parseIngredient';
import { INGREDIENTS, read, readMarkup, RECIPE, script, STEPS } from '../pages';

const step = (text, name?) => ({ '@type': 'HowToStep', name, text });
const stepsOf = recipeInstructions => readMarkup({ recipeInstructions })?.steps;
const ingredientsOf = recipeIngredient => readMarkup({ recipeIngredient })?.ingredients;

describe('steps', () => {
  test('a name that counts or repeats its step is left out', () => {
    const steps = [step('Rinse the barley.', 'Step 1'), step('Simmer it until soft.', 'Simmer it')];
    expect(stepsOf(steps)).toEqual(['Rinse the barley.', 'Simmer it until soft.']);
  });

  test('a name that says more heads its step', () => {
    expect(stepsOf([step('Rinse the barley.', 'The day before')])).toEqual([
      'The day before:',
      'Rinse the barley.',
    ]);
  });

  test('a loose step and a section keep their order', () => {
    const section = {
      '@type': 'HowToSection',
      name: 'Crumble',
      itemListElement: [step('Rub.'), step('Bake.')],
    };
    expect(stepsOf([step('Stew the plums.'), section])).toEqual([
      'Stew the plums.',
      'Crumble:',
      'Rub.',
      'Bake.',
    ]);
  });

  test.each([
    ['lines', STEPS.join('\r\n')],
    ['paragraphs', STEPS.map(text => `<p>${text}</p>`).join('')],
    ['escaped items', STEPS.map(text => `&lt;li&gt;${text}&lt;/li&gt;`).join('')],
    ['a numbered paragraph', STEPS.map((text, i) => `${i + 1}. ${text}`).join(' ')],
    ['wrapped lines', STEPS.join('\n').replace('in the ', 'in the\n')],
    ['numbered strings', STEPS.map((text, i) => `Step ${i + 1}: ${text}`)],
    ['strings with bare numbers', STEPS.map((text, i) => `${i + 1} ${text}`)],
    ['Markdown under a heading', ['Method', ...STEPS.map(text => text.replace('barley', '**barley**'))]],
    ['nested lists', [[STEPS.map(text => step(text))]]],
    ['an item list', { '@type': 'ItemList', name: 'Instructions', itemListElement: STEPS }],
    ['an object with numbers for keys', { ...STEPS.map(text => step(text)) }],
  ])('given as %s', (_, instructions) => {
    expect(stepsOf(instructions)).toEqual(STEPS);
  });

  test('paragraphs that were glued together are parted where the space is missing', () => {
    const paragraph = STEPS.join(' ');
    expect(stepsOf(paragraph.repeat(3))).toEqual([paragraph, paragraph, paragraph]);
  });

  test('a short method stays one step', () => {
    expect(stepsOf('Shake with ice. Strain into a glass.')).toEqual(['Shake with ice. Strain into a glass.']);
  });
});

describe('text', () => {
  test('entities are decoded, also twice over', () => {
    const recipe = readMarkup({
      name: 'Mac &amp;amp; cheese',
      recipeIngredient: ['&frac12; tsp mace'],
      recipeInstructions: 'Fold in the cr&egrave;me&nbsp;fra&icirc;che.',
    });
    expect(recipe).toMatchObject({ title: 'Mac & cheese', steps: ['Fold in the crème fraîche.'] });
    expect(parseIngredient(recipe!.ingredients[0]).quantity).toBe(0.5);
  });

  test('undeclared UTF-8 and declared windows-1252 give the same title', () => {
    const html = script({ ...RECIPE, name: 'Rødgrød med fløde' });
    for (const bytes of [Buffer.from(html), Buffer.from(`<meta charset="windows-1252">${html}`, 'latin1')]) {
      expect(read(decodeBuffer(bytes, { defaultEncoding: 'utf-8' }))?.title).toBe('Rødgrød med fløde');
    }
  });

  test.each([
    ['1 cup rice ((cooked))', '1 cup rice (cooked)'],
    ['1 onion (, diced (or grated))', '1 onion, diced (or grated)'],
    ['2.0  eggs ()', '2 eggs'],
    ['1.33333334 cups oats', '1⅓ cups oats'],
    ['1.000 g flour', '1.000 g flour'],
    ['1<sup>1</sup>⁄<sub>2</sub> cups <a href="/oats">oats</a>', '1 1⁄2 cups oats'],
    ['• 1 tin milk (<2% fat)', '1 tin milk (<2% fat)'],
    [{ '@type': 'PropertyValue', value: 3, unitText: 'tbsp', name: 'honey' }, '3 tbsp honey'],
  ])('the ingredient %j', (written, wanted) => {
    expect(ingredientsOf([...INGREDIENTS, written])?.at(-1)).toBe(wanted);
  });

  test('headings among the ingredients become headings', () => {
    const lines = ['BASE', '2 cups oats', 'For the top', '3 plums', 'Salt'];
    expect(ingredientsOf(lines)).toEqual(['BASE:', '2 cups oats', 'For the top:', '3 plums', 'Salt']);
  });

  test('a first line that names a part is a heading only where later sections have one', () => {
    expect(ingredientsOf(['Pie dough', '2 cups oats', 'For the top', '3 plums'])?.[0]).toBe('Pie dough:');
    expect(ingredientsOf(['Pie dough', '2 cups oats', '3 plums'])?.[0]).toBe('Pie dough');
  });

  test('ingredients in one string are parted at its breaks', () => {
    expect(ingredientsOf(INGREDIENTS.join('<br>'))).toEqual(INGREDIENTS);
  });

  test('a long title is cut', () => {
    expect(readMarkup({ name: 'pot '.repeat(99) })?.title).toHaveLength(199);
  });
});

describe('facts', () => {
  test.each([
    ['PT1H30M', 90],
    ['P0Y0M0DT0H25M0.000S', 25],
    ['PT0D2H5M', 125],
    ['P1DT1H', 1500],
    ['PT1.5H', 90],
    ['PT900S', 15],
    ['PT15-20M', 20],
    ['1 hr 10 mins', 70],
    ['01:15', 75],
    [35, 35],
    [{ '@type': 'Duration', '@value': 'PT5M' }, 5],
    [{ minValue: 'PT5M', maxValue: 'PT8M' }, 8],
    ['PT0M', null],
    ['PT', null],
    ['PT-4821H', null],
    ['overnight', null],
  ])('the time %j is %j minutes', (cookTime, minutes) => {
    expect(readMarkup({ cookTime })?.cookMin).toBe(minutes);
  });

  test.each([
    [6, 6],
    [['', '12 buns'], 12],
    ['Serves 4-6', 4],
    ['1 loaf (8 servings)', 8],
    [{ '@type': 'QuantitativeValue', value: 2.5 }, 2.5],
    ['0', null],
    ['plenty', null],
  ])('the yield %j is %j servings', (recipeYield, servings) => {
    expect(readMarkup({ recipeYield })?.servings).toBe(servings);
  });

  test.each([
    ['../img/pot.jpg?w=1&amp;h=2', 'https://cook.example/img/pot.jpg?w=1&h=2'],
    [[{ url: '//cdn.example/pot.jpg' }], 'https://cdn.example/pot.jpg'],
    [{ '@id': 'https://cook.example/pots/#primaryimage' }, null],
    ['javascript:alert(1)', null],
    ['data:image/png;base64,AAAA', null],
  ])('the image %j', (image, imageUrl) => {
    const sourceUrl = 'https://cook.example/pots/barley';
    expect(read(script({ ...RECIPE, image }), sourceUrl)).toMatchObject({ imageUrl, sourceUrl });
  });
});
