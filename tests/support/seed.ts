import { randomUUID } from 'node:crypto';
import { asSaved, EMPTY_CONTENT, newDraft } from '@/core/recipes';
import { writeRecipe, writeTag } from '@/services/storage/records';

const FIRST_STAMP = Date.parse('2026-01-01T00:00:00Z');

/**
 * Stored records from short descriptions: lines are strings, `tags` are `{name, color}`, `photo` is JPEG base64.
 * Later ones are the more recently updated.
 */
function storedLibrary(descriptions) {
  const tags = new Map();
  const photos = [];
  const recipes = descriptions.map(
    ({ ingredients = [], steps = [], tags: named = [], photo, ...fields }, index) => {
      const stamp = new Date(FIRST_STAMP + index * 1000).toISOString();
      for (const { name, color } of named.filter(tag => !tags.has(tag.name))) {
        tags.set(name, {
          id: randomUUID(),
          name,
          color,
          createdAt: stamp,
          updatedAt: stamp,
          deleted: false,
          syncState: 'local',
        });
      }
      const photoPath = photo ? `${randomUUID()}.jpg` : null;
      if (photo) photos.push([photoPath, photo]);
      const lines = texts => texts.map(text => ({ id: randomUUID(), text }));
      const tagIds = named.map(tag => tags.get(tag.name).id);
      const content = {
        ...EMPTY_CONTENT,
        ...fields,
        photoPath,
        tagIds,
        ingredients: lines(ingredients),
        steps: lines(steps),
      };
      return { ...asSaved(newDraft(randomUUID(), stamp, content), stamp, 'seed'), ...fields };
    },
  );
  return { recipes, tags: [...tags.values()], photos };
}

/** Writes `[table, key, value]` rows straight into the page's IndexedDB. Photos are given as base64. */
export function putRows(page, database, rows) {
  return page.evaluate(
    ([name, json]) =>
      new Promise((resolve, reject) => {
        const opening = indexedDB.open(name, 1);
        opening.onupgradeneeded = () =>
          name === 'recipe-photos' && opening.result.createObjectStore('photos');
        opening.onerror = () => reject(opening.error);
        opening.onsuccess = () => {
          const transaction = opening.result.transaction([...opening.result.objectStoreNames], 'readwrite');
          for (const [table, key, value] of JSON.parse(json)) {
            const bytes = table === 'photos' && Uint8Array.from(atob(value), letter => letter.charCodeAt(0));
            transaction
              .objectStore(table)
              .put(bytes ? new Blob([bytes], { type: 'image/jpeg' }) : value, key);
          }
          transaction.onabort = () => reject(transaction.error);
          transaction.oncomplete = () => resolve(opening.result.close());
        };
      }),
    [database, JSON.stringify(rows)],
  );
}

/** Fills the library of the page's browser profile, leaves the page on the Library, and returns the recipes. */
export async function seedLibrary(page, descriptions) {
  const { recipes, tags, photos } = storedLibrary(descriptions);
  const rows = [];
  const transaction = { put: (...row) => rows.push(row) };
  recipes.forEach(recipe => writeRecipe(transaction, recipe));
  tags.forEach(tag => writeTag(transaction, tag));
  const libraryShown = () => page.getByRole('heading', { name: 'Library', exact: true }).waitFor();
  await page.goto('/');
  await libraryShown();
  while (rows.length > 0) await putRows(page, 'recipe-library', rows.splice(0, 3000));
  while (photos.length > 0)
    await putRows(
      page,
      'recipe-photos',
      photos.splice(0, 200).map(photo => ['photos', ...photo]),
    );
  await page.reload();
  await libraryShown();
  return recipes;
}
