import { recipePage } from '../support/appServer';
import { seedLibrary } from '../support/seed';
import { bookmarksFile, chooseFile } from './chooseFile';
import { button, card, expect, expectAccessible, test } from './fixtures';

const box = (page, name) => page.getByRole('checkbox', { name: new RegExp(`^${name}`) });

async function listLinks(page, links) {
  await page.goto('/import/bookmarks');
  await chooseFile(page, { text: bookmarksFile(links) });
}

test('acceptance 10: the duplicate is unchecked, and the rest import with a status each', async ({
  page,
  site,
}) => {
  const links = ['Dal', 'Scones', 'Pho', 'Tart'].map(name => [
    name,
    site.serve(`/${name}`, recipePage({ name })),
  ]);
  await seedLibrary(page, [{ title: 'Dal', sourceUrl: `${links[0][1]}?utm_source=mail` }]);
  await listLinks(page, [...links, ['Gone', `http://${site.host}/gone`]]);
  await expect(box(page, 'Dal')).not.toBeChecked();
  await expect(box(page, 'Pho')).toBeChecked();
  await expect(box(page, 'Pho')).toContainText('Cooking');
  await expectAccessible(page);

  await button(page, 'Import').click();
  await expect(page.getByText('Done', { exact: true })).toHaveCount(3);
  await expect(page.getByText('Failed', { exact: true })).toHaveCount(1);
  await expectAccessible(page);
  await button(page, 'Review recipes').click();
  await page.getByRole('button', { name: /^Save all/ }).click();
  await button(page, 'Go to the library').click();
  await expect(card(page, 'Pho')).toBeVisible();
});

test('a queue goes on behind other screens, and can be retried after a restart', async ({ page, site }) => {
  let answer;
  const held = site.serve(
    '/held',
    (_request, response) =>
      (answer = () => response.writeHead(200, { 'content-type': 'text/html' }).end(recipePage({}))),
  );
  await listLinks(page, [
    ['Held', held],
    ['Silent', site.serve('/silent', () => {})],
  ]);
  await button(page, 'Import').click();
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
  await button(page, 'Back').click();
  await expect.poll(() => answer).toBeDefined();
  answer();
  await expect(page.getByText('To review (1)')).toBeVisible();

  await page.goto('/import/bookmarks');
  await expect(page.getByText('Interrupted when the app closed')).toBeVisible();
  site.serve('/silent', recipePage({}));
  await button(page, 'Retry failed').click();
  await expect(page.getByText('2 done, 0 failed')).toBeVisible();
});

test('"Select all" stops at 500 links, and offline nothing is queued', async ({ page, context, site }) => {
  await listLinks(
    page,
    Array.from({ length: 600 }, (_, index) => [`Link ${index}`, `http://${site.host}/${index}`]),
  );
  await box(page, 'Select all').click();
  await expect(button(page, 'Import')).toBeDisabled();
  await box(page, 'Select all').click();
  await context.setOffline(true);
  await button(page, 'Import').click();
  await expect(page.getByText('Needs a connection')).toBeVisible();
  await expect(page.getByText('500 selected')).toBeVisible();
});
