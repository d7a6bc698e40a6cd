import type { Grant } from '@/core/entitlement';
import { createLocalBilling } from '@/services/billing/localBilling';
import { BillingError, type BillingService, type Product } from '@/services/billing/types';
import type { AsyncThunk, Thunk } from '../types';
import { evaluatePremium } from './evaluate';
import { keepParts } from './storage';

/** The one place that names the billing service. It runs on the mark, so a clock set back stretches nothing. */
function openBilling(): Thunk<BillingService> {
  return (dispatch, getState, services) => {
    dispatch(evaluatePremium());
    return createLocalBilling({
      ...services,
      now: () => getState().entitlement.trial?.mark ?? services.now(),
    });
  };
}

/** When `ask` rejects, the entitlement stays as last checked. */
function adoptGrant(ask: (billing: BillingService) => Promise<Grant>): AsyncThunk<Grant> {
  return async (dispatch, _getState, { now }) => {
    const billing = await ask(dispatch(openBilling()));
    const stored = dispatch(keepParts({ billing, lastCheckedAt: new Date(now()).toISOString() }));
    dispatch(evaluatePremium());
    await stored;
    return billing;
  };
}

export function listProducts(): AsyncThunk<Product[]> {
  return dispatch => dispatch(openBilling()).getProducts();
}

export function subscribe(): AsyncThunk<Grant> {
  return adoptGrant(async billing => {
    const [product] = await billing.getProducts();
    if (!product) throw new BillingError('refused');
    return billing.purchase(product.id);
  });
}

export function restorePurchase(): AsyncThunk<Grant> {
  return adoptGrant(billing => billing.restore());
}

export function checkBilling(): AsyncThunk<Grant> {
  return adoptGrant(billing => billing.currentEntitlement());
}
