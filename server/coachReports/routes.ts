import { HOUR_MS } from '../../core/durations';
import { createCoachReportEndpoint } from '../../core/protocol/coachReports';
import { enforceRateLimit, type RateLimit } from '../auth/rateLimit';
import type { ServerContext } from '../context';
import { registerEndpoint } from '../http/registerEndpoint';
import { notifySyncChanged } from '../sync/notifySyncChanged';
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
      notifySyncChanged(context.realtime, accountId);
      return report;
    },
  );
}
