import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** A loopback port that forwards to the address from `getTarget`, and can simulate an outage. */
export async function startTcpProxy(getTarget) {
  const sockets = new Set();
  let isAvailable = true;
  const server = createServer({ noDelay: true }, socket => {
    if (!isAvailable) return socket.destroy();
    sockets.add(socket);
    const upstream = connect({ ...getTarget(), noDelay: true });
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function closeConnections() {
    for (const socket of sockets) socket.destroy();
  }

  return {
    host: `127.0.0.1:${server.address().port}`,
    closeConnections,
    setAvailable(value) {
      isAvailable = value;
      if (!isAvailable) closeConnections();
    },
    stopProxy() {
      server.close();
      closeConnections();
    },
  };
}
