import { z } from 'zod';
import { SKILLS } from '../training/drills/drillDefinitions';
import { defineEndpoint } from './endpoint';
import { BOW_TYPES, LEVELS } from './entities/profile';
import { drillIdSchema } from './entities/training';

const drillSchema = z.object({
  id: drillIdSchema,
  title: z.string(),
  level: z.enum(LEVELS),
  skill: z.enum(SKILLS),
  bowTypes: z.array(z.enum(BOW_TYPES)).readonly(),
  durationMin: z.int(),
  arrowCount: z.int(),
  purpose: z.string(),
  equipment: z.string(),
  steps: z.array(z.string()).readonly(),
  success: z.string(),
  safety: z.string().optional(),
});

export const listDrillsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/drills',
  summary: 'List the drills that plans, assignments and reports refer to by id',
  response: z.object({ drills: z.array(drillSchema) }),
});
