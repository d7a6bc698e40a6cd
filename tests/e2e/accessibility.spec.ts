import sharp from 'sharp';
import { seedLibrary } from '../support/seed';
import { button, expect, expectAccessible, field, test } from './fixtures';

const PAGES = [
  '/',
  '/import',
  '/import/manual',
  '/import/web',
  '/import/text',
  '/import/image',
  '/import/bookmarks',
  '/import/file',
  '/drafts',
  '/timers',
  '/tags',
  '/premium',
  '/settings',
  '/nowhere',
];

async function expectSound(page) {
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await expectAccessible(page);
  expect(await page.evaluate(() => document.documentElement.scrollWidth - innerWidth)).toBe(0);
}

for (const [colorScheme, width] of [
  ['light', 360],
  ['dark', 1280],
]) {
  test.describe(`${colorScheme}, ${width} wide`, () => {
    test.use({ colorScheme, viewport: { width, height: 740 } });

    test('axe finds nothing on any empty screen', async ({ page }) => {
      test.slow();
      for (const path of PAGES) await test.step(path, () => page.goto(path).then(() => expectSound(page)));
    });

    test('axe finds nothing on full screens or in dialogs', async ({ page }) => {
      test.slow();
      const photo = await sharp({ create: { width: 80, height: 60, channels: 3, background: 'plum' } })
        .jpeg()
        .toBuffer();
      const stew = {
        title: 'Stew',
        rating: 4,
        ingredients: ['2 onions'],
        steps: ['Fry.'],
        notes: 'Freezes well.',
        tags: [{ name: 'Dinner', color: '#C99700' }],
        photo: photo.toString('base64'),
      };
      const [{ id }] = await seedLibrary(page, [stew, { title: 'Ziti' }, { title: 'Pie', status: 'draft' }]);
      for (const [path, ...presses] of [
        ['/', 'New recipe'],
        ['/', 'Select', 'Select all', 'Share'],
        ['/', 'Sort: Updated'],
        ['/tags', 'New tag'],
        ['/drafts', 'Discard Pie'],
        [`/recipe/${id}/edit`, 'Actions for Step 1', 'Move a line out of the notes'],
        [`/recipe/${id}/edit`, 'Photo'],
      ]) {
        await page.goto(path);
        await expectSound(page);
        for (const name of presses) {
          await button(page, name).click();
          await test.step(`${path} ${name}`, () => expectAccessible(page));
        }
      }
    });
  });
}

test('a recipe is found, opened and ticked by keyboard alone', async ({ page }) => {
  await seedLibrary(page, [{ title: 'Stew', ingredients: ['2 onions'] }, { title: 'Ziti' }]);
  const tabTo = async target => {
    await expect(target).toBeVisible();
    for (
      let presses = 0;
      presses < 25 && !(await target.evaluate(node => node === document.activeElement));
      presses++
    ) {
      await page.keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
  };
  await tabTo(field(page, 'Search recipes'));
  await page.keyboard.type('onion');
  await tabTo(page.getByRole('link', { name: 'Stew' }));
  await page.keyboard.press('Enter');
  await tabTo(page.getByRole('checkbox', { name: '2 onions' }));
  await page.keyboard.press('Space');
  await expect(page.getByRole('checkbox', { name: '2 onions' })).toBeChecked();
});
