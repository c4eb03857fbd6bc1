import { randomInt } from 'node:crypto';
import { and, desc, eq, gt, isNull, lt } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { DAY_MS, getOffsetTimestamp, HOUR_MS } from '../../core/durations';
import { ServiceError } from '../../core/protocol/errors';
import {
  LINK_LIMITS,
  type LinkCode,
  type LinkKind,
} from '../../core/protocol/links';
import { generateShortCode } from '../../core/shortCode';
import { getProfile } from '../account/profileQueries';
import { linkCodes } from '../db/schema/links';
import type { BaseDependencies } from '../dependencies';
import { lockAccounts } from './linkRows';

/** For this long after its expiry, a code is reported as used or expired instead of unknown. */
const CODE_RETENTION_MS = 90 * DAY_MS;

function isOpenCodeOf(issuerId: string, now: Date) {
  return and(
    eq(linkCodes.issuerId, issuerId),
    isNull(linkCodes.usedAt),
    gt(linkCodes.expiresAt, now.toISOString()),
  );
}

export function issueCodes(
  { database, getNow }: BaseDependencies,
  issuerId: string,
  { kind, count }: { kind: LinkKind; count: number },
): Promise<LinkCode[]> {
  const { codeLifetimeHours, maxOpenCodeCount } = LINK_LIMITS;
  const now = getNow();
  const expiresAt = getOffsetTimestamp(now, codeLifetimeHours * HOUR_MS);
  return database.transaction(async transaction => {
    await lockAccounts(transaction, [issuerId]);
    const { role } = await getProfile(transaction, issuerId, 'forbidden');
    if (kind === 'coach' && role !== 'coach') {
      throw new ServiceError('forbidden', 'kind coach requires role coach');
    }
    const openCount = await transaction.$count(
      linkCodes,
      isOpenCodeOf(issuerId, now),
    );
    if (openCount + count > maxOpenCodeCount) {
      throw new ServiceError(
        'too_many_codes',
        `An account may hold ${maxOpenCodeCount} open codes`,
      );
    }
    const codes: LinkCode[] = [];
    while (codes.length < count) {
      const rows = range(count - codes.length).map(() => ({
        code: generateShortCode(randomInt),
        kind,
        issuerId,
        expiresAt,
      }));
      codes.push(
        ...(await transaction
          .insert(linkCodes)
          .values(rows)
          .onConflictDoNothing()
          .returning()),
      );
    }
    return codes;
  });
}

export function listOpenCodes(
  { database, getNow }: BaseDependencies,
  issuerId: string,
  kind: LinkKind,
): Promise<LinkCode[]> {
  return database
    .select()
    .from(linkCodes)
    .where(and(isOpenCodeOf(issuerId, getNow()), eq(linkCodes.kind, kind)))
    .orderBy(desc(linkCodes.expiresAt), linkCodes.code);
}

/** Does nothing unless `code` is an open code of `issuerId`, so it cannot be used for guessing. */
export async function cancelCode(
  { database, getNow }: BaseDependencies,
  issuerId: string,
  code: string,
): Promise<void> {
  await database
    .update(linkCodes)
    .set({ expiresAt: getNow().toISOString() })
    .where(and(isOpenCodeOf(issuerId, getNow()), eq(linkCodes.code, code)));
}

export async function deleteExpiredLinkCodes({
  database,
  getNow,
}: BaseDependencies): Promise<void> {
  const cutoff = getOffsetTimestamp(getNow(), -CODE_RETENTION_MS);
  await database.delete(linkCodes).where(lt(linkCodes.expiresAt, cutoff));
}
