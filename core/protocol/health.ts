import { z } from 'zod';
import { defineEndpoint } from './endpoint';

export const healthEndpoint = defineEndpoint({
  method: 'GET',
  path: '/health',
  summary: 'Check that the API can reach its database',
  isPublic: true,
  response: z.object({ status: z.literal('ok') }),
});
