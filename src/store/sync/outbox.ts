import { createSelector } from '@reduxjs/toolkit';
import type { RecipeSummary, Tag } from '@/core/model';
import { MAX_PUSH_BYTES, MAX_RECORDS_PER_PUSH } from '@/core/sync/protocol';
import { recordOfRecipe, recordOfTag, type SyncRecord } from '@/core/sync/record';
import { readAllTags, readRecipes } from '@/services/storage/records';
import type { AsyncThunk, RootState } from '../types';

/** Characters of JSON in one push: few enough to go up a slow line within the time limit. */
const BATCH_LENGTH = 1_000_000;
/** A character takes up to three bytes. */
const MAX_RECORD_LENGTH = Math.floor(MAX_PUSH_BYTES / 3.1);
const READ_AT_ONCE = 50;

/** Drafts never sync. */
export function isWaiting(record: RecipeSummary | Tag): boolean {
  return record.syncState === 'local' && !('status' in record && record.status === 'draft');
}

/** Deletions go first, as they make room in a full library. Then the oldest, so that restamping keeps the order. */
function inPushOrder<T extends RecipeSummary | Tag>(records: T[]): T[] {
  return records
    .filter(isWaiting)
    .sort(
      (a, b) =>
        Number(b.deleted) - Number(a.deleted) ||
        Number(a.updatedAt > b.updatedAt) - Number(a.updatedAt < b.updatedAt),
    );
}

const selectWaitingRecipes = createSelector([(state: RootState) => state.library.recipes], recipes =>
  inPushOrder(Object.values(recipes)),
);
const selectWaitingTags = createSelector([(state: RootState) => state.library.tags], tags =>
  inPushOrder(Object.values(tags)),
);

export function versionOf({ id, updatedAt }: Pick<SyncRecord, 'id' | 'updatedAt'>): string {
  return `${id} ${updatedAt}`;
}

export const selectWaitingNames = createSelector(
  [selectWaitingRecipes, selectWaitingTags],
  (recipes, tags) =>
    [
      ...recipes.map(recipe => [versionOf(recipe), recipe.title]),
      ...tags.map(tag => [versionOf(tag), tag.name]),
    ] as [string, string][],
);

/** The next records to push, tags ahead of their recipes. Adds what cannot be sent to `refused`, and skips those. */
export function nextBatch(refused: Set<string>): AsyncThunk<SyncRecord[]> {
  return async (_dispatch, getState, { database, photos }) => {
    const isOpen = (record: RecipeSummary | Tag): boolean => !refused.has(versionOf(record));
    // The state says where to look, and storage has the last word: another tab may be ahead of this one.
    const tags = selectWaitingTags(getState()).length > 0 ? inPushOrder(await readAllTags(database)) : [];
    const batch: SyncRecord[] = tags.filter(isOpen).slice(0, MAX_RECORDS_PER_PUSH).map(recordOfTag);
    const waiting = selectWaitingRecipes(getState()).filter(isOpen);
    let length = 0;

    for (let start = 0; start < waiting.length; start += READ_AT_ONCE) {
      const summaries = waiting.slice(start, start + READ_AT_ONCE);
      const recipes = await readRecipes(
        database,
        summaries.map(summary => summary.id),
      );
      for (const [index, summary] of summaries.entries()) {
        const recipe = recipes[index];
        if (recipe && !(isWaiting(recipe) && isOpen(recipe))) continue;
        const record =
          recipe && recordOfRecipe(recipe, recipe.photoPath && (await photos.readBase64(recipe.photoPath)));
        const added = record ? JSON.stringify(record).length : Infinity;
        if (!record || added > MAX_RECORD_LENGTH) {
          refused.add(versionOf(summary));
          continue;
        }
        length += added;
        if (batch.length === MAX_RECORDS_PER_PUSH || (batch.length > 0 && length > BATCH_LENGTH))
          return batch;
        batch.push(record);
      }
    }
    return batch;
  };
}
