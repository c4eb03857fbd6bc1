import { QueryClient } from '@tanstack/react-query';
import { cacheSessionChange, getSessionKey } from '../sessionCache';

test('a response that predates a change does not overwrite it', async () => {
  const queryClient = new QueryClient();
  const queryKey = getSessionKey('id');
  let resolveRequest;
  const request = queryClient.prefetchQuery({
    queryKey,
    queryFn: () => new Promise(resolve => (resolveRequest = resolve)),
  });

  await cacheSessionChange(queryClient, { id: 'id', status: 'analysing' });
  resolveRequest({ id: 'id', status: 'failed' });
  await request;

  expect(queryClient.getQueryData(queryKey).status).toBe('analysing');
});
