import { useEffect, useEffectEvent } from 'react';
import type { ServerEvent } from '../../core/protocol/socketEvent';
import { useAccount } from './contexts';

/** Calls `listener` for each `event` while the calling component is mounted. */
export function useSocketEvent<Payload>(
  event: ServerEvent<Payload>,
  listener: (payload: Payload) => void,
): void {
  const { socket } = useAccount();
  const handleEvent = useEffectEvent(listener);
  useEffect(
    () => socket.subscribeToEvent(event, payload => handleEvent(payload)),
    [socket, event],
  );
}
