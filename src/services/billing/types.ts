import type { Grant } from '@/core/entitlement';

export const BILLING_FAILURES = ['cancelled', 'offline', 'refused'] as const;
export type BillingFailure = (typeof BILLING_FAILURES)[number];

export class BillingError extends Error {
  readonly failure: BillingFailure;

  constructor(failure: BillingFailure) {
    super(failure);
    this.failure = failure;
  }
}

export interface Product {
  id: string;
  /** How long one purchase lasts. */
  days: number;
}

/** A call that the service turns down rejects with a `BillingError`, and changes nothing. */
export interface BillingService {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<Grant>;
  restore(): Promise<Grant>;
  currentEntitlement(): Promise<Grant>;
}
