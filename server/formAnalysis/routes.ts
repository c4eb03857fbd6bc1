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
import { registerReplayRoutes } from './replayRoutes';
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

function registerReaderRoutes({ app, database }: ServerContext): void {
  registerEndpoint(app, listFormSessionsEndpoint, async ({ caller, query }) => {
    const { archerId = caller.accountId, cursor } = query;
    await assertCanReadArcher(database, caller.accountId, archerId);
    return listSessions(database, archerId, cursor);
  });

  registerEndpoint(app, getFormSessionEndpoint, ({ caller, params }) =>
    getReadableSession(database, caller.accountId, params.id),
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
    return createFormSession(context, caller.accountId, body);
  });

  registerEndpoint(app, uploadVideoChunkEndpoint, async request => {
    const { caller, params } = request;
    const chunk = parseChunk(request);
    return storeVideoChunk(context, caller.accountId, params.id, chunk);
  });

  registerEndpoint(app, retryAnalysisEndpoint, async ({ caller, params }) => {
    await enforceRateLimit(context, ANALYSES_PER_ACCOUNT, caller.accountId);
    return retryAnalysis(context, caller.accountId, params.id);
  });

  registerEndpoint(
    app,
    moveReleaseEndpoint,
    async ({ caller, params, body }) => {
      await enforceRateLimit(context, ANALYSES_PER_ACCOUNT, caller.accountId);
      return rescoreSession(context, caller.accountId, params.id, body);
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
