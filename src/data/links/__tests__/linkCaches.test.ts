import {
  InfiniteQueryObserver,
  QueryClient,
  QueryObserver,
} from '@tanstack/react-query';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { purgeRemoteCache } from '../../remoteCache';
import { cacheMessage, getMessagesKey } from '../messageCache';

const MESSAGE_COUNT = 8;

const createQueryClient = () =>
  new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: Infinity } },
  });
const createMessage = sequence => ({ linkId: 'link', sequence });
const flushPromises = () => new Promise(setImmediate);

test('a chat shows each message once and in order when events are lost, repeated or reordered', async () => {
  // Each step stores one message, then delivers the events of these offsets before it.
  const stepArbitrary = fc.record({
    offsets: fc.array(fc.nat(3), { maxLength: 3 }),
    isFetchSettled: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, {
        minLength: MESSAGE_COUNT,
        maxLength: MESSAGE_COUNT,
      }),
      async steps => {
        const queryClient = createQueryClient();
        let storedCount = 0;
        const observer = new InfiniteQueryObserver(queryClient, {
          queryKey: getMessagesKey('link'),
          initialPageParam: undefined,
          getNextPageParam: () => null,
          async queryFn() {
            const messages = range(storedCount, 0, -1).map(createMessage);
            await flushPromises();
            return { messages };
          },
        });
        const unsubscribe = observer.subscribe(() => {});
        const deliveries = [];
        for (const { offsets, isFetchSettled } of steps) {
          storedCount += 1;
          for (const offset of offsets) {
            deliveries.push(
              cacheMessage(
                queryClient,
                createMessage(Math.max(1, storedCount - offset)),
              ),
            );
          }
          if (isFetchSettled) await flushPromises();
        }
        await Promise.all([
          ...deliveries,
          cacheMessage(queryClient, createMessage(MESSAGE_COUNT)),
        ]);
        unsubscribe();
        expect(observer.getCurrentResult().data.pages[0].messages).toEqual(
          range(MESSAGE_COUNT, 0, -1).map(createMessage),
        );
      },
    ),
    { seed: 9, numRuns: 200 },
  );
});

test('a purge keeps only local data and what the server still returns on screen', async () => {
  const queryClient = createQueryClient();
  let isRevoked = false;
  const readData = async () => 'data';
  const queries = {
    local: { queryFn: readData, meta: { entities: ['round'] } },
    offScreen: { queryFn: readData },
    readable: { queryFn: readData },
    revoked: {
      queryFn: () =>
        isRevoked ? Promise.reject(new Error('not_found')) : readData(),
    },
  };
  const getOptions = name => ({
    ...queries[name],
    queryKey: [name],
    staleTime: Infinity,
  });
  for (const name of Object.keys(queries))
    await queryClient.fetchQuery(getOptions(name));
  for (const name of ['readable', 'revoked']) {
    new QueryObserver(queryClient, getOptions(name)).subscribe(() => {});
  }

  isRevoked = true;
  await purgeRemoteCache(queryClient);
  expect(
    Object.keys(queries).filter(name => queryClient.getQueryData([name])),
  ).toEqual(['local', 'readable']);
});
