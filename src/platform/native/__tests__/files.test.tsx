import * as fileSystem from '@dr.pogodin/react-native-fs';
import fc from 'fast-check';
import { describeFile, nativeFiles } from '../files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  downloadFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  read: jest.fn(),
  stat: async () => ({ size: 3 }),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test('storeFile decodes the URI of any path, and excludes the file from backups', () =>
  fc.assert(
    fc.asyncProperty(fc.string(), async name => {
      await nativeFiles.storeFile(await describeFile(`/tmp/é${name}`), 'clip');
      expect(fileSystem.moveFile).toHaveBeenLastCalledWith(
        `file:///tmp/é${name}`,
        '/documents/files/clip',
      );
      expect(fileSystem.mkdir).toHaveBeenLastCalledWith('/documents/files', {
        NSURLIsExcludedFromBackupKey: true,
      });
    }),
    { seed: 1 },
  ));

test('readChunk preserves all 256 byte values, in a buffer of exactly that length', async () => {
  const bytes = Array.from({ length: 256 }, (_value, index) => index);
  fileSystem.read.mockResolvedValue(String.fromCharCode(...bytes));

  const chunk = await nativeFiles.readChunk('clip', 1024, 256);

  expect([...new Uint8Array(chunk)]).toEqual(bytes);
  expect(fileSystem.read).toHaveBeenCalledWith(
    '/documents/files/clip',
    256,
    1024,
    'ascii',
  );
});

test.each([
  [true, [['/documents/files/clip'], ['/caches/shared']]],
  [false, []],
])('deletion resolves when exists is %s', async (isPresent, expectedCalls) => {
  fileSystem.exists.mockResolvedValue(isPresent);
  await nativeFiles.deleteStoredFile('clip');
  await nativeFiles.deleteSharedFiles();
  expect(fileSystem.unlink.mock.calls).toEqual(expectedCalls);
});

test('downloadFile resolves only for status 200', async () => {
  function downloadWithStatus(statusCode) {
    fileSystem.downloadFile.mockReturnValue({
      promise: Promise.resolve({ statusCode }),
    });
    return nativeFiles.downloadFile('https://api.example/export', 'a.zip');
  }
  expect(await downloadWithStatus(200)).toEqual({
    uri: 'file:///caches/shared/a.zip',
    sizeBytes: 3,
  });
  await expect(downloadWithStatus(403)).rejects.toThrow('statusCode 403');
});

test('writeSharedFile replaces a file in the cache directory', async () => {
  fileSystem.exists.mockResolvedValue(true);
  const { uri } = await nativeFiles.writeSharedFile('AAEC', 'a.png');
  expect(uri).toBe('file:///caches/shared/a.png');
  expect(fileSystem.unlink).toHaveBeenCalledWith('/caches/shared/a.png');
  expect(fileSystem.writeFile).toHaveBeenCalledWith(
    '/caches/shared/a.png',
    'AAEC',
    'base64',
  );
});
