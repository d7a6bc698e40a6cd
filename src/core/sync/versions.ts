import type { Recipe } from '../model';
import { contentOf } from '../recipes';
import { type RecipeRecord, recipeOfRecord, recordOfRecipe, type SyncRecord } from './record';

function fingerprint(record: SyncRecord): string {
  const content = record.kind === 'tag' ? [record.name, record.color] : contentOf(record);
  return JSON.stringify([record.deleted, record.createdAt, content]);
}

/** Positive when `a` wins: the later stamp does, and on a tie the server and every device choose alike. */
export function compareVersions(a: SyncRecord, b: SyncRecord): number {
  const isTie = a.updatedAt === b.updatedAt;
  const [left, right] = isTie ? [fingerprint(a), fingerprint(b)] : [a.updatedAt, b.updatedAt];
  return Number(left > right) - Number(left < right);
}

interface Merge {
  /** What to store. It is `local` itself when nothing changes. */
  recipe: Recipe;
  /** This device's count in `local.saves`, when the winner was made without that save. */
  crossedSave?: number;
}

/**
 * Settles a pulled version against the stored one. Each device answers for its own saves only, so a crossed
 * edit is noticed where it was made, whether or not it had been pushed.
 */
export function mergeRecipe(local: Recipe, pulled: RecipeRecord, deviceId: string): Merge {
  const order = compareVersions(pulled, recordOfRecipe(local));
  if (order < 0) return { recipe: local.syncState === 'local' ? local : { ...local, syncState: 'local' } };

  const winner = recipeOfRecord(pulled);
  const ownSaves = local.saves[deviceId] ?? 0;
  if (ownSaves <= (winner.saves[deviceId] ?? 0)) {
    return { recipe: order === 0 && local.syncState === 'synced' ? local : winner };
  }
  // The count never goes back: a reused number would pass the next edit off as the one that lost.
  return { recipe: { ...winner, saves: { ...winner.saves, [deviceId]: ownSaves } }, crossedSave: ownSaves };
}
