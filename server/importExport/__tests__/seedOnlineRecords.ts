import { randomUUID } from 'node:crypto';
import { REPORT_REASONS } from '../../../core/protocol/links';
import { DRILL_IDS } from '../../../core/training';
import { formReports } from '../../db/schema/formAnalysis';
import {
  abuseReports,
  assignments,
  blocks,
  linkCodes,
  links,
  messages,
} from '../../db/schema/links';
import { mentalConversations } from '../../db/schema/mental';
import { coachReports } from '../../db/schema/training';
import { createSession } from '../../formAnalysis/__tests__/clipRequests';
import { createRoom } from '../../matches/__tests__/duelPlayers';

/** Gives the premium `account` one row in each table outside the registry. It coaches `peer`. */
export async function seedOnlineRecords({ dependencies }, account, peer) {
  const { accountId: ownerId } = account;
  const now = dependencies.getNow().toISOString();
  const linkId = randomUUID();
  const insertRow = (table, row) =>
    dependencies.database
      .insert(table)
      .values({ ownerId, linkId, createdAt: now, ...row });

  await createRoom(account);
  await account.sendRequest('POST /imports', {
    fileName: 'scores.csv',
    sizeBytes: 1,
    timeZone: 'UTC',
  });
  const { body: session } = await createSession(account, 1);
  const analysis = {
    video: {},
    shots: [],
    scores: {},
    notes: [],
    keypoints: {},
    anchorPose: {},
  };
  await insertRow(formReports, {
    ...analysis,
    sessionId: session.id,
    analysedAt: now,
  });
  await insertRow(coachReports, { body: {} });
  await insertRow(mentalConversations, {
    state: {},
    messages: [],
    updatedAt: now,
  });
  await insertRow(linkCodes, {
    code: randomUUID(),
    kind: 'coach',
    issuerId: ownerId,
    expiresAt: now,
  });
  await insertRow(links, {
    id: linkId,
    kind: 'coach',
    issuerId: ownerId,
    redeemerId: peer.accountId,
    code: 'ACDEFH',
    status: 'active',
    linkedAt: now,
  });
  await insertRow(messages, {
    id: randomUUID(),
    sequence: 1,
    senderId: ownerId,
    body: 'Well shot',
    sentAt: now,
  });
  await insertRow(assignments, {
    batchId: randomUUID(),
    drillId: DRILL_IDS.blankBale,
    dueDate: '2026-03-14',
    note: '',
  });
  await insertRow(blocks, { blockerId: ownerId, blockedId: peer.accountId });
  await insertRow(abuseReports, {
    reporterId: ownerId,
    reportedId: peer.accountId,
    reason: REPORT_REASONS[0],
    details: '',
    lastSequence: 1,
  });
}
