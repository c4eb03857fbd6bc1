import DataLoader from 'dataloader';

const MAX_BATCH_SIZE = 250;

/**
 * Returns a function whose calls in one turn of the event loop share a call of `handleBatch`,
 * so that a burst of socket events costs a few queries. `handleBatch` returns one result or
 * error per request, in order.
 */
export function createBatcher<Request, Result>(
  handleBatch: (requests: readonly Request[]) => Promise<(Result | Error)[]>,
): (request: Request) => Promise<Result> {
  const loader = new DataLoader(handleBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: dispatchBatch => setImmediate(dispatchBatch),
  });
  return request => loader.load(request);
}
