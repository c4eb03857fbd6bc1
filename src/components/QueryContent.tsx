import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACING, useTheme } from '../theme';
import { ErrorState } from './ErrorState';

export interface QueryResult<Data> {
  data: Data | undefined;
  error: unknown;
  refetch(): unknown;
}

interface Props<Data> {
  query: QueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Renders the loading, offline and error states of `query`, and otherwise its data. */
export function QueryContent<Data>({ query, children }: Props<Data>) {
  if (query.error)
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return query.data === undefined ? <LoadingState /> : children(query.data);
}

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={useTheme().colors.accent}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: SPACING.xl },
});
