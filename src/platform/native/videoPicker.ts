import {
  CachesDirectoryPath,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import type { VideoFile } from '../camera';

/** On Android, the library copies a video into the cache more than once, and returns one copy. */
async function deleteExtraCopies(
  uri: string,
  sizeBytes: number,
): Promise<void> {
  for (const entry of await readDir(CachesDirectoryPath)) {
    const isCopy = entry.isFile() && entry.size === sizeBytes;
    if (isCopy && !uri.endsWith(`/${entry.name}`)) await unlink(entry.path);
  }
}

export async function pickVideo(): Promise<VideoFile | null> {
  const { assets, didCancel, errorCode } = await launchImageLibrary({
    mediaType: 'video',
    // The server reads HEVC and HDR, so iOS need not transcode first.
    assetRepresentationMode: 'current',
  });
  if (didCancel) return null;
  const { uri, fileSize, duration, width, height } = assets?.[0] ?? {};
  if (uri === undefined || fileSize === undefined) {
    throw new Error(`The video picker failed with errorCode ${errorCode}`);
  }
  if (Platform.OS === 'android') await deleteExtraCopies(uri, fileSize);
  return { uri, sizeBytes: fileSize, durationSeconds: duration, width, height };
}
