import { queryOptions } from '@tanstack/react-query';
import { isEqual, noop } from 'es-toolkit';
import type { Assignment } from '../../../core/protocol/academy';
import type { Link } from '../../../core/protocol/links';
import type { Account } from '../account';
import type { JsonStorage } from '../storage/jsonStorage';

const STORAGE_KEY = 'openAssignments';

/**
 * Holds the coach's name, because links are not stored on the phone. A `done` one is a
 * completion that the server has not confirmed.
 */
interface OpenAssignment extends Assignment {
  coachName: string;
}

export type StatusChange = Pick<Assignment, 'id' | 'status' | 'doneAt'>;

export function getOpenAssignmentsOptions(storage: JsonStorage) {
  return queryOptions({
    queryKey: ['local', STORAGE_KEY],
    // A corrupt value is not reported as a data loss: the server holds the assignments.
    queryFn: async () =>
      (await storage.readValue<OpenAssignment[]>(STORAGE_KEY, noop)) ?? [],
    meta: { entities: [] },
    staleTime: 'static',
    gcTime: Infinity,
  });
}

async function updateStoredAssignments(
  { storage, queryClient }: Account,
  getNextAssignments: (storedAssignments: OpenAssignment[]) => OpenAssignment[],
): Promise<OpenAssignment[]> {
  const options = getOpenAssignmentsOptions(storage);
  await queryClient.ensureQueryData(options);
  // Read after the await, so that it includes the result of a concurrent call.
  const storedAssignments = queryClient.getQueryData(options.queryKey) ?? [];
  const assignments = getNextAssignments(storedAssignments);
  if (!isEqual(assignments, storedAssignments)) {
    queryClient.setQueryData(options.queryKey, assignments);
    await storage.writeValue(STORAGE_KEY, assignments);
  }
  return assignments;
}

/**
 * Stores and returns those of `fetchedAssignments` that belong to `coachLinks`, keeping
 * unconfirmed completions. Until they have been fetched, it filters the stored ones.
 */
export function storeOpenAssignments(
  account: Account,
  coachLinks: Link[],
  fetchedAssignments: Assignment[] | undefined,
): Promise<OpenAssignment[]> {
  return updateStoredAssignments(account, storedAssignments =>
    (fetchedAssignments ?? storedAssignments).flatMap(assignment => {
      const link = coachLinks.find(({ id }) => id === assignment.linkId);
      if (!link) return [];
      const { status, doneAt } =
        storedAssignments.find(({ id }) => id === assignment.id) ?? assignment;
      return { ...assignment, status, doneAt, coachName: link.peer.name };
    }),
  );
}

export async function storeStatusChange(
  account: Account,
  change: StatusChange,
): Promise<void> {
  await updateStoredAssignments(account, storedAssignments =>
    storedAssignments.map(assignment =>
      assignment.id === change.id ? { ...assignment, ...change } : assignment,
    ),
  );
}
