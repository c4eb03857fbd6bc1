import { z } from 'zod';
import { scoredRoundSchema } from './archers';
import { defineEndpoint } from './endpoint';
import { idSchema, timestampSchema } from './primitives';

const feedItemSchema = scoredRoundSchema.extend({
  archerId: idSchema,
  name: z.string(),
  comment: z.string(),
  sharedAt: timestampSchema,
});

export type FeedItem = z.infer<typeof feedItemSchema>;

export const listFeedEndpoint = defineEndpoint({
  method: 'GET',
  path: '/feed',
  summary: 'List a page of the rounds that friends shared, newest first',
  query: z.object({ cursor: z.string().optional() }),
  response: z.object({
    items: z.array(feedItemSchema),
    nextCursor: z.string().nullable(),
  }),
});
