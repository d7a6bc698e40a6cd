import sharp from 'sharp';
import {
  deviceOf,
  numberedSteps,
  openRecipe,
  setTabHidden,
  STEW,
  tick,
  watchDevice,
} from '../support/cooking';
import { button, card, expect, expectAccessible, field, heading, test } from './fixtures';

test.beforeEach(({ context }) => watchDevice(context));

test('a recipe shows all its parts, with headings that are neither ticked nor numbered', async ({ page }) => {
  await openRecipe(page, STEW);
  for (const text of ['2.5 servings', 'Prep 15 min', 'Cook 1 h 10 min', 'Dinner', 'Better the next day.']) {
    await expect(page.getByRole('main').getByText(text, { exact: true })).toBeVisible();
  }
  await expect(page.getByRole('link', { name: 'Source: cook.example' })).toHaveAttribute(
    'href',
    STEW.sourceUrl,
  );
  await expect(page.getByRole('checkbox')).toHaveCount(7);
  await expect(heading(page, 'Topping:')).toBeVisible();
  await expect(tick(page, 'Step 3: Fry')).toBeVisible();
});

test('the photo opens in the viewer', async ({ page }) => {
  const picture = sharp({ create: { width: 60, height: 40, channels: 3, background: 'peru' } });
  await openRecipe(page, { ...STEW, photo: (await picture.jpeg().toBuffer()).toString('base64') });
  await button(page, 'Open photo').click();
  await button(page, 'Zoom in').click();
  await button(page, 'Close').click();
  await expect(button(page, 'Zoom in')).toBeHidden();
});

test('a rating is stored, and deleting asks first', async ({ page }) => {
  await openRecipe(page, STEW);
  const twoStars = page.getByRole('radio', { name: '2 stars' });
  await twoStars.click();
  await expect(twoStars).toBeChecked();
  await page.reload();
  await expect(twoStars).toBeChecked();

  await button(page, 'Delete').click();
  await button(page, 'Cancel').click();
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(page.getByText('No recipes yet')).toBeVisible();
});

test('ticks work by keyboard, outlast a size change and a hidden tab, and reset on closing', async ({
  page,
}) => {
  await openRecipe(page, STEW);
  await tick(page, 'flour').click();
  await tick(page, 'Step 1').press('Space');
  await button(page, 'Larger text').click();
  await setTabHidden(page, true);
  await setTabHidden(page, false);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);

  await button(page, 'Back').click();
  await card(page, STEW.title).click();
  await expect(tick(page, 'flour')).not.toBeChecked();
  await expect(tick(page, 'Step 1')).not.toBeChecked();
});

test('acceptance 5: the multiplier shows "3 cups flour" and leaves the stored line alone', async ({
  page,
}) => {
  await openRecipe(page, STEW);
  await button(page, '×2').click();
  await expect(page.getByText('3 cups flour')).toBeVisible();
  await expect(page.getByText('Check scaled quantities')).toBeVisible();
  await expect(tick(page, 'Salt to taste')).toContainText('Not scaled');
  await expect(page.getByText('Not scaled')).toHaveCount(1);
  // A rating saves the recipe while it is shown scaled.
  await page.getByRole('radio', { name: '5 stars' }).click();
  await expect(page.getByRole('radio', { name: '5 stars' })).toBeChecked();

  await page.reload();
  await expect(page.getByText('1 1/2 cups flour')).toBeVisible();
  await expect(page.getByText('Check scaled quantities')).toBeHidden();
});

test('the multiplier steps in quarters, scales servings and stops at its lower end', async ({ page }) => {
  await openRecipe(page, STEW);
  await button(page, '×3').click();
  await expect(page.getByText('7½ servings')).toBeVisible();
  await button(page, '×½').click();
  await button(page, 'Decrease multiplier').click();
  await expect(page.getByText('⅜ cups flour')).toBeVisible();
  await expect(button(page, 'Decrease multiplier')).toBeDisabled();
});

test('acceptance 12: the screen stays awake, also after the tab was hidden, until the recipe is left', async ({
  page,
}) => {
  const held = async () => (await deviceOf(page)).heldLocks;
  await page.clock.install();
  await openRecipe(page, STEW);
  await page.clock.fastForward('30:00');
  await expect.poll(held).toBe(1);
  await setTabHidden(page, true);
  await setTabHidden(page, false);
  await expect.poll(held).toBe(1);
  await button(page, 'Back').click();
  await expect.poll(held).toBe(0);
});

for (const colorScheme of ['light', 'dark'] as const) {
  for (const width of [390, 1280]) {
    test(`axe finds nothing in a recipe or in Settings, ${colorScheme} at ${width}`, async ({ page }) => {
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize({ width, height: 1400 });
      await openRecipe(page, STEW);
      await button(page, '×2').click();
      await tick(page, 'flour').click();
      await tick(page, 'Step 1').click();
      await button(page, 'Start timer, 25 min').click();
      await page.mouse.move(0, 0);
      await expectAccessible(page);
      for (const path of ['/timers', '/settings']) {
        await page.goto(path);
        await page.getByRole('heading', { level: 1 }).waitFor();
        await expectAccessible(page);
      }
    });
  }
}

test('ticks, the multiplier and the place outlast an edit', async ({ page }) => {
  await openRecipe(page, { ...STEW, steps: numberedSteps(30) });
  await button(page, '×2').click();
  await tick(page, 'Task 20:').click();
  await button(page, 'Edit').click();
  await field(page, 'Title').fill('Winter stew');
  await button(page, 'Save').click();
  await expect(heading(page, 'Winter stew')).toBeVisible();
  await expect(tick(page, 'Task 20:')).toBeChecked();
  await expect(tick(page, 'Task 21:')).toBeInViewport();
  await expect(tick(page, '3 cups flour')).toBeVisible();
  await expect.poll(async () => (await deviceOf(page)).heldLocks).toBe(1);
});
