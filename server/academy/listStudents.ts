import { and, desc, eq, getTableColumns, lt, max, not, sql } from 'drizzle-orm';
import { groupBy, keyBy, omit } from 'es-toolkit';
import {
  calculateUrgency,
  listAttentionReasons,
} from '../../core/academy/attention';
import type { Student } from '../../core/protocol/academy';
import { buildHeadline } from '../../core/statistics';
import { isActiveLinkOf } from '../auth/accessPolicy';
import type { Queryable } from '../db/database';
import { formSessions } from '../db/schema/formAnalysis';
import { assignments, links } from '../db/schema/links';
import { rounds } from '../db/schema/rounds';
import type { BaseDependencies } from '../dependencies';
import { listLinks } from '../links/linkQueries';

/** As on the student's own Home, so that both see the same trend. */
const TREND_ROUND_COUNT = 20;

const IS_STUDENT_ROUND = and(
  eq(rounds.ownerId, links.redeemerId),
  not(rounds.isDeleted),
);

/** A trend needs only totals, so the per-end tallies are not read. */
async function listRecentRounds(database: Queryable, coachId: string) {
  const recentRounds = database
    .select(omit(getTableColumns(rounds), ['stageTallies']))
    .from(rounds)
    .where(and(IS_STUDENT_ROUND, eq(rounds.status, 'closed')))
    .orderBy(desc(rounds.startedAt))
    .limit(TREND_ROUND_COUNT)
    .as('recent_rounds');
  const rows = await database
    .select(recentRounds._.selectedFields)
    .from(links)
    .crossJoinLateral(recentRounds)
    .where(isActiveLinkOf(coachId, 'coach'));
  return rows.map(round => ({ ...round, stageTallies: [] }));
}

/** Activity is a round, a form clip or a completed assignment. */
function listActivities(database: Queryable, coachId: string, today: string) {
  const isLinkAssignment = eq(assignments.linkId, links.id);
  const isOpenAssignment = and(
    isLinkAssignment,
    eq(assignments.status, 'open'),
  );
  const lastRoundAt = database
    .select({ value: max(rounds.startedAt) })
    .from(rounds)
    .where(IS_STUDENT_ROUND);
  const lastClipAt = database
    .select({ value: max(formSessions.createdAt) })
    .from(formSessions)
    .where(eq(formSessions.ownerId, links.redeemerId));
  const lastDoneAt = database
    .select({ value: max(assignments.doneAt) })
    .from(assignments)
    .where(isLinkAssignment);
  return database
    .select({
      linkId: links.id,
      lastActivityAt:
        sql`greatest(${lastRoundAt}, ${lastClipAt}, ${lastDoneAt})`.mapWith(
          rounds.startedAt,
        ),
      openAssignmentCount: database.$count(assignments, isOpenAssignment),
      overdueCount: database.$count(
        assignments,
        and(isOpenAssignment, lt(assignments.dueDate, today)),
      ),
    })
    .from(links)
    .where(isActiveLinkOf(coachId, 'coach'));
}

function compareByUrgency(a: Student, b: Student): number {
  return (
    calculateUrgency(b.attentionReasons) -
      calculateUrgency(a.attentionReasons) ||
    a.link.peer.name.localeCompare(b.link.peer.name)
  );
}

/** Runs three queries, whatever the number of students. */
export async function listStudents(
  dependencies: BaseDependencies,
  coachId: string,
  today: string,
): Promise<Student[]> {
  const { database, getNow } = dependencies;
  const now = getNow();
  const [studentLinks, activities, recentRounds] = await Promise.all([
    listLinks(dependencies, coachId, 'coach'),
    listActivities(database, coachId, today),
    listRecentRounds(database, coachId),
  ]);
  const activitiesByLinkId = keyBy(activities, activity => activity.linkId);
  const roundsByOwnerId = groupBy(recentRounds, round => round.ownerId);
  return studentLinks
    .map(link => {
      const {
        lastActivityAt = null,
        openAssignmentCount = 0,
        overdueCount = 0,
      } = activitiesByLinkId[link.id] ?? {};
      const { trend } = buildHeadline(roundsByOwnerId[link.peer.id] ?? [], now);
      const activity = { lastActivityAt, openAssignmentCount, overdueCount };
      const attentionReasons = listAttentionReasons(
        { ...link, ...activity, trendDirection: trend?.direction },
        now,
      );
      return { ...activity, link, trend, attentionReasons };
    })
    .sort(compareByUrgency);
}
