import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { listOpenAssignmentsEndpoint } from '../../../core/protocol/academy';
import { reportUnexpectedError } from '../../crashReporting';
import { useAccount } from '../contexts';
import { getApiQueryKey } from '../useApiQuery';
import {
  getOpenAssignmentsOptions,
  storeOpenAssignments,
} from './assignmentStorage';
import { useLinksQuery } from './linkQueries';

/** Keeps the stored assignments equal to the server's. Call it once per sign-in. */
export function useOpenAssignmentSync(): void {
  const account = useAccount();
  const { data: coachLinks } = useLinksQuery('coach');
  const { data } = useQuery({
    queryKey: getApiQueryKey(listOpenAssignmentsEndpoint),
    queryFn: () => account.api.callEndpoint(listOpenAssignmentsEndpoint, {}),
    enabled: Boolean(coachLinks?.length),
  });

  useEffect(() => {
    if (!coachLinks) return;
    storeOpenAssignments(account, coachLinks, data?.assignments).catch(
      reportUnexpectedError,
    );
  }, [account, coachLinks, data]);
}

/** The archer's own open assignments, earliest due first. It needs no connection. */
export function useOpenAssignmentsQuery() {
  return useQuery(getOpenAssignmentsOptions(useAccount().storage));
}
