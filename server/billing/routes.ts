import { HOUR_MS } from '../../core/durations';
import { submitPurchaseEndpoint } from '../../core/protocol/billing';
import { enforceRateLimit, type RateLimit } from '../auth/rateLimit';
import type { ServerContext } from '../context';
import { registerEndpoint } from '../http/registerEndpoint';
import { notifySyncChanged } from '../sync/notifySyncChanged';
import { saveEntitlement } from './premium';

const RECEIPTS_PER_ACCOUNT: RateLimit = {
  name: 'receiptsPerAccount',
  maxRequestCount: 120,
  windowMs: HOUR_MS,
};

export function registerBillingRoutes(context: ServerContext): void {
  const { app, database, purchaseVerifier, realtime } = context;

  registerEndpoint(
    app,
    submitPurchaseEndpoint,
    async ({ caller: { accountId }, body }) => {
      await enforceRateLimit(context, RECEIPTS_PER_ACCOUNT, accountId);
      const entitlement = await purchaseVerifier.verifyReceipt(body.receipt);
      const premiumUntil = await saveEntitlement(
        database,
        accountId,
        entitlement,
      );
      notifySyncChanged(realtime, accountId);
      return { premiumUntil };
    },
  );
}
