import {
  getPartition,
  type EntityName,
} from '../../core/protocol/entities/registry';
import type { Change, SyncResponse } from '../../core/protocol/sync';
import type { Queryable } from '../db/database';
import { formatCursor, type Cursor } from './cursor';
import type { SyncedRow } from './recordWriter';
import { selectRows, selectRowsAfterVersion } from './rowQueries';

type Page = Pick<SyncResponse, 'changes' | 'cursor' | 'hasMore'>;

function toChange(entity: EntityName, row: SyncedRow): Change {
  const { isDeleted, recoveredVersion, ...record } = row;
  return {
    entity,
    recordId: row.id,
    partition: getPartition(entity, row),
    record: isDeleted ? null : record,
  };
}

/** The page of changes after `version`. `latest` must have been read before this call. */
export async function pullChanges(
  database: Queryable,
  accountId: string,
  {
    version,
    latest,
    limit,
  }: { version: number; latest: Cursor; limit: number },
): Promise<Page> {
  const rows = await selectRowsAfterVersion(
    database,
    accountId,
    version,
    limit + 1,
  );
  const pageRows = rows.slice(0, limit);
  const changes = pageRows.map(({ entity, row }) => toChange(entity, row));
  const hasMore = rows.length > limit;

  // The app cannot open without the profile, so a first pull does not wait for its turn.
  if (
    version === 0 &&
    hasMore &&
    !changes.some(({ entity }) => entity === 'profile')
  ) {
    const profiles = await selectRows(database, accountId, 'profile', 'id', [
      accountId,
    ]);
    changes.push(...profiles.map(row => toChange('profile', row)));
  }

  const lastVersion = pageRows.at(-1)?.row.version ?? version;
  const cursor = formatCursor({
    epoch: latest.epoch,
    version: hasMore ? lastVersion : Math.max(lastVersion, latest.version),
  });
  return { changes, cursor, hasMore };
}
