import type { Connect, Plugin } from 'vite';
import { emailSchema } from '../../core/protocol/auth';
import type { Backend } from './backend';

type DevRoute = (query: URLSearchParams) => Promise<unknown>;

/** Serves the routes of the dev panel and the browser tests, under `/dev` on the web port. */
export function createDevRoutesPlugin(backend: Backend): Plugin {
  const routes: Record<string, DevRoute> = {
    'GET /dev/inbox': async () => backend.inbox.mails,
    'POST /dev/sign-in': async query =>
      backend.createCredentials(
        emailSchema.parse(query.get('email')),
        query.get('deviceName') ?? undefined,
      ),
  };

  const handleRequest: Connect.NextHandleFunction = (
    request,
    response,
    next,
  ) => {
    const { pathname, searchParams } = new URL(
      request.url ?? '',
      'http://localhost',
    );
    const route = routes[`${request.method} ${pathname}`];
    if (!route) return next();
    route(searchParams).then(
      body =>
        response
          .setHeader('Content-Type', 'application/json')
          .end(JSON.stringify(body)),
      next,
    );
  };

  return {
    name: 'dev-routes',
    configureServer: server => void server.middlewares.use(handleRequest),
    configurePreviewServer: server =>
      void server.middlewares.use(handleRequest),
  };
}
