import { isPremiumActive } from '../../core/protocol/billing';
import { ServiceError } from '../../core/protocol/errors';
import { findProfile } from '../account/profileQueries';
import type { Queryable } from '../db/database';
import type { BaseDependencies } from '../dependencies';

export async function getPremiumUntil(
  database: Queryable,
  accountId: string,
): Promise<string | null> {
  const profile = await findProfile(database, accountId);
  return profile?.premiumUntil ?? null;
}

export async function assertPremium(
  { database, getNow }: BaseDependencies,
  accountId: string,
): Promise<void> {
  if (!isPremiumActive(await getPremiumUntil(database, accountId), getNow())) {
    throw new ServiceError(
      'premium_required',
      'premiumUntil is null or in the past',
    );
  }
}
