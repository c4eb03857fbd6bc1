import { readFile } from 'node:fs/promises';
import {
  CHECKPOINTS,
  formAnalysisSchema,
  interpolateKeypoints,
} from '../../../../core/formAnalysis';
import {
  ARCHER_CLIP_ANCHOR_SECONDS,
  ARCHER_CLIP_RELEASE_SECONDS,
  ARCHER_CLIP_SECONDS,
  renderArcherClip,
} from '../../../../dev/testing/archerClip';
import { createReplayCopy } from '../replayCopy';
import { probeVideo } from '../video/probeVideo';
import { describeWithFfmpeg, setUpClips } from './support/clipFixture';

const PQ_HEVC =
  '-vf scale=480:360,transpose=clock,zscale=tin=709:pin=709:min=709:t=smpte2084:p=2020:m=2020_ncl:npl=203,format=yuv420p10le ' +
  '-color_trc smpte2084 -color_primaries bt2020 -colorspace bt2020nc -c:v libx265';

describeWithFfmpeg('the real model on a drawn archer', () => {
  const { analyser, getPath, createRequest, analyseFile, convertClip } =
    setUpClips();
  const progressUpdates = [];
  let good;

  beforeAll(async () => {
    const onProgress = progress => progressUpdates.push(progress);
    good = (
      await analyser.analyseVideo(createRequest('good.mp4'), { onProgress })
    ).analysis;
  });

  async function analyseDrawing(options) {
    await renderArcherClip(getPath('drawing.mp4'), options);
    return analyseFile('drawing.mp4', {
      handedness: options.handedness ?? 'right',
    });
  }

  function expectGoodScores({ scores }) {
    for (const checkpoint of CHECKPOINTS)
      expect(
        Math.abs(scores[checkpoint] - good.scores[checkpoint]),
      ).toBeLessThanOrEqual(8);
  }

  const listReleaseTimes = ({ shots }) =>
    shots.map(shot => shot.releaseTimeSeconds);
  const findKeypoint = ({ keypoints }, name) =>
    interpolateKeypoints(keypoints.frames, 2).find(
      point => point.name === name,
    );

  test('finds the phases of a good shot and scores all five checkpoints', () => {
    expect(formAnalysisSchema.parse(good).shots).toMatchObject([
      {
        releaseTimeSeconds: expect.closeTo(ARCHER_CLIP_RELEASE_SECONDS, 1),
        isReleaseCertain: true,
      },
    ]);
    const [shot] = good.shots;
    expect(
      Math.abs(shot.anchorTimeSeconds - ARCHER_CLIP_ANCHOR_SECONDS),
    ).toBeLessThan(0.3);
    expect(shot.drawTimeSeconds).toBeLessThan(shot.anchorTimeSeconds);
    expect(shot.followThroughEndTimeSeconds).toBeGreaterThan(
      shot.releaseTimeSeconds,
    );
    expect(Math.min(...Object.values(good.scores))).toBeGreaterThanOrEqual(85);
  });

  test('reports each stage, with progress that never decreases', () => {
    const fractions = progressUpdates.map(progress => progress.fraction);
    expect([
      ...new Set(progressUpdates.map(progress => progress.stage)),
    ]).toEqual(['reading', 'tracking', 'measuring']);
    expect(fractions).toEqual(fractions.toSorted((a, b) => a - b));
  });

  test.each([
    [{ bowElbowDegrees: 150 }, 'bowArm'],
    [{ leanDegrees: 10 }, 'stance'],
    [{ bowArmDropDegrees: 15 }, 'followThrough'],
  ])(
    '%j lowers %s by 20 or more, and is measured within 3°',
    async (faults, checkpoint) => {
      const { scores, notes } = (await analyseDrawing({ faults })).analysis;
      expect(scores[checkpoint]).toBeGreaterThan(0);
      expect(scores[checkpoint]).toBeLessThanOrEqual(
        good.scores[checkpoint] - 20,
      );
      expectGoodScores({
        scores: { ...scores, [checkpoint]: good.scores[checkpoint] },
      });
      const { value } = notes.find(note => note.checkpoint === checkpoint);
      expect(Math.abs(value - Object.values(faults)[0])).toBeLessThanOrEqual(3);
    },
  );

  test('a left-handed archer scores the same, with the skeleton on their own side', async () => {
    const { analysis } = await analyseDrawing({ handedness: 'left' });
    expectGoodScores(analysis);
    expect(findKeypoint(good, 'leftWrist').x).toBeCloseTo(0.66, 1);
    expect(findKeypoint(analysis, 'rightWrist').x).toBeCloseTo(0.34, 1);
  });

  test('a wrong angle and handedness are corrected, and change nothing', async () => {
    expect(
      await analyseFile('good.mp4', { angle: 'rear', handedness: 'left' }),
    ).toEqual({
      status: 'ready',
      analysis: good,
      tags: { angle: 'side', handedness: 'right' },
    });
  });

  test('a snap shot with a dead release is found, and has no anchor', async () => {
    const { analysis } = await analyseDrawing({
      holdSeconds: 0,
      faults: { recoilFraction: 0 },
    });
    expect(analysis.shots).toMatchObject([
      {
        anchorTimeSeconds: null,
        releaseTimeSeconds: expect.closeTo(ARCHER_CLIP_RELEASE_SECONDS, 1),
      },
    ]);
    expect(analysis.scores.anchor).toBeNull();
    expect(analysis.scores.release).toBeLessThan(good.scores.release - 20);
  });

  test.each([1.2, 0])(
    'a let-down with holdSeconds %d is not a shot',
    async holdSeconds => {
      expect(await analyseDrawing({ holdSeconds, isLetDown: true })).toEqual({
        status: 'failed',
        failureReason: 'noShot',
      });
    },
  );

  test('slow motion is measured in real time', async () => {
    const { analysis } = await analyseDrawing({ timeScale: 4 });
    expect(listReleaseTimes(analysis)).toEqual([
      expect.closeTo(4 * ARCHER_CLIP_RELEASE_SECONDS, 1),
    ]);
    expect(analysis.shots[0].timeScale).toBe(4);
    expectGoodScores(analysis);
  });

  test('finds both shots of a clip with a variable frame rate', async () => {
    await convertClip(
      'two.mp4',
      "-filter_complex [0][0]concat,select='gt(t,1.5)+not(mod(n,3))' -vsync vfr",
    );
    const { analysis } = await analyseFile('two.mp4');
    expect(listReleaseTimes(analysis)).toEqual(
      [0, ARCHER_CLIP_SECONDS].map(start =>
        expect.closeTo(start + ARCHER_CLIP_RELEASE_SECONDS, 1),
      ),
    );
  });

  test('rotated HDR HEVC scores the same, and its replay copy is upright SDR H.264 without a location', async () => {
    await convertClip('sideways.mov', PQ_HEVC);
    await convertClip(
      'phone.mov',
      '-c copy -metadata:s:v rotate=90 -metadata location=+51.5007-000.1246/',
      'sideways.mov',
    );
    expectGoodScores((await analyseFile('phone.mov')).analysis);

    await createReplayCopy({
      videoPath: getPath('phone.mov'),
      outputPath: getPath('replay'),
    });
    expect(await probeVideo(getPath('replay'))).toMatchObject({
      width: 480,
      height: 360,
      isHdr: false,
      durationSeconds: ARCHER_CLIP_SECONDS,
    });
    const locationPattern = /51\.5007|loci/;
    expect(
      locationPattern.test(await readFile(getPath('phone.mov'), 'latin1')),
    ).toBe(true);
    const replay = await readFile(getPath('replay'), 'latin1');
    expect([replay.includes('avc1'), locationPattern.test(replay)]).toEqual([
      true,
      false,
    ]);
  });

  test('a moved release is scored at its new time', async () => {
    const releases = [{ releaseTimeSeconds: 2, isReleaseCertain: true }];
    const { analysis } = await analyseFile('good.mp4', { releases });
    expect(analysis.shots).toMatchObject(releases);
    expect(analysis.scores.release).toBeLessThan(good.scores.release - 20);
  });
});
