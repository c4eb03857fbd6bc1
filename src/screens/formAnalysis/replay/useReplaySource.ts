import { useMemo, useState } from 'react';
import { MINUTE_MS } from '../../../../core/durations';
import { useReplayLink } from '../../../data/formAnalysis/useReplayLink';
import { useAsyncValue } from '../../../data/useAsyncValue';
import { usePlatform } from '../../../platform/PlatformContext';

/** The video's signed URL. After an error it is renewed, unless it is too new to have expired. */
export function useReplaySource(sessionId: string) {
  const { clock } = usePlatform();
  const { data: uri, error, refetch } = useAsyncValue(useReplayLink(sessionId));
  const [requestedAt, setRequestedAt] = useState(clock.getNow);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );

  function renewSource() {
    setStatus('loading');
    setRequestedAt(clock.getNow());
    refetch();
  }

  return {
    source: useMemo(() => (uri === undefined ? null : { uri }), [uri]),
    status: error ? 'failed' : status,
    renewSource,
    handleLoad: () => setStatus('loaded'),
    handleError() {
      const ageMs = clock.getNow().getTime() - requestedAt.getTime();
      if (ageMs > MINUTE_MS) renewSource();
      else setStatus('failed');
    },
  };
}

export type ReplaySource = ReturnType<typeof useReplaySource>;
