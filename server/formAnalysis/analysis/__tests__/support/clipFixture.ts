import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  renderArcherClip,
  runTrustedFfmpeg,
} from '../../../../../dev/testing/archerClip';
import { FFMPEG_SKIP_REASON } from '../../../../../dev/testing/ffmpegSupport';
import { createLogger } from '../../../../logger';
import { createAnalyser } from '../../analyser';

if (FFMPEG_SKIP_REASON) process.stderr.write(`${FFMPEG_SKIP_REASON}\n`);

export const describeWithFfmpeg = FFMPEG_SKIP_REASON ? describe.skip : describe;

export const logger = createLogger('silent');

/** Gives a suite a warm analyser and a directory that holds `good.mp4`. */
export function setUpClips() {
  const analyser = createAnalyser({ logger });
  let directory;
  const getPath = fileName => path.join(directory, fileName);
  const createRequest = (fileName, overrides = {}) => ({
    videoPath: getPath(fileName),
    angle: 'side',
    handedness: 'right',
    bowType: 'recurve',
    ...overrides,
  });

  beforeAll(async () => {
    directory = mkdtempSync(path.join(tmpdir(), 'nockline-test-'));
    await renderArcherClip(getPath('good.mp4'));
  });
  afterAll(async () => {
    await analyser.stop();
    await rm(directory, { recursive: true });
  });

  return {
    analyser,
    getPath,
    createRequest,
    analyseFile: (fileName, overrides) =>
      analyser.analyseVideo(createRequest(fileName, overrides)),
    convertClip: (fileName, outputArguments, sourceName = 'good.mp4') =>
      runTrustedFfmpeg(
        '-i',
        getPath(sourceName),
        outputArguments.split(' '),
        ['-preset', 'ultrafast'],
        getPath(fileName),
      ),
  };
}
