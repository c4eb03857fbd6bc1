import type { QueryClient } from '@tanstack/react-query';
import type { FormSession } from '../../../core/protocol/formSessions';

export const SESSION_LIST_KEY = 'formSessions';

export const getSessionKey = (id: string) => ['formSession', id];

/** Shows a change on every screen. `session` is null after a deletion. */
export async function cacheSessionChange(
  queryClient: QueryClient,
  session: FormSession | null,
): Promise<void> {
  if (session) queryClient.setQueryData(getSessionKey(session.id), session);
  await queryClient.invalidateQueries({ queryKey: [SESSION_LIST_KEY] });
}
