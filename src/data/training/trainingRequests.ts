import { createCoachReportEndpoint } from '../../../core/protocol/coachReports';
import {
  createPlanEndpoint,
  regeneratePlanEndpoint,
  type PlanRequest,
} from '../../../core/protocol/plans';
import type { Account } from '../account';

type Connection = Pick<Account, 'api' | 'syncScheduler'>;

function getUtcOffset(now: Date) {
  return { utcOffsetMin: -now.getTimezoneOffset() };
}

/** Resolves once the new plan is on this phone. */
export async function requestPlan(
  { api, syncScheduler }: Connection,
  inputs: Omit<PlanRequest, 'utcOffsetMin'>,
  now: Date,
): Promise<void> {
  await syncScheduler.syncNow();
  await api.callEndpoint(createPlanEndpoint, {
    body: { ...inputs, ...getUtcOffset(now) },
  });
  await syncScheduler.syncNow();
}

export async function requestRegeneration(
  { api, syncScheduler }: Connection,
  planId: string,
  now: Date,
) {
  const response = await api.callEndpoint(regeneratePlanEndpoint, {
    params: { planId },
    body: getUtcOffset(now),
  });
  await syncScheduler.syncNow();
  return response;
}

/** Syncs first, so that the report includes the round that was just closed. */
export async function requestCoachReport(
  { api, syncScheduler }: Connection,
  now: Date,
) {
  await syncScheduler.syncNow();
  return api.callEndpoint(createCoachReportEndpoint, {
    body: getUtcOffset(now),
  });
}
