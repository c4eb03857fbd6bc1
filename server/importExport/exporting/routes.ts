import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { HOUR_MS } from '../../../core/durations';
import {
  getExportLinkEndpoint,
  timeZoneSchema,
} from '../../../core/protocol/imports';
import { enforceRateLimit, type RateLimit } from '../../auth/rateLimit';
import {
  authenticateSignedPath,
  signedQuerySchema,
  signPath,
} from '../../auth/signedPaths';
import type { ServerContext } from '../../context';
import { registerEndpoint } from '../../http/registerEndpoint';
import { createExportStream } from './createExportStream';

const EXPORT_PATH = '/export.zip';

const EXPORT_LINKS_PER_ACCOUNT: RateLimit = {
  name: 'exportLinksPerAccount',
  maxRequestCount: 30,
  windowMs: HOUR_MS,
};
/** A link can be reused until it expires. */
const EXPORTS_PER_ACCOUNT: RateLimit = {
  ...EXPORT_LINKS_PER_ACCOUNT,
  name: 'exportsPerAccount',
};

export function registerExportRoutes(context: ServerContext): void {
  const { app, database, getNow } = context;

  registerEndpoint(app, getExportLinkEndpoint, async ({ caller, query }) => {
    await enforceRateLimit(context, EXPORT_LINKS_PER_ACCOUNT, caller.accountId);
    const { timeZone = 'UTC' } = query;
    const signedPath = signPath(context, EXPORT_PATH, caller);
    return { path: `${signedPath}&${new URLSearchParams({ timeZone })}` };
  });

  app.withTypeProvider<ZodTypeProvider>().get(
    EXPORT_PATH,
    {
      config: { isPublic: true },
      exposeHeadRoute: false,
      schema: {
        summary: 'Stream the export from a signed path',
        querystring: signedQuerySchema.extend({
          timeZone: timeZoneSchema.default('UTC'),
        }),
      },
    },
    async ({ query: { token, timeZone } }, reply) => {
      const { accountId } = await authenticateSignedPath(
        context,
        EXPORT_PATH,
        token,
      );
      await enforceRateLimit(context, EXPORTS_PER_ACCOUNT, accountId);
      const scope = { database, accountId, now: getNow() };
      return reply
        .type('application/zip')
        .header('Cache-Control', 'private, no-store')
        .header('Content-Disposition', 'attachment; filename="nockline.zip"')
        .send(createExportStream(scope, timeZone));
    },
  );
}
