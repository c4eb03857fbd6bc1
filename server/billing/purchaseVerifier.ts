import { ServiceError } from '../../core/protocol/errors';

export interface Entitlement {
  /** Identifies a subscription across its renewals. */
  id: string;
  expiresAt: string;
}

export interface PurchaseVerifier {
  /** The subscription's current state, from the store. Throws `invalid_receipt`. */
  verifyReceipt(receipt: string): Promise<Entitlement>;
}

/** The verifier of a deployment that has no store behind it. */
export const refusingPurchaseVerifier: PurchaseVerifier = {
  async verifyReceipt() {
    throw new ServiceError(
      'purchases_unavailable',
      'This server is not connected to a store',
    );
  },
};
