import { useCallback } from 'react';
import { reportUnexpectedError } from '../../crashReporting';
import { createRequiredContext } from '../../createRequiredContext';
import { formatError } from '../../format/text';

export interface Toast {
  message: string;
  isError?: boolean;
  /** Dropped while another toast is visible. */
  isLowPriority?: boolean;
  /** Binds the toast to the current route. To offer it on the next route, navigate first. */
  action?: { label: string; onPress(): unknown };
}

/** `useToast` returns the function that shows a toast in place of the current one. */
export const [ToastContext, useToast] =
  createRequiredContext<(toast: Toast) => void>('ToastContext');

/** Returns a function that tells the archer about a failure, and reports it if it is unexpected. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return useCallback(
    error => {
      reportUnexpectedError(error);
      showToast({ message: formatError(error), isError: true });
    },
    [showToast],
  );
}
