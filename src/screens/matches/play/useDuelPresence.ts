import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import {
  HEARTBEAT_INTERVAL_MS,
  reportPresenceEvent,
} from '../../../../core/protocol/duels';
import { reportUnexpectedError } from '../../../crashReporting';
import { useAccount } from '../../../data/contexts';
import { usePlatform } from '../../../platform/PlatformContext';
import { useStopwatch } from '../../../platform/useStopwatch';
import { useMatchCache } from '../useMatchCache';

/**
 * Reports the archer as present while the screen is mounted and the app is in the foreground.
 * Each heartbeat returns the match, which makes up for any lost event.
 */
export function useDuelPresence(matchId: string, isEnabled: boolean): void {
  const { socket } = useAccount();
  const cacheMatch = useMatchCache();
  const { isConnected } = useStore(socket.state);
  const { isActive } = useStore(usePlatform().appState);

  const reportPresence = useCallback(
    (isPresent: boolean) => {
      socket
        .sendEvent(reportPresenceEvent, { matchId, isPresent })
        .then(cacheMatch, reportUnexpectedError);
    },
    [socket, cacheMatch, matchId],
  );
  const { startStopwatch, stopStopwatch } = useStopwatch(
    HEARTBEAT_INTERVAL_MS,
    () => reportPresence(true),
  );

  useEffect(() => {
    if (!isEnabled || !isConnected || !isActive) return;
    startStopwatch(0);
    return () => {
      stopStopwatch();
      reportPresence(false);
    };
  }, [
    startStopwatch,
    stopStopwatch,
    reportPresence,
    isEnabled,
    isConnected,
    isActive,
  ]);
}
