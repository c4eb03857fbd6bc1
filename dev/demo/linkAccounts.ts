import { randomInt, randomUUID } from 'node:crypto';
import type { NewMessage } from '../../core/protocol/chat';
import type { LinkKind } from '../../core/protocol/links';
import { generateShortCode } from '../../core/shortCode';
import { DRILL_IDS } from '../../core/training';
import { storeMessage } from '../../server/chat/messageActions';
import { getOnlyRow } from '../../server/db/database';
import { assignments, links, type LinkRow } from '../../server/db/schema/links';
import type { BaseDependencies } from '../../server/dependencies';

/** Links two accounts without issuing a code. In a coach link, `issuerId` is the coach. */
export function linkAccounts(
  { database, getNow }: BaseDependencies,
  kind: LinkKind,
  issuerId: string,
  redeemerId: string,
): Promise<LinkRow> {
  const linkedAt = getNow().toISOString();
  const code = generateShortCode(randomInt);
  return database
    .insert(links)
    .values({ kind, issuerId, redeemerId, code, status: 'active', linkedAt })
    .returning()
    .then(getOnlyRow);
}

export async function insertMessage(
  dependencies: BaseDependencies,
  senderId: string,
  message: Omit<NewMessage, 'id'>,
): Promise<void> {
  await storeMessage(dependencies, senderId, { ...message, id: randomUUID() });
}

/** Unlike the API, accepts a past `dueDate`. */
export function insertAssignment(
  { database, getNow }: BaseDependencies,
  fields: Record<'linkId' | 'dueDate', string> &
    Partial<typeof assignments.$inferInsert>,
) {
  return database
    .insert(assignments)
    .values({
      batchId: randomUUID(),
      drillId: DRILL_IDS.blankBale,
      note: '',
      createdAt: getNow().toISOString(),
      ...fields,
    })
    .returning()
    .then(getOnlyRow);
}
