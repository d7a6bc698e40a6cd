import { seedLibrary } from './seed';

export const STEW = {
  title: 'Barley and root stew',
  servings: 2.5,
  prepMin: 15,
  cookMin: 70,
  rating: 4,
  sourceUrl: 'https://cook.example/stew',
  notes: 'Better the next day.',
  tags: [{ name: 'Dinner', color: '#C62F2F' }],
  ingredients: [
    '1 1/2 cups flour',
    '2 (400 g) tins tomatoes',
    'To finish:',
    '¾ cup (150 g) barley',
    'Salt to taste',
  ],
  steps: ['Rinse the barley.', 'Then bake 25 minutes.', 'Topping:', 'Fry 4 min, then grill 18–22 minutes.'],
};

/** Steps that each take a few lines on a phone, and begin with "Task N". */
export const numberedSteps = count =>
  Array.from(
    { length: count },
    (_, index) => `Task ${index + 1}: stir the pot slowly, and taste the broth again.`,
  );

/** Seeds a library and opens its first recipe. */
export async function openRecipe(page, ...descriptions) {
  const [recipe] = await seedLibrary(page, descriptions);
  await page.goto(`/recipe/${recipe.id}`);
  await page.getByRole('heading', { level: 1, name: recipe.title }).waitFor();
  await page.evaluate(() => document.fonts.ready);
  return recipe;
}

export const tick = (page, name) => page.getByRole('checkbox', { name });

/** Steps the text size with the + and − keys. */
export async function setTextSize(page, scale) {
  const shown = await page.getByRole('button', { name: /^Text size/ }).innerText();
  const steps = Math.round((scale * 100 - parseInt(shown)) / 10);
  for (let step = 0; step < Math.abs(steps); step++) await page.keyboard.press(steps > 0 ? '+' : '-');
  await page.getByRole('button', { name: `Text size ${Math.round(scale * 100)}%` }).waitFor();
}

/** Records wake locks, notifications and sounds in `window.device`, as a headless browser has none to observe. */
export function watchDevice(context, permission = 'granted') {
  return context.addInitScript(permission => {
    if (!isSecureContext) return;
    const device = ((window as any).device = { locks: [], notifications: [], sounds: 0 });
    navigator.wakeLock.request = async (): Promise<any> => {
      const lock = { released: false, release: async () => void (lock.released = true) };
      device.locks.push(lock);
      return lock;
    };
    (window as any).Notification = class {
      static permission = permission;
      static requestPermission = async () => permission;
      constructor(title, { body }) {
        device.notifications.push(`${title}: ${body}`);
      }
    };
    OscillatorNode.prototype.start = () => void device.sounds++;
    OscillatorNode.prototype.stop = () => undefined;
  }, permission);
}

export const deviceOf = page =>
  page.evaluate(() => {
    const { locks, notifications, sounds } = (window as any).device;
    return { heldLocks: locks.filter(lock => !lock.released).length, notifications, sounds };
  });

/** As a browser does, hiding the tab also drops its wake locks. */
export const setTabHidden = (page, hidden) =>
  page.evaluate(hidden => {
    Object.defineProperty(document, 'hidden', { value: hidden, configurable: true });
    if (hidden) (window as any).device.locks.forEach(lock => lock.release());
    document.dispatchEvent(new Event('visibilitychange'));
  }, hidden);
