import { noop } from 'es-toolkit';
import { Pool, type PoolClient, type PoolConfig } from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;
const RELEASE_TIMEOUT_MS = 500;

/**
 * Releases a disconnected client that its holder does not. Drizzle leaks one whose `begin` fails,
 * and the Socket.IO adapter leaks its listener, so each outage would shrink `pool` permanently.
 */
function releaseDisconnectedClients(pool: Pool): void {
  const acquiredClients = new Set<PoolClient>();
  pool.on('acquire', client => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));

  function releaseIfAcquired(client: PoolClient) {
    if (!acquiredClients.has(client)) return;
    client.release(true);
    // A second call, by a holder that was only slow, would throw.
    client.release = noop;
  }

  pool.on('connect', client =>
    client.once('end', () =>
      setTimeout(releaseIfAcquired, RELEASE_TIMEOUT_MS, client).unref(),
    ),
  );
}

export function createPool(config: PoolConfig, logger: Logger): Pool {
  const pool = new Pool({
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Detects a server that became unreachable without closing the connection.
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    ...config,
  });
  // Without listeners, a dropped connection, idle or checked out, ends the process.
  const logConnectionError = (error: Error) =>
    logger.warn({ error }, 'PostgreSQL connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  releaseDisconnectedClients(pool);
  return pool;
}
