import {
  getRecordKey,
  MAX_MUTATIONS_PER_REQUEST,
  MAX_SYNC_REQUEST_BYTES,
  type Mutation,
} from '../../../core/protocol/sync';
import type { OutboxEntry, Rejection } from '../store/outbox';
import { isRejectedDelete } from '../store/rejections';
import { getBackoffDelayMs } from './backoff';

const ENVELOPE_BYTES = 1024;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** The longest prefix of `mutations` that fits in one request. */
export function takeRequestBatch(mutations: readonly Mutation[]): Mutation[] {
  const batch: Mutation[] = [];
  let byteCount = ENVELOPE_BYTES;
  for (const mutation of mutations.slice(0, MAX_MUTATIONS_PER_REQUEST)) {
    byteCount += JSON.stringify(mutation).length * MAX_UTF8_BYTES_PER_CODE_UNIT;
    if (byteCount > MAX_SYNC_REQUEST_BYTES && batch.length > 0) break;
    batch.push(mutation);
  }
  return batch;
}

/** The time left before a rejected mutation is retried; 0 if the clock was set back. */
export function getRetryDelayMs(rejection: Rejection, nowMs: number): number {
  const elapsedMs = nowMs - rejection.rejectedAtMs;
  if (elapsedMs < 0) return 0;
  return Math.max(0, getBackoffDelayMs(rejection.attemptCount) - elapsedMs);
}

/** The mutations to send now. One that awaits a retry holds back later ones of its record. */
export function selectDueMutations(
  entries: readonly OutboxEntry[],
  nowMs: number,
): Mutation[] {
  const heldRecordKeys = new Set<string>();
  const dueMutations: Mutation[] = [];
  for (const entry of entries) {
    if (entry.isAcknowledged || isRejectedDelete(entry)) continue;
    const recordKey = getRecordKey(entry.mutation);
    if (entry.rejection && getRetryDelayMs(entry.rejection, nowMs) > 0) {
      heldRecordKeys.add(recordKey);
    }
    if (!heldRecordKeys.has(recordKey)) dueMutations.push(entry.mutation);
  }
  return takeRequestBatch(dueMutations);
}
