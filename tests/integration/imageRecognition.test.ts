import sharp from 'sharp';
import { pagesToRecipe } from '@/core/importing/image/pagesToRecipe';
import { readPage } from '@/core/importing/image/readPage';
import { startTesseract } from '@/services/ocr/tesseract';
import { decodeImage, MODEL_FOLDER } from '../../scripts/extract/imageFiles';
import { OAT_BISCUITS, photograph, printPage, printRecipe, wordingOf } from '../support/printedPages';

jest.setTimeout(120_000);

let engine;
beforeAll(() => {
  engine = startTesseract(1, { langPath: MODEL_FOLDER });
});
afterAll(() => engine.stop());

async function scan(file, onProgress = () => {}) {
  const page = await readPage(await decodeImage(file), engine.read, onProgress);
  return { page, ...pagesToRecipe([page]) };
}

test('a printed page gives its recipe, fractions and all, and reports its progress', async () => {
  const onProgress = jest.fn();
  const { recipe } = await scan(await printRecipe(OAT_BISCUITS), onProgress);
  expect(wordingOf(recipe)).toEqual(OAT_BISCUITS);
  expect(onProgress.mock.calls.length).toBeGreaterThan(5);
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test('light text on a dark ground reads the same', async () => {
  const { recipe } = await scan(await printRecipe(OAT_BISCUITS, { paper: '#181818', ink: '#dddddd' }));
  expect(wordingOf(recipe)).toEqual(OAT_BISCUITS);
});

test.each([0, 1, 2, 3])(
  'a tilted, shadowed photo that lies %d quarter turns round is set upright',
  async turns => {
    const photo = await photograph(await printRecipe(OAT_BISCUITS));
    const { page, recipe } = await scan(
      await sharp(photo)
        .rotate(90 * turns)
        .toBuffer(),
    );
    expect(page.quarterTurns).toBe((4 - turns) % 4);
    expect(wordingOf(recipe)).toEqual(OAT_BISCUITS);
  },
);

test('small type on a 3000×4000 page keeps its 1¼', async () => {
  const text =
    'Ingredients\n2 cups flour\n1¼ tsp baking soda\n1 cup buttermilk\nMethod\nMix everything and bake for 40 minutes.';
  const { recipe } = await scan(
    await printPage([{ text, x: 300, y: 600, size: 26 }], { width: 3000, height: 4000 }),
  );
  expect(wordingOf(recipe).ingredients).toEqual(['2 cups flour', '1¼ tsp baking soda', '1 cup buttermilk']);
});

test('percentages and fourteens are not taken for fractions', async () => {
  const lines = ['100 g 70% chocolate', '1 cup 2% milk', '14 dates', '1/4 tsp salt', '114 g butter'];
  const { text } = await scan(await printPage([{ text: lines.join('\n'), y: 400 }]));
  expect(text.split('\n')).toEqual(lines);
});

test.each([
  ['a blank page', { width: 800, height: 600, background: 'white' }],
  ['one pixel', { width: 1, height: 1, background: 'black' }],
  ['a thin line', { width: 6000, height: 2, background: 'grey' }],
  [
    'pure noise',
    { width: 900, height: 900, background: 'grey', noise: { type: 'gaussian', mean: 128, sigma: 60 } },
  ],
])('%s gives an empty draft and is not turned', async (_, create) => {
  const { page, recipe } = await scan(
    await sharp({ create: { ...create, channels: 3 } })
      .png()
      .toBuffer(),
  );
  expect(page.quarterTurns).toBe(0);
  expect(recipe).toMatchObject({ ingredients: [], steps: [] });
});
