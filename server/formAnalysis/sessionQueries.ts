import { and, desc, eq, getTableColumns, lt, sql } from 'drizzle-orm';
import type { FormNote } from '../../core/formAnalysis';
import { isSnapShotNote } from '../../core/formReplay';
import { ServiceError } from '../../core/protocol/errors';
import type { FormReport, FormSession } from '../../core/protocol/formSessions';
import { getReadAccess, type ReadAccess } from '../auth/accessPolicy';
import type { Queryable } from '../db/database';
import {
  formReports,
  formSessions,
  type FormSessionRow,
} from '../db/schema/formAnalysis';

const PAGE_SIZE = 30;
const HISTORY_LENGTH = 19;

const SUMMARY_COLUMNS = {
  analysedAt: formReports.analysedAt,
  scores: formReports.scores,
  isSnapShot: sql`${formReports.notes}`.mapWith((notes: FormNote[]) =>
    notes.some(isSnapShotNote),
  ),
  anchorPose: formReports.anchorPose,
};

const IS_SESSION_REPORT = eq(formReports.sessionId, formSessions.id);

export type StoredSession = Omit<FormSession, 'videoUrl'>;

function getFoundRow<Row>([row]: Row[]): Row {
  if (!row) throw new ServiceError('not_found', 'No such record');
  return row;
}

function selectSessions(database: Queryable) {
  return database
    .select({ ...getTableColumns(formSessions), summary: SUMMARY_COLUMNS })
    .from(formSessions)
    .leftJoin(formReports, IS_SESSION_REPORT);
}

export function matchOwnSession(ownerId: string, id: string) {
  return and(eq(formSessions.id, id), eq(formSessions.ownerId, ownerId));
}

export async function getReadableSession(
  database: Queryable,
  readerId: string,
  id: string,
) {
  const session = await selectSessions(database)
    .where(eq(formSessions.id, id))
    .then(getFoundRow);
  const access = await getReadAccess(database, readerId, {
    type: 'formReport',
    id,
    ownerId: session.ownerId,
  });
  return { ...session, access };
}

/** Holds the session's row lock until `transaction` ends. */
export function lockOwnSession(
  transaction: Queryable,
  ownerId: string,
  id: string,
) {
  return selectSessions(transaction)
    .where(matchOwnSession(ownerId, id))
    .for('no key update', { of: formSessions })
    .then(getFoundRow);
}

export async function listSessions(
  database: Queryable,
  ownerId: string,
  cursor = Number.MAX_SAFE_INTEGER,
) {
  const sessions = await selectSessions(database)
    .where(
      and(eq(formSessions.ownerId, ownerId), lt(formSessions.sequence, cursor)),
    )
    .orderBy(desc(formSessions.sequence))
    .limit(PAGE_SIZE);
  return { sessions, nextCursor: sessions[PAGE_SIZE - 1]?.sequence ?? null };
}

export function getAnalysis(database: Queryable, sessionId: string) {
  return database
    .select()
    .from(formReports)
    .where(eq(formReports.sessionId, sessionId))
    .then(getFoundRow);
}

export async function getReport(
  database: Queryable,
  session: FormSessionRow & { access: ReadAccess },
): Promise<FormReport> {
  const analysis = await getAnalysis(database, session.id);
  if (session.access === 'shared') return { ...analysis, history: [] };
  const history = await database
    .select({
      ...SUMMARY_COLUMNS,
      sessionId: formSessions.id,
      createdAt: formSessions.createdAt,
    })
    .from(formSessions)
    .innerJoin(formReports, IS_SESSION_REPORT)
    .where(
      and(
        eq(formSessions.ownerId, session.ownerId),
        eq(formSessions.angle, session.angle),
        eq(formSessions.handedness, session.handedness),
        lt(formSessions.sequence, session.sequence),
      ),
    )
    .orderBy(desc(formSessions.sequence))
    .limit(HISTORY_LENGTH);
  return { ...analysis, history: history.reverse() };
}
