import type { Recipe, Tag } from '@/core/model';
import { photosOf, summaryOf } from '@/core/recipes';
import { newestStamp, nextStamp } from '@/core/stamps';
import type { Transaction } from '@/services/storage/database.types';
import { eraseRecipe, writeRecipe, writeTag } from '@/services/storage/records';
import type { AsyncThunk } from '../types';
import { releasePhotos } from './photos';
import { type LibraryChange, libraryChanged } from './slice';

export interface LibraryWriter {
  transaction: Transaction;
  deviceId: string;
  /** A new `updatedAt`, later than every stamp known here and than `after`. */
  stamp(after?: string): string;
  /** Pass the version that it replaces, so that photos which fall out of use are deleted. */
  putRecipe(recipe: Recipe, replaced?: Recipe): void;
  eraseDraft(draft: Recipe): void;
  putTag(tag: Tag): void;
}

/** The one way to change the library: all of `work` reaches the disk, and only then the screens. */
export function commit<T>(work: (writer: LibraryWriter) => Promise<T> | T): AsyncThunk<T> {
  return async (dispatch, getState, { database, now }) => {
    const change: LibraryChange = { summaries: [], searchText: {}, erasedIds: [], tags: [] };
    const droppedPhotos: string[] = [];
    let newest: string | null = null;

    const result = await database.transact(transaction =>
      work({
        transaction,
        deviceId: getState().library.deviceId,
        stamp(after) {
          newest ??= newestStamp(Object.values(getState().library.recipes));
          newest = nextStamp(now(), after && after > (newest ?? '') ? after : newest);
          return newest;
        },
        putRecipe(recipe, replaced) {
          change.searchText[recipe.id] = writeRecipe(transaction, recipe);
          change.summaries.push(summaryOf(recipe));
          if (replaced)
            droppedPhotos.push(...photosOf(replaced).filter(name => !photosOf(recipe).includes(name)));
        },
        eraseDraft(draft) {
          eraseRecipe(transaction, draft.id);
          change.erasedIds.push(draft.id);
          droppedPhotos.push(...photosOf(draft));
        },
        putTag(tag) {
          writeTag(transaction, tag);
          change.tags.push(tag);
        },
      }),
    );

    if (change.summaries.length + change.erasedIds.length + change.tags.length > 0)
      dispatch(libraryChanged(change));
    await dispatch(releasePhotos(droppedPhotos));
    return result;
  };
}
