import { submitPurchaseEndpoint } from '../../core/protocol/billing';
import type { BillingStatus } from '../platform/billing';
import type { Account } from './account';

/** Has the server verify the store's receipt. Returns `premiumUntil`, or null without a receipt. */
export async function submitReceipt(
  { api, syncScheduler }: Pick<Account, 'api' | 'syncScheduler'>,
  { receipt }: BillingStatus,
): Promise<string | null> {
  if (receipt === null) return null;
  // The first sync delivers a new profile; the second brings back its premiumUntil.
  await syncScheduler.syncNow();
  const { premiumUntil } = await api.callEndpoint(submitPurchaseEndpoint, {
    body: { receipt },
  });
  await syncScheduler.syncNow();
  return premiumUntil;
}
