import type { EventEmitter } from 'node:events';
import type { Pool } from 'pg';
import { createPool } from '../db/pool';
import type { BaseDependencies } from '../dependencies';

const CLOSE_RETRY_INTERVAL_MS = 250;

/**
 * The connections of the Socket.IO adapter. `onReconnect` runs each time the adapter listens
 * again after a lost connection, during which it missed the other processes' broadcasts.
 */
export function createAdapterPool(
  { database, logger }: BaseDependencies,
  onReconnect: () => void,
): Pool {
  // One connection listens and one notifies; with more, events would reorder.
  const pool = createPool(
    { connectionString: database.$client.options.connectionString, max: 2 },
    logger,
  );
  let hasListened = false;
  pool.on('connect', (client: EventEmitter) =>
    client.on('newListener', eventName => {
      if (eventName !== 'notification') return;
      if (hasListened) onReconnect();
      hasListened = true;
    }),
  );
  return pool;
}

/** Repeats `closeAdapter`, since an adapter that is closed while connecting keeps that connection. */
export async function closeAdapterPool(
  pool: Pool,
  closeAdapter: () => unknown,
): Promise<void> {
  await closeAdapter();
  const timer = setInterval(closeAdapter, CLOSE_RETRY_INTERVAL_MS);
  await pool.end().finally(() => clearInterval(timer));
}
