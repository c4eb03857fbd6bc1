import { createAdapter } from '@socket.io/postgres-adapter';
import type { FastifyInstance } from 'fastify';
import { Server, type DefaultEventsMap } from 'socket.io';
import { ServiceError } from '../../core/protocol/errors';
import type {
  Acknowledgement,
  ClientEvent,
  ServerEvent,
} from '../../core/protocol/socketEvent';
import { authenticateCaller, type Caller } from '../auth/authentication';
import { assertSessionActive } from '../auth/sessions';
import { createPool } from '../db/database';
import type { ServerDependencies } from '../dependencies';
import { toErrorBody } from '../http/errorBody';

const MAX_PACKET_BYTES = 64 * 1024;

export interface SocketCaller extends Caller {
  socketId: string;
}

/** Events are addressed to accounts, so every emit decides afresh who may receive it. */
export interface Realtime {
  emitToAccounts<Payload>(
    accountIds: readonly string[],
    event: ServerEvent<Payload>,
    payload: Payload,
    options?: { exceptSessionId: string },
  ): void;
  /** `handleEvent` receives a validated payload from a session that is not revoked. */
  registerEvent<Payload, Response>(
    event: ClientEvent<Payload, Response>,
    handleEvent: (payload: Payload, caller: SocketCaller) => Promise<Response>,
  ): void;
  disconnectSession(sessionId: string): void;
}

type EventHandler = (
  payload: unknown,
  caller: SocketCaller,
) => Promise<unknown>;
type Events = DefaultEventsMap;

const getAccountRoom = (accountId: string) => `account:${accountId}`;
const getSessionRoom = (sessionId: string) => `session:${sessionId}`;

export function createRealtime(
  app: FastifyInstance,
  dependencies: ServerDependencies,
): Realtime {
  const { database, logger } = dependencies;
  const handlers = new Map<string, EventHandler>();
  // One connection listens and one notifies; with more, events would reorder.
  const adapterPool = createPool(
    { connectionString: database.$client.options.connectionString, max: 2 },
    logger,
  );
  const io = new Server<Events, Events, Events, SocketCaller>(app.server, {
    // Without long polling, several API processes need no sticky sessions.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_PACKET_BYTES,
    adapter: createAdapter(adapterPool, {
      errorHandler: error => logger.warn({ error }, 'Socket.IO fan-out failed'),
    }),
  });

  async function dispatchEvent(
    eventName: string,
    payload: unknown,
    caller: SocketCaller,
  ): Promise<Acknowledgement> {
    try {
      const handleEvent = handlers.get(eventName);
      if (!handleEvent) throw new ServiceError('not_found', 'No such event');
      await assertSessionActive(database, caller.sessionId);
      return { data: await handleEvent(payload, caller) };
    } catch (error) {
      return { error: toErrorBody(error, logger) };
    }
  }

  io.use((socket, next) => {
    const { token } = socket.handshake.auth;
    const accessToken = typeof token === 'string' ? token : '';
    authenticateCaller(app, dependencies, accessToken).then(
      caller => {
        socket.data = { ...caller, socketId: socket.id };
        next();
      },
      (error: unknown) => next(new Error(toErrorBody(error, logger).code)),
    );
  });

  io.on('connection', socket => {
    const caller = socket.data;
    socket.join([
      getAccountRoom(caller.accountId),
      getSessionRoom(caller.sessionId),
    ]);
    socket.onAny(async (eventName: string, ...eventArguments: unknown[]) => {
      const result = await dispatchEvent(eventName, eventArguments[0], caller);
      const sendAcknowledgement = eventArguments.at(-1);
      if (typeof sendAcknowledgement === 'function')
        sendAcknowledgement(result);
    });
  });

  // Closing the transports, not the sockets, makes clients reconnect on their own.
  app.addHook('preClose', async () => void io.engine.close());
  app.addHook('onClose', async () => {
    await io.sockets.adapter.close();
    await adapterPool.end();
  });

  return {
    emitToAccounts(accountIds, event, payload, options) {
      // Socket.IO treats an empty list of rooms as every socket.
      if (accountIds.length === 0) return;
      io.to(accountIds.map(getAccountRoom))
        .except(options ? getSessionRoom(options.exceptSessionId) : [])
        .emit(event.name, payload);
    },
    registerEvent(event, handleEvent) {
      handlers.set(event.name, async (payload, caller) =>
        handleEvent(event.payload.parse(payload), caller),
      );
    },
    disconnectSession(sessionId) {
      io.in(getSessionRoom(sessionId)).disconnectSockets(true);
    },
  };
}
