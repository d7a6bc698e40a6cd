import { combineSlices, configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import type { Services } from '@/services/types';
import { bookmarksSlice } from './bookmarks/slice';
import { cookingSlice } from './cooking/slice';
import { entitlementSlice } from './entitlement/slice';
import { pasteSlice } from './importing/paste';
import { librarySlice } from './library/slice';
import { noticesSlice } from './notices';
import { settingsSlice } from './settings/slice';
import { syncSlice } from './sync/slice';
import { timersSlice } from './timers/slice';
import type { AppDispatch, RootState } from './types';

export const rootReducer = combineSlices(
  bookmarksSlice,
  cookingSlice,
  entitlementSlice,
  librarySlice,
  noticesSlice,
  pasteSlice,
  settingsSlice,
  syncSlice,
  timersSlice,
);

export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

export function createStore(services: Services): AppStore {
  return configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: defaults =>
      // The two checks walk the whole library after every action.
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListenerMiddleware({ extra: services }).middleware),
  });
}
