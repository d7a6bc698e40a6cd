import { isSaved } from '@/core/access';
import type { Recipe } from '@/core/model';
import { readRecipes } from '@/services/storage/records';
import { evaluatePremium } from '../entitlement/evaluate';
import type { AsyncThunk, RootState } from '../types';
import { selectIsLocked, selectSummary } from './selectors';

export type Refusal = 'locked' | 'missing' | 'damaged' | 'draft';
export type ReadResult = { recipe: Recipe; refusal?: undefined } | { recipe?: undefined; refusal: Refusal };

/** Drafts open in Review only: they are not cooked from, shared or exported. */
export type Purpose = 'use' | 'edit';

export function refusalFor(state: RootState, id: string, purpose: Purpose): Refusal | null {
  const summary = selectSummary(state, id);
  if (!summary || summary.deleted) return 'missing';
  if (selectIsLocked(state, id)) return 'locked';
  return purpose === 'use' && !isSaved(summary) ? 'draft' : null;
}

/** Whole recipes, through the gate. Screens, sharing and export have no other way to a recipe's content. */
export function readThroughGate(ids: readonly string[], purpose: Purpose): AsyncThunk<ReadResult[]> {
  return async (dispatch, getState, { database }) => {
    // The clock may have jumped, or the device slept, since premium was last judged.
    dispatch(evaluatePremium());
    const refusals = ids.map(id => refusalFor(getState(), id, purpose));
    const allowed = ids.filter((_, index) => !refusals[index]);
    const stored = await readRecipes(database, allowed);
    let next = 0;
    return refusals.map((refusal): ReadResult => {
      if (refusal) return { refusal };
      const recipe = stored[next++];
      return recipe ? { recipe } : { refusal: 'damaged' };
    });
  };
}

export function readOneThroughGate(id: string, purpose: Purpose): AsyncThunk<ReadResult> {
  return async dispatch => (await dispatch(readThroughGate([id], purpose)))[0] ?? { refusal: 'missing' };
}
