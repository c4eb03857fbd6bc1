import { readFile, truncate, writeFile } from 'node:fs/promises';
import { once } from 'es-toolkit';
import { CLIP_LIMITS } from '../../../../core/formAnalysis';
import { runTrustedFfmpeg } from '../../../../dev/testing/archerClip';
import { startModule } from '../../../../dev/testing/subprocess';
import { createAnalyser } from '../analyser';
import { decodeLoudness } from '../video/decodeLoudness';
import { probeVideo } from '../video/probeVideo';
import { describeWithFfmpeg, logger, setUpClips } from './support/clipFixture';

describeWithFfmpeg('the analyser', () => {
  const { analyser, getPath, createRequest, analyseFile, convertClip } =
    setUpClips();
  const writeInput = content => writeFile(getPath('input.mp4'), content);
  const generateInput = source =>
    runTrustedFfmpeg(
      '-f',
      'lavfi',
      '-i',
      source,
      '-preset',
      'ultrafast',
      getPath('input.mp4'),
    );

  async function writeTruncatedInput(outputArguments) {
    await convertClip('whole.mp4', outputArguments);
    const bytes = await readFile(getPath('whole.mp4'));
    await writeInput(bytes.subarray(0, bytes.length / 2));
  }

  async function writeOversizedInput() {
    await convertClip('input.mp4', '-c copy');
    await truncate(getPath('input.mp4'), CLIP_LIMITS.maxSizeBytes + 1);
  }

  test.each([
    ['an empty file', 'unreadableVideo', () => writeInput('')],
    ['text', 'unreadableVideo', () => writeInput('10, 9, 9')],
    [
      'a playlist',
      'unreadableVideo',
      () => writeInput('ffconcat version 1.0\nfile good.mp4\n'),
    ],
    ['sound alone', 'unreadableVideo', () => generateInput('sine=duration=1')],
    [
      'a file cut before its index',
      'unreadableVideo',
      () => writeTruncatedInput('-c copy'),
    ],
    [
      'a file cut after its index',
      'unreadableVideo',
      () => writeTruncatedInput('-c copy -movflags faststart'),
    ],
    [
      'a 70 s clip',
      'tooLong',
      () => generateInput('color=size=64x64:rate=1:duration=70'),
    ],
    [
      'an 8K clip',
      'resolutionTooHigh',
      () => generateInput('color=size=7680x64:duration=0.1'),
    ],
    ['a file above 500 MB', 'fileTooLarge', writeOversizedInput],
    [
      'an empty scene',
      'noArcher',
      () => generateInput('color=green:duration=1'),
    ],
  ])('refuses %s as %s', async (_name, failureReason, createInput) => {
    await createInput();
    expect(await analyseFile('input.mp4')).toEqual({
      status: 'failed',
      failureReason,
    });
  });

  test('loudness peaks at the frame index of a sound', async () => {
    await convertClip(
      'sound.mp4',
      '-f lavfi -i sine=frequency=3000:duration=0.02,adelay=2005,apad=whole_dur=3',
    );
    const loudness = await decodeLoudness(
      await probeVideo(getPath('sound.mp4')),
    );
    expect(loudness.indexOf(Math.max(...loudness))).toBe(60);
  });

  test('reports a crash, and analyses the next clip in a new process that stays warm', async () => {
    const onProgress = once(() =>
      process.kill(analyser.getProcessId(), 'SIGKILL'),
    );
    const results = await Promise.all([
      analyser.analyseVideo(createRequest('good.mp4'), { onProgress }),
      analyseFile('good.mp4'),
    ]);
    expect(results).toMatchObject([
      { failureReason: 'crashed' },
      { status: 'ready' },
    ]);
    const processId = analyser.getProcessId();
    await analyseFile('missing.mp4');
    expect(analyser.getProcessId()).toBe(processId);
  });

  test('rejects an aborted call and ends its process', async () => {
    const controller = new AbortController();
    const options = {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    };
    await expect(
      analyser.analyseVideo(createRequest('good.mp4'), options),
    ).rejects.toMatchObject({ name: 'AbortError' });
    expect(analyser.getProcessId()).toBeUndefined();
  });

  test('reports a timeout', async () => {
    const result = await createAnalyser({ logger, timeoutMs: 20 }).analyseVideo(
      createRequest('good.mp4'),
    );
    expect(result).toEqual({ status: 'failed', failureReason: 'timeout' });
  });
});

test('analyse-video says when FFmpeg is missing', async () => {
  const stdout = await startModule('scripts/analyseVideo.ts', [__filename], {
    env: { PATH: __dirname },
  }).readStdout();
  expect(JSON.parse(stdout)).toMatchObject({
    status: 'failed',
    failureReason: 'ffmpegMissing',
    shots: [],
    scores: { stance: null },
  });
});
