import DataLoader from 'dataloader';

/**
 * Returns a function whose concurrent calls share a call of `handleBatch`, so that a burst of
 * socket events costs a few queries. A batch collects requests until the previous one has
 * settled, which keeps them in order. `handleBatch` returns one result or error per request.
 */
export function createBatcher<Request, Result>(
  handleBatch: (requests: readonly Request[]) => Promise<(Result | Error)[]>,
): (request: Request) => Promise<Result> {
  let previousBatch: Promise<unknown> = Promise.resolve();
  const loader = new DataLoader<Request, Result>(
    requests => {
      const results = handleBatch(requests);
      previousBatch = Promise.allSettled([results]);
      return results;
    },
    {
      cache: false,
      batchScheduleFn: dispatchBatch =>
        previousBatch.then(() => setImmediate(dispatchBatch)),
    },
  );
  return request => loader.load(request);
}
