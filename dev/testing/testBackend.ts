import type { InjectOptions } from 'fastify';
import { createLogger } from '../../server/logger';
import { startTemporaryBackend } from '../server/backend';
import { createTestAccount, type TestAccountOptions } from './testAccount';

/** A temporary backend with a clock that a test can advance. */
export async function startTestBackend(
  options: Parameters<typeof startTemporaryBackend>[0] = {},
) {
  let clockOffsetMs = 0;
  const backend = await startTemporaryBackend({
    ...options,
    overrides: {
      logger: createLogger('error'),
      getNow: () => new Date(Date.now() + clockOffsetMs),
      ...options.overrides,
    },
  });

  /** `route` is a method and a URL, such as `POST /sync`. */
  async function sendRequest(
    route: string,
    payload?: object,
    extra?: InjectOptions,
  ) {
    const [method, url] = route.split(' ') as [InjectOptions['method'], string];
    const response = await backend.app.inject({
      method,
      url,
      payload,
      ...extra,
    });
    return { status: response.statusCode, body: response.json<unknown>() };
  }

  return {
    ...backend,
    sendRequest,
    advanceClock(durationMs: number) {
      clockOffsetMs += durationMs;
    },
    /** A signed-in account with a profile, and a `sendRequest` that carries its token. */
    async createAccount(accountOptions?: TestAccountOptions) {
      const { email } = await createTestAccount(
        backend.dependencies,
        accountOptions,
      );
      const credentials = await backend.createCredentials(email);
      let { accessToken } = credentials;
      let tokenOffsetMs = clockOffsetMs;
      return {
        ...credentials,
        async sendRequest(
          route: string,
          payload?: object,
          extra?: InjectOptions,
        ) {
          if (tokenOffsetMs !== clockOffsetMs) {
            ({ accessToken } = await backend.createCredentials(email));
            tokenOffsetMs = clockOffsetMs;
          }
          const headers = {
            authorization: `Bearer ${accessToken}`,
            ...extra?.headers,
          };
          return sendRequest(route, payload, { ...extra, headers });
        },
      };
    },
  };
}

export type TestBackend = Awaited<ReturnType<typeof startTestBackend>>;
export type TestAccount = Awaited<ReturnType<TestBackend['createAccount']>>;
