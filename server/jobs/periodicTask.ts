/**
 * Calls `runTask` every `intervalMs`, unless the previous call is still running.
 * Returns the function that stops it, which resolves once that call has settled.
 */
export function startPeriodicTask(
  runTask: () => Promise<unknown>,
  intervalMs: number,
  onError: (error: unknown) => void,
): () => Promise<void> {
  let runningTask: Promise<unknown> | null = null;
  const timer = setInterval(() => {
    runningTask ??= runTask()
      .catch(onError)
      .finally(() => (runningTask = null));
  }, intervalMs).unref();
  return async () => {
    clearInterval(timer);
    await runningTask;
  };
}
