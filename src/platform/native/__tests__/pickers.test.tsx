import { readDir, stat, unlink } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { pickDocument } from '../documentPicker';
import { pickVideo } from '../videoPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  readDir: jest.fn(),
  stat: jest.fn(async () => ({ size: 512 })),
  unlink: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(async () => [{ uri: 'content://7', name: 'Scores.csv' }]),
}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

describe('pickDocument', () => {
  test('resolves to a local copy with the original file name', async () => {
    const localUri = 'file:///app%20cache/document';
    keepLocalCopy.mockResolvedValue([{ status: 'success', localUri }]);
    expect(await pickDocument()).toEqual({
      uri: localUri,
      sizeBytes: 512,
      fileName: 'Scores.csv',
    });
    expect(stat).toHaveBeenCalledWith('/app cache/document');
  });

  test('resolves to null on cancellation', async () => {
    pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
    expect(await pickDocument()).toBeNull();
  });

  test('rejects with the cause of a failed copy', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);
    await expect(pickDocument()).rejects.toThrow('ENOSPC');
  });
});

describe('pickVideo', () => {
  test('resolves to the metadata of the asset', async () => {
    const video = { uri: 'file:///a.mov', width: 1080, height: 1920 };
    launchImageLibrary.mockResolvedValue({
      assets: [{ ...video, fileSize: 4096, duration: 9 }],
    });
    expect(await pickVideo()).toEqual({
      ...video,
      sizeBytes: 4096,
      durationSeconds: 9,
    });
  });

  test('resolves to null on cancellation', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });
    expect(await pickVideo()).toBeNull();
  });

  test('on Android, deletes only the extra copies of the video', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    launchImageLibrary.mockResolvedValue({
      assets: [{ uri: 'file:///cache/returned.mp4', fileSize: 4096 }],
    });
    readDir.mockResolvedValue(
      [
        ['returned.mp4', 4096, true],
        ['extra.mp4', 4096, true],
        ['recorded.mp4', 5000, true],
        ['shared', 4096, false],
      ].map(([name, size, isFile]) => ({
        name,
        size,
        path: `/cache/${name}`,
        isFile: () => isFile,
      })),
    );
    await pickVideo().finally(() => platform.restore());
    expect(unlink.mock.calls).toEqual([['/cache/extra.mp4']]);
  });

  test('rejects with the errorCode', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });
    await expect(pickVideo()).rejects.toThrow('errorCode permission');
  });
});
