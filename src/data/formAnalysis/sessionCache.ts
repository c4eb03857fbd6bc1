import type { QueryClient } from '@tanstack/react-query';
import type { FormSession } from '../../../core/protocol/formSessions';
import { refreshQueries } from '../remoteCache';

export const SESSION_LIST_KEY = 'formSessions';

export const getSessionKey = (id: string) => ['formSession', id];

/** Shows a change on every screen. `session` is null after a deletion. */
export async function cacheSessionChange(
  queryClient: QueryClient,
  session: FormSession | null,
): Promise<void> {
  if (session) {
    const queryKey = getSessionKey(session.id);
    // A response that predates the change would overwrite `session` and end the polling.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, session);
  }
  await refreshQueries(queryClient, { queryKey: [SESSION_LIST_KEY] });
}
