import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { SECOND_MS } from '../../../core/durations';
import {
  getFormReportEndpoint,
  getFormSessionEndpoint,
  listFormSessionsEndpoint,
  type FormSession,
} from '../../../core/protocol/formSessions';
import { useAccount } from '../contexts';
import { usePagedQuery } from '../usePagedQuery';
import { getSessionKey, SESSION_LIST_KEY } from './sessionCache';

const SESSION_POLL_INTERVAL_MS = SECOND_MS / 2;
const LIST_POLL_INTERVAL_MS = 2 * SECOND_MS;
const REMOTE_UPLOAD_POLL_INTERVAL_MS = 5 * SECOND_MS;

function getPollIntervalMs(
  sessions: readonly FormSession[],
  analysisIntervalMs: number,
): number | false {
  const statuses = sessions.map(session => session.status);
  if (statuses.includes('analysing')) return analysisIntervalMs;
  return statuses.includes('uploading') && REMOTE_UPLOAD_POLL_INTERVAL_MS;
}

/** Follows the session until its analysis ends. */
export function useFormSessionQuery(
  id: string,
  { isEnabled }: { isEnabled: boolean },
) {
  const { api } = useAccount();
  return useQuery({
    queryKey: getSessionKey(id),
    queryFn: () => api.callEndpoint(getFormSessionEndpoint, { params: { id } }),
    enabled: isEnabled,
    subscribed: useIsFocused(),
    refetchInterval: ({ state: { data } }) =>
      getPollIntervalMs(data ? [data] : [], SESSION_POLL_INTERVAL_MS),
  });
}

/** The sessions that the server holds for `archerId`, newest first. */
export function useFormSessionsQuery(archerId: string) {
  const { api } = useAccount();
  return usePagedQuery(
    [SESSION_LIST_KEY, archerId],
    (cursor: number | undefined) =>
      api.callEndpoint(listFormSessionsEndpoint, {
        query: { archerId, cursor },
      }),
    pages =>
      getPollIntervalMs(
        pages.flatMap(page => page.sessions),
        LIST_POLL_INTERVAL_MS,
      ),
  );
}

/** A rescore changes `analysedAt`. The previous report stays until the new one arrives. */
export function useFormReportQuery(id: string, analysedAt: string) {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['formReport', id, analysedAt],
    queryFn: () => api.callEndpoint(getFormReportEndpoint, { params: { id } }),
    placeholderData: keepPreviousData,
  });
}
