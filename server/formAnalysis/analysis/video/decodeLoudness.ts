import { range } from 'es-toolkit';
import { AnalysisError } from '../analysisError';
import type { VideoSource } from './probeVideo';
import { runFfmpeg } from './runFfmpeg';
import { DURATION_LIMIT_ARGUMENTS } from './videoArguments';

const SAMPLE_RATE_HZ = 16_000;
const SAMPLE_BYTES = 2;
/** Wind and voices lie mostly below this frequency, and the snap of a string does not. */
const HIGH_PASS_HZ = 1000;

/** The root mean square of the sound during each frame. Empty without a readable sound track. */
export async function decodeLoudness({
  videoPath,
  audioStreamIndex,
  frameRate,
}: VideoSource): Promise<number[]> {
  if (audioStreamIndex === null) return [];
  const samples = await runFfmpeg({
    program: 'ffmpeg',
    videoPath,
    outputArguments: [
      ['-map', `0:${audioStreamIndex}`],
      [
        '-af',
        `aresample=${SAMPLE_RATE_HZ}:async=1:first_pts=0,highpass=${HIGH_PASS_HZ}`,
      ],
      DURATION_LIMIT_ARGUMENTS,
      ['-ac', '1', '-f', 's16le', 'pipe:1'],
    ].flat(),
  }).catch((error: unknown) => {
    if (error instanceof AnalysisError && error.reason === 'unreadableVideo')
      return Buffer.alloc(0);
    throw error;
  });

  const samplesPerFrame = SAMPLE_RATE_HZ / frameRate;
  return range(Math.floor(samples.length / SAMPLE_BYTES / samplesPerFrame)).map(
    frameIndex => {
      const start = Math.floor(frameIndex * samplesPerFrame);
      const end = Math.floor((frameIndex + 1) * samplesPerFrame);
      let energy = 0;
      for (let index = start; index < end; index += 1)
        energy += samples.readInt16LE(index * SAMPLE_BYTES) ** 2;
      return Math.sqrt(energy / samplesPerFrame);
    },
  );
}
