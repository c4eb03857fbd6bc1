import { HOUR_MS } from '../../core/durations';
import { createCoachReportEndpoint } from '../../core/protocol/coachReports';
import { syncChangedEvent } from '../../core/protocol/sync';
import { enforceRateLimit, type RateLimit } from '../auth/rateLimit';
import type { ServerContext } from '../context';
import { registerEndpoint } from '../http/registerEndpoint';
import { createCoachReport } from './createCoachReport';

const REPORTS_PER_ACCOUNT: RateLimit = {
  name: 'coachReportsPerAccount',
  maxRequestCount: 600,
  windowMs: HOUR_MS,
};

export function registerCoachReportRoutes(context: ServerContext): void {
  registerEndpoint(
    context.app,
    createCoachReportEndpoint,
    async ({ caller: { accountId }, body }) => {
      await enforceRateLimit(context, REPORTS_PER_ACCOUNT, accountId);
      const report = await createCoachReport(
        context,
        accountId,
        body.utcOffsetMin,
      );
      context.realtime.emitToAccounts([accountId], syncChangedEvent, {});
      return report;
    },
  );
}
