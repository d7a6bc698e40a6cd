import { seedLibrary } from '../support/seed';
import { button, card, expect, field, heading, test } from './fixtures';

const shownTitles = page =>
  page.getByRole('link').evaluateAll(links =>
    links
      .map(link => ({ box: link.getBoundingClientRect(), title: link.ariaLabel.split(',')[0] }))
      .sort((a, b) => a.box.y - b.box.y || a.box.x - b.box.x)
      .map(({ title }) => title),
  );

test('acceptance 2: a recipe written by hand is listed and opens', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Add recipe').click();
  await field(page, 'Title').fill('Lemon Rice');
  await field(page, 'Ingredient 1').fill('1 cup rice');
  await button(page, 'Add ingredient').click();
  await page.keyboard.type('1 lemon');
  await field(page, 'Step 1').click();
  await page.keyboard.type('Rinse the rice.\nSimmer it.\nAdd the lemon.');
  await button(page, 'Save').dblclick();
  await expect(heading(page, 'Lemon Rice')).toBeVisible();

  await button(page, 'Back').click();
  await expect(card(page, 'Lemon Rice')).toHaveCount(1);
  await page.reload();
  await card(page, 'Lemon Rice').click();
  await expect(page.getByRole('checkbox')).toHaveText([
    /1 cup rice/,
    /1 lemon/,
    /Rinse the rice/,
    /Simmer it/,
    /Add the lemon/,
  ]);
});

test('acceptance 7: a red tag filters the library', async ({ page }) => {
  await seedLibrary(page, [{ title: 'Stew' }, { title: 'Porridge' }]);
  await page.getByRole('tab', { name: 'Tags' }).click();
  await button(page, 'New tag').click();
  await field(page, 'Tag name').fill('Dinner');
  await page.getByRole('radio', { name: 'Red' }).click();
  await button(page, 'Save').click();

  await page.getByRole('tab', { name: 'Library' }).click();
  await card(page, 'Stew').click();
  await button(page, 'Edit').click();
  await page.getByRole('checkbox', { name: 'Dinner' }).click();
  await button(page, 'Save').click();
  await expect(heading(page, 'Stew')).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('checkbox', { name: 'Dinner' }).click();
  await expect.poll(() => shownTitles(page)).toEqual(['Stew']);
});

test('acceptance 8: search finds a word in the notes, and follows the address', async ({ page }) => {
  await seedLibrary(page, [{ title: 'Stew', notes: 'Good with smoked paprika.' }, { title: 'Porridge' }]);
  await field(page, 'Search recipes').pressSequentially('paprika');
  await expect.poll(() => shownTitles(page)).toEqual(['Stew']);
  await expect(page).toHaveURL(/\/\?q=paprika$/);
  await page.goto('/?q=PORR');
  await expect.poll(() => shownTitles(page)).toEqual(['Porridge']);
  await field(page, 'Search recipes').fill('nothing like it');
  await button(page, 'Show all recipes').click();
  await expect(page.getByRole('link')).toHaveCount(2);
});

test('sorts by update, title and rating, and remembers the choice', async ({ page }) => {
  await seedLibrary(page, [
    { title: 'Éclairs', rating: 1 },
    { title: 'Ziti', rating: 5 },
    { title: 'Focaccia' },
  ]);
  await expect.poll(() => shownTitles(page)).toEqual(['Focaccia', 'Ziti', 'Éclairs']);
  for (const [order, titles] of [
    ['Title', ['Éclairs', 'Focaccia', 'Ziti']],
    ['Rating', ['Ziti', 'Éclairs', 'Focaccia']],
  ]) {
    await page.getByRole('button', { name: /^Sort/ }).click();
    await page.getByRole('radio', { name: order }).click();
    await expect.poll(() => shownTitles(page)).toEqual(titles);
  }
  await page.reload();
  await expect(button(page, 'Sort: Rating')).toBeVisible();
});

test('a long press starts a selection, and deleting asks first', async ({ page }) => {
  await seedLibrary(page, [{ title: 'Stew' }, { title: 'Porridge' }, { title: 'Ziti' }]);
  await card(page, 'Stew').click({ delay: 800 });
  await page.getByRole('checkbox', { name: 'Ziti' }).press('Space');
  await expect(heading(page, '2 selected')).toBeVisible();
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect.poll(() => shownTitles(page)).toEqual(['Porridge']);
});

test('a tag is renamed and deleted on its recipes, and names stay unique', async ({ page }) => {
  const tags = [
    { name: 'Dinner', color: '#C62F2F' },
    { name: 'Quick', color: '#2E8B4F' },
  ];
  await seedLibrary(page, [{ title: 'Stew', tags }]);
  await page.getByRole('tab', { name: 'Tags' }).click();
  await page.getByRole('button', { name: /^Dinner/ }).click();
  await field(page, 'Tag name').fill(' quick');
  await button(page, 'Save').click();
  await expect(page.getByText('There is already a tag with this name.')).toBeVisible();
  await field(page, 'Tag name').fill('Supper');
  await page.keyboard.press('Enter');
  await button(page, 'Delete Quick').click();
  await button(page, 'Delete').click();
  await page.getByRole('tab', { name: 'Library' }).click();
  await expect(card(page, 'Stew')).toHaveAccessibleName('Stew, Supper');
});

test('the list keeps its place while a recipe is read', async ({ page }) => {
  await seedLibrary(
    page,
    Array.from({ length: 200 }, (_, index) => ({ title: `Dish ${index}` })),
  );
  await card(page, 'Dish 199').hover();
  await page.mouse.wheel(0, 12_700);
  await card(page, 'Dish 99').click();
  await button(page, 'Back').click();
  await expect(card(page, 'Dish 99')).toBeInViewport();
});
