import { z } from 'zod';
import { defineEndpoint, type EndpointRequest } from './endpoint';
import { planFieldsSchema } from './entities/training';
import { emptySchema, idSchema } from './primitives';

/** With the server's clock, the offset gives the archer's calendar date. */
export const timeZoneSchema = z.object({
  utcOffsetMin: z
    .int()
    .min(-12 * 60)
    .max(14 * 60),
});

export const planInputsSchema = planFieldsSchema.pick({
  bowType: true,
  level: true,
  weekdays: true,
  eventDate: true,
  initialWeeklyArrowCount: true,
});

const planParamsSchema = z.object({ planId: idSchema });

export const createPlanEndpoint = defineEndpoint({
  method: 'POST',
  path: '/plans',
  summary: 'Generate a plan in place of the current one; sync delivers it',
  isPremium: true,
  body: planInputsSchema.extend(timeZoneSchema.shape),
  response: planParamsSchema,
});

export type PlanRequest = EndpointRequest<typeof createPlanEndpoint>['body'];

export const regeneratePlanEndpoint = defineEndpoint({
  method: 'POST',
  path: '/plans/:planId/regeneration',
  summary: 'Regenerate the remaining sessions of a plan, if it is outdated',
  isPremium: true,
  params: planParamsSchema,
  body: timeZoneSchema,
  response: emptySchema,
});
