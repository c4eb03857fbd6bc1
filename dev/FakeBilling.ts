import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { delay } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { DAY_MS, getOffsetTimestamp } from '../core/durations';
import type { Entitlement } from '../server/billing/purchaseVerifier';
import {
  BillingError,
  type Billing,
  type BillingStatus,
  type Product,
} from '../src/platform/billing';

const RECEIPT_KEY = 'receipt';
const SLOW_STORE_DELAY_MS = 5000;

const PRODUCTS: (Product & { dayCount: number })[] = [
  { id: 'premium.yearly', period: 'year', priceText: '$49.99', dayCount: 365 },
  { id: 'premium.monthly', period: 'month', priceText: '$6.99', dayCount: 30 },
];

export const PURCHASE_OUTCOMES = ['grant', 'delay', 'refuse'] as const;

/** A store whose receipt is the JSON of an entitlement, which `fakePurchaseVerifier` trusts. */
export class FakeBilling implements Billing {
  outcome: (typeof PURCHASE_OUTCOMES)[number] = 'grant';
  private readonly storage: AsyncStorage;
  private readonly listeners = new Set<(status: BillingStatus) => void>();

  constructor(storage: AsyncStorage) {
    this.storage = storage;
  }

  async getStatus(): Promise<BillingStatus> {
    return {
      products: PRODUCTS,
      receipt: await this.storage.getItem(RECEIPT_KEY),
    };
  }

  async purchase(productId: string): Promise<BillingStatus> {
    await this.applyOutcome();
    const product = PRODUCTS.find(({ id }) => id === productId);
    if (!product) throw new BillingError('This item is not available.');
    const expiresAt = getOffsetTimestamp(new Date(), product.dayCount * DAY_MS);
    return this.storeReceipt({ id: createUuid(), expiresAt });
  }

  async restore(): Promise<BillingStatus> {
    await this.applyOutcome();
    return this.getStatus();
  }

  addStatusListener(listener: (status: BillingStatus) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async expireSubscription(): Promise<void> {
    const { receipt } = await this.getStatus();
    if (receipt === null) return;
    const { id } = JSON.parse(receipt) as Entitlement;
    const status = await this.storeReceipt({
      id,
      expiresAt: new Date().toISOString(),
    });
    for (const listener of this.listeners) listener(status);
  }

  private async applyOutcome(): Promise<void> {
    if (this.outcome === 'refuse')
      throw new BillingError('Your payment method was declined.');
    if (this.outcome === 'delay') await delay(SLOW_STORE_DELAY_MS);
  }

  private async storeReceipt(entitlement: Entitlement): Promise<BillingStatus> {
    await this.storage.setItem(RECEIPT_KEY, JSON.stringify(entitlement));
    return this.getStatus();
  }
}
