import * as Sentry from '@sentry/react-native';
import type { PropsWithChildren } from 'react';
import { ErrorState } from './ErrorState';

function CrashFallback({
  error,
  resetError,
}: {
  error: unknown;
  resetError(): void;
}) {
  return <ErrorState error={error} onRetry={resetError} />;
}

/** Reports a rendering error and offers to remount the tree. */
export function ErrorBoundary({ children }: PropsWithChildren) {
  return (
    <Sentry.ErrorBoundary fallback={CrashFallback}>
      {children}
    </Sentry.ErrorBoundary>
  );
}
