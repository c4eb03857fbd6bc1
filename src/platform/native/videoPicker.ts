import { launchImageLibrary } from 'react-native-image-picker';
import type { VideoFile } from '../camera';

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
  return { uri, sizeBytes: fileSize, durationSeconds: duration, width, height };
}
