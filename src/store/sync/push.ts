import type { SyncState } from '@/core/model';
import { nextStamp } from '@/core/stamps';
import type { PushReply } from '@/core/sync/protocol';
import { recordOfRecipe, recordOfTag, type SyncRecord } from '@/core/sync/record';
import { compareVersions } from '@/core/sync/versions';
import { readAllTags, readRecipes } from '@/services/storage/records';
import type { LibraryWriter } from '../library/commit';
import type { AsyncThunk } from '../types';
import { versionOf } from './outbox';
import { applyReply } from './progress';

async function applyResults(writer: LibraryWriter, batch: SyncRecord[], reply: PushReply): Promise<void> {
  const tags = new Map((await readAllTags(writer.transaction)).map(tag => [tag.id, tag]));
  const recipes = await readRecipes(
    writer.transaction,
    batch.map(record => record.id),
  );
  let restamp: string | null = null;

  batch.forEach((sent, index) => {
    const outcome = reply.results[index]?.outcome;
    if (outcome !== 'accepted' && outcome !== 'ahead') return;
    const change: { syncState: SyncState } | { updatedAt: string } =
      outcome === 'accepted'
        ? { syncState: 'synced' }
        : { updatedAt: (restamp = nextStamp(Date.parse(reply.nextStamp), restamp)) };

    // A record that was edited while the push was under way keeps waiting.
    const [tag, recipe] = sent.kind === 'tag' ? [tags.get(sent.id)] : [undefined, recipes[index]];
    if (tag && compareVersions(recordOfTag(tag), sent) === 0) writer.putTag({ ...tag, ...change });
    if (recipe && compareVersions(recordOfRecipe(recipe), sent) === 0)
      writer.putRecipe({ ...recipe, ...change });
  });
}

/** Pushes a batch, and adds the versions that the server will not take to `refused`. Resolves to whether to pull. */
export function pushBatch(
  batch: SyncRecord[],
  since: string | null,
  refused: Set<string>,
): AsyncThunk<boolean> {
  return async (dispatch, _getState, { api }) => {
    const reply = await api.push(batch, since);
    const isApplied = await dispatch(applyReply(since, reply, writer => applyResults(writer, batch, reply)));
    batch.forEach((sent, index) => {
      const outcome = reply.results[index]?.outcome ?? 'invalid';
      if (outcome === 'invalid' || outcome === 'stale') refused.add(versionOf(sent));
    });
    return !isApplied || reply.more;
  };
}
