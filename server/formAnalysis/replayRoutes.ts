import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import {
  formSessionParamsSchema,
  type FormSession,
} from '../../core/protocol/formSessions';
import type { Caller } from '../auth/authentication';
import {
  authenticateSignedPath,
  signedQuerySchema,
  signPath,
} from '../auth/signedPaths';
import type { ServerContext } from '../context';
import { sendPrivateFile } from '../http/sendPrivateFile';
import { getClipPaths } from './clipPaths';
import { getReadableSession, type StoredSession } from './sessionQueries';

const getReplayUrlPath = (id: string) => `/form-sessions/${id}/replay.mp4`;

export function addVideoUrl(
  context: ServerContext,
  caller: Caller,
  session: StoredSession,
): FormSession {
  return {
    ...session,
    videoUrl:
      session.summary &&
      signPath(context, getReplayUrlPath(session.id), caller),
  };
}

export function registerReplayRoutes(context: ServerContext): void {
  const { app, database, mediaDirectory } = context;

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
