import { ServiceError } from '../../core/protocol/errors';

export interface Product {
  id: string;
  period: 'month' | 'year';
  /** Formatted by the store, in the archer's currency. */
  priceText: string;
}

export interface BillingStatus {
  products: Product[];
  /** The store's proof of the latest subscription, active or not. Only the server reads it. */
  receipt: string | null;
}

/** A refusal by the store. Its message is the store's own, and is shown to the archer. */
export class BillingError extends Error {}

export interface Billing {
  getStatus(): Promise<BillingStatus>;
  purchase(productId: string): Promise<BillingStatus>;
  restore(): Promise<BillingStatus>;
  /** Reports a renewal or an expiry. Returns the function that removes the listener. */
  addStatusListener(listener: (status: BillingStatus) => void): () => void;
}

async function refusePurchase(): Promise<never> {
  throw new ServiceError(
    'purchases_unavailable',
    'This build is not connected to a store',
  );
}

/** The billing of a build that has no store behind it. */
export const unavailableBilling: Billing = {
  getStatus: async () => ({ products: [], receipt: null }),
  purchase: refusePurchase,
  restore: refusePurchase,
  addStatusListener: () => () => {},
};
