import {
  and,
  between,
  desc,
  eq,
  getTableColumns,
  gte,
  lt,
  sql,
} from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { DAY_MS, getOffsetTimestamp } from '../../core/durations';
import { isSnapShotNote } from '../../core/formReplay';
import { getRoundCompletion } from '../../core/scoring';
import { RECENT_DAY_COUNT } from '../../core/statistics';
import type {
  Evidence,
  EvidenceRound,
} from '../../core/training/coach/evidence';
import { getProfile } from '../account/profileQueries';
import { equalsAny, type Queryable } from '../db/database';
import { formReports, formSessions } from '../db/schema/formAnalysis';
import { bowSetups } from '../db/schema/garage';
import { ends, rounds } from '../db/schema/rounds';
import { listRecentMatchArrows } from '../matches/matchArrows';
import { isLiveRecordOf } from '../sync/liveRecords';
import { selectWeeklyArrowCounts, type ArcherContext } from './volumeQueries';

// These limits restrict a report to recent records, and make its cost independent of the history.
const MAX_ROUND_COUNT = 10;
const MAX_ROUND_AGE_DAYS = 365;
const MAX_FORM_REPORT_COUNT = 3;
const MAX_FORM_AND_MATCH_AGE_DAYS = 90;
/** Completion is derived from the format, so rounds that ended early are dropped after the query. */
const MAX_CLOSED_ROUND_COUNT = 5 * MAX_ROUND_COUNT;

function getTimestampDaysAgo(now: Date, dayCount: number): string {
  return getOffsetTimestamp(now, -dayCount * DAY_MS);
}

async function selectRecentRounds(
  database: Queryable,
  { accountId, now }: ArcherContext,
): Promise<EvidenceRound[]> {
  const closedRounds = await database
    .select({ ...getTableColumns(rounds), bowType: bowSetups.bowType })
    .from(rounds)
    .leftJoin(
      bowSetups,
      and(
        isLiveRecordOf(bowSetups, accountId),
        eq(bowSetups.id, rounds.setupId),
      ),
    )
    .where(
      and(
        isLiveRecordOf(rounds, accountId),
        eq(rounds.status, 'closed'),
        // A phone's clock may be ahead, but a round dated days ahead is a mistake.
        between(
          rounds.startedAt,
          getTimestampDaysAgo(now, MAX_ROUND_AGE_DAYS),
          getOffsetTimestamp(now, DAY_MS),
        ),
      ),
    )
    .orderBy(desc(rounds.startedAt), desc(rounds.id))
    .limit(MAX_CLOSED_ROUND_COUNT);
  const completeRounds = closedRounds
    .filter(round => getRoundCompletion(round) === 'complete')
    .slice(0, MAX_ROUND_COUNT)
    .reverse();
  const roundEnds = await database
    .select({
      id: ends.id,
      roundId: ends.roundId,
      index: ends.index,
      arrows: ends.arrows,
    })
    .from(ends)
    .where(
      and(
        isLiveRecordOf(ends, accountId),
        equalsAny(
          ends.roundId,
          completeRounds.map(round => round.id),
        ),
      ),
    );
  const endsByRoundId = groupBy(roundEnds, end => end.roundId);
  return completeRounds.map(round => ({
    ...round,
    ends: endsByRoundId[round.id] ?? [],
  }));
}

/** A snap shot has no anchor to score, and counts as an anchor score of 0. */
async function selectRecentFormReports(
  database: Queryable,
  { accountId, now }: ArcherContext,
) {
  const reports = await database
    .select({
      createdAt: formSessions.createdAt,
      scores: formReports.scores,
      notes: formReports.notes,
    })
    .from(formSessions)
    .innerJoin(formReports, eq(formReports.sessionId, formSessions.id))
    .where(
      and(
        eq(formSessions.ownerId, accountId),
        gte(
          formSessions.createdAt,
          getTimestampDaysAgo(now, MAX_FORM_AND_MATCH_AGE_DAYS),
        ),
      ),
    )
    .orderBy(desc(formSessions.sequence))
    .limit(MAX_FORM_REPORT_COUNT);
  return reports.map(({ createdAt, scores, notes }) => ({
    createdAt,
    scores: notes.some(isSnapShotNote) ? { ...scores, anchor: 0 } : scores,
  }));
}

/** Whether a round precedes the volume period. Weeks before the first round have no data. */
async function hasVolumeHistory(
  database: Queryable,
  { accountId, now }: ArcherContext,
): Promise<boolean> {
  const olderRounds = await database
    .select({ exists: sql`1` })
    .from(rounds)
    .where(
      and(
        isLiveRecordOf(rounds, accountId),
        lt(rounds.startedAt, getTimestampDaysAgo(now, RECENT_DAY_COUNT)),
      ),
    )
    .orderBy(desc(rounds.startedAt))
    .limit(1);
  return olderRounds.length > 0;
}

export async function selectEvidence(
  database: Queryable,
  context: ArcherContext,
): Promise<Evidence> {
  const { accountId, now } = context;
  const { level, bowType } = await getProfile(database, accountId, 'not_found');

  return {
    archer: { level, bowType },
    rounds: await selectRecentRounds(database, context),
    matches: await listRecentMatchArrows(
      database,
      accountId,
      getTimestampDaysAgo(now, MAX_FORM_AND_MATCH_AGE_DAYS),
    ),
    formReports: await selectRecentFormReports(database, context),
    weeklyArrowCounts: (await hasVolumeHistory(database, context))
      ? await selectWeeklyArrowCounts(database, context)
      : null,
  };
}
