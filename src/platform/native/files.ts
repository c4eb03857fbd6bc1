import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  read,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { Files, TemporaryFile } from '../files';

const STORAGE_DIRECTORY = `${DocumentDirectoryPath}/files`;
/** On Android, react-native-share can share only from the cache directory. */
const SHARING_DIRECTORY = `${CachesDirectoryPath}/shared`;

const getStoredPath = (name: string) => `${STORAGE_DIRECTORY}/${name}`;

/** react-native-fs removes `file://` from a URI, but does not decode it. */
const getTemporaryPath = (file: TemporaryFile) => decodeURIComponent(file.uri);

async function deleteIfPresent(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}

async function prepareSharedPath(fileName: string): Promise<string> {
  await mkdir(SHARING_DIRECTORY);
  return `${SHARING_DIRECTORY}/${fileName}`;
}

export async function describeFile(path: string): Promise<TemporaryFile> {
  const { size } = await stat(path);
  return { uri: `file://${encodeURI(path)}`, sizeBytes: size };
}

export const nativeFiles: Files = {
  async storeFile(file, name) {
    await mkdir(STORAGE_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
    await moveFile(getTemporaryPath(file), getStoredPath(name));
  },
  async readChunk(name, offset, length) {
    // The library's `ascii` is Latin-1: one character for each byte.
    const text = await read(getStoredPath(name), length, offset, 'ascii');
    return new Uint8Array(text.length).map((_byte, index) =>
      text.charCodeAt(index),
    ).buffer;
  },
  deleteStoredFile: name => deleteIfPresent(getStoredPath(name)),
  deleteTemporaryFile: file => deleteIfPresent(getTemporaryPath(file)),
  async downloadFile(url, fileName) {
    const toFile = await prepareSharedPath(fileName);
    const { statusCode } = await downloadFile({ fromUrl: url, toFile }).promise;
    if (statusCode !== 200)
      throw new Error(
        `Downloading ${fileName} failed with statusCode ${statusCode}`,
      );
    return describeFile(toFile);
  },
  async writeSharedFile(base64, fileName) {
    const path = await prepareSharedPath(fileName);
    await deleteIfPresent(path);
    await writeFile(path, base64, 'base64');
    return describeFile(path);
  },
  deleteSharedFiles: () => deleteIfPresent(SHARING_DIRECTORY),
};
