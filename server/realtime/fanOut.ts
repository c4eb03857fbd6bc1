import type { Server } from 'socket.io';

const BATCH_EVENT_NAME = 'broadcasts';

interface Broadcast {
  rooms: string[];
  exceptRooms: string[];
  eventName: string;
  payload: unknown;
}

/**
 * Returns a function that sends the broadcasts of one synchronous run to the other processes
 * as one packet. The adapter alone would await a NOTIFY before each delivery, even a local one.
 * A packet above 8 kB passes through a table, so a later packet can overtake it.
 */
export function createFanOut(io: Server): (broadcast: Broadcast) => void {
  const queue: Broadcast[] = [];

  function deliverLocally(broadcasts: Broadcast[]) {
    for (const { rooms, exceptRooms, eventName, payload } of broadcasts) {
      // This also skips an empty list of rooms, which Socket.IO treats as every socket.
      if (rooms.some(room => io.sockets.adapter.rooms.has(room))) {
        io.local.to(rooms).except(exceptRooms).emit(eventName, payload);
      }
    }
  }

  // The adapter inspects and encodes one string far faster than nested objects.
  const flushQueue = () =>
    io.serverSideEmit(BATCH_EVENT_NAME, JSON.stringify(queue.splice(0)));
  io.on(BATCH_EVENT_NAME, (json: string) => deliverLocally(JSON.parse(json)));

  return broadcast => {
    if (queue.length === 0) queueMicrotask(flushQueue);
    queue.push(broadcast);
    deliverLocally([broadcast]);
  };
}
