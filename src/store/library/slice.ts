import { createSlice, freeze, original, type PayloadAction } from '@reduxjs/toolkit';
import { compareRecency } from '@/core/access';
import type { RecipeSummary, Tag } from '@/core/model';

interface LibraryState {
  /** Names this device in `Recipe.saves`. */
  deviceId: string;
  /** Drafts and tombstones too. Lines and notes stay in storage until the gate lets them out. */
  recipes: Record<string, RecipeSummary>;
  tags: Record<string, Tag>;
  searchText: Record<string, string>;
  isSearchReady: boolean;
  damagedCount: number;
}

export interface LibraryChange {
  summaries: RecipeSummary[];
  searchText: Record<string, string>;
  erasedIds: string[];
  tags: Tag[];
}

const initialState: LibraryState = {
  deviceId: '',
  recipes: {},
  tags: {},
  searchText: {},
  isSearchReady: false,
  damagedCount: 0,
};

// Tables are replaced whole and frozen at the top, so that Immer never walks thousands of entries.
function merged<T>(
  table: Record<string, T>,
  entries: [string, T][],
  erasedIds: string[] = [],
): Record<string, T> {
  if (entries.length + erasedIds.length === 0) return table;
  const next = { ...table };
  for (const [id, value] of entries) next[id] = value;
  for (const id of erasedIds) delete next[id];
  return freeze(next);
}

const byId = <T extends { id: string }>(records: T[]): [string, T][] =>
  records.map(record => [record.id, record]);

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    libraryOpened: (
      _state,
      {
        payload,
      }: PayloadAction<{ deviceId: string; summaries: RecipeSummary[]; tags: Tag[]; damaged: number }>,
    ) => ({
      ...initialState,
      deviceId: payload.deviceId,
      // Kept nearly in order, the table sorts in one pass after each save.
      recipes: merged({}, byId([...payload.summaries].sort(compareRecency))),
      tags: merged({}, byId(payload.tags)),
      damagedCount: payload.damaged,
    }),

    searchTextLoaded: (draft, { payload }: PayloadAction<[string, string][]>) => {
      const state = original(draft) ?? draft;
      // Text saved while this was loading is the newer.
      const searchText = merged({}, [...payload, ...Object.entries(state.searchText)]);
      return { ...state, searchText, isSearchReady: true };
    },

    /** Dispatched once a change is on disk, whether this tab, another tab or sync made it. */
    libraryChanged: (draft, { payload }: PayloadAction<LibraryChange>) => {
      const state = original(draft) ?? draft;
      return {
        ...state,
        recipes: merged(state.recipes, byId(payload.summaries), payload.erasedIds),
        searchText: merged(state.searchText, Object.entries(payload.searchText), payload.erasedIds),
        tags: merged(state.tags, byId(payload.tags)),
      };
    },
  },
});

export const { libraryOpened, searchTextLoaded, libraryChanged } = librarySlice.actions;
