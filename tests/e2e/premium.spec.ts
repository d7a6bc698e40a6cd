import { seedLibrary } from '../support/seed';
import { button, expect, expectAccessible, heading, test } from './fixtures';
import { expireTrial, leaveTrialDays, numberedDishes, outlastTrial, storePreferences } from './premiumState';

const DAY_MS = 86_400_000;

test('acceptance 1: a fresh install has an empty library and 60 days of Premium', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('No recipes yet')).toBeVisible();
  await expect(button(page, 'Add recipe')).toBeVisible();
  await expect(button(page, 'Import')).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Premium/ }).click();
  await expect(heading(page, '60 days left')).toBeVisible();
  await expect(page.getByText('No money is taken.')).toBeVisible();
  await expectAccessible(page);
});

test('without the server, the trial starts, and a clock set back gains nothing', async ({ page }) => {
  await page.route('**/entitlement*', route => route.abort());
  await page.clock.install();
  await page.goto('/premium');
  await expect(heading(page, '60 days left')).toBeVisible();
  await outlastTrial(page);
  await expect(page.getByText('Your trial ended')).toBeVisible();
  await page.clock.setSystemTime(Date.now() - 30 * DAY_MS);
  await page.reload();
  await expect(page.getByText('Your trial ended')).toBeVisible();
});

test('a date that is ahead ends the trial, and the server gives it back once the date is right', async ({
  page,
}) => {
  await page.clock.install();
  await page.goto('/premium');
  await expect(heading(page, '60 days left')).toBeVisible();
  await outlastTrial(page);
  await page.reload();
  await expect(page.getByText('Check this device’s date')).toBeVisible();
  await expect(page.getByText('Your trial ended')).toBeVisible();
  await page.clock.setSystemTime(Date.now());
  await page.reload();
  await expect(heading(page, '60 days left')).toBeVisible();
});

test('a reinstall that keeps the credential does not restart the trial', async ({ page }) => {
  await page.goto('/premium');
  const serverKnows = page.waitForResponse(response => {
    const claimed = new URL(response.url()).searchParams.get('installDate');
    return response.ok() && Date.parse(claimed) < Date.now() - DAY_MS;
  });
  await leaveTrialDays(page, 20);
  await serverKnows;
  await storePreferences(page, { 'entitlement.trial': null, 'entitlement.server': null });
  await expect(heading(page, '20 days left')).toBeVisible();
});

test('a subscription is bought, restored, and lapses', async ({ page }) => {
  await page.clock.install();
  await seedLibrary(page, numberedDishes(38));
  await page.goto('/premium');
  await expireTrial(page);
  await expect(heading(page, '38 of 40 free recipes')).toBeVisible();
  await button(page, 'Restore').click();
  await expect(page.getByText('Nothing to restore')).toBeVisible();
  await button(page, 'Subscribe').click();
  await expect(heading(page, '365 days left')).toBeVisible();
  await expectAccessible(page);

  await storePreferences(page, { 'entitlement.billing': null, 'billing.failure': 'offline' });
  await expect(heading(page, '38 of 40 free recipes')).toBeVisible();
  await page.evaluate(() => localStorage.removeItem('billing.failure'));
  await button(page, 'Restore').click();
  await expect(page.getByText('Your subscription is restored.')).toBeVisible();
  await expect(heading(page, '365 days left')).toBeVisible();

  await page.clock.setSystemTime(Date.now() + 366 * DAY_MS);
  await page.clock.fastForward(61_000);
  await expect(page.getByText('Your subscription ended')).toBeVisible();
});

test('each billing failure has its own message, and changes nothing', async ({ page, context }) => {
  await page.goto('/premium');
  await expireTrial(page);
  const messages = { cancelled: 'Cancelled', offline: 'Needs a connection', refused: 'The store refused' };
  for (const [failure, message] of Object.entries(messages)) {
    await page.evaluate(value => localStorage.setItem('billing.failure', value), JSON.stringify(failure));
    await button(page, 'Subscribe').click();
    await expect(page.getByRole('alert')).toContainText(message);
    await expect(heading(page, '0 of 40 free recipes')).toBeVisible();
  }
  await page.evaluate(() => localStorage.removeItem('billing.failure'));
  await context.setOffline(true);
  await button(page, 'Restore').click();
  await expect(page.getByRole('alert')).toContainText('Needs a connection');
  await context.setOffline(false);
  await expect(page.getByRole('alert')).toBeHidden();
});
