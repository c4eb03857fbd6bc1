import { randomUUID } from 'node:crypto';
import { closeSync, fstatSync, openSync, readSync, unlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { delay, noop } from 'es-toolkit';
import {
  findExceededLimit,
  type FrameSize,
} from '../../../../core/formAnalysis';
import { AnalysisError } from '../analysisError';
import type { VideoSource } from './probeVideo';
import { runFfmpeg } from './runFfmpeg';
import {
  createVideoArguments,
  fitFrameSize,
  FRAME_SIZE_LIMIT_ARGUMENTS,
} from './videoArguments';

/** At this size, an archer who spans half the frame's height fills the landmark models' input. */
const MAX_PIXEL_COUNT = 640 * 360;
const YUV420_BYTES_PER_PIXEL = 1.5;
/** A file that holds a smaller share of its stated duration is truncated. */
const MIN_DECODED_FRACTION = 0.9;
const POLL_INTERVAL_MS = 15;

export interface VideoFrame extends FrameSize {
  /** The Y, U and V planes of limited-range YUV 4:2:0. */
  planes: Uint8Array;
}

/** Frame n shows time n / `frameRate`. */
export interface DecodedVideo extends FrameSize {
  frameRate: number;
  /** Resolves once the frame is decoded, or to false if the clip ends before it. */
  waitForFrame(frameIndex: number): Promise<boolean>;
  countFrames(): number;
  readFrame(frameIndex: number): VideoFrame;
  close(): void;
}

/** The file has no name, so that a crash leaves nothing behind. */
function openAnonymousFile(): number {
  const filePath = path.join(tmpdir(), `nockline-frames-${randomUUID()}`);
  const descriptor = openSync(filePath, 'wx+', 0o600);
  unlinkSync(filePath);
  return descriptor;
}

/**
 * Starts decoding into a temporary file. Unlike a pipe, it never blocks FFmpeg while a model
 * runs, and it gives random access without holding the clip in memory.
 */
export function decodeVideo(
  source: VideoSource,
  { isMirrored }: { isMirrored: boolean },
): DecodedVideo {
  const { videoPath, frameRate } = source;
  const size = fitFrameSize(source, MAX_PIXEL_COUNT);
  const frameBytes = size.width * size.height * YUV420_BYTES_PER_PIXEL;
  const descriptor = openAnonymousFile();
  const abortController = new AbortController();
  const countFrames = () => Math.floor(fstatSync(descriptor).size / frameBytes);

  function checkFrameCount(): void {
    const frameCount = countFrames();
    const expectedCount = Math.round((source.durationSeconds ?? 0) * frameRate);
    const exceededLimit = findExceededLimit({
      durationSeconds: frameCount / frameRate,
    });
    if (
      !exceededLimit &&
      frameCount > Math.max(1, MIN_DECODED_FRACTION * expectedCount)
    )
      return;
    throw new AnalysisError(
      exceededLimit ?? 'unreadableVideo',
      `Decoded ${frameCount} frames; the header states ${expectedCount}.`,
    );
  }

  const decoding = runFfmpeg({
    program: 'ffmpeg',
    videoPath,
    // Scaling down hides the blocking, and no other frame is predicted from these.
    inputArguments: [
      ...FRAME_SIZE_LIMIT_ARGUMENTS,
      '-skip_loop_filter',
      'noref',
    ],
    outputArguments: [
      ...createVideoArguments(source, size, isMirrored ? ['hflip'] : []),
      '-f',
      'rawvideo',
      'pipe:1',
    ],
    outputDescriptor: descriptor,
    signal: abortController.signal,
  }).then(checkFrameCount);
  let isDecoding = true;
  // `waitForFrame` reports a rejection.
  void decoding.catch(noop).then(() => (isDecoding = false));

  return {
    ...size,
    frameRate,
    countFrames,
    async waitForFrame(frameIndex) {
      while (isDecoding && countFrames() <= frameIndex)
        await delay(POLL_INTERVAL_MS);
      if (!isDecoding) await decoding;
      return frameIndex < countFrames();
    },
    readFrame(frameIndex) {
      const planes = new Uint8Array(frameBytes);
      readSync(descriptor, planes, { position: frameIndex * frameBytes });
      return { ...size, planes };
    },
    close() {
      abortController.abort();
      closeSync(descriptor);
    },
  };
}
