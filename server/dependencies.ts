import type { Logger } from 'pino';
import type { Mailer } from './auth/mailer';
import type { PurchaseVerifier } from './billing/purchaseVerifier';
import type { Database } from './db/database';

/** What the API and the worker both need. An entry point builds these and hands them in. */
export interface BaseDependencies {
  database: Database;
  logger: Logger;
  /** A directory that every API and worker process shares. */
  mediaDirectory: string;
  getNow(): Date;
}

export interface ServerDependencies extends BaseDependencies {
  mailer: Mailer;
  purchaseVerifier: PurchaseVerifier;
  /** Signs access tokens and keys every stored hash. */
  tokenSecret: string;
  /** Browser origins that may call the API. Phones need none. */
  allowedOrigins: (string | RegExp)[];
  /** Addresses or CIDR ranges of the proxies whose `X-Forwarded-For` is trusted. */
  trustedProxies: string[];
  /** Applies to each process, and separately to HTTP requests and to socket events. */
  maxAccountRequestsPerMinute: number;
}
