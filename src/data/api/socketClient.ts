import { io, type Socket } from 'socket.io-client';
import { createStore } from 'zustand/vanilla';
import { ServiceError } from '../../../core/protocol/errors';
import {
  acknowledgementSchema,
  type ClientEvent,
  type ServerEvent,
} from '../../../core/protocol/socketEvent';
import type { PlatformServices } from '../../platform/platformServices';
import { getBackoffDelayMs } from '../sync/backoff';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

interface SocketOptions extends Pick<
  PlatformServices,
  'apiUrl' | 'connectivity'
> {
  getAccessToken(): string | undefined;
  refreshTokens(): Promise<void>;
}

/** The account's Socket.IO connection. It follows connectivity and reconnects on its own. */
export class SocketClient {
  readonly state = createStore(() => ({ isConnected: false }));
  private readonly options: SocketOptions;
  private readonly socket: Socket;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private refusalCount = 0;
  private isStarted = false;

  constructor(options: SocketOptions) {
    this.options = options;
    this.socket = io(options.apiUrl, {
      autoConnect: false,
      forceNew: true,
      transports: ['websocket'],
      auth: sendAuth => sendAuth({ token: options.getAccessToken() }),
    });
    this.socket.on('connect', () => {
      this.refusalCount = 0;
      this.state.setState({ isConnected: true });
    });
    this.socket.on('disconnect', reason => {
      this.state.setState({ isConnected: false });
      if (reason === 'io server disconnect') this.retryAfterRefusal();
    });
    this.socket.on('connect_error', () => {
      if (!this.socket.active) this.retryAfterRefusal();
    });
  }

  /** Returns the function that closes the connection. */
  openConnection(): () => void {
    const unsubscribe = this.options.connectivity.subscribe(() =>
      this.updateConnection(),
    );
    this.isStarted = true;
    this.updateConnection();
    return () => {
      unsubscribe();
      this.isStarted = false;
      this.updateConnection();
    };
  }

  subscribeToEvent<Payload>(
    event: ServerEvent<Payload>,
    listener: (payload: Payload) => void,
  ): () => void {
    const handlePayload = (payload: unknown) =>
      listener(event.payload.parse(payload));
    this.socket.on(event.name, handlePayload);
    return () => this.socket.off(event.name, handlePayload);
  }

  /** Resolves to the server's response. Events are not buffered while disconnected. */
  async sendEvent<Payload, Response>(
    event: ClientEvent<Payload, Response>,
    payload: Payload,
  ): Promise<Response> {
    if (!this.socket.connected) {
      throw new ServiceError('offline', 'The socket is disconnected');
    }
    const acknowledgement = acknowledgementSchema.parse(
      await this.socket
        .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
        .emitWithAck(event.name, payload)
        .catch((error: Error) => {
          throw new ServiceError(
            'server_unavailable',
            `${event.name}: ${error.message}`,
          );
        }),
    );
    if ('error' in acknowledgement) {
      const { code, message } = acknowledgement.error;
      throw new ServiceError(code, message);
    }
    return event.response.parse(acknowledgement.data);
  }

  private updateConnection(): void {
    clearTimeout(this.retryTimer);
    if (!this.isStarted || !this.options.connectivity.getState().isOnline) {
      this.socket.disconnect();
    } else if (!this.socket.active) {
      this.socket.connect();
    }
  }

  /** Socket.IO retries a lost connection, but not one that the server refused or closed. */
  private async retryAfterRefusal(): Promise<void> {
    this.refusalCount += 1;
    await Promise.allSettled([this.options.refreshTokens()]);
    if (!this.isStarted) return;
    this.retryTimer = setTimeout(
      () => this.updateConnection(),
      getBackoffDelayMs(this.refusalCount),
    );
  }
}
