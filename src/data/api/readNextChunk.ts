import type { AxiosRequestConfig } from 'axios';
import { MINUTE_MS } from '../../../core/durations';
import type { Files } from '../../platform/files';

const CHUNK_BYTES = 1024 * 1024;
const CHUNK_TIMEOUT_MS = 2 * MINUTE_MS;

/** The body and headers of the request that continues the upload of a stored file. */
export async function readNextChunk(
  files: Pick<Files, 'readChunk'>,
  fileName: string,
  { receivedBytes, sizeBytes }: { receivedBytes: number; sizeBytes: number },
): Promise<AxiosRequestConfig> {
  const length = Math.min(CHUNK_BYTES, sizeBytes - receivedBytes);
  const lastOffset = receivedBytes + length - 1;
  return {
    data: await files.readChunk(fileName, receivedBytes, length),
    timeout: CHUNK_TIMEOUT_MS,
    headers: {
      'Content-Type': 'application/octet-stream',
      'Content-Range': `bytes ${receivedBytes}-${lastOffset}/${sizeBytes}`,
    },
  };
}
