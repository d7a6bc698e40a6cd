import sharp from 'sharp';
import { recipePage } from '../support/appServer';
import { putRows, seedLibrary } from '../support/seed';
import { button, expect, expectAccessible, field, heading, test } from './fixtures';

const TEXT = `Bean soup
Serves 4

Ingredients
- 2 onions
- 400 g beans
- 1 l stock

Method
1. Fry the onions. Add the beans.
2. Pour in the stock.
3. Simmer 20 minutes.`;

async function review(page, text = TEXT) {
  await page.goto('/import/text');
  await field(page, 'Recipe text').fill(text);
  await button(page, 'Import').click();
  await expect(heading(page, 'Review')).toBeVisible();
}

const expectLines = (page, kind, texts) =>
  expect
    .poll(() =>
      page
        .getByRole('textbox', { name: new RegExp(`^${kind} \\d`) })
        .evaluateAll(all => all.map(one => one.value)),
    )
    .toEqual(texts);

async function repair(page, line, action) {
  const opener = button(page, `Actions for ${line}`);
  if ((await opener.getAttribute('aria-expanded')) !== 'true') await opener.click();
  await button(page, action).click();
}

test('paste, repair, save', async ({ page }) => {
  await page.goto('/import/text');
  await field(page, 'Recipe text').fill(TEXT);
  await expect(page.getByText('Found 3 ingredients and 3 steps')).toBeVisible();
  await button(page, 'Import').click();
  await expect(field(page, 'Servings')).toHaveValue('4');
  await page.getByRole('radio', { name: 'Source' }).click();
  await expect(page.getByRole('region', { name: 'Source' })).toContainText('- 400 g beans');
  await page.getByRole('radio', { name: 'Draft' }).click();

  await repair(page, 'Step 1', 'Split');
  await repair(page, 'Step 3', 'Merge with next');
  await expectLines(page, 'Step', [
    'Fry the onions.',
    'Add the beans.',
    'Pour in the stock. Simmer 20 minutes.',
  ]);
  await repair(page, 'Step 2', 'Move to notes');
  await expect(field(page, 'Notes')).toHaveValue('Add the beans.');
  await button(page, 'Move a line out of the notes').click();
  await button(page.getByRole('dialog'), 'Move to steps').click();
  await button(page, 'Close').click();
  await repair(page, 'Ingredient 1', 'Make title');
  await button(page, 'Undo').click();
  await expect(field(page, 'Title')).toHaveValue('Bean soup');
  await field(page, 'Ingredient 3').fill('- 1 l stock\n- To serve\n- 1 lemon');
  await repair(page, 'Ingredient 4', 'Make heading');
  await expectLines(page, 'Ingredient', ['2 onions', '400 g beans', '1 l stock', 'To serve:', '1 lemon']);

  await button(page, 'Save').click();
  await expect(heading(page, 'Bean soup')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(7);
});

test('lines are reordered by dragging and by keyboard', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 1000 });
  await review(page);
  const { x, y } = await page.getByTestId('drag-handle').first().boundingBox();
  await page.mouse.move(x + 15, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 15, y + 125, { steps: 8 });
  await page.mouse.up();
  await expectLines(page, 'Ingredient', ['400 g beans', '1 l stock', '2 onions']);

  await button(page, 'Actions for Ingredient 1').press('Enter');
  await button(page, 'Move down').focus();
  await page.keyboard.press('Enter');
  await page.keyboard.press('Enter');
  await expectLines(page, 'Ingredient', ['1 l stock', '2 onions', '400 g beans']);
});

test('a draft and its edits survive leaving and a restart, until it is discarded', async ({ page }) => {
  await review(page);
  await field(page, 'Title').fill('White bean soup');
  await button(page, 'Back').click();
  await expect(button(page, 'To review (1)')).toBeVisible();
  await page.reload();
  await button(page, 'To review (1)').click();
  await page.getByRole('button', { name: /^White bean soup/ }).click();
  await button(page, 'Cancel').click();
  await button(page, 'Discard').click();
  await expect(heading(page, 'Nothing to review')).toBeVisible();
});

test('drafts are saved all at once', async ({ page }) => {
  await review(page);
  await review(page, TEXT.replace('Bean', 'Pea'));
  await page.goto('/drafts');
  await button(page, 'Save all').click();
  await button(page, 'Go to the library').click();
  await expect(page.getByRole('link')).toHaveCount(2);
});

test('unsaved edits are not lost to Cancel or to the browser’s Back', async ({ page }) => {
  await seedLibrary(page, [{ title: 'Stew' }]);
  await page.getByRole('link', { name: 'Stew' }).click();
  await button(page, 'Edit').click();
  await field(page, 'Title').fill('Better stew');
  await page.evaluate(() => history.back());
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Title')).toHaveValue('Better stew');
  await button(page, 'Cancel').click();
  await button(page, 'Discard').click();
  await expect(heading(page, 'Stew')).toBeVisible();
});

test('a form that cannot be saved says why', async ({ page }) => {
  await page.goto('/import/manual');
  await field(page, 'Cook minutes').fill('a while');
  await field(page, 'Source URL').fill('javascript:alert(1)');
  await button(page, 'Save').click();
  for (const problem of [
    'Give the recipe a title.',
    'Use whole minutes.',
    'Use a web link, such as example.com/recipe.',
  ]) {
    await expect(page.getByText(problem, { exact: true })).toBeVisible();
  }
});

test('empty and overlong text get a message, and a lone link goes to web import', async ({ page, site }) => {
  await page.goto('/import/text');
  await button(page, 'Import').click();
  await expect(page.getByRole('alert')).toHaveText('Paste or type a recipe first.');
  await field(page, 'Recipe text').fill('word '.repeat(40_001));
  await expect(page.getByRole('alert')).toContainText('the limit is 200,000');
  await field(page, 'Recipe text').fill(site.serve('/plum', recipePage({})));
  await button(page, 'Import').click();
  await expect(field(page, 'Title')).toHaveValue('Plum cake');
});

test('a doubtful amount shows its own part of the scan', async ({ page }) => {
  const halves =
    '<svg width="400" height="200"><rect width="400" height="200" fill="blue"/><rect x="200" y="100" width="200" height="50" fill="red"/></svg>';
  const photo = (await sharp(Buffer.from(halves)).jpeg().toBuffer()).toString('base64');
  const [draft] = await seedLibrary(page, [
    { title: 'Scones', status: 'draft', ingredients: ['114 tsp soda'], steps: ['Bake.'], photo },
  ]);
  const doubt = { reason: 'amount', region: { image: 0, x: 0.5, y: 0.5, width: 0.5, height: 0.25 } };
  const source = {
    kind: 'image',
    text: '',
    images: [draft.photoPath],
    doubts: { [draft.ingredients[0].id]: doubt },
  };
  await putRows(page, 'recipe-library', [['recipes', draft.id, JSON.stringify({ ...draft, source })]]);
  await page.goto(`/drafts/${draft.id}`);
  await expect(page.getByText('Check this amount')).toBeVisible();
  await expectAccessible(page);

  const crop = page.getByTestId('scan-part');
  const averageColour = async () =>
    (await sharp(await crop.screenshot()).stats()).channels
      .slice(0, 3)
      .map(({ mean }) => Math.round(mean / 255));
  await expect.poll(averageColour).toEqual([1, 0, 0]);
  await button(page, 'Looks right').click();
  await expect(crop).toHaveCount(0);
});
