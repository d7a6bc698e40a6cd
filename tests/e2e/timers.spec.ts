import { deviceOf, openRecipe, setTabHidden, STEW, watchDevice } from '../support/cooking';
import { button, expect, heading, test } from './fixtures';
import { expireTrial } from './premiumState';

const clocks = page => page.getByRole('timer');
const notifications = async page => (await deviceOf(page)).notifications;

async function openWithStoppedClock(page, permission = undefined) {
  await watchDevice(page.context(), permission);
  await page.clock.install();
  await openRecipe(page, STEW);
  await page.clock.pauseAt(Date.now() + 600_000);
}

test('acceptance 11: a step’s timer counts down from 25:00, and notifies at zero in the background', async ({
  page,
}) => {
  await openWithStoppedClock(page);
  await button(page, 'Start timer, 25 min').click();
  await expect(clocks(page)).toHaveText('25:00');
  await page.clock.runFor(1000);
  await expect(clocks(page)).toHaveText('24:59');

  await setTabHidden(page, true);
  await page.clock.fastForward('24:58');
  expect(await notifications(page)).toEqual([]);
  await page.clock.runFor(1000);
  await expect
    .poll(() => deviceOf(page))
    .toMatchObject({ notifications: [`Time is up: Step 2, ${STEW.title}`], sounds: 1 });
  await setTabHidden(page, false);
  await expect(clocks(page)).toHaveText('Done');
  expect(await notifications(page)).toHaveLength(1);
});

test('several timers pause and cancel one by one, and outlast the recipe', async ({ page }) => {
  await openWithStoppedClock(page);
  await button(page, 'Start timer, 4 min').click();
  await button(page, 'Start timer, 22 min').click();
  await button(page, 'Pause').first().click();
  await page.clock.fastForward('05:00');
  await expect(clocks(page)).toHaveText(['4:00', '17:00']);

  await page.clock.resume();
  await button(page, 'Back').click();
  await button(page, 'Timers (2)').click();
  await button(page, 'Cancel').last().click();
  await button(page, 'Resume').click();
  await page.clock.fastForward('30:00');
  await expect(clocks(page)).toHaveText(['Done']);
  await expect.poll(() => notifications(page)).toHaveLength(1);
  await button(page, 'Clear').click();
  await expect(heading(page, 'No timers running')).toBeVisible();
});

test('a link starts its timer once, and the timer survives restarts', async ({ page, context }) => {
  await watchDevice(context);
  const start = Date.now();
  const returnAt = async minutes => {
    await page.goto('about:blank');
    await page.clock.setFixedTime(start + minutes * 60_000);
    await page.goBack();
  };
  await page.clock.setFixedTime(start);
  await page.goto('/timers?minutes=6&label=%3Cb%3EEggs');
  await expect(page.getByRole('group', { name: '<b>Eggs' }).getByRole('timer')).toHaveText('6:00');
  await expect(page).toHaveURL(/\/timers$/);

  await returnAt(4);
  await expect(clocks(page)).toHaveText(['2:00']);
  await returnAt(9);
  await expect(clocks(page)).toHaveText(['Done']);
  await expect.poll(() => notifications(page)).toEqual(['Time is up: <b>Eggs']);
  await page.reload();
  await expect(clocks(page)).toHaveText(['Done']);
  expect(await notifications(page)).toEqual([]);
});

test('a link with a bad length starts nothing and says why', async ({ page }) => {
  await page.goto('/timers?minutes=soon');
  await expect(page.getByText('No timer was started')).toBeVisible();
  await expect(clocks(page)).toHaveCount(0);
});

test('two tabs show the same timer, and only one rings', async ({ page, context }) => {
  await watchDevice(context);
  const other = await context.newPage();
  await other.goto('/timers');
  await expect(heading(other, 'No timers running')).toBeVisible();
  await page.goto('/timers?minutes=0.03');
  for (const tab of [page, other]) await expect(clocks(tab)).toHaveText(['Done']);
  await expect
    .poll(async () => [...(await notifications(page)), ...(await notifications(other))])
    .toHaveLength(1);
});

test('a timer says at its start when it cannot notify', async ({ page }) => {
  await openWithStoppedClock(page, 'denied');
  await button(page, 'Start timer, 25 min').click();
  await expect(page.getByText('notifications are off')).toBeVisible();
  await expect(clocks(page)).toHaveText('25:00');
});

test('without premium a running timer stays, the tools go, and a timer link leads to Premium', async ({
  page,
}) => {
  await openRecipe(page, STEW);
  await button(page, 'Start timer, 25 min').click();
  await expireTrial(page);
  await expect(clocks(page)).toHaveCount(1);
  await expect(page.getByRole('button', { name: /Start timer|×2|multiplier/ })).toHaveCount(0);
  await page.goto('/timers?minutes=5');
  await expect(page).toHaveURL(/\/premium$/);
  await page.goto('/timers');
  await expect(clocks(page)).toHaveCount(1);
});
