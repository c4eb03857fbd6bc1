import type { ReactNode } from 'react';
import { useLocalQuery, type LocalQuery } from '../data/useLocalQuery';
import { ErrorState } from './ErrorState';
import { LoadingState } from './QueryContent';
import { Screen } from './Screen';

interface Props<Data> {
  /** The title while the data loads. */
  title: string;
  query: LocalQuery<Data>;
  children(data: Data): ReactNode;
}

/** For a screen whose hook needs current data from its first render, such as an edit form. */
export function ScreenLoader<Data>({ title, query, children }: Props<Data>) {
  const { data, error, refetch } = useLocalQuery(query, { isCached: false });
  if (data !== undefined) return children(data);
  return (
    <Screen title={title}>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
