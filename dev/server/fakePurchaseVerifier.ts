import { z } from 'zod';
import { ServiceError } from '../../core/protocol/errors';
import { idSchema, timestampSchema } from '../../core/protocol/primitives';
import type { PurchaseVerifier } from '../../server/billing/purchaseVerifier';

const entitlementSchema = z.object({
  id: idSchema,
  expiresAt: timestampSchema,
});

/** Accepts the unsigned receipts of `FakeBilling`. */
export const fakePurchaseVerifier: PurchaseVerifier = {
  async verifyReceipt(receipt) {
    try {
      return entitlementSchema.parse(JSON.parse(receipt));
    } catch {
      throw new ServiceError(
        'invalid_receipt',
        'receipt is not from FakeBilling',
      );
    }
  },
};
