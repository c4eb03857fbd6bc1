import { queryOptions } from '@tanstack/react-query';
import { isEqual, noop } from 'es-toolkit';
import type { Assignment } from '../../../core/protocol/academy';
import type { Link } from '../../../core/protocol/links';
import type { Account } from '../account';
import type { JsonStorage } from '../storage/jsonStorage';

const STORAGE_KEY = 'openAssignments';

/** Holds the coach's name, because links are not stored on the phone. */
interface OpenAssignment extends Assignment {
  coachName: string;
}

export function getOpenAssignmentsOptions(storage: JsonStorage) {
  return queryOptions({
    queryKey: ['local', STORAGE_KEY],
    // A corrupt value is not a data loss: the server holds the original.
    queryFn: async () =>
      (await storage.readValue<OpenAssignment[]>(STORAGE_KEY, noop)) ?? [],
    meta: { entities: [] },
    staleTime: 'static',
    gcTime: Infinity,
  });
}

/**
 * Stores those of `fetchedAssignments` that belong to `coachLinks`. Until they have been
 * fetched, it filters the stored ones.
 */
export async function storeOpenAssignments(
  { storage, queryClient }: Account,
  coachLinks: Link[],
  fetchedAssignments: Assignment[] | undefined,
): Promise<void> {
  const options = getOpenAssignmentsOptions(storage);
  await queryClient.ensureQueryData(options);
  // Read after the await, so that it includes the result of a concurrent call.
  const storedAssignments = queryClient.getQueryData(options.queryKey) ?? [];
  const assignments = (fetchedAssignments ?? storedAssignments).flatMap(
    assignment => {
      const link = coachLinks.find(({ id }) => id === assignment.linkId);
      return link ? { ...assignment, coachName: link.peer.name } : [];
    },
  );
  if (isEqual(assignments, storedAssignments)) return;
  queryClient.setQueryData(options.queryKey, assignments);
  await storage.writeValue(STORAGE_KEY, assignments);
}
