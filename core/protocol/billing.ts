import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { timestampSchema } from './primitives';

export const submitPurchaseEndpoint = defineEndpoint({
  method: 'POST',
  path: '/billing/purchases',
  summary: "Verify a store receipt and update the account's premiumUntil",
  body: z.object({ receipt: z.string().min(1).max(32_000) }),
  response: z.object({ premiumUntil: timestampSchema }),
});

export function isPremiumActive(
  premiumUntil: string | null,
  now: Date,
): boolean {
  return premiumUntil !== null && premiumUntil > now.toISOString();
}
