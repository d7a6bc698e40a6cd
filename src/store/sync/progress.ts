import { z } from 'zod';
import type { Position } from '@/core/sync/protocol';
import type { Reader } from '@/services/storage/database.types';
import { readAllSummaries, readAllTags, readMeta, readRecipes, writeMeta } from '@/services/storage/records';
import { commit, type LibraryWriter } from '../library/commit';
import type { AsyncThunk } from '../types';

const KEY = 'syncProgress';

const progressSchema = z.object({
  epoch: z.string().nullable(),
  since: z.string().nullable(),
  /** By recipe, the last of this device's saves that lost to a crossing edit and has been dealt with. */
  crossedSaves: z.record(z.string(), z.number()),
});

type Progress = z.output<typeof progressSchema>;

export async function readProgress(reader: Reader): Promise<Progress> {
  return (await readMeta(reader, KEY, progressSchema)) ?? { epoch: null, since: null, crossedSaves: {} };
}

async function markEverythingLocal(writer: LibraryWriter): Promise<void> {
  const { summaries } = await readAllSummaries(writer.transaction);
  const ids = summaries.filter(summary => summary.syncState === 'synced').map(summary => summary.id);
  for (const recipe of await readRecipes(writer.transaction, ids)) {
    if (recipe) writer.putRecipe({ ...recipe, syncState: 'local' });
  }
  for (const tag of await readAllTags(writer.transaction)) {
    if (tag.syncState === 'synced') writer.putTag({ ...tag, syncState: 'local' });
  }
}

/**
 * Applies the reply to a request that was sent with `sentSince`, and moves the cursor in the same transaction.
 * Resolves to false, and changes nothing, when another tab has moved the cursor meanwhile.
 */
export function applyReply(
  sentSince: string | null,
  { epoch, since }: Position,
  apply: (writer: LibraryWriter, crossedSaves: Progress['crossedSaves']) => Promise<void>,
): AsyncThunk<boolean> {
  return commit(async writer => {
    const progress = await readProgress(writer.transaction);
    if (progress.since !== sentSince) return false;
    if (progress.epoch !== epoch) await markEverythingLocal(writer);
    await apply(writer, progress.crossedSaves);
    writeMeta(writer.transaction, KEY, { ...progress, epoch, since });
    return true;
  });
}
