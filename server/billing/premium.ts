import { randomUUID } from 'node:crypto';
import { desc, eq } from 'drizzle-orm';
import { DAY_MS, getOffsetTimestamp } from '../../core/durations';
import { isPremiumActive } from '../../core/protocol/billing';
import { ServiceError } from '../../core/protocol/errors';
import { getOnlyRow, type Queryable } from '../db/database';
import { entitlements } from '../db/schema/billing';
import { writeRecords } from '../sync/writeRecords';
import { getPremiumUntil } from './premiumStatus';
import type { Entitlement } from './purchaseVerifier';

/** The only writer of `premiumUntil`. Returns its new value. */
export function saveEntitlement(
  database: Queryable,
  accountId: string,
  { id, expiresAt }: Entitlement,
): Promise<string> {
  return writeRecords(database, accountId, async (writer, transaction) => {
    const profile = await writer.getRow('profile', accountId);
    if (!profile)
      throw new ServiceError('missing_record', 'The account has no profile');

    const isOwnEntitlement = eq(entitlements.accountId, accountId);
    const { rowCount } = await transaction
      .insert(entitlements)
      .values({ id, accountId, expiresAt })
      .onConflictDoUpdate({
        target: entitlements.id,
        set: { expiresAt },
        setWhere: isOwnEntitlement,
      });
    if (!rowCount)
      throw new ServiceError(
        'purchase_in_use',
        'receipt belongs to another account',
      );

    const { expiresAt: premiumUntil } = await transaction
      .select()
      .from(entitlements)
      .where(isOwnEntitlement)
      .orderBy(desc(entitlements.expiresAt))
      .limit(1)
      .then(getOnlyRow);
    if (premiumUntil !== profile.premiumUntil)
      writer.putRow('profile', { ...profile, premiumUntil });
    return premiumUntil;
  });
}

/** Adds `dayCount` days to any premium time that is left. Returns `premiumUntil`. */
export async function grantPremium(
  database: Queryable,
  accountId: string,
  dayCount: number,
  now: Date,
): Promise<string> {
  const premiumUntil = await getPremiumUntil(database, accountId);
  const start =
    premiumUntil && isPremiumActive(premiumUntil, now)
      ? new Date(premiumUntil)
      : now;
  return saveEntitlement(database, accountId, {
    id: `grant:${randomUUID()}`,
    expiresAt: getOffsetTimestamp(start, dayCount * DAY_MS),
  });
}
