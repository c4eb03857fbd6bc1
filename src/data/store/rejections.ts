import type { SyncResponse } from '../../../core/protocol/sync';
import type { OutboxEntry } from './outbox';

/** `missing_record` resolves itself if the record arrives from another device in time. */
const MAX_TRANSIENT_ATTEMPT_COUNT = 5;

/** Whether the archer should be told about the entry and offered to discard it. */
export function isPermanentlyRejected({ rejection }: OutboxEntry): boolean {
  if (!rejection) return false;
  return (
    rejection.code !== 'missing_record' ||
    rejection.attemptCount >= MAX_TRANSIENT_ATTEMPT_COUNT
  );
}

/**
 * A rejected delete is inert: its record is shown again and stays editable. It is not
 * retried, since a later success would delete data that the archer has since chosen to keep.
 */
export function isRejectedDelete({
  rejection,
  mutation,
}: OutboxEntry): boolean {
  return rejection !== undefined && mutation.operation === 'delete';
}

/** The outbox after `response`. An acknowledged entry stays until the pull has caught up. */
export function applyResults(
  entries: readonly OutboxEntry[],
  { results, hasMore }: SyncResponse,
  nowMs: number,
): OutboxEntry[] {
  const codesById = new Map(results.map(({ id, code }) => [id, code]));
  return entries
    .map((entry): OutboxEntry => {
      const { sequence, mutation } = entry;
      const code = codesById.get(mutation.id);
      if (code === undefined || code === 'held_back') return entry;
      if (code === 'ok') return { sequence, mutation, isAcknowledged: true };
      const attemptCount = (entry.rejection?.attemptCount ?? 0) + 1;
      const rejection = { code, attemptCount, rejectedAtMs: nowMs };
      return { sequence, mutation, rejection };
    })
    .filter(entry => hasMore || !entry.isAcknowledged);
}
