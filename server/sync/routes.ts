import { syncEndpoint } from '../../core/protocol/sync';
import { publishLiveState } from '../academy/liveState';
import type { ServerContext } from '../context';
import { registerEndpoint } from '../http/registerEndpoint';
import { handleSyncRequest } from './handleSyncRequest';
import { notifySyncChanged } from './notifySyncChanged';

export function registerSyncRoutes(context: ServerContext): void {
  const { app, database, realtime, getNow } = context;
  registerEndpoint(app, syncEndpoint, async ({ caller, body }) => {
    const { accountId, sessionId } = caller;
    const response = await handleSyncRequest(database, accountId, body);
    if (response.results.some(result => result.code === 'ok')) {
      notifySyncChanged(realtime, accountId, { exceptSessionId: sessionId });
      await publishLiveState(context, accountId);
    }
    return { ...response, serverTime: getNow().toISOString() };
  });
}
