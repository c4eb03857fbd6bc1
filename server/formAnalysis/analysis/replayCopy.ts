import path from 'node:path';
import { probeVideo } from './video/probeVideo';
import { runFfmpeg } from './video/runFfmpeg';
import {
  createVideoArguments,
  fitFrameSize,
  FRAME_SIZE_LIMIT_ARGUMENTS,
} from './video/videoArguments';

const MAX_PIXEL_COUNT = 1280 * 720;
/** Short, so that the scrubber seeks quickly. */
const KEYFRAME_INTERVAL = 15;

interface ReplayCopyOptions {
  videoPath: string;
  outputPath: string;
  signal?: AbortSignal;
}

/** Writes an upright SDR H.264 MP4 without the original's metadata, on the analysis's time base. */
export async function createReplayCopy({
  videoPath,
  outputPath,
  signal,
}: ReplayCopyOptions): Promise<void> {
  const source = await probeVideo(videoPath, signal);
  const { audioStreamIndex } = source;
  await runFfmpeg({
    program: 'ffmpeg',
    videoPath,
    inputArguments: FRAME_SIZE_LIMIT_ARGUMENTS,
    outputArguments: [
      createVideoArguments(source, fitFrameSize(source, MAX_PIXEL_COUNT)),
      ['-c:v', 'libx264', '-preset', 'superfast', '-crf', '26'],
      ['-g', String(KEYFRAME_INTERVAL), '-bf', '0'],
      audioStreamIndex === null
        ? []
        : [
            '-map',
            `0:${audioStreamIndex}`,
            '-c:a',
            'aac',
            '-ac',
            '1',
            '-ar',
            '44100',
          ],
      ['-map_metadata', '-1', '-map_chapters', '-1'],
      ['-movflags', '+faststart', '-f', 'mp4'],
      ['-y', `file:${path.resolve(outputPath)}`],
    ].flat(),
    signal,
  });
}
