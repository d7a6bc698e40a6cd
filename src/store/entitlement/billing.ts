import { type Grant, isRunning } from '@/core/entitlement';
import { createLocalBilling } from '@/services/billing/localBilling';
import { BillingError, type BillingService, type Product } from '@/services/billing/types';
import type { AsyncThunk, Thunk } from '../types';
import { evaluatePremium } from './evaluate';
import { selectMark } from './selectors';
import { checkServer } from './server';
import { keepParts } from './storage';

/** The one place that names the billing service. It runs on the mark, so a clock set back stretches nothing. */
function openBilling(): Thunk<BillingService> {
  return (dispatch, getState, services) => {
    dispatch(evaluatePremium());
    return createLocalBilling({ ...services, now: () => selectMark(getState()) });
  };
}

/** Resolves to whether a subscription is running. When `ask` rejects, the entitlement stays as last checked. */
function adoptGrant(ask: (billing: BillingService) => Promise<Grant>): AsyncThunk<boolean> {
  return async (dispatch, _getState, { now }) => {
    const billing = await ask(dispatch(openBilling()));
    const stored = dispatch(keepParts({ billing, lastCheckedAt: new Date(now()).toISOString() }));
    dispatch(evaluatePremium());
    await stored;
    return billing.premiumActive;
  };
}

/** Lists the products now, and after each reconnect until the returned function is called. */
export function watchProducts(
  onListed: (products: Product[]) => void,
  onFailed: (error: unknown) => void,
): Thunk<() => void> {
  return (dispatch, _getState, { onReconnect }) => {
    const list = (): void => void dispatch(openBilling()).getProducts().then(onListed, onFailed);
    list();
    return onReconnect(list);
  };
}

export function subscribe(): AsyncThunk<boolean> {
  return adoptGrant(async billing => {
    const [product] = await billing.getProducts();
    if (!product) throw new BillingError('refused');
    return billing.purchase(product.id);
  });
}

/** Resolves to whether the billing service or, failing that, the server knows of a running subscription. */
export function restorePurchase(): AsyncThunk<boolean> {
  return async (dispatch, getState) => {
    if (await dispatch(adoptGrant(billing => billing.restore()))) return true;
    await dispatch(checkServer());
    return isRunning(getState().entitlement.server, selectMark(getState()));
  };
}

export function checkBilling(): AsyncThunk<boolean> {
  return adoptGrant(billing => billing.currentEntitlement());
}
