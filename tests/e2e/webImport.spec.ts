import sharp from 'sharp';
import { recipePage } from '../support/appServer';
import { button, card, expect, field, heading, test } from './fixtures';

async function importLink(page, text) {
  await page.goto('/import/web');
  await field(page, 'Recipe link').fill(text);
  await button(page, 'Import').click();
}

async function expectNothingStored(page) {
  await page.goto('/drafts');
  await expect(heading(page, 'Nothing to review')).toBeVisible();
  await button(page, 'Back').click();
  await expect(heading(page, 'No recipes yet')).toBeVisible();
}

test('acceptance 3: a page with structured data is reviewed and saved, photo included', async ({
  page,
  site,
}) => {
  const photo = await sharp({ create: { width: 600, height: 400, channels: 3, background: 'plum' } })
    .webp()
    .toBuffer();
  site.serve('/cake.webp', (_, response) =>
    response.writeHead(200, { 'content-type': 'image/webp' }).end(photo),
  );
  const url = site.serve(
    '/plum',
    recipePage({ image: '/cake.webp', recipeYield: '8 slices', cookTime: 'PT40M' }),
  );
  await importLink(page, `Look at this (${url}).`);
  await expect(field(page, 'Title')).toHaveValue('Plum cake');
  await expect(field(page, 'Ingredient 2')).toHaveValue('6 plums');
  await expect(field(page, 'Step 2')).toHaveValue('Bake 40 minutes.');
  await expect(field(page, 'Cook minutes')).toHaveValue('40');
  await expect(field(page, 'Prep minutes')).toHaveValue('');
  await expect(field(page, 'Source URL')).toHaveValue(url);
  await button(page, 'Save').click();
  await expect(page).toHaveURL(/\/recipe\/[\w-]+$/);

  site.stop();
  await page.goto('/');
  await expect(card(page, 'Plum cake').locator('img')).toHaveJSProperty('naturalWidth', 600);

  await page.goto(`/import/web?url=${encodeURIComponent(`${url}?utm_source=mail#steps`)}`);
  await expect(page.getByText('This link is already in your library')).toBeVisible();
  await button(page, 'Open it').click();
  await expect(heading(page, 'Plum cake')).toBeVisible();
});

test('acceptance 4: offline, the page is unreachable and no recipe is created', async ({
  page,
  context,
  site,
}) => {
  await page.goto('/import/web');
  await field(page, 'Recipe link').fill(site.serve('/plum', recipePage({})));
  await context.setOffline(true);
  await button(page, 'Import').click();
  await expect(page.getByRole('alert')).toContainText('Page unreachableNeeds a connection');
  await context.setOffline(false);
  await expectNothingStored(page);
});

test('a link in the address starts at once, imports without its lost photo, and Cancel discards it', async ({
  page,
  site,
}) => {
  await page.goto(
    `/import/web?url=${encodeURIComponent(site.serve('/plum', recipePage({ image: '/gone.jpg' })))}`,
  );
  await expect(field(page, 'Title')).toHaveValue('Plum cake');
  await button(page, 'Cancel').click();
  await expect(heading(page, 'No recipes yet')).toBeVisible();
  await expectNothingStored(page);
});

const answer =
  (status, body = '', headers = {}) =>
  (_, response) =>
    response.writeHead(status, { 'content-type': 'text/html', ...headers }).end(body);

for (const [cause, handler] of [
  ['The site refused', answer(403, 'Checking your browser…')],
  ['not found', answer(404)],
  ['answered with an error', answer(500)],
  ['too large', answer(200, 'x'.repeat(11 * 2 ** 20))],
  ['not to a web page', answer(200, '%PDF', { 'content-type': 'application/pdf' })],
  ['redirected', answer(302, '', { location: '/page' })],
  ['could not be reached', request => request.destroy()],
  ['within 15 seconds', () => undefined],
]) {
  test(`"${cause}" is named, and Paste text keeps the link`, async ({ page, site }) => {
    const url = site.serve('/page', handler);
    await importLink(page, url);
    await expect(page.getByRole('alert')).toContainText(new RegExp(`Page unreachable.*${cause}`), {
      timeout: 25_000,
    });
    await button(page, 'Paste text').click();
    await expect(page.getByText(`Source: ${url}`)).toBeVisible();
    await expectNothingStored(page);
  });
}

test('a private address is refused', async ({ page, server }) => {
  await importLink(page, `${server.url}/health`);
  await expect(page.getByRole('alert')).toContainText('private address');
});

test('a page without a recipe opens as text', async ({ page, site }) => {
  const url = site.serve('/walk', '<h1>A walk</h1><p>We went out along the river and came home late.</p>');
  await importLink(page, url);
  await expect(page.getByText('No recipe found; open as text?')).toBeVisible();
  await button(page, 'Open as text').click();
  await expect(field(page, 'Recipe text')).toHaveValue(/along the river/);
  await button(page, 'Import').click();
  await expect(field(page, 'Source URL')).toHaveValue(url);
});

test('an import can be cancelled and started again', async ({ page, site }) => {
  await importLink(
    page,
    site.serve('/plum', () => undefined),
  );
  await expect(page.getByRole('progressbar')).toBeVisible();
  await button(page, 'Cancel').click();
  site.serve('/plum', recipePage({}));
  await button(page, 'Import').click();
  await expect(field(page, 'Title')).toHaveValue('Plum cake');
});

test('text without a link gets a message', async ({ page }) => {
  await importLink(page, 'plum cake');
  await expect(page.getByRole('alert')).toContainText('There is no web link here');
});
