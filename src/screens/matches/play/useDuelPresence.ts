import { useEffect } from 'react';
import { useStore } from 'zustand';
import {
  HEARTBEAT_INTERVAL_MS,
  reportPresenceEvent,
} from '../../../../core/protocol/duels';
import { reportUnexpectedError } from '../../../crashReporting';
import { useAccount } from '../../../data/contexts';
import { usePlatform } from '../../../platform/PlatformContext';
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

  useEffect(() => {
    if (!isEnabled || !isConnected || !isActive) return;
    function reportPresence(isPresent: boolean) {
      socket
        .sendEvent(reportPresenceEvent, { matchId, isPresent })
        .then(cacheMatch, reportUnexpectedError);
    }
    reportPresence(true);
    const timer = setInterval(
      () => reportPresence(true),
      HEARTBEAT_INTERVAL_MS,
    );
    return () => {
      clearInterval(timer);
      reportPresence(false);
    };
  }, [socket, cacheMatch, matchId, isEnabled, isConnected, isActive]);
}
