import { listFeedEndpoint } from '../../core/protocol/friends';
import type { ServerContext } from '../context';
import { registerEndpoint } from '../http/registerEndpoint';
import { listFeed } from './listFeed';

export function registerFriendRoutes({ app, database }: ServerContext): void {
  registerEndpoint(app, listFeedEndpoint, ({ caller, query }) =>
    listFeed(database, caller.accountId, query.cursor),
  );
}
