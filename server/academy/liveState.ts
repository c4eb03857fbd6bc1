import { and, desc, eq, gt, or, sql, type Placeholder } from 'drizzle-orm';
import { liveStateEvent, type LiveState } from '../../core/protocol/academy';
import { isActiveLinkOf } from '../auth/accessPolicy';
import type { ServerContext } from '../context';
import type { Queryable } from '../db/database';
import { memoizeQuery } from '../db/memoizeQuery';
import { links, type LinkRow } from '../db/schema/links';
import { rounds } from '../db/schema/rounds';
import { getLatestCursor } from '../sync/cursor';
import { isLiveRecordOf } from '../sync/liveRecords';
import { SCORED_ROUND_COLUMNS } from './roundQueries';

export function hasLiveStatus(
  status: NonNullable<LinkRow['liveStatus']>,
  timestamp: string | Placeholder,
) {
  return and(eq(links.liveStatus, status), gt(links.liveExpiresAt, timestamp));
}

/** The round that the student changed last, if it is in progress or changed during the session. */
export async function readLiveState(
  database: Queryable,
  { id: linkId, redeemerId: studentId, liveStartVersion }: LinkRow,
): Promise<LiveState> {
  const { version } = await getLatestCursor(database, studentId);
  const [scoredRound = null] = await database
    .select(SCORED_ROUND_COLUMNS)
    .from(rounds)
    .where(
      and(
        isLiveRecordOf(rounds, studentId),
        or(
          eq(rounds.status, 'inProgress'),
          gt(rounds.version, liveStartVersion),
        ),
      ),
    )
    .orderBy(desc(rounds.version))
    .limit(1);
  return { linkId, version, scoredRound };
}

const getLiveLinksQuery = memoizeQuery(database =>
  database
    .select()
    .from(links)
    .where(
      and(
        isActiveLinkOf(sql.placeholder('studentId'), 'student'),
        hasLiveStatus('live', sql.placeholder('timestamp')),
      ),
    )
    .prepare('select_live_links'),
);

/** Sends the student's round to each coach who is watching now. */
export async function publishLiveState(
  { database, realtime, getNow }: ServerContext,
  studentId: string,
): Promise<void> {
  const liveLinks = await getLiveLinksQuery(database).execute({
    studentId,
    timestamp: getNow().toISOString(),
  });
  for (const link of liveLinks) {
    const state = await readLiveState(database, link);
    realtime.emitToAccounts([link.issuerId], liveStateEvent, state);
  }
}
