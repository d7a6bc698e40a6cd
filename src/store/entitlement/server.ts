import { reconcileTrial } from '@/core/entitlementTrial';
import type { AsyncThunk } from '../types';
import { evaluatePremium } from './evaluate';
import { entitlementChanged } from './slice';
import { keepParts } from './storage';

/** Trades install dates with the server, and takes its time and its grant. Unreachable, it changes nothing. */
export function checkServer(): AsyncThunk {
  return async (dispatch, getState, { api, now }) => {
    const claimed = getState().entitlement.trial;
    const reply = claimed && (await api.getEntitlement(new Date(claimed.installDate).toISOString()));
    if (!claimed || !reply) return;

    const { premiumActive, expiresAt } = reply;
    const server = { installDate: Date.parse(reply.installDate), time: Date.parse(reply.serverTime) };
    const trial = reconcileTrial(getState().entitlement.trial ?? claimed, server, now());
    const stored = dispatch(keepParts({ trial, server: { premiumActive, expiresAt } }));
    dispatch(entitlementChanged({ clockLeadMs: now() - server.time }));
    dispatch(evaluatePremium());
    await stored;
  };
}
