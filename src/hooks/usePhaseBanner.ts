import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Phase } from '@/core/entitlement';
import { keepParts, noteEndShown } from '@/store/entitlement/storage';
import { useAppDispatch, useAppSelector } from './useStore';

/** The warning stays until it is dismissed. The notice of expiry is spent once it has been on screen. */
export function usePhaseBanner(phase: Phase): { isDue: boolean; dismiss(): void } {
  const dispatch = useAppDispatch();
  const isDue = useAppSelector(state => state.entitlement.acknowledged !== phase);
  const isEndOnScreen = useIsFocused() && isDue && phase === 'ended';

  useEffect(() => {
    if (isEndOnScreen) void dispatch(noteEndShown());
  }, [dispatch, isEndOnScreen]);

  return { isDue, dismiss: () => void dispatch(keepParts({ acknowledged: phase })) };
}
