import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type {
  listMessagesEndpoint,
  Message,
} from '../../../core/protocol/chat';
import type { EndpointResponse } from '../../../core/protocol/endpoint';
import { refreshQueries } from '../remoteCache';

type MessagePages = InfiniteData<EndpointResponse<typeof listMessagesEndpoint>>;

export const getMessagesKey = (linkId: string) => ['messages', linkId];

/** Adds the next message of a chat. It ignores a repeat, and reads the chat again after a gap. */
export async function cacheMessage(
  queryClient: QueryClient,
  message: Message,
): Promise<void> {
  const queryKey = getMessagesKey(message.linkId);
  const state = queryClient.getQueryState<MessagePages>(queryKey);
  if (!state) return;
  const { data, fetchStatus } = state;
  const lastSequence = data?.pages[0]?.messages[0]?.sequence ?? 0;
  if (message.sequence <= lastSequence) return;
  // A fetch in flight may predate the message, and would overwrite it.
  if (!data || message.sequence > lastSequence + 1 || fetchStatus !== 'idle') {
    await refreshQueries(queryClient, { queryKey });
    return;
  }
  queryClient.setQueryData<MessagePages>(queryKey, {
    ...data,
    pages: data.pages.map((page, index) =>
      index === 0 ? { ...page, messages: [message, ...page.messages] } : page,
    ),
  });
}
