import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import {
  formSessionParamsSchema,
  getReplayLinkEndpoint,
} from '../../core/protocol/formSessions';
import {
  authenticateSignedPath,
  signedQuerySchema,
  signPath,
} from '../auth/signedPaths';
import type { ServerContext } from '../context';
import { registerEndpoint } from '../http/registerEndpoint';
import { sendPrivateFile } from '../http/sendPrivateFile';
import { getClipPaths } from './clipPaths';
import { getReadableSession } from './sessionQueries';

const getReplayUrlPath = (id: string) => `/form-sessions/${id}/replay.mp4`;

export function registerReplayRoutes(context: ServerContext): void {
  const { app, database, mediaDirectory } = context;

  registerEndpoint(app, getReplayLinkEndpoint, async ({ caller, params }) => {
    await getReadableSession(database, caller.accountId, params.id);
    return { path: signPath(context, getReplayUrlPath(params.id), caller) };
  });

  app.withTypeProvider<ZodTypeProvider>().get(
    getReplayUrlPath(':id'),
    {
      config: { isPublic: true },
      schema: {
        summary: 'Stream the replay video from a signed path',
        params: formSessionParamsSchema,
        querystring: signedQuerySchema,
      },
    },
    async ({ params: { id }, query }, reply) => {
      const { accountId } = await authenticateSignedPath(
        context,
        getReplayUrlPath(id),
        query.token,
      );
      const session = await getReadableSession(database, accountId, id);
      const { replayPath } = getClipPaths(mediaDirectory, session);
      return sendPrivateFile(reply, replayPath);
    },
  );
}
