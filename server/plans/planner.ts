import { randomUUID } from 'node:crypto';
import { differenceBy, isEqual, keyBy } from 'es-toolkit';
import { getDateAtOffset } from '../../core/calendarDate';
import { pickClientFields } from '../../core/protocol/entities/applyPatch';
import type { PlanFields } from '../../core/protocol/entities/training';
import { ServiceError } from '../../core/protocol/errors';
import type { PlanRequest } from '../../core/protocol/plans';
import {
  generateSessions,
  getEventDateError,
  listPlanDates,
  listSessionChanges,
  needsRegeneration,
  type PlanPeriod,
  type Priority,
  type Session,
} from '../../core/training';
import { selectLatestReport } from '../coachReports/reportQueries';
import type { Queryable } from '../db/database';
import { plans } from '../db/schema/training';
import type { BaseDependencies } from '../dependencies';
import { isLiveRecordOf } from '../sync/liveRecords';
import { deleteRecord, upsertRecord } from '../sync/recordOperations';
import type { RecordWriter, RowOf } from '../sync/recordWriter';
import { writeRecords } from '../sync/writeRecords';

function assertValidPeriod(period: PlanPeriod): void {
  const errorCode = getEventDateError(period);
  if (errorCode) {
    throw new ServiceError(
      errorCode,
      `eventDate ${period.eventDate} is out of range for startDate ${period.startDate}`,
    );
  }
}

/** There is at most one, unless phones returned several after a database restore. */
function selectCurrentPlans(transaction: Queryable, accountId: string) {
  return transaction
    .select()
    .from(plans)
    .where(isLiveRecordOf(plans, accountId));
}

async function listScheduledSessions(
  writer: RecordWriter,
  plan: PlanFields & { id: string },
) {
  const sessions = await writer.listRows(
    'planSession',
    'date',
    listPlanDates(plan),
  );
  return sessions.filter(
    session =>
      !session.isDeleted &&
      (session.planId === plan.id || session.status === 'done'),
  );
}

/** Generates the sessions of `plan`, stages those that differ from `storedSessions`, and returns all. */
async function writeSessions(
  writer: RecordWriter,
  plan: PlanFields & { id: string },
  storedSessions: RowOf<'planSession'>[],
  today: string,
): Promise<Session[]> {
  const sessions = generateSessions({
    plan,
    sessions: storedSessions,
    today,
    createId: randomUUID,
  });
  const storedById = keyBy(storedSessions, session => session.id);
  await writer.preloadRows(
    'planSession',
    sessions.map(session => session.id),
  );
  for (const session of sessions) {
    if (isEqual(session, storedById[session.id])) continue;
    await upsertRecord(
      writer,
      'planSession',
      session.id,
      pickClientFields('planSession', { ...session }),
    );
  }
  for (const session of differenceBy(
    storedSessions,
    sessions,
    ({ id }) => id,
  )) {
    writer.putRow('planSession', { ...session, isDeleted: true });
  }
  return sessions;
}

/** Replaces the account's plan, and returns the id of the new one. */
export function createPlan(
  { database, getNow }: BaseDependencies,
  accountId: string,
  { utcOffsetMin, ...inputs }: PlanRequest,
): Promise<string> {
  return writeRecords(database, accountId, async (writer, transaction) => {
    const now = getNow();
    const startDate = getDateAtOffset(now, utcOffsetMin);
    assertValidPeriod({ startDate, eventDate: inputs.eventDate });
    for (const { id } of await selectCurrentPlans(transaction, accountId)) {
      await deleteRecord(writer, 'plan', id);
    }

    const report = await selectLatestReport(transaction, accountId);
    const fields: PlanFields = {
      ...inputs,
      startDate,
      priority: report?.priority ?? null,
      createdAt: now.toISOString(),
    };
    const plan = { ...fields, id: randomUUID() };
    await writeSessions(
      writer,
      plan,
      await listScheduledSessions(writer, plan),
      startDate,
    );
    await upsertRecord(writer, 'plan', plan.id, fields);
    return plan.id;
  });
}

/** Does nothing if the plan is up to date or deleted, so several phones may ask at once. */
export function regeneratePlan(
  { database, getNow }: BaseDependencies,
  accountId: string,
  { planId, utcOffsetMin }: { planId: string; utcOffsetMin: number },
): Promise<void> {
  return writeRecords(database, accountId, async writer => {
    const plan = await writer.getRow('plan', planId);
    if (!plan) throw new ServiceError('not_found', `No plan has id ${planId}`);
    // A plan that a phone returned after a restore has not been checked.
    assertValidPeriod(plan);
    const today = getDateAtOffset(getNow(), utcOffsetMin);
    const storedSessions = await listScheduledSessions(writer, plan);
    if (plan.isDeleted || !needsRegeneration(plan, storedSessions, today))
      return;

    const sessions = await writeSessions(writer, plan, storedSessions, today);
    writer.putRow('plan', {
      ...plan,
      isOutdated: false,
      generatedOn: today,
      changes: listSessionChanges(storedSessions, sessions),
    });
  });
}

/** The remaining sessions follow `priority` from the next regeneration. */
export async function setPlanPriority(
  writer: RecordWriter,
  transaction: Queryable,
  priority: Priority | null,
): Promise<void> {
  for (const plan of await selectCurrentPlans(transaction, writer.accountId)) {
    if (plan.priority !== priority)
      writer.putRow('plan', { ...plan, priority, isOutdated: true });
  }
}
