import { inArray } from 'drizzle-orm';
import { linksChangedEvent, type LinkRole } from '../../core/protocol/links';
import type { Queryable } from '../db/database';
import { accounts } from '../db/schema/accounts';
import type { LinkRow } from '../db/schema/links';
import type { Realtime } from '../realtime/realtime';

export function listMemberIds({ issuerId, redeemerId }: LinkRow): string[] {
  return [issuerId, redeemerId];
}

export function getPeerId(link: LinkRow, accountId: string): string {
  return link.issuerId === accountId ? link.redeemerId : link.issuerId;
}

export function getPeerRole(link: LinkRow, accountId: string): LinkRole {
  if (link.kind === 'friend') return 'friend';
  return link.issuerId === accountId ? 'student' : 'coach';
}

export function getReadSequenceField(link: LinkRow, accountId: string) {
  return link.issuerId === accountId
    ? 'issuerReadSequence'
    : 'redeemerReadSequence';
}

export function getLiveStatus(link: LinkRow, now: Date): LinkRow['liveStatus'] {
  const isCurrent =
    link.liveExpiresAt !== null && link.liveExpiresAt > now.toISOString();
  return isCurrent ? link.liveStatus : null;
}

export function publishLinkChange(realtime: Realtime, link: LinkRow): void {
  realtime.emitToAccounts(listMemberIds(link), linksChangedEvent, {});
}

/** Serialises changes to the codes, links and blocks of accounts. Id order prevents deadlock. */
export async function lockAccounts(
  transaction: Queryable,
  accountIds: string[],
): Promise<void> {
  await transaction
    .select({ id: accounts.id })
    .from(accounts)
    .where(inArray(accounts.id, accountIds))
    .orderBy(accounts.id)
    .for('no key update');
}
