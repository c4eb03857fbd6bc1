import { limitAsync, retry } from 'es-toolkit';
import {
  createImportEndpoint,
  MAX_FILE_NAME_LENGTH,
  uploadImportChunkEndpoint,
  type FileImport,
} from '../../../core/protocol/imports';
import { removeUnstorableCharacters } from '../../../core/protocol/primitives';
import type { Files, PickedDocument } from '../../platform/files';
import type { ApiClient } from '../api/httpClient';
import { readNextChunk } from '../api/readNextChunk';
import { getBackoffDelayMs } from '../sync/backoff';
import { getTimeZone } from './timeZone';

export const STORED_IMPORT_NAME = 'import';

const CHUNK_RETRY_COUNT = 2;

interface UploadOptions {
  api: ApiClient;
  files: Files;
  /** Stops the upload before its next chunk. */
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

async function sendChunks(
  createdImport: FileImport,
  { api, files, signal, onProgress }: UploadOptions,
): Promise<void> {
  const params = { id: createdImport.id };
  let fileImport = createdImport;
  while (fileImport.status === 'uploading' && !signal.aborted) {
    onProgress(fileImport.receivedBytes / fileImport.sizeBytes);
    const chunk = await readNextChunk(files, STORED_IMPORT_NAME, fileImport);
    fileImport = await retry(
      () => api.callEndpoint(uploadImportChunkEndpoint, { params }, chunk),
      { retries: CHUNK_RETRY_COUNT, delay: getBackoffDelayMs },
    );
  }
}

async function uploadFile(
  document: PickedDocument,
  options: UploadOptions,
): Promise<string> {
  const { api, files } = options;
  const body = {
    fileName: removeUnstorableCharacters(
      document.fileName.slice(0, MAX_FILE_NAME_LENGTH),
    ),
    sizeBytes: document.sizeBytes,
    timeZone: getTimeZone(),
  };
  try {
    const fileImport = await api.callEndpoint(createImportEndpoint, { body });
    // The app may have been killed during an earlier upload.
    await files.deleteStoredFile(STORED_IMPORT_NAME);
    await files.storeFile(document, STORED_IMPORT_NAME);
    await sendChunks(fileImport, options);
    return fileImport.id;
  } finally {
    await Promise.all([
      files.deleteTemporaryFile(document),
      files.deleteStoredFile(STORED_IMPORT_NAME),
    ]);
  }
}

/**
 * Resolves to the id of the import. The phone keeps no copy of `document`. Calls run one at a
 * time, since they share one stored file and a cancelled one still finishes its chunk.
 */
export const uploadImportFile = limitAsync(uploadFile, 1);
