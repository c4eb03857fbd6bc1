import { getPartition } from '../../core/protocol/entities/registry';
import type {
  Change,
  SyncRequest,
  SyncResponse,
} from '../../core/protocol/sync';
import type { Queryable } from '../db/database';
import { formatCursor, type Cursor } from './cursor';
import { selectLatestRows } from './latestRows';
import { selectRowsAfterVersion, type EntityRow } from './rowQueries';

interface PageRequest extends Pick<SyncRequest, 'limit' | 'needsLatest'> {
  version: number;
  /** Must have been read before the call. */
  latestCursor: Cursor;
}

type Page = Omit<SyncResponse, 'results' | 'serverTime'>;

function toChange({ entity, row }: EntityRow): Change {
  const { isDeleted, recoveredVersion, ...record } = row;
  return {
    entity,
    recordId: row.id,
    partition: getPartition(entity, row),
    record: isDeleted ? null : record,
  };
}

/** The page of changes after `version`. */
export async function pullChanges(
  database: Queryable,
  accountId: string,
  { version, latestCursor, limit, needsLatest }: PageRequest,
): Promise<Page> {
  const rows = await selectRowsAfterVersion(
    database,
    accountId,
    version,
    limit + 1,
  );
  const pageRows = rows.slice(0, limit);
  const hasMore = rows.length > limit;
  const lastVersion = pageRows.at(-1)?.row.version ?? version;
  const cursor = formatCursor({
    epoch: latestCursor.epoch,
    version: hasMore
      ? lastVersion
      : Math.max(lastVersion, latestCursor.version),
  });
  const page = { changes: pageRows.map(toChange), cursor, hasMore };
  if (!hasMore || !needsLatest) return page;

  const latestRows = await selectLatestRows(database, accountId, limit);
  return {
    ...page,
    latestChanges: latestRows
      .filter(({ row }) => row.version > lastVersion)
      .map(toChange),
  };
}
