import { open } from 'node:fs/promises';
import { ServiceError } from '../../core/protocol/errors';

const CONTENT_RANGE = /^bytes (\d+)-(\d+)\/(\d+)$/;

export interface Chunk {
  offset: number;
  /** The size of the whole file. */
  sizeBytes: number;
  bytes: Buffer;
}

interface ChunkRequest {
  headers: { 'content-range'?: string };
  body?: unknown;
}

export function parseChunk({ headers, body }: ChunkRequest): Chunk {
  const [, offset = NaN, lastOffset = NaN, sizeBytes = NaN] =
    CONTENT_RANGE.exec(headers['content-range'] ?? '')?.map(Number) ?? [];
  if (
    !Buffer.isBuffer(body) ||
    body.length !== lastOffset - offset + 1 ||
    lastOffset >= sizeBytes
  ) {
    throw new ServiceError(
      'invalid_request',
      'Expected an application/octet-stream body and a matching Content-Range: bytes FIRST-LAST/SIZE',
    );
  }
  return { offset, sizeBytes, bytes: body };
}

/**
 * Writes the part of `chunk` past `receivedBytes` to disk, and returns the new count.
 * The caller serialises the calls for one file.
 */
export async function appendChunk(
  filePath: string,
  { receivedBytes, sizeBytes }: { receivedBytes: number; sizeBytes: number },
  chunk: Chunk,
): Promise<number> {
  if (chunk.sizeBytes !== sizeBytes) {
    throw new ServiceError(
      'invalid_request',
      `Content-Range has size ${chunk.sizeBytes}, but sizeBytes is ${sizeBytes}`,
    );
  }
  if (chunk.offset > receivedBytes) {
    throw new ServiceError(
      'upload_offset_mismatch',
      `Content-Range starts at ${chunk.offset}, past receivedBytes ${receivedBytes}`,
    );
  }
  const newBytes = chunk.bytes.subarray(receivedBytes - chunk.offset);
  if (newBytes.length === 0) return receivedBytes;

  const file = await open(filePath, 'a');
  try {
    // Media restored from an older backup can be shorter than `receivedBytes`; the client resumes from `size`.
    const { size } = await file.stat();
    if (size < receivedBytes) return size;
    // Discards the bytes of a write whose count was never committed.
    await file.truncate(receivedBytes);
    await file.appendFile(newBytes);
    await file.datasync();
  } finally {
    await file.close();
  }
  return receivedBytes + newBytes.length;
}
