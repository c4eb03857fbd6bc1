import * as Sentry from '@sentry/react-native';
import { ServiceError } from '../core/protocol/errors';

/** Does nothing when `dsn` is empty. */
export function startCrashReporting(dsn: string): void {
  if (!dsn) return;
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs record URLs and the labels of tapped controls, which can hold user text.
    maxBreadcrumbs: 0,
  });
}

/** Reports `error` unless it is an expected failure, such as being offline. */
export function reportUnexpectedError(error: unknown): void {
  if (error instanceof ServiceError) return;
  console.error(error);
  Sentry.captureException(error);
}
