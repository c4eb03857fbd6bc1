import { useEffect, useState } from 'react';
import { reportUnexpectedError } from '../crashReporting';

/** Loads one of the services that queries depend on. `loadValue` must be memoised. */
export function useAsyncValue<Value>(loadValue: () => Promise<Value>) {
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{ data?: Value; error?: unknown }>({});

  useEffect(() => {
    loadValue().then(
      data => setResult({ data }),
      (error: unknown) => {
        reportUnexpectedError(error);
        setResult({ error });
      },
    );
  }, [loadValue, attemptCount]);

  return {
    data: result.data,
    error: result.error,
    refetch: () => setAttemptCount(attemptCount + 1),
  };
}
