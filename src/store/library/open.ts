import { z } from 'zod';
import type { TouchedKeys } from '@/services/storage/database.types';
import {
  readAllSummaries,
  readAllTags,
  readMeta,
  readSummaries,
  writeMeta,
} from '@/services/storage/records';
import type { AsyncThunk } from '../types';
import { libraryChanged, libraryOpened, searchTextLoaded } from './slice';

function ensureDeviceId(): AsyncThunk<string> {
  return async (_dispatch, _getState, { database, newId }) =>
    (await readMeta(database, 'deviceId', z.string())) ??
    database.transact(async transaction => {
      const deviceId = (await readMeta(transaction, 'deviceId', z.string())) ?? newId();
      writeMeta(transaction, 'deviceId', deviceId);
      return deviceId;
    });
}

function followOtherTab({ recipes: ids = [], tags: tagIds }: TouchedKeys): AsyncThunk {
  return async (dispatch, _getState, { database }) => {
    if (ids.length === 0 && !tagIds) return;
    const [summaries, texts, tags] = await Promise.all([
      readSummaries(database, ids),
      database.get('searchText', ids),
      tagIds ? readAllTags(database) : [],
    ]);
    dispatch(
      libraryChanged({
        summaries: summaries.filter(summary => summary !== undefined),
        searchText: Object.fromEntries(ids.map((id, index) => [id, texts[index] ?? ''])),
        erasedIds: ids.filter((_, index) => !summaries[index]),
        tags,
      }),
    );
  };
}

/** Rejects when the store cannot be opened. Nothing is reset then. */
export function openLibrary(): AsyncThunk {
  return async (dispatch, _getState, { database }) => {
    const opening = Promise.all([
      dispatch(ensureDeviceId()),
      readAllSummaries(database),
      readAllTags(database),
    ]).then(([deviceId, rows, tags]) => dispatch(libraryOpened({ deviceId, ...rows, tags })));
    database.onOutsideChange(touched => void opening.then(() => dispatch(followOtherTab(touched))));
    await opening;
  };
}

/** Far larger than the list rows, so the Library does not wait for it. Should it fail, titles still match. */
export function loadSearchText(): AsyncThunk {
  return async (dispatch, _getState, { database }) => {
    dispatch(searchTextLoaded(await database.entries('searchText').catch(() => [])));
  };
}
