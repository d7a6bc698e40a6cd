import fc from 'fast-check';
import { pagesToRecipe } from '@/core/importing/image/pagesToRecipe';
import { column, reportedPage, wordingOf } from '../../../../support/printedPages';

const linesOf = (...pages) => pagesToRecipe(pages).text.split('\n');
const linesOfRows = (rows, options?) => linesOf(reportedPage(rows, options));

const SIDEBAR = [
  [900, 40, 'WINTER SOUPS', 13],
  [100, 140, 'Leek and Barley Soup', 40],
  ...column(100, 240, [
    'Ingredients',
    '2 leeks, washed and',
    '  thinly sliced',
    '100 g pearl barley',
    '1 litre stock',
  ]),
  ...column(460, 240, [
    'Method',
    '1. Soften the leeks in a little oil over a',
    '   low heat. Do not let them brown, or the',
    '   soup will taste bitter.',
    '2. Add the barley and stock, and simmer un-',
    '   til tender.',
  ]),
  [100, 1540, '212', 14],
];
const SOUP = {
  title: 'Leek and Barley Soup',
  ingredients: ['2 leeks, washed and thinly sliced', '100 g pearl barley', '1 litre stock'],
  steps: [
    'Soften the leeks in a little oil over a low heat. Do not let them brown, or the soup will taste bitter.',
    'Add the barley and stock, and simmer until tender.',
  ],
};

describe('reading order', () => {
  test.each([0, 0.08, -0.12])('a sidebar comes before the method on a page tilted by %d', angle => {
    const { recipe, text } = pagesToRecipe([reportedPage(SIDEBAR, { angle })]);
    expect(wordingOf(recipe)).toEqual(SOUP);
    expect(text).not.toMatch(/WINTER|212/);
  });

  test('the order in which the engine reports lines makes no difference', () => {
    fc.assert(
      fc.property(fc.shuffledSubarray(SIDEBAR, { minLength: SIDEBAR.length }), rows => {
        expect(wordingOf(pagesToRecipe([reportedPage(rows)]).recipe)).toEqual(SOUP);
      }),
      { seed: 5, numRuns: 20 },
    );
  });

  test('lines that the engine ran across two columns are parted', () => {
    const rows = column(100, 200, [
      '2 eggs          1 lemon',
      '50 g sugar      1 cup cream',
      '1 tsp vanilla   4 figs',
      '',
      'Method',
      'Whisk everything but the figs until it is thick.',
    ]);
    expect(linesOfRows(rows).slice(0, 7)).toEqual([
      '2 eggs',
      '50 g sugar',
      '1 tsp vanilla',
      '1 lemon',
      '1 cup cream',
      '4 figs',
      'Method',
    ]);
  });

  test('a table of amounts and foods is read across', () => {
    const rows = column(100, 200, ['200 g     flour', '2 tbsp    sugar', '3         eggs', '½ tsp     salt']);
    expect(linesOfRows(rows)).toEqual(['200 g flour', '2 tbsp sugar', '3 eggs', '½ tsp salt']);
  });

  test('amounts in a column far to the right stay with their foods', () => {
    const rows = [
      ...column(100, 200, ['Basmati rice', 'Red onion', 'Soy sauce', 'Honey']),
      ...column(500, 200, ['140 g', '1', '40 ml', '2 tsp']),
    ];
    expect(linesOfRows(rows)).toEqual([
      'Basmati rice 140 g',
      'Red onion 1',
      'Soy sauce 40 ml',
      'Honey 2 tsp',
    ]);
  });

  test('a step runs on into the next column', () => {
    const lines = linesOfRows([
      ...column(100, 200, [
        'Rinse the rice well in cold',
        'water and leave it to drain.',
        '',
        'Bring it to the boil with a',
        'pinch of salt, then cover it',
      ]),
      ...column(520, 200, [
        'and turn the heat right down',
        'for ten minutes or a little',
        'longer, if the grains are',
        'still hard.',
      ]),
    ]);
    expect(lines).toHaveLength(2);
    expect(lines[1]).toMatch(/^Bring it .* cover it and turn .* still hard\.$/);
  });
});

describe('paragraphs', () => {
  test('a first-line indent starts a step, and a full stop at the margin does not', () => {
    const rows = column(100, 200, [
      '  Rub the butter into the flour until',
      'it looks like crumbs, then add water.',
      'Knead it briefly.',
      '  Roll the dough out thinly and line a',
      'dish with it.',
    ]);
    expect(linesOfRows(rows)).toEqual([
      'Rub the butter into the flour until it looks like crumbs, then add water. Knead it briefly.',
      'Roll the dough out thinly and line a dish with it.',
    ]);
  });

  test('the longest ingredient does not swallow the next', () => {
    const list = ['1 cup dried apricots, chopped', '2 eggs', 'salt', 'black pepper'];
    expect(linesOfRows(column(100, 200, list))).toEqual(list);
  });

  test('the title may take two lines, and follow a motto and the name of the chapter', () => {
    const page = reportedPage([
      [300, 100, 'Hunger is the best sauce.', 15],
      [400, 200, 'PUDDINGS', 44],
      [100, 320, 'Baked Quinces with', 36],
      [100, 380, 'Honey and Bay', 36],
      ...column(100, 480, [
        '4 quinces',
        '3 tbsp honey',
        '2 bay leaves',
        '',
        'Bake the quinces with the honey and bay until they are soft.',
      ]),
    ]);
    expect(pagesToRecipe([page]).recipe.title).toBe('Baked Quinces with Honey and Bay');
  });
});

describe('screenshots', () => {
  const BODY = [
    'Ingredients',
    '• 3 ripe bananas',
    '• 200 g plain flour',
    '• 100 g melted butter',
    '• 2 large eggs',
    '• 1 tsp baking powder',
    'Steps',
    '1. Mash the bananas with the butter.',
    '2. Stir in everything else.',
    '3. Bake for 50 minutes.',
  ];
  const screen = rows =>
    reportedPage(
      [
        [30, 20, '10:27', 16],
        [480, 20, 'LTE 64%', 16],
        [200, 70, 'bakes.example.org', 16],
        ...rows,
        [60, 1170, 'Feed', 16],
        [270, 1170, 'Boxes', 16],
        [480, 1170, 'Me', 16],
      ],
      { width: 600, height: 1200 },
    );
  const first = screen([
    [30, 700, 'Banana Loaf', 36],
    ...column(30, 800, [...BODY.slice(0, 7), '1. Ivlasn rne']),
  ]);
  const second = screen(column(30, 130, BODY.slice(2)));

  test.each([
    ['in order', [first, second]],
    ['out of order', [second, first]],
    ['with one given twice', [first, second, second]],
  ])('that overlap are read once, without their bars: %s', (_, pages) => {
    expect(linesOf(...pages)).toEqual(['Banana Loaf', ...BODY]);
  });

  test('one alone loses its bars too', () => {
    expect(linesOf(second)).toEqual(BODY.slice(2));
  });

  test('two pages that happen to share a line both keep it', () => {
    const pages = [
      [
        'For the base:',
        '200 g oat biscuits',
        '50 g melted butter',
        '1 pinch of fine sea salt',
        '2 tbsp cocoa',
      ],
      ['For the top:', '1 pinch of fine sea salt', '300 ml double cream', '4 ripe peaches'],
    ];
    expect(linesOf(...pages.map(texts => reportedPage(column(100, 500, texts))))).toEqual(pages.flat());
  });
});

describe('amounts', () => {
  test.each([
    ['l cup milk', '1 cup milk'],
    ['I onion', '1 onion'],
    ['8oog flour', '800g flour'],
    ['l/2 Ib. beef', '1/2 lb. beef'],
    ['11/2 thsp oil', '1 1/2 tbsp oil'],
    ['120z pasta', '12oz pasta'],
    ['e 2 eggs', '• 2 eggs'],
    ['legg', '1 egg'],
    ['lemon juice', 'lemon juice'],
    ['Roll it into a log.', 'Roll it into a log.'],
    ['1 l stock', '1 l stock'],
    ['I can never wait for it to cool.', 'I can never wait for it to cool.'],
    ['2 cups 2% milk', '2 cups 2% milk'],
  ])('%s reads %s', (read, repaired) => {
    expect(linesOfRows([[100, 500, read]])).toEqual([repaired]);
  });

  test.each(['114 tsp baking soda', '14 tsp salt', '1% cups flour', 'Ya cup sugar', '% lemon'])(
    '%s is marked, with its place in the image',
    read => {
      const pages = [
        reportedPage([[100, 500, 'Soda Bread', 40]]),
        reportedPage(
          column(100, 760, [
            'Ingredients',
            read,
            '300 ml buttermilk',
            '12 dates',
            'Method',
            'Mix and bake for 40 minutes.',
          ]),
        ),
      ];
      const [doubted, ...others] = pagesToRecipe(pages).recipe.ingredients;
      expect(doubted.doubt).toMatchObject({ reason: 'amount', region: { image: 1 } });
      const { x, y, height } = doubted.doubt.region;
      expect([x * 1200, (y + height / 2) * 1600]).toEqual([expect.closeTo(90), expect.closeTo(800)]);
      expect(others.map(line => line.doubt?.reason)).not.toContain('amount');
    },
  );
});

test('a card that barely reads keeps what was read', () => {
  const page = reportedPage([[100, 300, 'Sc nes']]);
  for (const word of page.lines[0].words) word.confidence = 0.2;
  expect(linesOf(page)).toEqual(['Sc nes']);
});

test('any scatter of words gives a draft, and every region lies within its image', () => {
  const text = fc.array(
    fc.constantFrom('1', '%', 'cup', 'flour', 'Mix', 'well.', '2.', '•', 'Method', 'un-', '   '),
    { maxLength: 8 },
  );
  const row = fc.tuple(
    fc.nat(1200),
    fc.nat(1600),
    text.map(words => words.join(' ')),
    fc.integer({ min: 1, max: 60 }),
  );
  fc.assert(
    fc.property(fc.array(fc.array(row, { maxLength: 40, size: 'max' }), { maxLength: 3 }), pages => {
      const { ingredients, steps } = pagesToRecipe(pages.map(rows => reportedPage(rows))).recipe;
      for (const { x, y, width, height } of [...ingredients, ...steps].flatMap(
        line => line.doubt?.region ?? [],
      )) {
        expect(Math.min(x, y, width, height)).toBeGreaterThanOrEqual(0);
        expect(Math.max(x + width, y + height)).toBeLessThan(1.0001);
      }
    }),
    { seed: 5, numRuns: 150 },
  );
});
