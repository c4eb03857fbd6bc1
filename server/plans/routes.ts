import { HOUR_MS } from '../../core/durations';
import {
  createPlanEndpoint,
  regeneratePlanEndpoint,
} from '../../core/protocol/plans';
import { enforceRateLimit, type RateLimit } from '../auth/rateLimit';
import type { ServerContext } from '../context';
import { registerEndpoint } from '../http/registerEndpoint';
import { notifySyncChanged } from '../sync/notifySyncChanged';
import { createPlan, regeneratePlan } from './planner';

const PLANS_PER_ACCOUNT: RateLimit = {
  name: 'plansPerAccount',
  maxRequestCount: 60,
  windowMs: HOUR_MS,
};
const REGENERATIONS_PER_ACCOUNT: RateLimit = {
  name: 'regenerationsPerAccount',
  maxRequestCount: 1200,
  windowMs: HOUR_MS,
};

export function registerPlanRoutes(context: ServerContext): void {
  const { app, realtime } = context;

  registerEndpoint(
    app,
    createPlanEndpoint,
    async ({ caller: { accountId }, body }) => {
      await enforceRateLimit(context, PLANS_PER_ACCOUNT, accountId);
      const planId = await createPlan(context, accountId, body);
      notifySyncChanged(realtime, accountId);
      return { planId };
    },
  );

  registerEndpoint(
    app,
    regeneratePlanEndpoint,
    async ({ caller: { accountId }, params, body }) => {
      await enforceRateLimit(context, REGENERATIONS_PER_ACCOUNT, accountId);
      await regeneratePlan(context, accountId, { ...params, ...body });
      notifySyncChanged(realtime, accountId);
      return {};
    },
  );
}
