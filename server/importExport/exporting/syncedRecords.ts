import { omit } from 'es-toolkit';
import type { EntityName } from '../../../core/protocol/entities/registry';
import type { Queryable } from '../../db/database';
import { getEntityStorage } from '../../sync/entities';
import { isLiveRecordOf } from '../../sync/liveRecords';
import { iteratePages, mapPages } from './pagination';

const SYNC_FIELDS = ['ownerId', 'version', 'isDeleted', 'recoveredVersion'];

export function iterateSyncedRecords(
  database: Queryable,
  accountId: string,
  entity: EntityName,
): AsyncIterable<object[]> {
  const { table } = getEntityStorage(entity);
  const condition = isLiveRecordOf(table, accountId);
  return mapPages(
    iteratePages(database, { table, condition, keyFields: ['id'] }),
    row => omit(row, SYNC_FIELDS),
  );
}
