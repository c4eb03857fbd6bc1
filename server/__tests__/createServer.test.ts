import { once } from 'node:events';
import { startTestBackend } from '../../dev/testing/testBackend';
import { connectSocket } from '../../dev/testing/testSocket';
import { createServer } from '../createServer';

let backend;
beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.stop());

test('the health check and the OpenAPI document are public', async () => {
  expect(await backend.sendRequest('GET /health')).toEqual({
    status: 200,
    body: { status: 'ok' },
  });
  const { body } = await backend.sendRequest('GET /openapi.json');
  expect(body.paths['/sync'].post.security).toEqual([{ accessToken: [] }]);
});

test.each([
  ['GET /unknown', 404, 'not_found'],
  ['GET /%zz', 400, 'invalid_request'],
  ['POST /sync', 401, 'unauthenticated'],
  ['POST /auth/code', 400, 'invalid_request'],
])('%s fails with the one error shape', async (route, status, code) => {
  expect(await backend.sendRequest(route)).toEqual({
    status,
    body: { code, message: expect.any(String) },
  });
});

test('a server that is closed while its adapter connects finishes closing', async () => {
  const app = await createServer(backend.dependencies);
  await expect(app.close()).resolves.toBeUndefined();
});

test('a socket needs a valid token', async () => {
  await expect(connectSocket(backend.apiUrl, 'invalid')).rejects.toThrow(
    'unauthenticated',
  );
});

test('sign-out closes the socket of that session', async () => {
  const { accessToken, refreshToken } = await backend.createAccount();
  const socket = await connectSocket(backend.apiUrl, accessToken);

  const disconnection = once(socket, 'disconnect');
  await backend.sendRequest('POST /auth/sign-out', { refreshToken });
  expect((await disconnection)[0]).toBe('io server disconnect');
});
