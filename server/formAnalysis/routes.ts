import { HOUR_MS } from '../../core/durations';
import {
  createFormSessionEndpoint,
  deleteFormSessionEndpoint,
  getFormReportEndpoint,
  getFormSessionEndpoint,
  listFormSessionsEndpoint,
  moveReleaseEndpoint,
  retryAnalysisEndpoint,
  uploadVideoChunkEndpoint,
} from '../../core/protocol/formSessions';
import { assertCanReadArcher } from '../auth/accessPolicy';
import { enforceRateLimit, type RateLimit } from '../auth/rateLimit';
import type { ServerContext } from '../context';
import { parseChunk } from '../http/chunkedUpload';
import { registerEndpoint } from '../http/registerEndpoint';
import { addVideoUrl, registerReplayRoutes } from './replayRoutes';
import {
  createFormSession,
  deleteFormSession,
  rescoreSession,
  retryAnalysis,
  storeVideoChunk,
} from './sessionActions';
import { getReadableSession, getReport, listSessions } from './sessionQueries';

const ANALYSES_PER_ACCOUNT: RateLimit = {
  name: 'analysesPerAccount',
  maxRequestCount: 300,
  windowMs: HOUR_MS,
};

function registerReaderRoutes(context: ServerContext): void {
  const { app, database } = context;

  registerEndpoint(app, listFormSessionsEndpoint, async ({ caller, query }) => {
    const { archerId = caller.accountId, cursor } = query;
    await assertCanReadArcher(database, caller.accountId, archerId);
    const page = await listSessions(database, archerId, cursor);
    const sessions = page.sessions.map(session =>
      addVideoUrl(context, caller, session),
    );
    return { ...page, sessions };
  });

  registerEndpoint(app, getFormSessionEndpoint, async ({ caller, params }) =>
    addVideoUrl(
      context,
      caller,
      await getReadableSession(database, caller.accountId, params.id),
    ),
  );

  registerEndpoint(app, getFormReportEndpoint, async ({ caller, params }) =>
    getReport(
      database,
      await getReadableSession(database, caller.accountId, params.id),
    ),
  );
}

function registerOwnerRoutes(context: ServerContext): void {
  const { app } = context;

  registerEndpoint(app, createFormSessionEndpoint, async ({ caller, body }) => {
    await enforceRateLimit(context, ANALYSES_PER_ACCOUNT, caller.accountId);
    const session = await createFormSession(context, caller.accountId, body);
    return addVideoUrl(context, caller, session);
  });

  registerEndpoint(app, uploadVideoChunkEndpoint, async request => {
    const { caller, params } = request;
    const chunk = parseChunk(request);
    const session = await storeVideoChunk(
      context,
      caller.accountId,
      params.id,
      chunk,
    );
    return addVideoUrl(context, caller, session);
  });

  registerEndpoint(app, retryAnalysisEndpoint, async ({ caller, params }) => {
    await enforceRateLimit(context, ANALYSES_PER_ACCOUNT, caller.accountId);
    const session = await retryAnalysis(context, caller.accountId, params.id);
    return addVideoUrl(context, caller, session);
  });

  registerEndpoint(
    app,
    moveReleaseEndpoint,
    async ({ caller, params, body }) => {
      await enforceRateLimit(context, ANALYSES_PER_ACCOUNT, caller.accountId);
      const session = await rescoreSession(
        context,
        caller.accountId,
        params.id,
        body,
      );
      return addVideoUrl(context, caller, session);
    },
  );

  registerEndpoint(
    app,
    deleteFormSessionEndpoint,
    async ({ caller, params }) => {
      await deleteFormSession(context, caller.accountId, params.id);
      return {};
    },
  );
}

export function registerFormAnalysisRoutes(context: ServerContext): void {
  registerReaderRoutes(context);
  registerOwnerRoutes(context);
  registerReplayRoutes(context);
}
