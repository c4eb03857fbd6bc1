/** A file that the camera, a picker or a download made. The system may delete it at any time. */
export interface TemporaryFile {
  uri: string;
  sizeBytes: number;
}

/**
 * A stored file survives a restart. It is addressed by name, because iOS moves the app's
 * directories on every update.
 */
export interface Files {
  /** Moves `file` into permanent storage. */
  storeFile(file: TemporaryFile, name: string): Promise<void>;
  readChunk(name: string, offset: number, length: number): Promise<ArrayBuffer>;
  /** Does nothing if no stored file has `name`. */
  deleteStoredFile(name: string): Promise<void>;
  deleteTemporaryFile(file: TemporaryFile): Promise<void>;
  /** Replaces an earlier download of `fileName`. Rejects unless the status is 200. */
  downloadFile(url: string, fileName: string): Promise<TemporaryFile>;
  /** Like `downloadFile`, for content that the app made itself. */
  writeSharedFile(base64: string, fileName: string): Promise<TemporaryFile>;
  /** Deletes every file that `downloadFile` and `writeSharedFile` made. */
  deleteSharedFiles(): Promise<void>;
}

export interface PickedDocument extends TemporaryFile {
  fileName: string;
}

export interface SharedFile extends TemporaryFile {
  fileName: string;
  mimeType: string;
}
