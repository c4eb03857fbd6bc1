import { isEqual } from 'es-toolkit';
import { buildCoachReport } from '../../core/training/coach/coachReport';
import { getOnlyRow } from '../db/database';
import { coachReports } from '../db/schema/training';
import type { BaseDependencies } from '../dependencies';
import { setPlanPriority } from '../plans/planner';
import { writeRecords } from '../sync/writeRecords';
import { selectEvidence } from './evidenceQueries';
import { selectLatestReport, type CoachReportRow } from './reportQueries';

/** Stores a report unless it equals the latest, and sets its priority on the archer's plan. */
export async function createCoachReport(
  { database, getNow }: BaseDependencies,
  accountId: string,
  utcOffsetMin: number,
): Promise<CoachReportRow> {
  const evidence = await selectEvidence(database, {
    accountId,
    now: getNow(),
    utcOffsetMin,
  });
  return writeRecords(database, accountId, async (writer, transaction) => {
    const previous = await selectLatestReport(transaction, accountId);
    const createdAt = getNow().toISOString();
    const body = buildCoachReport(evidence, previous?.body ?? null, createdAt);
    if (previous && isEqual(body, previous.body)) return previous;

    const priority = body.target?.priority ?? null;
    await setPlanPriority(writer, transaction, priority);
    return getOnlyRow(
      await transaction
        .insert(coachReports)
        .values({ ownerId: accountId, createdAt, priority, body })
        .returning(),
    );
  });
}
