import type {
  Files,
  SharedFile,
  TemporaryFile,
} from '../../src/platform/files';

export function createTemporaryFile(blob: Blob): TemporaryFile {
  return { uri: URL.createObjectURL(blob), sizeBytes: blob.size };
}

export function pickFile(accept = ''): Promise<File | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? null);
    input.click();
  });
}

async function fetchBlob(url: string): Promise<Blob> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`Download status ${response.status}`);
  return response.blob();
}

const sharedUris: string[] = [];

async function fetchSharedFile(url: string): Promise<TemporaryFile> {
  const file = createTemporaryFile(await fetchBlob(url));
  sharedUris.push(file.uri);
  return file;
}

async function getFileHandle(name: string, options?: { create: boolean }) {
  return (await navigator.storage.getDirectory()).getFileHandle(name, options);
}

/** Stored files are in the origin private file system, and temporary ones are blob URLs. */
export const browserFiles: Files = {
  async storeFile(file, name) {
    const blob = await fetchBlob(file.uri);
    const handle = await getFileHandle(name, { create: true });
    await blob.stream().pipeTo(await handle.createWritable());
    URL.revokeObjectURL(file.uri);
  },
  async readChunk(name, offset, length) {
    const file = await (await getFileHandle(name)).getFile();
    return file.slice(offset, offset + length).arrayBuffer();
  },
  async deleteStoredFile(name) {
    const directory = await navigator.storage.getDirectory();
    await directory.removeEntry(name).catch((error: DOMException) => {
      if (error.name !== 'NotFoundError') throw error;
    });
  },
  deleteTemporaryFile: async file => URL.revokeObjectURL(file.uri),
  downloadFile: fetchSharedFile,
  writeSharedFile: base64 =>
    fetchSharedFile(`data:application/octet-stream;base64,${base64}`),
  async deleteSharedFiles() {
    for (const uri of sharedUris.splice(0)) URL.revokeObjectURL(uri);
  },
};

/** Saves the file to the browser's downloads. */
export async function shareFile({ uri, fileName }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileName;
  link.click();
}
