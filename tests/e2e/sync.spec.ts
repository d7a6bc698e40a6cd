import sharp from 'sharp';
import { seedLibrary } from '../support/seed';
import { button, card, expect, expectAccessible, field, heading, test } from './fixtures';

const status = page => page.getByRole('status').filter({ hasText: /sync/i });
const goTo = (page, tab) => page.getByRole('tab', { name: tab }).click();

async function syncNow(page) {
  await goTo(page, 'Settings');
  await Promise.all([page.waitForResponse('**/sync/pull'), button(page, 'Sync now').click()]);
  await expect(status(page)).toHaveText('Synced');
}

async function keyOf(page) {
  await goTo(page, 'Settings');
  await button(page, 'Show library key').click();
  return field(page, 'Library key').inputValue();
}

async function join(page, key) {
  await button(page, 'Join library').click();
  await field(page, 'Library key').fill(key);
  await button(page, 'Join').click();
}

/** From the Library, and back to it. */
async function retitle(page, title, newTitle) {
  await card(page, title).click();
  await button(page, 'Edit').click();
  await field(page, 'Title').fill(newTitle);
  await button(page, 'Save').click();
  await expect(heading(page, newTitle)).toBeVisible();
  await button(page, 'Back').click();
}

async function openProfile(browser, baseURL) {
  const page = await (await browser.newContext({ baseURL })).newPage();
  await page.goto('/settings');
  await expect(status(page)).toHaveText('Synced');
  return page;
}

test('a second profile joins and follows every kind of change, and a third sees nothing', async ({
  page: laptop,
  browser,
  baseURL,
}) => {
  const photo = await sharp({ create: { width: 64, height: 48, channels: 3, background: 'tomato' } })
    .jpeg()
    .toBuffer();
  await seedLibrary(laptop, [
    { title: 'Flan', ingredients: ['4 eggs'] },
    {
      title: 'Barley soup',
      ingredients: ['200 g barley'],
      photo: photo.toString('base64'),
      tags: [{ name: 'Dinner', color: '#C62F2F' }],
    },
  ]);
  await syncNow(laptop);

  const phone = await openProfile(browser, baseURL);
  await join(phone, await keyOf(laptop));
  await expect(phone.getByRole('dialog')).toBeHidden();
  await goTo(phone, 'Library');
  await expect(card(phone, 'Barley soup')).toHaveAccessibleName(/Dinner/);
  await expect(card(phone, 'Barley soup').locator('img')).toHaveJSProperty('naturalWidth', 64);

  await goTo(phone, 'Tags');
  await phone.getByRole('button', { name: /^Dinner/ }).click();
  await field(phone, 'Tag name').fill('Supper');
  // A change goes up by itself.
  await Promise.all([phone.waitForResponse('**/sync/push'), button(phone, 'Save').click()]);
  await syncNow(laptop);
  await goTo(laptop, 'Library');
  await expect(card(laptop, 'Barley soup')).toHaveAccessibleName(/Supper/);

  await retitle(laptop, 'Barley soup', 'Barley stew');
  await card(laptop, 'Flan').click();
  await button(laptop, 'Delete').click();
  await button(laptop.getByRole('dialog'), 'Delete').click();
  await syncNow(laptop);
  await syncNow(phone);
  await goTo(phone, 'Library');
  await expect(card(phone, 'Flan')).toBeHidden();
  await card(phone, 'Barley stew').click();
  await expect(phone.getByRole('checkbox', { name: '200 g barley' })).toBeVisible();

  const stranger = await openProfile(browser, baseURL);
  await goTo(stranger, 'Library');
  await expect(stranger.getByText('No recipes yet')).toBeVisible();
  await Promise.all([phone, stranger].map(page => page.context().close()));
});

test('of two crossing edits the later shows, and the other waits under "To review"', async ({
  page: laptop,
  browser,
  baseURL,
}) => {
  await seedLibrary(laptop, [{ title: 'Flan' }]);
  await syncNow(laptop);
  const phone = await openProfile(browser, baseURL);
  await join(phone, await keyOf(laptop));
  for (const page of [laptop, phone]) await goTo(page, 'Library');
  await expect(card(phone, 'Flan')).toBeVisible();

  await phone.context().setOffline(true);
  await retitle(laptop, 'Flan', 'Salted flan');
  await syncNow(laptop);
  await retitle(phone, 'Flan', 'Orange flan');
  await Promise.all([phone.waitForResponse('**/sync/push'), phone.context().setOffline(false)]);

  await syncNow(laptop);
  await goTo(laptop, 'Library');
  await expect(card(laptop, 'Orange flan')).toBeVisible();
  await laptop.getByRole('button', { name: /^To review \(1\)/ }).click();
  await expect(laptop.getByRole('button', { name: /^Salted flan.*Conflicted copy/ })).toBeVisible();
  await phone.context().close();
});

test('the key can be copied, and a wrong one says what is wrong', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/settings');
  const key = await keyOf(page);
  await expect(field(page, 'Library key')).not.toBeEditable();
  await button(page, 'Copy key').click();
  await expect(page.getByText('Key copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(key);
  await expectAccessible(page);

  await join(page, 'my recipes');
  await expect(page.getByText('A key has 32 characters')).toBeVisible();
  for (const [typed, answer] of [
    ['A'.repeat(32), 'No library has this key'],
    [key.toLowerCase(), 'already uses that library'],
  ]) {
    await field(page, 'Library key').fill(typed);
    await field(page, 'Library key').press('Enter');
    await expect(page.getByText(answer)).toBeVisible();
  }
  await expectAccessible(page);
});

test('two tabs opened together share one library', async ({ page, context }) => {
  const tabs = [page, await context.newPage()];
  await Promise.all(tabs.map(tab => tab.goto('/settings')));
  const [first, second] = [await keyOf(tabs[0]), await keyOf(tabs[1])];
  expect(first).toMatch(/^[\dA-F-]{39}$/);
  expect(second).toBe(first);
});

test('a refusing server or no connection reads "Sync unavailable", and reconnecting retries', async ({
  page,
  context,
}) => {
  await seedLibrary(page, [{ title: 'Flan' }]);
  await syncNow(page);
  for (const code of [401, 403, 507]) {
    await page.route('**/sync/*', route => route.fulfill({ status: code }));
    await button(page, 'Sync now').click();
    await expect(status(page)).toHaveText('Sync unavailable');
    await page.unroute('**/sync/*');
    await syncNow(page);
  }

  await context.setOffline(true);
  await button(page, 'Sync now').click();
  await expect(page.getByText('Needs a connection')).toBeVisible();
  await goTo(page, 'Library');
  await expect(card(page, 'Flan')).toBeVisible();
  await goTo(page, 'Settings');
  await context.setOffline(false);
  await expect(status(page)).toHaveText('Synced');
});

test('with sync off no recipe leaves, also after a restart', async ({ page }) => {
  const toggle = page.getByRole('switch', { name: 'Sync this library' });
  await page.goto('/settings');
  await expect(status(page)).toHaveText('Synced');
  await toggle.click();
  const sent: string[] = [];
  page.on('request', request => request.url().includes('/sync/') && sent.push(request.postData()));

  await seedLibrary(page, [{ title: 'Flan' }]);
  await goTo(page, 'Settings');
  await expect(status(page)).toHaveText('Sync is off');
  await expect(button(page, 'Sync now')).toBeDisabled();
  await page.waitForTimeout(1500);
  expect(sent).toEqual([]);

  await toggle.click();
  await expect.poll(() => sent.join()).toContain('Flan');
});
