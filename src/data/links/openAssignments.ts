import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  listOpenAssignmentsEndpoint,
  setAssignmentStatusEndpoint,
} from '../../../core/protocol/academy';
import { reportUnexpectedError } from '../../crashReporting';
import type { Account } from '../account';
import { useAccount } from '../contexts';
import { getApiQueryKey } from '../useApiQuery';
import {
  getOpenAssignmentsOptions,
  storeOpenAssignments,
  type StatusChange,
} from './assignmentStorage';
import { useLinksQuery } from './linkQueries';

export async function sendStatusChange(
  { api }: Account,
  { id, status, doneAt }: StatusChange,
): Promise<void> {
  await api.callEndpoint(setAssignmentStatusEndpoint, {
    params: { assignmentId: id },
    body: { status, doneAt },
  });
}

/** After each fetch, stores the assignments and sends unconfirmed completions. Call it once per sign-in. */
export function useOpenAssignmentSync(): void {
  const account = useAccount();
  const { data: coachLinks } = useLinksQuery('coach');
  const { data, dataUpdatedAt } = useQuery({
    queryKey: getApiQueryKey(listOpenAssignmentsEndpoint),
    queryFn: () => account.api.callEndpoint(listOpenAssignmentsEndpoint, {}),
    enabled: Boolean(coachLinks?.length),
  });

  useEffect(() => {
    if (!coachLinks) return;
    storeOpenAssignments(account, coachLinks, data?.assignments)
      .then(async assignments => {
        for (const assignment of assignments)
          if (assignment.status === 'done')
            await sendStatusChange(account, assignment);
      })
      .catch(reportUnexpectedError);
  }, [account, coachLinks, data, dataUpdatedAt]);
}

/** The archer's own open assignments, earliest due first. It needs no connection. */
export function useOpenAssignmentsQuery() {
  return useQuery(getOpenAssignmentsOptions(useAccount().storage));
}
