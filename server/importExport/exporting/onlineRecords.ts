import { and, eq, inArray, or, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { omit } from 'es-toolkit';
import { isLinkOf } from '../../auth/accessPolicy';
import { equalsAny, type Queryable } from '../../db/database';
import { entitlements } from '../../db/schema/billing';
import { formReports, formSessions } from '../../db/schema/formAnalysis';
import { imports } from '../../db/schema/imports';
import {
  abuseReports,
  assignments,
  blocks,
  links,
  messages,
} from '../../db/schema/links';
import { matches } from '../../db/schema/matches';
import { mentalConversations } from '../../db/schema/mental';
import { coachReports } from '../../db/schema/training';
import { hasPlayer, selectMatches } from '../../matches/matchQueries';
import { toMatchView } from '../../matches/matchView';
import { iteratePages, mapPages } from './pagination';

export interface ExportScope {
  database: Queryable;
  accountId: string;
  now: Date;
}

interface OnlineSource {
  table: PgTable;
  iterateRecords(scope: ExportScope): AsyncIterable<object[]>;
}

type FieldOf<Table extends PgTable> = keyof Table['$inferSelect'] & string;

function defineSource<Table extends PgTable>(
  table: Table,
  getCondition: (scope: ExportScope) => SQL | undefined,
  options: {
    /** `id` by default. */
    keyFields?: FieldOf<Table>[];
    /** The server's bookkeeping. */
    omittedFields?: FieldOf<Table>[];
    pageSize?: number;
  } = {},
): OnlineSource {
  const { keyFields = ['id'], omittedFields = [], pageSize } = options;
  return {
    table,
    iterateRecords(scope) {
      const condition = getCondition(scope);
      return mapPages(
        iteratePages(scope.database, { table, condition, keyFields, pageSize }),
        row => omit(row, omittedFields),
      );
    },
  };
}

/** A row also holds the AI opponent's seed and the other side's unlocked arrows. */
const matchSource: OnlineSource = {
  table: matches,
  async *iterateRecords({ database, accountId, now }) {
    const condition = hasPlayer(accountId);
    const query = { table: matches, condition, keyFields: ['id'] };
    for await (const page of iteratePages(database, query)) {
      const ids = page.map(match => match.id);
      const records = await selectMatches(database, equalsAny(matches.id, ids));
      yield records.map(match => toMatchView(match, accountId, now));
    }
  },
};

function selectFormSessionIds({ database, accountId }: ExportScope) {
  return database
    .select({ id: formSessions.id })
    .from(formSessions)
    .where(eq(formSessions.ownerId, accountId));
}

function selectActiveLinkIds(scope: ExportScope) {
  return scope.database
    .select({ id: links.id })
    .from(links)
    .where(and(isLinkOf(scope.accountId), eq(links.status, 'active')));
}

/** The records outside the entity registry, by file name. They are exported but never imported. */
export const ONLINE_SOURCES: Record<string, OnlineSource> = {
  entitlement: defineSource(entitlements, ({ accountId }) =>
    eq(entitlements.accountId, accountId),
  ),
  import: defineSource(
    imports,
    ({ accountId }) => eq(imports.ownerId, accountId),
    { omittedFields: ['receivedBytes', 'progress', 'jobId', 'heartbeatAt'] },
  ),
  formSession: defineSource(
    formSessions,
    ({ accountId }) => eq(formSessions.ownerId, accountId),
    {
      omittedFields: [
        'sequence',
        'receivedBytes',
        'progress',
        'jobId',
        'heartbeatAt',
      ],
    },
  ),
  formReport: defineSource(
    formReports,
    scope => inArray(formReports.sessionId, selectFormSessionIds(scope)),
    { keyFields: ['sessionId'], pageSize: 5 },
  ),
  coachReport: defineSource(coachReports, ({ accountId }) =>
    eq(coachReports.ownerId, accountId),
  ),
  conversation: defineSource(
    mentalConversations,
    ({ accountId }) => eq(mentalConversations.ownerId, accountId),
    { omittedFields: ['state'], pageSize: 20 },
  ),
  match: matchSource,
  link: defineSource(links, ({ accountId }) => isLinkOf(accountId), {
    omittedFields: [
      'issuerReadSequence',
      'redeemerReadSequence',
      'liveStatus',
      'liveExpiresAt',
      'liveStartVersion',
    ],
  }),
  // Unlinking ends access to what the other side wrote.
  message: defineSource(
    messages,
    scope =>
      or(
        eq(messages.senderId, scope.accountId),
        inArray(messages.linkId, selectActiveLinkIds(scope)),
      ),
    { keyFields: ['linkId', 'sequence'] },
  ),
  assignment: defineSource(assignments, scope =>
    inArray(assignments.linkId, selectActiveLinkIds(scope)),
  ),
  block: defineSource(
    blocks,
    ({ accountId }) => eq(blocks.blockerId, accountId),
    { keyFields: ['blockedId'] },
  ),
  abuseReport: defineSource(abuseReports, ({ accountId }) =>
    eq(abuseReports.reporterId, accountId),
  ),
};
