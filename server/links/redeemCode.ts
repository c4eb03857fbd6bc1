import { and, eq } from 'drizzle-orm';
import { ServiceError } from '../../core/protocol/errors';
import { LINK_LIMITS, type LinkKind } from '../../core/protocol/links';
import { getProfile } from '../account/profileQueries';
import {
  hasLinkRole,
  isActiveLinkOf,
  isLinkOf,
  listBlockerIds,
} from '../auth/accessPolicy';
import { getOnlyRow, type Queryable } from '../db/database';
import { linkCodes, links, type LinkRow } from '../db/schema/links';
import { profiles } from '../db/schema/profiles';
import type { BaseDependencies } from '../dependencies';
import { lockAccounts } from './linkRows';

type LinkMembers = Pick<LinkRow, 'kind' | 'issuerId' | 'redeemerId'>;

const createUnknownCodeError = () =>
  new ServiceError('link_code_unknown', 'code was not issued');

async function getIssuedCode(database: Queryable, code: string) {
  const [row] = await database
    .select({ linkCode: linkCodes, issuer: profiles })
    .from(linkCodes)
    .innerJoin(profiles, eq(profiles.ownerId, linkCodes.issuerId))
    .where(eq(linkCodes.code, code));
  if (!row) throw createUnknownCodeError();
  return { ...row.linkCode, issuer: row.issuer };
}

async function assertCanLink(
  database: Queryable,
  { kind, issuerId, redeemerId }: LinkMembers,
): Promise<void> {
  const { maxCoachCount, maxLinkCount } = LINK_LIMITS;
  if (await hasLinkRole(database, issuerId, kind, redeemerId)) {
    throw new ServiceError('already_linked', `An active ${kind} link exists`);
  }
  if (
    kind === 'coach' &&
    (await database.$count(links, isActiveLinkOf(redeemerId, 'student'))) >=
      maxCoachCount
  ) {
    throw new ServiceError(
      'too_many_coaches',
      `A student may have ${maxCoachCount} coaches`,
    );
  }
  for (const id of [issuerId, redeemerId]) {
    if ((await database.$count(links, isActiveLinkOf(id))) >= maxLinkCount) {
      throw new ServiceError(
        'too_many_links',
        `An account may have ${maxLinkCount} links`,
      );
    }
  }
}

/** Throws the error that `redeemCode` would throw. */
export async function previewCode(
  database: Queryable,
  redeemerId: string,
  code: string,
  now: Date,
): Promise<{ kind: LinkKind; name: string }> {
  await getProfile(database, redeemerId, 'forbidden');
  const { kind, issuerId, issuer, usedAt, expiresAt } = await getIssuedCode(
    database,
    code,
  );
  if (issuerId === redeemerId) {
    throw new ServiceError('link_code_own', 'The caller issued code');
  }
  if (usedAt) throw new ServiceError('link_code_used', 'code has been used');
  if (
    expiresAt <= now.toISOString() ||
    (kind === 'coach' && issuer.role !== 'coach')
  ) {
    throw new ServiceError('link_code_expired', 'code has expired');
  }
  const blockerIds = await listBlockerIds(database, issuerId, redeemerId);
  if (blockerIds.includes(redeemerId)) {
    throw new ServiceError('peer_blocked', 'The caller blocked the issuer');
  }
  if (blockerIds.includes(issuerId)) throw createUnknownCodeError();
  await assertCanLink(database, { kind, issuerId, redeemerId });
  return { kind, name: issuer.name };
}

/** Reuses a revoked link between the members, so that their chat keeps its history. */
async function activateLink(
  transaction: Queryable,
  members: LinkMembers,
  activation: Pick<LinkRow, 'code' | 'linkedAt'>,
): Promise<LinkRow> {
  const { kind, issuerId, redeemerId } = members;
  const state = { ...activation, status: 'active' } as const;
  const [restoredLink] = await transaction
    .update(links)
    .set(state)
    .where(
      and(
        eq(links.kind, kind),
        isLinkOf(redeemerId),
        kind === 'coach' ? eq(links.issuerId, issuerId) : isLinkOf(issuerId),
      ),
    )
    .returning();
  return (
    restoredLink ??
    transaction
      .insert(links)
      .values({ ...members, ...state })
      .returning()
      .then(getOnlyRow)
  );
}

export function redeemCode(
  { database, getNow }: BaseDependencies,
  redeemerId: string,
  code: string,
): Promise<LinkRow> {
  return database.transaction(async transaction => {
    const { kind, issuerId } = await getIssuedCode(transaction, code);
    // The issuer's lock makes the code single-use; the redeemer's enforces maxCoachCount.
    await lockAccounts(transaction, [issuerId, redeemerId]);
    await previewCode(transaction, redeemerId, code, getNow());
    const usedAt = getNow().toISOString();
    await transaction
      .update(linkCodes)
      .set({ usedAt })
      .where(eq(linkCodes.code, code));
    return activateLink(
      transaction,
      { kind, issuerId, redeemerId },
      { code, linkedAt: usedAt },
    );
  });
}
