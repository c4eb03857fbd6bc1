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
  { protocolVersion, cursor, limit, mutations }: SyncRequest,
): Promise<Omit<SyncResponse, 'serverTime'>> {
  if (protocolVersion !== PROTOCOL_VERSION) {
    throw new ServiceError(
      'unsupported_protocol',
      `protocolVersion must be ${PROTOCOL_VERSION}, received ${protocolVersion}`,
    );
  }

  const latest = await getLatestCursor(database, accountId);
  const { epoch, version } = cursor
    ? parseCursor(cursor)
    : { ...latest, version: 0 };
  // A cursor ahead of the account also means that the database was restored.
  if (epoch !== latest.epoch || version > latest.version) {
    throw new ServiceError(
      'epoch_changed',
      'cursor predates a database restore; recover every record, then pull from null',
    );
  }

  if (mutations.length === 0 && version === latest.version) {
    return {
      results: [],
      changes: [],
      cursor: formatCursor(latest),
      hasMore: false,
    };
  }
  const results =
    mutations.length > 0
      ? await pushMutations(database, accountId, mutations)
      : [];
  const page = await pullChanges(database, accountId, {
    version,
    latest,
    limit,
  });
  return { results, ...page };
}
