import { numberedSteps, openRecipe, setTextSize, STEW, tick } from '../support/cooking';
import { button, card, expect, test } from './fixtures';

const LONG_WORD = 'Rindfleischetikettierungsüberwachungsaufgabenübertragung';
const AWKWARD = {
  ...STEW,
  title: `${LONG_WORD} ${'with dumplings '.repeat(10)}`.slice(0, 200),
  tags: [{ name: LONG_WORD.slice(0, 40), color: '#2E8B4F' }],
  sourceUrl: `https://${'long'.repeat(15)}.example/stew`,
  notes: `https://cook.example/${'path'.repeat(40)}`,
  ingredients: [`1½ cups ${LONG_WORD}`, `${LONG_WORD}:`, 'Salt to taste'],
  steps: [`Braise the ${LONG_WORD} 2 hours 10 minutes, then 90 seconds.`, ...numberedSteps(39)],
};

const sizeButton = page => page.getByRole('button', { name: /^Text size/ });
const fontSizeOf = locator => locator.evaluate(node => parseFloat(getComputedStyle(node).fontSize));
const slider = page => page.getByRole('slider', { name: 'Recipe text size' });

/** Text that leaves the window or its box or lies over other text, sideways scrolling, and small targets. */
const layoutFaults = page =>
  page.getByRole('main').evaluate(main => {
    const faults = [];
    const texts = [];
    for (const element of main.querySelectorAll('*')) {
      const style = getComputedStyle(element);
      const name = element.textContent.slice(0, 30);
      const box = element.getBoundingClientRect();
      if (
        element.scrollWidth > element.clientWidth + 1 &&
        element.clientWidth &&
        style.textOverflow !== 'ellipsis'
      ) {
        faults.push(`too wide: ${name}`);
      }
      if (element.role === 'checkbox' && box.height < 48) faults.push(`small target: ${name}`);
      if (style.display === 'inline' || ![...element.childNodes].some(node => node.nodeType === 3)) continue;
      if (box.left < 0 || box.right > innerWidth + 1) faults.push(`off screen: ${name}`);
      if (box.bottom > element.parentElement.getBoundingClientRect().bottom + 1)
        faults.push(`spills: ${name}`);
      texts.push({ name, box, pane: element.closest('div[tabindex="0"]:not([role])') });
    }
    const overlap = (a, b) =>
      Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1 &&
      Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 1;
    texts.forEach((a, index) => {
      const other = texts.slice(index + 1).find(b => a.pane === b.pane && overlap(a.box, b.box));
      if (other) faults.push(`overlap: ${a.name} | ${other.name}`);
    });
    return faults;
  });

for (const width of [320, 390, 768, 1280]) {
  test(`nothing is clipped, overlaps or scrolls sideways at ${width}`, async ({ page }) => {
    await page.setViewportSize({ width, height: 800 });
    await openRecipe(page, AWKWARD);
    await button(page, '×3').click();
    await button(page, 'Start timer, 2 h 10 min').click();
    for (const scale of [0.8, 1, 1.5, 2]) {
      await setTextSize(page, scale);
      expect(await layoutFaults(page), `at ${scale}`).toEqual([]);
      await expect(button(page, 'Larger text')).toBeInViewport({ ratio: 1 });
    }
  });
}

test('the buttons step in tenths, stop at the ends and reset, and everything scales together', async ({
  page,
}) => {
  await openRecipe(page, STEW);
  const texts = [STEW.title, 'Steps', 'Rinse the barley.', STEW.notes, '25 min'].map(text =>
    page.getByRole('main').getByText(text, { exact: true }),
  );
  const sizes = async () => [
    ...(await Promise.all(texts.map(fontSizeOf))),
    (await tick(page, 'flour').locator('[aria-hidden]').first().boundingBox()).width,
  ];
  const normal = await sizes();
  for (let percent = 110; percent <= 200; percent += 10) {
    await button(page, 'Larger text').click();
    await expect(sizeButton(page)).toHaveText(`${percent}%`);
  }
  await expect(button(page, 'Larger text')).toBeDisabled();
  expect(await sizes()).toEqual(normal.map(size => size * 2));

  await sizeButton(page).click();
  expect(await sizes()).toEqual(normal);
  await button(page, 'Smaller text').dblclick();
  await expect(sizeButton(page)).toHaveText('80%');
  await expect(button(page, 'Smaller text')).toBeDisabled();
});

test('step 7 stays in view at 200% on a 320-wide screen, and the size is kept from the first paint', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openRecipe(page, { ...STEW, steps: numberedSteps(12) });
  const step = tick(page, 'Task 7:');
  await step.scrollIntoViewIfNeeded();
  for (let press = 0; press < 10; press++) await button(page, 'Larger text').click();
  await expect(step).toBeInViewport({ ratio: 0.99 });

  await page.addInitScript(() => {
    const sizes = ((window as any).titleSizes = new Set());
    new MutationObserver(() => {
      const title = [...document.querySelectorAll('h1')].find(({ textContent }) =>
        textContent.includes('stew'),
      );
      if (title) sizes.add(getComputedStyle(title).fontSize);
    }).observe(document, { subtree: true, childList: true, attributes: true });
  });
  await page.reload();
  await expect(sizeButton(page)).toHaveText('200%');
  expect(await page.evaluate(() => [...(window as any).titleSizes])).toEqual(['54px']);
});

test('the place is kept when the device turns, and when two columns become one', async ({ page }) => {
  await openRecipe(page, { ...STEW, steps: numberedSteps(40) });
  const [step, ingredient] = [tick(page, 'Task 20:'), tick(page, 'flour')];
  await step.scrollIntoViewIfNeeded();
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(async () => (await step.boundingBox()).x).toBeGreaterThan(300);
  await expect(step).toBeInViewport({ ratio: 0.99 });

  await setTextSize(page, 1.8);
  expect((await step.boundingBox()).x).toBe((await ingredient.boundingBox()).x);
  await expect(step).toBeInViewport({ ratio: 0.99 });
  await page.setViewportSize({ width: 390, height: 844 });
  await expect.poll(async () => (await step.boundingBox()).width).toBeLessThan(390);
  await expect(step).toBeInViewport({ ratio: 0.99 });
});

test('the Settings slider and the recipe share one size', async ({ page }) => {
  await openRecipe(page, STEW);
  await setTextSize(page, 1.3);
  await page.goto('/settings');
  await expect(slider(page)).toHaveAttribute('aria-valuetext', '130%');
  const track = await slider(page).boundingBox();
  await slider(page).click({ position: { x: track.width - 2, y: track.height / 2 } });
  await slider(page).press('ArrowLeft');
  await expect(slider(page)).toHaveAttribute('aria-valuetext', '190%');
  const preview = await fontSizeOf(page.getByText('Simmer gently'));

  await page.goto('/');
  await card(page, STEW.title).click();
  await expect(sizeButton(page)).toHaveText('190%');
  expect(await fontSizeOf(page.getByText('Rinse the barley.'))).toBe(preview);
});

test('a damaged stored size falls back to 100%', async ({ page }) => {
  await openRecipe(page, STEW);
  for (const damaged of ['{', '9', '"big"']) {
    await page.evaluate(value => localStorage.setItem('settings.textScale', value), damaged);
    await page.reload();
    await expect(sizeButton(page)).toHaveText('100%');
  }
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true, isMobile: true });

  test('a pinch resizes the text and ticks nothing, and one finger still scrolls', async ({
    page,
    context,
  }) => {
    await openRecipe(page, { ...STEW, steps: numberedSteps(12) });
    const session = await context.newCDPSession(page);
    const drag = async fingersAt => {
      for (let step = 0; step <= 10; step++) {
        const touchPoints = fingersAt(step).map(([x, y], id) => ({ x, y, id }));
        await session.send('Input.dispatchTouchEvent', {
          type: step ? 'touchMove' : 'touchStart',
          touchPoints,
        });
      }
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    };
    await drag(step => [
      [150 - step * 6, 480 - step * 6],
      [240 + step * 6, 570 + step * 6],
    ]);
    expect(parseInt(await sizeButton(page).innerText())).toBeGreaterThan(140);
    expect(await page.evaluate(() => visualViewport.scale)).toBe(1);
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);

    await drag(step => [[200, 700 - step * 55]]);
    await expect(page.getByRole('heading', { name: STEW.title })).not.toBeInViewport();
  });
});
