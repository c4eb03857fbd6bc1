import type { Server } from 'socket.io';

const BATCH_EVENT_NAME = 'broadcasts';

/** Keeps a batch within one NOTIFY. The adapter passes larger packets through a table, out of order. */
const MAX_BATCH_BYTES = 7500;

export interface Broadcast {
  rooms: string[];
  exceptRooms: string[];
  eventName: string;
  payload: unknown;
}

/**
 * Returns a function that delivers a broadcast to this process's sockets at once, and to
 * other processes in batches. The adapter alone would await one NOTIFY before each delivery.
 */
export function createFanOut(io: Server): (broadcast: Broadcast) => void {
  let batch: Broadcast[] = [];
  let batchBytes = 0;

  function deliverLocally({
    rooms,
    exceptRooms,
    eventName,
    payload,
  }: Broadcast) {
    // This also skips an empty list of rooms, which Socket.IO treats as every socket.
    if (rooms.some(room => io.sockets.adapter.rooms.has(room))) {
      io.local.to(rooms).except(exceptRooms).emit(eventName, payload);
    }
  }

  function flushBatch() {
    if (batch.length > 0) io.serverSideEmit(BATCH_EVENT_NAME, batch);
    batch = [];
    batchBytes = 0;
  }

  io.on(BATCH_EVENT_NAME, (broadcasts: Broadcast[]) =>
    broadcasts.forEach(deliverLocally),
  );

  return broadcast => {
    deliverLocally(broadcast);
    const byteCount = Buffer.byteLength(JSON.stringify(broadcast));
    if (batch.length === 0) queueMicrotask(flushBatch);
    if (batchBytes + byteCount > MAX_BATCH_BYTES) flushBatch();
    batch.push(broadcast);
    batchBytes += byteCount;
  };
}
