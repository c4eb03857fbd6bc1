import { desc, eq } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { coachReports } from '../db/schema/training';

export type CoachReportRow = typeof coachReports.$inferSelect;

export async function selectLatestReport(
  database: Queryable,
  accountId: string,
): Promise<CoachReportRow | null> {
  const [report] = await database
    .select()
    .from(coachReports)
    .where(eq(coachReports.ownerId, accountId))
    .orderBy(desc(coachReports.createdAt))
    .limit(1);
  return report ?? null;
}
