import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from './dependencies';
import type { Realtime } from './realtime/realtime';

/** What a feature receives when it registers its routes and socket handlers. */
export interface ServerContext extends ServerDependencies {
  app: FastifyInstance;
  realtime: Realtime;
}
