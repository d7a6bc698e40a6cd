import { advanceTrial } from '@/core/entitlementTrial';
import type { Thunk } from '../types';
import { selectStanding } from './selectors';
import { entitlementChanged, premiumEvaluated } from './slice';
import { keepParts } from './storage';

/** Judges premium by the clock as it is now. It does not store the mark, so two tabs never answer each other. */
export function evaluatePremium(): Thunk {
  return (dispatch, getState, { now }) => {
    const { trial, acknowledged } = getState().entitlement;
    if (!trial) return;
    dispatch(entitlementChanged({ trial: advanceTrial(trial, now()) }));
    const { phase } = selectStanding(getState());
    dispatch(premiumEvaluated(phase !== 'ended'));
    // A later ending deserves its own warning and notice.
    if (phase === 'premium' && acknowledged !== phase) void dispatch(keepParts({ acknowledged: phase }));
  };
}

/** Judges premium, and stores the mark. */
export function markTime(): Thunk {
  return (dispatch, getState) => {
    dispatch(evaluatePremium());
    void dispatch(keepParts({ trial: getState().entitlement.trial }));
  };
}
