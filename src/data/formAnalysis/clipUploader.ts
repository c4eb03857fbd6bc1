import { limitAsync } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  getErrorCode,
  ServiceError,
  type ErrorCode,
} from '../../../core/protocol/errors';
import {
  createFormSessionEndpoint,
  deleteFormSessionEndpoint,
  uploadVideoChunkEndpoint,
  type FormSession,
  type NewFormSession,
} from '../../../core/protocol/formSessions';
import type { TemporaryFile } from '../../platform/files';
import type { PlatformServices } from '../../platform/platformServices';
import type { ApiClient } from '../api/httpClient';
import { readNextChunk } from '../api/readNextChunk';
import type { JsonStorage } from '../storage/jsonStorage';
import { getBackoffDelayMs } from '../sync/backoff';

const STORAGE_KEY = 'pendingUploads';

/** Retried with backoff. Any other failure waits for `resumeUploads`. */
const TRANSIENT_ERROR_CODES: ErrorCode[] = [
  'offline',
  'server_unavailable',
  'media_unavailable',
  'rate_limited',
  'too_many_analyses',
  'upload_offset_mismatch',
];

type ClipDetails = Omit<NewFormSession, 'id' | 'sizeBytes'>;

interface PendingUpload extends NewFormSession {
  createdAt: string;
  /** The file is deleted, and the server has yet to delete the session. */
  isCancelled: boolean;
}

interface UploadActivity {
  receivedBytes?: number;
  /** Why the last attempt failed. */
  errorCode?: ErrorCode;
}

interface UploaderState {
  /** Oldest first. */
  uploads: PendingUpload[];
  activityById: Record<string, UploadActivity>;
}

interface UploaderOptions extends Pick<
  PlatformServices,
  'files' | 'connectivity' | 'appState' | 'clock'
> {
  storage: JsonStorage;
  api: ApiClient;
  /** `session` is null if the clip was deleted. */
  onUploadEnd(session: FormSession | null): Promise<void>;
  reportError(error: unknown): void;
}

const getFileName = (id: string) => `clip-${id}`;

export async function deletePendingClips(
  storage: JsonStorage,
  files: UploaderOptions['files'],
): Promise<void> {
  const uploads = await storage.readValue<PendingUpload[]>(STORAGE_KEY);
  for (const { id } of uploads ?? [])
    await files.deleteStoredFile(getFileName(id));
}

/** Keeps clips on the phone until the server holds them, and uploads one at a time. */
export class ClipUploader {
  readonly state: StoreApi<UploaderState>;
  private readonly options: UploaderOptions;
  private lastPass = Promise.resolve();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isStarted = false;

  private constructor(options: UploaderOptions, uploads: PendingUpload[]) {
    this.options = options;
    this.state = createStore(() => ({ uploads, activityById: {} }));
  }

  static async openUploader(options: UploaderOptions): Promise<ClipUploader> {
    const uploads =
      await options.storage.readValue<PendingUpload[]>(STORAGE_KEY);
    return new ClipUploader(options, uploads ?? []);
  }

  /** Returns the function that stops the uploader. */
  startUploading(): () => void {
    const { connectivity, appState } = this.options;
    const unsubscribeFunctions = [connectivity, appState].map(store =>
      store.subscribe(() => this.resumeUploads()),
    );
    this.isStarted = true;
    this.resumeUploads();
    return () => {
      this.isStarted = false;
      clearTimeout(this.timer);
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    };
  }

  /** Resolves to the id of the form session once the clip would survive a restart. */
  async addClip(file: TemporaryFile, details: ClipDetails): Promise<string> {
    const { files, clock } = this.options;
    const id = createUuid();
    const upload = {
      ...details,
      id,
      sizeBytes: file.sizeBytes,
      createdAt: clock.getNow().toISOString(),
      isCancelled: false,
    };
    try {
      await files.storeFile(file, getFileName(id));
      await this.updateUploads(uploads => [...uploads, upload]);
    } catch (error) {
      await files.deleteStoredFile(getFileName(id));
      throw new ServiceError('storage_failed', String(error));
    }
    this.resumeUploads();
    return id;
  }

  /** Resolves to false if the upload has ended. Offline, the server's part is deleted later. */
  async cancelUpload(id: string): Promise<boolean> {
    await this.updateUploads(uploads =>
      uploads.map(upload =>
        upload.id === id ? { ...upload, isCancelled: true } : upload,
      ),
    );
    if (!this.isCancelled(id)) return false;
    await this.options.files.deleteStoredFile(getFileName(id));
    this.resumeUploads();
    return true;
  }

  /** Resolves once every pending upload has ended or failed. Never rejects. */
  resumeUploads(): Promise<void> {
    this.lastPass = this.lastPass.then(() => this.processUploads());
    return this.lastPass;
  }

  private async processUploads(): Promise<void> {
    clearTimeout(this.timer);
    // A transient failure also holds back the later uploads, but no deletion.
    let blockingCode: ErrorCode | undefined;
    for (const upload of this.state.getState().uploads) {
      if (!this.isStarted) return;
      this.updateActivity(upload.id, { errorCode: blockingCode });
      if (blockingCode && !upload.isCancelled) continue;
      try {
        await this.processUpload(upload);
      } catch (error) {
        const errorCode = getErrorCode(error);
        this.options.reportError(error);
        this.updateActivity(upload.id, { errorCode });
        if (TRANSIENT_ERROR_CODES.includes(errorCode)) blockingCode = errorCode;
      }
    }
    if (blockingCode) this.scheduleRetry();
  }

  private scheduleRetry(): void {
    if (!this.isStarted || !this.options.connectivity.getState().isOnline)
      return;
    this.failureCount += 1;
    this.timer = setTimeout(
      () => this.resumeUploads(),
      getBackoffDelayMs(this.failureCount),
    );
  }

  private async processUpload(upload: PendingUpload): Promise<void> {
    const { api, files, onUploadEnd } = this.options;
    const { id } = upload;
    const session = await this.sendClip(upload).catch((error: unknown) => {
      // `not_found` means that another phone deleted the session.
      if (this.isCancelled(id) || getErrorCode(error) === 'not_found')
        return null;
      throw error;
    });
    if (!this.isStarted) return;
    const isCancelled = this.isCancelled(id);
    if (isCancelled)
      await api.callEndpoint(deleteFormSessionEndpoint, { params: { id } });
    await files.deleteStoredFile(getFileName(id));
    await onUploadEnd(isCancelled ? null : session);
    // An upload that was cancelled during the last two steps stays for the next pass.
    await this.updateUploads(uploads =>
      uploads.filter(
        other => other.id !== id || other.isCancelled !== isCancelled,
      ),
    );
  }

  /** Resolves to null if the upload is cancelled or the uploader stops. */
  private async sendClip(upload: PendingUpload): Promise<FormSession | null> {
    const { api, files } = this.options;
    const { createdAt, isCancelled, ...body } = upload;
    const { id } = body;
    if (isCancelled) return null;
    let session = await api.callEndpoint(createFormSessionEndpoint, { body });
    while (session.status === 'uploading') {
      this.updateActivity(id, { receivedBytes: session.receivedBytes });
      if (this.isCancelled(id) || !this.isStarted) return null;
      session = await api.callEndpoint(
        uploadVideoChunkEndpoint,
        { params: { id } },
        await readNextChunk(files, getFileName(id), session),
      );
      this.failureCount = 0;
    }
    return session;
  }

  private isCancelled(id: string): boolean {
    const { uploads } = this.state.getState();
    return uploads.some(upload => upload.id === id && upload.isCancelled);
  }

  private updateActivity(id: string, changes: UploadActivity): void {
    this.state.setState(({ activityById }) => ({
      activityById: {
        ...activityById,
        [id]: { ...activityById[id], ...changes },
      },
    }));
  }

  private readonly updateUploads = limitAsync(
    async (getUploads: (uploads: PendingUpload[]) => PendingUpload[]) => {
      const uploads = getUploads(this.state.getState().uploads);
      await this.options.storage.writeValue(STORAGE_KEY, uploads);
      this.state.setState({ uploads });
    },
    1,
  );
}
