import { readFileSync } from 'node:fs';
import { button, card, expect, field, test } from './fixtures';

async function restore(stored) {
  Object.assign(localStorage, stored.localStorage);
  for (const [name, { version, tables }] of Object.entries(stored.indexedDB)) {
    const opening = indexedDB.open(name, version);
    opening.onupgradeneeded = () => {
      for (const [table, rows] of Object.entries(tables)) {
        const store = opening.result.createObjectStore(table);
        for (const [key, value] of Object.entries(rows)) {
          const bytes = table === 'photos' && Uint8Array.from(atob(value), letter => letter.charCodeAt(0));
          store.put(bytes ? new Blob([bytes], { type: 'image/jpeg' }) : value, key);
        }
      }
    };
    await new Promise(done => (opening.onsuccess = done));
    opening.result.close();
  }
}

test('what release 1 stored in a browser opens whole', async ({ page }) => {
  await page.goto('/health');
  await page.evaluate(restore, JSON.parse(readFileSync('tests/data/v1/browser.json', 'utf8')));
  await page.goto('/?q=redcurrants');
  await expect(card(page, 'Rødgrød')).toHaveAccessibleName('Rødgrød, 4 stars, Pudding');
  await expect(card(page, 'Rødgrød').locator('img')).toHaveJSProperty('naturalWidth', 16);
  await card(page, 'Rødgrød').click();
  await expect(page.getByRole('checkbox')).toHaveText([
    /500 g redcurrants/,
    /1½ dl cream/,
    /Simmer/,
    /Chill/,
  ]);
  await expect(page.getByText('Keeps for two days.')).toBeVisible();
  await expect(page.getByText('120%')).toBeVisible();

  await page.goto('/');
  await expect(page.getByRole('link')).toHaveCount(1);
  await button(page, 'To review (1)').click();
  await button(page, 'Flatbread').click();
  await expect(field(page, 'Ingredient 1')).toHaveValue('200 g flour');
});
