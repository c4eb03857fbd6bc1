import { io, type Socket } from 'socket.io-client';

/** Resolves once the server has accepted `accessToken`. The socket does not reconnect. */
export function connectSocket(
  url: string,
  accessToken: string,
): Promise<Socket> {
  const socket = io(url, {
    forceNew: true,
    reconnection: false,
    transports: ['websocket'],
    auth: { token: accessToken },
  });
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}
