import { syncChangedEvent } from '../../core/protocol/sync';
import type { Realtime } from '../realtime/realtime';

/** Makes the connected phones of `accountId` pull. Call it after the write has committed. */
export function notifySyncChanged(
  realtime: Realtime,
  accountId: string,
  options?: { exceptSessionId: string },
): void {
  realtime.emitToAccounts([accountId], syncChangedEvent, {}, options);
}
