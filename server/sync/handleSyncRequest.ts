import { ServiceError } from '../../core/protocol/errors';
import {
  PROTOCOL_VERSION,
  type SyncRequest,
  type SyncResponse,
} from '../../core/protocol/sync';
import type { Queryable } from '../db/database';
import { formatCursor, getLatestCursor, parseCursor } from './cursor';
import { pullChanges } from './pullChanges';
import { pushMutations } from './pushMutations';

export async function handleSyncRequest(
  database: Queryable,
  accountId: string,
  { protocolVersion, cursor, mutations, ...pageOptions }: SyncRequest,
): Promise<Omit<SyncResponse, 'serverTime'>> {
  if (protocolVersion !== PROTOCOL_VERSION) {
    throw new ServiceError(
      'unsupported_protocol',
      `protocolVersion must be ${PROTOCOL_VERSION}, received ${protocolVersion}`,
    );
  }

  const latestCursor = await getLatestCursor(database, accountId);
  const { epoch, version } = cursor
    ? parseCursor(cursor)
    : { ...latestCursor, version: 0 };
  // A cursor ahead of the account also means that the database was restored.
  if (epoch !== latestCursor.epoch || version > latestCursor.version) {
    throw new ServiceError(
      'epoch_changed',
      'cursor predates a database restore; recover every record, then pull from null',
    );
  }

  if (mutations.length === 0 && version === latestCursor.version) {
    return {
      results: [],
      changes: [],
      cursor: formatCursor(latestCursor),
      hasMore: false,
    };
  }
  const results =
    mutations.length > 0
      ? await pushMutations(database, accountId, mutations)
      : [];
  const page = await pullChanges(database, accountId, {
    ...pageOptions,
    version,
    latestCursor,
  });
  return { results, ...page };
}
