import { eq } from 'drizzle-orm';
import { ServiceError, type ErrorCode } from '../../core/protocol/errors';
import type { Queryable } from '../db/database';
import { profiles } from '../db/schema/profiles';

/** Undefined until the account has synced its onboarding. */
export async function findProfile(database: Queryable, accountId: string) {
  const [profile] = await database
    .select()
    .from(profiles)
    .where(eq(profiles.ownerId, accountId));
  return profile;
}

/** Rejects with `errorCode` if the account has no profile. */
export async function getProfile(
  database: Queryable,
  accountId: string,
  errorCode: ErrorCode,
) {
  const profile = await findProfile(database, accountId);
  if (!profile)
    throw new ServiceError(errorCode, `Account ${accountId} has no profile`);
  return profile;
}
