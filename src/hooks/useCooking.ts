import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { holdScreenAwake } from '@/services/screenAwake/holdScreenAwake';
import {
  lineToggled,
  multiplierSet,
  recipeClosed,
  selectIsTicked,
  selectMultiplier,
} from '@/store/cooking/slice';
import { selectIsPremium } from '@/store/entitlement/selectors';
import { rateRecipe } from '@/store/library/write';
import { useWrite } from './useNotify';
import { useAppDispatch, useAppSelector } from './useStore';

/** Keeps the screen awake while the recipe is in front, and forgets its ticks when it is closed. */
export function useCookingSession(recipeId: string): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? holdScreenAwake() : undefined), [isFocused]);
  useEffect(() => () => void dispatch(recipeClosed(recipeId)), [dispatch, recipeId]);
}

export function useTick(recipeId: string, lineId: string): [isTicked: boolean, toggle: () => void] {
  const dispatch = useAppDispatch();
  const isTicked = useAppSelector(state => selectIsTicked(state, recipeId, lineId));
  return [isTicked, () => void dispatch(lineToggled({ recipeId, lineId }))];
}

/** The multiplier and the timer buttons. */
export function useHasCookingTools(): boolean {
  return useAppSelector(selectIsPremium);
}

/** A multiplier that is set outlasts premium until the recipe closes: amounts must not change mid-cooking. */
export function useMultiplier(recipeId: string): [multiplier: number, change: (multiplier: number) => void] {
  const dispatch = useAppDispatch();
  const chosen = useAppSelector(state => selectMultiplier(state, recipeId));
  return [chosen, multiplier => void dispatch(multiplierSet({ recipeId, multiplier }))];
}

export function useRating(recipeId: string): (rating: number) => void {
  const write = useWrite();
  return rating => void write(rateRecipe(recipeId, rating));
}
