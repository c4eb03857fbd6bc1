import { useState } from 'react';
import {
  getLiveStateEndpoint,
  liveStateEvent,
  type LiveState,
} from '../../../../core/protocol/academy';
import { useApiQuery } from '../../../data/useApiQuery';
import { useSocketEvent } from '../../../data/useSocketEvent';

/** Responses and events can arrive out of order. */
function selectNewerState(a?: LiveState, b?: LiveState) {
  return a && (!b || a.version > b.version) ? a : b;
}

/** The caller must be keyed by `linkId`. */
export function useLiveState(linkId: string) {
  const [pushedState, setPushedState] = useState<LiveState>();
  const { data, error, refetch } = useApiQuery(
    getLiveStateEndpoint,
    { params: { linkId } },
    { gcTime: 0 },
  );

  useSocketEvent(liveStateEvent, state => {
    if (state.linkId === linkId)
      setPushedState(current => selectNewerState(current, state));
  });

  return { data: selectNewerState(data, pushedState), error, refetch };
}
