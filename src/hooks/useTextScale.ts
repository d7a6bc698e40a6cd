import { adjustTextScale } from '@/store/cooking/textScale';
import { useAppDispatch, useAppSelector } from './useStore';

export type AdjustTextScale = (adjust: (scale: number) => number) => void;

export function useTextScale(): number {
  return useAppSelector(state => state.settings.textScale);
}

/** The result is snapped to a tenth within the range, and stored. */
export function useAdjustTextScale(): AdjustTextScale {
  const dispatch = useAppDispatch();
  return adjust => dispatch(adjustTextScale(adjust));
}
