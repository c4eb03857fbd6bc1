import { setImmediate } from 'node:timers/promises';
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
import { createRequestLimiter } from '../auth/requestLimiter';
import { checkSessions } from '../auth/sessions';
import type { ServerDependencies } from '../dependencies';
import { toErrorBody } from '../http/errorBody';
import { closeAdapterPool, createAdapterPool } from './adapterPool';
import { createBatcher } from './batcher';
import { createFanOut } from './fanOut';

declare module 'fastify' {
  interface FastifyInstance {
    /** The name of every event that a client may send. */
    listSocketEventNames(): string[];
  }
}

const MAX_PACKET_BYTES = 64 * 1024;

type DisconnectHandler = () => Promise<unknown>;

export interface SocketCaller extends Caller {
  socketId: string;
  /** Runs `handleDisconnect` when the socket closes, in place of an earlier handler with this `key`. */
  setDisconnectHandler(key: string, handleDisconnect: DisconnectHandler): void;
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
  // A client that reconnects reads again whatever the missed broadcasts announced.
  const adapterPool = createAdapterPool(dependencies, closeTransports);
  const io = new Server<Events, Events, Events, Caller>(app.server, {
    // Without long polling, several API processes need no sticky sessions.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_PACKET_BYTES,
    adapter: createAdapter(adapterPool, {
      errorHandler: error => logger.warn({ error }, 'Socket.IO fan-out failed'),
    }),
  });

  const sendBroadcast = createFanOut(io);
  const assertSessionActive = createBatcher<string, null>(sessionIds =>
    checkSessions(database, sessionIds),
  );
  const countRequest = createRequestLimiter(dependencies);
  const runningHandlers = new Set<Promise<unknown>>();
  let isClosing = false;

  /** Shutdown waits for `runHandler`. */
  function trackHandler(runHandler: () => Promise<unknown>) {
    const completion = runHandler()
      .catch((error: unknown) =>
        logger.warn({ error }, 'Socket handler failed'),
      )
      .finally(() => runningHandlers.delete(completion));
    runningHandlers.add(completion);
  }

  /** Closing the transports, not the sockets, makes clients reconnect on their own. */
  function closeTransports() {
    for (const socket of io.sockets.sockets.values()) socket.conn.close();
  }

  async function dispatchEvent(
    eventName: string,
    payload: unknown,
    caller: SocketCaller,
  ): Promise<Acknowledgement> {
    try {
      if (isClosing)
        throw new ServiceError(
          'server_unavailable',
          'The server is shutting down',
        );
      countRequest(caller.accountId);
      const handleEvent = handlers.get(eventName);
      if (!handleEvent) throw new ServiceError('not_found', 'No such event');
      await assertSessionActive(caller.sessionId);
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
        socket.data = caller;
        next();
      },
      (error: unknown) => next(new Error(toErrorBody(error, logger).code)),
    );
  });

  io.on('connection', socket => {
    const disconnectHandlers = new Map<string, DisconnectHandler>();
    const caller: SocketCaller = {
      ...socket.data,
      socketId: socket.id,
      setDisconnectHandler(key, handleDisconnect) {
        if (socket.connected) disconnectHandlers.set(key, handleDisconnect);
        else trackHandler(handleDisconnect);
      },
    };
    socket.on('disconnect', () => disconnectHandlers.forEach(trackHandler));
    socket.join([
      getAccountRoom(caller.accountId),
      getSessionRoom(caller.sessionId),
    ]);
    socket.onAny((eventName: string, ...eventArguments: unknown[]) =>
      trackHandler(async () => {
        const result = await dispatchEvent(
          eventName,
          eventArguments[0],
          caller,
        );
        const sendAcknowledgement = eventArguments.at(-1);
        if (typeof sendAcknowledgement === 'function')
          sendAcknowledgement(result);
      }),
    );
  });

  app.decorate('listSocketEventNames', () => [...handlers.keys()]);
  app.addHook('preClose', async () => {
    isClosing = true;
    await Promise.all(runningHandlers);
    // Closing discards buffered packets, so the last acknowledgements are flushed first.
    await setImmediate();
    io.engine.close();
  });
  app.addHook('onClose', async () => {
    await Promise.all(runningHandlers);
    await closeAdapterPool(adapterPool, () => io.sockets.adapter.close());
  });

  return {
    emitToAccounts(accountIds, event, payload, options) {
      sendBroadcast({
        rooms: accountIds.map(getAccountRoom),
        exceptRooms: options ? [getSessionRoom(options.exceptSessionId)] : [],
        eventName: event.name,
        payload,
      });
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
