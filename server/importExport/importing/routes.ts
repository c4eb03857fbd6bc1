import { HOUR_MS } from '../../../core/durations';
import {
  confirmImportEndpoint,
  createImportEndpoint,
  discardImportEndpoint,
  getImportEndpoint,
  listImportsEndpoint,
  previewImportEndpoint,
  undoImportEndpoint,
  uploadImportChunkEndpoint,
  type ImportChoices,
  type ImportStatus,
  type JobStatus,
} from '../../../core/protocol/imports';
import type { Caller } from '../../auth/authentication';
import { enforceRateLimit, type RateLimit } from '../../auth/rateLimit';
import type { ServerContext } from '../../context';
import { parseChunk } from '../../http/chunkedUpload';
import { registerEndpoint } from '../../http/registerEndpoint';
import { notifySyncChanged } from '../../sync/notifySyncChanged';
import {
  createImport,
  discardImport,
  getImport,
  listImports,
  storeImportChunk,
  updateImport,
  type ImportKey,
} from './importActions';
import { createJobChanges } from './importQueue';

const IMPORT_STEPS_PER_ACCOUNT: RateLimit = {
  name: 'importStepsPerAccount',
  maxRequestCount: 200,
  windowMs: HOUR_MS,
};

/** From any other status a request changes nothing, so repeating one is harmless. */
const PRECEDING_STATUSES: Record<JobStatus, ImportStatus[]> = {
  reading: ['ready', 'failed'],
  importing: ['ready'],
  undoing: ['imported'],
};

interface ImportRequest {
  caller: Caller;
  params: { id: string };
}

function getImportKey({ caller, params }: ImportRequest): ImportKey {
  return { id: params.id, ownerId: caller.accountId };
}

export function registerImportRoutes(context: ServerContext): void {
  const { app, database, realtime } = context;

  async function startJob(
    request: ImportRequest,
    status: JobStatus,
    newChoices?: ImportChoices,
  ) {
    const key = getImportKey(request);
    await enforceRateLimit(context, IMPORT_STEPS_PER_ACCOUNT, key.ownerId);
    return updateImport(database, key, async fileImport =>
      PRECEDING_STATUSES[status].includes(fileImport.status)
        ? {
            ...createJobChanges(status),
            choices: { ...fileImport.choices, ...newChoices },
          }
        : null,
    );
  }

  registerEndpoint(app, createImportEndpoint, async ({ caller, body }) => {
    await enforceRateLimit(context, IMPORT_STEPS_PER_ACCOUNT, caller.accountId);
    return createImport(context, caller.accountId, body);
  });

  registerEndpoint(app, uploadImportChunkEndpoint, async request =>
    storeImportChunk(context, getImportKey(request), parseChunk(request)),
  );

  registerEndpoint(app, listImportsEndpoint, async ({ caller }) => ({
    imports: await listImports(database, caller.accountId),
  }));

  registerEndpoint(app, getImportEndpoint, async request => {
    const fileImport = await getImport(database, getImportKey(request));
    // The worker has no sockets, so the poll that sees its result tells the account's phones.
    if (fileImport.status === 'imported' || fileImport.status === 'undone')
      notifySyncChanged(realtime, fileImport.ownerId);
    return fileImport;
  });

  registerEndpoint(app, previewImportEndpoint, request =>
    startJob(request, 'reading', request.body),
  );

  registerEndpoint(app, confirmImportEndpoint, request =>
    startJob(request, 'importing'),
  );

  registerEndpoint(app, undoImportEndpoint, request =>
    startJob(request, 'undoing'),
  );

  registerEndpoint(app, discardImportEndpoint, async request => {
    await discardImport(context, getImportKey(request));
    return {};
  });
}
