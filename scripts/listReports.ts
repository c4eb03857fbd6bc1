import { z } from 'zod';
import { CommandError } from '../server/command';
import { runDatabaseCommand } from '../server/db/openDatabase';
import { listAbuseReports } from '../server/links/abuseReports';

const DEFAULT_REPORT_COUNT = 50;
const MAX_REPORT_COUNT = 1000;

const countSchema = z.coerce.number().int().min(1).max(MAX_REPORT_COUNT);

runDatabaseCommand(async database => {
  const { data: count } = countSchema.safeParse(
    process.argv[2] ?? DEFAULT_REPORT_COUNT,
  );
  if (!count) {
    throw new CommandError(
      `Usage: npm run list-reports [-- COUNT], with COUNT from 1 to ${MAX_REPORT_COUNT}.`,
    );
  }
  const reports = await listAbuseReports(database, count);
  // console.dir escapes control characters, so user text cannot send terminal escape sequences.
  for (const report of reports) console.dir(report, { depth: null });
  console.log(`Reports listed: ${reports.length}.`);
});
