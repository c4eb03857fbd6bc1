import { range } from 'es-toolkit';
import { MAX_CHUNK_BYTES } from '../../core/protocol/endpoint';
import {
  getExportLinkEndpoint,
  getImportEndpoint,
  isJobStatus,
  type FileImport,
} from '../../core/protocol/imports';
import type { TestAccount } from './testBackend';
import { waitUntil } from './waitUntil';

const POLL_OPTIONS = { timeoutMs: Infinity, intervalMs: 25 };

async function requestImport(
  account: TestAccount,
  ...request: Parameters<TestAccount['sendRequest']>
): Promise<FileImport> {
  const { body } = await account.sendRequest(...request);
  return getImportEndpoint.response.parse(body);
}

function waitForImportJob(
  account: TestAccount,
  id: string,
): Promise<FileImport> {
  return waitUntil(async () => {
    const fileImport = await requestImport(account, `GET /imports/${id}`);
    return isJobStatus(fileImport.status) ? null : fileImport;
  }, POLL_OPTIONS);
}

/** Resolves to the id of the import. */
export async function uploadFile(
  account: TestAccount,
  content: string | Buffer,
  timeZone = 'UTC',
): Promise<string> {
  const bytes = Buffer.from(content);
  const sizeBytes = bytes.length;
  const { id } = await requestImport(account, 'POST /imports', {
    fileName: 'scores.csv',
    sizeBytes,
    timeZone,
  });
  for (const offset of range(0, sizeBytes, MAX_CHUNK_BYTES)) {
    const chunk = bytes.subarray(offset, offset + MAX_CHUNK_BYTES);
    await requestImport(account, `PUT /imports/${id}/file`, chunk, {
      headers: {
        'content-type': 'application/octet-stream',
        'content-range': `bytes ${offset}-${offset + chunk.length - 1}/${sizeBytes}`,
      },
    });
  }
  return id;
}

export async function previewFile(
  ...upload: Parameters<typeof uploadFile>
): Promise<FileImport> {
  return waitForImportJob(upload[0], await uploadFile(...upload));
}

export async function runImportStep(
  account: TestAccount,
  id: string,
  step: 'preview' | 'confirm' | 'undo',
  body = {},
): Promise<FileImport> {
  await requestImport(account, `POST /imports/${id}/${step}`, body);
  return waitForImportJob(account, id);
}

export async function importFile(
  ...upload: Parameters<typeof uploadFile>
): Promise<FileImport> {
  const { id } = await previewFile(...upload);
  return runImportStep(upload[0], id, 'confirm');
}

export async function requestExportPath(
  account: TestAccount,
  timeZone = 'UTC',
): Promise<string> {
  const { body } = await account.sendRequest(
    `GET /export/link?timeZone=${timeZone}`,
  );
  return getExportLinkEndpoint.response.parse(body).path;
}
