import { addListener } from '@reduxjs/toolkit';
import { FREE_RECIPE_LIMIT, isSaved } from '@/core/access';
import { t } from '@/translations';
import { selectIsLocked, selectSavedRecipes, selectSummary } from '../library/selectors';
import { libraryChanged } from '../library/slice';
import { noticePosted } from '../notices';
import type { AppDispatch, RootState, Thunk } from '../types';
import { selectIsPremium } from './selectors';

const listen = addListener.withTypes<RootState, AppDispatch>();

function announceNewLocks(before: RootState): Thunk {
  return (dispatch, getState) => {
    if (selectIsPremium(before) || selectIsPremium(getState())) return;
    const wasLocked = (id: string): boolean => {
      const earlier = selectSummary(before, id);
      return earlier !== undefined && isSaved(earlier) && selectIsLocked(before, id);
    };
    const locked = selectSavedRecipes(getState())
      .slice(FREE_RECIPE_LIMIT)
      .filter(({ id }) => !wasLocked(id));
    if (!locked[0]) return;
    const words = { count: locked.length, title: locked[0].title, limit: FREE_RECIPE_LIMIT };
    dispatch(noticePosted(t('premium:justLocked', words)));
  };
}

/** Says which recipe a save has locked. A sync gets one notice at its end, however many pages it brings. */
export function startLockNotices(): Thunk {
  return dispatch => {
    let isAwaitingSync = false;
    dispatch(
      listen({
        actionCreator: libraryChanged,
        async effect({ payload }, { getState, getOriginalState, condition }) {
          const before = getOriginalState();
          const isFromSync = payload.summaries.every(recipe => recipe.syncState !== 'local');
          if (isFromSync && getState().sync.isRunning) {
            if (
              isAwaitingSync ||
              payload.summaries.every(
                ({ id, updatedAt }) => selectSummary(before, id)?.updatedAt === updatedAt,
              )
            )
              return;
            isAwaitingSync = true;
            await condition((_action, state) => !state.sync.isRunning);
            isAwaitingSync = false;
          }
          dispatch(announceNewLocks(before));
        },
      }),
    );
  };
}
