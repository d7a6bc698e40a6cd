import { recipePage } from '../support/appServer';
import { seedLibrary } from '../support/seed';
import { button, card, expect, field, heading, test } from './fixtures';
import { expireTrial } from './premiumState';

/** Opens the address that the browser's share sheet would, as the manifest describes it. */
async function share(page, fields) {
  const { share_target: target } = await (await page.request.get('/manifest.webmanifest')).json();
  const query = Object.entries<string>(fields).map(([name, value]) => [target.params[name], value]);
  await page.goto(`${target.action}?${new URLSearchParams(query)}`);
}

test('a link within shared text is imported at once, without the punctuation around it', async ({
  page,
  site,
}) => {
  const link = `${site.serve('/plum', recipePage({}))}?id=4&v=2`;
  await share(page, { text: `Plum cake & cream\n(${link}).` });
  await expect(field(page, 'Title')).toHaveValue('Plum cake');
  await expect(field(page, /^Source/)).toHaveValue(link);
});

test('the shared page wins over a link in its description', async ({ page, site }) => {
  await share(page, { url: site.serve('/plum', recipePage({})), text: `See http://${site.host}/about` });
  await expect(field(page, 'Title')).toHaveValue('Plum cake');
});

test('shared text without a link opens Paste text, and Back leads to the Library', async ({ page }) => {
  await share(page, { title: 'Mac & "cheese"', text: '100% rye crumbs\n1+1 eggs' });
  await expect(field(page, 'Recipe text')).toHaveValue('Mac & "cheese"\n100% rye crumbs\n1+1 eggs');
  await expect(page).toHaveURL('/import/text');
  await button(page, 'Back').click();
  await expect(heading(page, 'Library')).toBeVisible();
});

test('a spoken name opens its recipe, or the search when it is unclear', async ({ page }) => {
  const [pie] = await seedLibrary(
    page,
    ['Shepherd’s pie', 'Lemon rice', 'Fried rice'].map(title => ({ title })),
  );
  await page.goto('/recipe?name=shepherds%20pie');
  await expect(heading(page, 'Shepherd’s pie')).toBeVisible();
  await expect(page).toHaveURL(`/recipe/${pie.id}`);

  for (const link of ['/recipe?name=rice', '/?q=rice']) {
    await page.goto(link);
    await expect(page.getByLabel('Search recipes')).toHaveValue('rice');
    await expect(card(page, 'Fried rice')).toBeVisible();
    await expect(card(page, 'Shepherd’s pie')).toBeHidden();
    await expect(page).toHaveURL('/?q=rice');
  }
});

test('a spoken name does not open a locked recipe', async ({ page }) => {
  const newer = Array.from({ length: 40 }, (_, index) => ({ title: `Soup ${index}` }));
  const [stew] = await seedLibrary(page, [{ title: 'Old stew', ingredients: ['2 secret onions'] }, ...newer]);
  await expireTrial(page);
  await page.goto('/recipe?name=old%20stew');
  await expect(page).toHaveURL(`/premium?recipeId=${stew.id}`);
  await expect(page.getByText('secret onions')).toHaveCount(0);
});

test('the timer link starts one countdown, and a reload starts no other', async ({ page }) => {
  const countdown = page.getByText(/^(12:00|11:\d\d)$/).filter({ visible: true });
  await page.goto('/timers?minutes=12');
  await expect(countdown).toHaveCount(1);
  await expect(page).toHaveURL('/timers');
  await page.reload();
  await expect(countdown).toHaveCount(1);
});
