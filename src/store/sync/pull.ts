import type { Recipe } from '@/core/model';
import { asConflictedCopy, hasSameContent } from '@/core/recipes';
import type { Page } from '@/core/sync/protocol';
import {
  type RecipeRecord,
  recipeOfRecord,
  recordOfTag,
  type TagRecord,
  tagOfRecord,
} from '@/core/sync/record';
import { compareVersions, mergeRecipe } from '@/core/sync/versions';
import { indexTags, resolveTags, type TagIndex } from '@/core/tags';
import { readAllTags, readRecipes } from '@/services/storage/records';
import { t } from '@/translations';
import type { LibraryWriter } from '../library/commit';
import { releasePhotos } from '../library/photos';
import { selectSummary } from '../library/selectors';
import { noticePosted } from '../notices';
import type { AsyncThunk } from '../types';
import { applyReply } from './progress';

async function mergeTags(writer: LibraryWriter, pulled: TagRecord[]): Promise<TagIndex> {
  const tags = new Map((await readAllTags(writer.transaction)).map(tag => [tag.id, tag]));
  for (const record of pulled) {
    const local = tags.get(record.id);
    const isLocalLater = local && compareVersions(record, recordOfTag(local)) < 0;
    const tag = isLocalLater ? { ...local, syncState: 'local' as const } : tagOfRecord(record);
    tags.set(tag.id, tag);
    writer.putTag(tag);
  }
  return indexTags(tags.values());
}

/** Stores the photos ahead of their recipes. Returns the names of stored photos that came again under a new one. */
function storePhotos(pulled: RecipeRecord[]): AsyncThunk<Set<string | null>> {
  return async (_dispatch, getState, { photos }) => {
    const renamed = new Set<string | null>();
    const arriving: [string, string][] = [];
    for (const { id, photoPath, photo } of pulled) {
      if (!photoPath || !photo) continue;
      const ownName = selectSummary(getState(), id)?.photoPath;
      const isHere = !!ownName && (await photos.readBase64(ownName)) === photo;
      if (isHere && ownName === photoPath) continue;
      if (isHere) renamed.add(ownName);
      arriving.push([photoPath, photo]);
    }
    if (arriving.length > 0) await photos.write(arriving);
    return renamed;
  };
}

function applyPage(sentSince: string | null, page: Page): AsyncThunk<boolean> {
  return async (dispatch, _getState, { newId }) => {
    const pulled = page.records.filter(record => record.kind === 'recipe');
    const renamedPhotos = await dispatch(storePhotos(pulled));
    const copies: Recipe[] = [];
    const unusedPhotos: string[] = [];

    const isApplied = await dispatch(
      applyReply(sentSince, page, async (writer, crossedSaves) => {
        const tags = await mergeTags(
          writer,
          page.records.filter(record => record.kind === 'tag'),
        );
        const tagsOf = ({ tagIds }: Recipe): string[] =>
          resolveTags(tags, tagIds)
            .map(tag => tag.id)
            .sort();
        // One file, imported on two devices, gives equal recipes with other tag ids and photo names.
        const looksAlike = (loser: Recipe, winner: Recipe): boolean =>
          hasSameContent(
            {
              ...loser,
              tagIds: tagsOf(loser),
              photoPath: renamedPhotos.has(loser.photoPath) ? winner.photoPath : loser.photoPath,
            },
            { ...winner, tagIds: tagsOf(winner) },
          );

        const stored = await readRecipes(
          writer.transaction,
          pulled.map(record => record.id),
        );
        pulled.forEach((record, index) => {
          const local = stored[index];
          if (!local) return writer.putRecipe(recipeOfRecord(record));
          const { recipe, crossedSave = 0 } = mergeRecipe(local, record, writer.deviceId);
          if (crossedSave > (crossedSaves[local.id] ?? 0)) {
            crossedSaves[local.id] = crossedSave;
            if (!local.deleted && !looksAlike(local, recipe)) copies.push(asConflictedCopy(local, newId()));
          }
          if (recipe !== local) writer.putRecipe(recipe, local);
          if (record.photoPath && record.photoPath !== recipe.photoPath) unusedPhotos.push(record.photoPath);
        });
        for (const copy of copies) writer.putRecipe(copy);
      }),
    );

    await dispatch(releasePhotos(unusedPhotos));
    if (copies[0])
      dispatch(noticePosted(t('sync:keptCopies', { count: copies.length, title: copies[0].title })));
    return isApplied;
  };
}

/** Fetches and applies one page. Resolves to whether there may be more. */
export function pullPage(since: string | null): AsyncThunk<boolean> {
  return async (dispatch, _getState, { api }) => {
    const page = await api.pull(since);
    if (page.since === since) return false;
    return !(await dispatch(applyPage(since, page))) || page.more;
  };
}
