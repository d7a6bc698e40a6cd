import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../types';

/** What the cook has done to an open recipe. It is never stored or synced, and ends when the recipe is closed. */
interface CookingSession {
  /** Ingredient and step ids alike. */
  ticked: Record<string, boolean>;
  multiplier: number;
}

type Sessions = Record<string, CookingSession>;

function sessionOf(sessions: Sessions, recipeId: string): CookingSession {
  return (sessions[recipeId] ??= { ticked: {}, multiplier: 1 });
}

export const cookingSlice = createSlice({
  name: 'cooking',
  initialState: {} as Sessions,
  reducers: {
    lineToggled(sessions, { payload }: PayloadAction<{ recipeId: string; lineId: string }>) {
      const { ticked } = sessionOf(sessions, payload.recipeId);
      ticked[payload.lineId] = ticked[payload.lineId] !== true;
    },
    multiplierSet(sessions, { payload }: PayloadAction<{ recipeId: string; multiplier: number }>) {
      sessionOf(sessions, payload.recipeId).multiplier = payload.multiplier;
    },
    recipeClosed(sessions, { payload: recipeId }: PayloadAction<string>) {
      delete sessions[recipeId];
    },
  },
});

export const { lineToggled, multiplierSet, recipeClosed } = cookingSlice.actions;

export const selectIsTicked = (state: RootState, recipeId: string, lineId: string): boolean =>
  state.cooking[recipeId]?.ticked[lineId] === true;

export const selectMultiplier = (state: RootState, recipeId: string): number =>
  state.cooking[recipeId]?.multiplier ?? 1;
