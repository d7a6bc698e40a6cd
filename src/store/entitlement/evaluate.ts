import { advanceTrial } from '@/core/entitlementTrial';
import type { Thunk } from '../types';
import { selectStanding } from './selectors';
import { entitlementChanged, premiumEvaluated } from './slice';
import { keepParts } from './storage';

/** Judges premium by the clock as it is now. It stores only a changed verdict, so two tabs fall quiet. */
export function evaluatePremium(): Thunk {
  return (dispatch, getState, { now }) => {
    const { trial: earlier, premium: wasPremium, acknowledged } = getState().entitlement;
    if (!earlier) return;
    const trial = advanceTrial(earlier, now());
    dispatch(entitlementChanged({ trial }));
    const { phase } = selectStanding(getState());
    const isPremium = phase !== 'ended';
    if (isPremium !== wasPremium) {
      dispatch(premiumEvaluated(isPremium));
      void dispatch(keepParts({ trial }));
    }
    // A later ending deserves its own warning and notice.
    if (phase === 'premium' && (acknowledged !== phase || !wasPremium))
      void dispatch(keepParts({ acknowledged: phase }));
  };
}

/** Judges premium, and stores the mark. */
export function markTime(): Thunk {
  return (dispatch, getState) => {
    dispatch(evaluatePremium());
    void dispatch(keepParts({ trial: getState().entitlement.trial }));
  };
}
