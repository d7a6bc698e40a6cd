const DAY_MS = 86_400_000;

/** Stores values as the app's preferences, and reloads. */
export async function storePreferences(page, values) {
  const url = page.url();
  // Written while the app is not running, so that it cannot write over them.
  await page.route('**/no-app', route => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/no-app');
  await page.evaluate(entries => {
    for (const [key, value] of entries) localStorage.setItem(key, JSON.stringify(value));
  }, Object.entries(values));
  await page.evaluate(address => location.replace(address), url === 'about:blank' ? '/' : url);
  await page.getByRole('main').first().waitFor();
}

/** Dates the installation back. The server keeps the earlier date, so the trial cannot be made longer again. */
export function leaveTrialDays(page, days, otherValues = {}) {
  const now = Date.now();
  const trial = { installDate: now - (60 - days) * DAY_MS, mark: now, clock: now };
  return storePreferences(page, { 'entitlement.trial': trial, ...otherValues });
}

/** The free plan, with the notice of expiry already seen. */
export const expireTrial = page => leaveTrialDays(page, -1, { 'entitlement.acknowledged': 'ended' });

/** Ends the trial under a running page. Call `page.clock.install()` before the page first loads. */
export async function outlastTrial(page) {
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + 61 * DAY_MS);
  await page.clock.fastForward(61_000);
}

/** "Dish 1" is the least recently updated, and so the first to lock. */
export const numberedDishes = count =>
  Array.from({ length: count }, (_, index) => ({
    title: `Dish ${index + 1}`,
    ingredients: ['1 cup rice'],
    steps: ['Bake 25 minutes.'],
    notes: `saffron-${index + 1}-end`,
  }));
