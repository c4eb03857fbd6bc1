import { count, eq, inArray, sql, sum } from 'drizzle-orm';
import { ServiceError } from '../../core/protocol/errors';
import { FORM_ACCOUNT_LIMITS } from '../../core/protocol/formSessions';
import { getOnlyRow, type Queryable } from '../db/database';
import { accounts } from '../db/schema/accounts';
import { formSessions } from '../db/schema/formAnalysis';

const GIGABYTE = 1024 ** 3;
const { maxClipCount, maxStoredGigabytes, maxUnfinishedCount } =
  FORM_ACCOUNT_LIMITS;

interface Usage {
  clipCount: number;
  storedBytes: number;
  unfinishedCount: number;
}

/** Locks the account's row, so that concurrent requests cannot pass a limit together. */
export async function lockUsage(
  transaction: Queryable,
  accountId: string,
): Promise<Usage> {
  await transaction
    .select({ id: accounts.id })
    .from(accounts)
    .where(eq(accounts.id, accountId))
    .for('no key update');
  const isUnfinished = inArray(formSessions.status, ['uploading', 'analysing']);
  return transaction
    .select({
      clipCount: count(),
      storedBytes: sql`coalesce(${sum(formSessions.sizeBytes)}, 0)`.mapWith(
        Number,
      ),
      unfinishedCount: sql`count(*) filter (where ${isUnfinished})`.mapWith(
        Number,
      ),
    })
    .from(formSessions)
    .where(eq(formSessions.ownerId, accountId))
    .then(getOnlyRow);
}

export function assertStorageCapacity(usage: Usage, sizeBytes: number): void {
  if (
    usage.clipCount >= maxClipCount ||
    usage.storedBytes + sizeBytes > maxStoredGigabytes * GIGABYTE
  ) {
    throw new ServiceError(
      'video_storage_full',
      `An account stores at most ${maxClipCount} clips and ${maxStoredGigabytes} GB`,
    );
  }
}

export function assertQueueCapacity(usage: Usage): void {
  if (usage.unfinishedCount >= maxUnfinishedCount) {
    throw new ServiceError(
      'too_many_analyses',
      `An account has at most ${maxUnfinishedCount} clips uploading or analysing`,
    );
  }
}
