import { recipePage } from '../support/appServer';
import { putRows, seedLibrary } from '../support/seed';
import { button, card, expect, field, heading, test } from './fixtures';

test('with storage full the form stays, says why, and saves once there is room', async ({
  page,
  context,
  server,
}) => {
  await page.goto('/import/manual');
  await field(page, 'Title').fill('Stew');
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.makeRoom = () => (IDBObjectStore.prototype.put = put);
    // The recipe itself fits, and its list row does not: nothing of it may stay.
    IDBObjectStore.prototype.put = function (...values) {
      if (this.name === 'summaries') throw new DOMException('', 'QuotaExceededError');
      return put.apply(this, values);
    };
  });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('storage is full');
  await expect(field(page, 'Title')).toHaveValue('Stew');
  await page.evaluate(() => window.makeRoom());
  await button(page, 'Save').click();
  await expect(heading(page, 'Stew')).toBeVisible();
  const other = await context.newPage();
  await other.goto(server.url);
  await expect(other.getByRole('link')).toHaveCount(1);
});

test('a tab killed in the middle of a save leaves the recipe as it was', async ({ page, context }) => {
  const [{ id }] = await seedLibrary(page, [{ title: 'Stew', steps: ['Old step.'] }]);
  await page.goto(`/recipe/${id}/edit`);
  await field(page, 'Title').fill('New stew');
  await field(page, 'Step 1').fill('New step.');
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    // The record is written, its list row is not, and endless reads hold the transaction open.
    IDBObjectStore.prototype.put = function (...values) {
      if (this.name !== 'summaries') return put.apply(this, values);
      const holdOpen = () => (this.get('none').onsuccess = holdOpen);
      holdOpen();
      window.isHalfWritten = true;
      return this.get('none');
    };
  });
  await button(page, 'Save').click();
  await page.waitForFunction(() => window.isHalfWritten);
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto('/');
  await card(reopened, 'Stew').click();
  await expect(reopened.getByRole('checkbox')).toHaveText([/Old step/]);
});

test('two tabs stay in step, and crossing edits of one recipe are both kept', async ({ page, context }) => {
  const [{ id }] = await seedLibrary(page, [{ title: 'Stew' }]);
  const tabs = [await context.newPage(), await context.newPage()];
  for (const tab of tabs) {
    await tab.goto(`/recipe/${id}/edit`);
    await expect(field(tab, 'Title')).toHaveValue('Stew');
  }
  for (const [index, tab] of tabs.entries()) {
    await field(tab, 'Title').fill(`Stew ${index + 1}`);
    await button(tab, 'Save').click();
    await expect(heading(tab, `Stew ${index + 1}`)).toBeVisible();
  }
  await expect(tabs[1].getByText('also changed elsewhere')).toBeVisible();
  await expect(card(page, 'Stew 2')).toBeVisible();
  await button(page, 'To review (1)').click();
  await expect(page.getByRole('button', { name: /^Stew 1.*Conflicted copy/ })).toBeVisible();
});

test('a damaged record is named and the rest still opens', async ({ page }) => {
  const [broken] = await seedLibrary(page, [{ title: 'Stew' }, { title: 'Ziti' }]);
  await putRows(page, 'recipe-library', [['recipes', broken.id, '{"title":"Ste']]);
  await page.reload();
  await card(page, 'Stew').click();
  await expect(heading(page, 'This recipe cannot be read')).toBeVisible();
  await button(page, 'Back').click();
  await card(page, 'Ziti').click();
  await expect(heading(page, 'Ziti')).toBeVisible();
});

test('a store that fails to open shows an error and is not reset', async ({ page }) => {
  await seedLibrary(page, [{ title: 'Stew' }]);
  await page.addInitScript(() => {
    const { open } = IDBFactory.prototype;
    window.mend = () => (IDBFactory.prototype.open = open);
    IDBFactory.prototype.open = () => {
      throw new DOMException('The disk is busy.', 'UnknownError');
    };
  });
  await page.reload();
  await expect(heading(page, 'Your library could not be opened')).toBeVisible();
  await page.evaluate(() => window.mend());
  await button(page, 'Try again').click();
  await expect(card(page, 'Stew')).toBeVisible();
});

test('the server gone in the middle of an import leaves no draft', async ({ page, site, server }) => {
  await page.goto('/import/web');
  await field(page, 'Recipe link').fill(
    site.serve('/plum', (_, response) => server.stop().then(() => response.end(recipePage({})))),
  );
  await button(page, 'Import').click();
  await expect(page.getByRole('alert')).toContainText(/Page unreachable.*own server/);
  await button(page, 'Back').click();
  await expect(heading(page, 'No recipes yet')).toBeVisible();
  await expect(page.getByText('To review')).toHaveCount(0);
});
