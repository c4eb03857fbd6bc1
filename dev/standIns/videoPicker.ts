import type { VideoFile } from '../../src/platform/camera';
import { createTemporaryFile, pickFile } from './files';

/** Resolves to no properties for a format that the browser cannot read, such as HEVC. */
function readVideoMetadata(uri: string): Promise<Partial<VideoFile>> {
  return new Promise(resolve => {
    const video = document.createElement('video');
    video.preload = 'metadata';
    video.onerror = () => resolve({});
    video.onloadedmetadata = () => {
      const { duration, videoWidth: width, videoHeight: height } = video;
      const durationSeconds = Number.isFinite(duration) ? duration : undefined;
      video.removeAttribute('src');
      video.load();
      resolve({ durationSeconds, width, height });
    };
    video.src = uri;
  });
}

export async function pickVideo(): Promise<VideoFile | null> {
  const pickedFile = await pickFile('video/*');
  if (!pickedFile) return null;
  const file = createTemporaryFile(pickedFile);
  return { ...(await readVideoMetadata(file.uri)), ...file };
}
