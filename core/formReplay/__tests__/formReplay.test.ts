import fc from 'fast-check';
import {
  alignPose,
  findPriority,
  fitViewport,
  getPose,
  includesTime,
  listAngleMarks,
  listPhases,
  listShotSegments,
  moveRelease,
  projectPoint,
  snapToFrame,
  transformPose,
} from '..';
import { MIN_KEYPOINT_CONFIDENCE } from '../../formAnalysis';

const VIDEO = { width: 1920, height: 1080, durationSeconds: 20, frameRate: 30 };
const POSE = {
  leftShoulder: { x: 60, y: 40 },
  rightShoulder: { x: 40, y: 40 },
  leftElbow: { x: 80, y: 40 },
  leftWrist: { x: 90, y: 30 },
  leftHip: { x: 55, y: 80 },
  rightHip: { x: 45, y: 80 },
};

const createDouble = (min, max) => fc.double({ min, max, noNaN: true });

function createShot(releaseTimeSeconds) {
  return {
    drawTimeSeconds: releaseTimeSeconds - 3,
    anchorTimeSeconds: releaseTimeSeconds - 2,
    releaseTimeSeconds,
    followThroughEndTimeSeconds: releaseTimeSeconds + 1,
    isReleaseCertain: false,
  };
}

describe('timeline', () => {
  const timeline = { video: VIDEO, shots: [5, 15].map(createShot) };

  test('moving a release confirms it and leaves the others', () => {
    expect(moveRelease(timeline, 1, 14.5)).toEqual([
      { releaseTimeSeconds: 5, isReleaseCertain: false },
      { releaseTimeSeconds: 14.5, isReleaseCertain: true },
    ]);
  });

  test.each([
    [0, -0.1],
    [0, 9],
    [1, 8.9],
    [1, 20],
    [2, 16],
  ])('shot %d cannot be released at %d s', (shotIndex, timeSeconds) => {
    expect(moveRelease(timeline, shotIndex, timeSeconds)).toBeNull();
  });

  test('every position of the scrubber is an acceptable release', () => {
    fc.assert(
      fc.property(
        fc.uniqueArray(fc.integer({ min: 1, max: 39 }), { minLength: 1 }),
        fc.constantFrom(24, 25, 30000 / 1001, 30, 60),
        createDouble(-5, 25),
        (halfSeconds, frameRate, touchSeconds) => {
          const shots = halfSeconds
            .sort((a, b) => a - b)
            .map(count => createShot(count / 2));
          const clip = { video: { ...VIDEO, frameRate }, shots };
          for (const segment of listShotSegments(clip)) {
            const timeSeconds = snapToFrame(touchSeconds, frameRate, segment);
            expect(includesTime(segment, segment.shot.releaseTimeSeconds)).toBe(
              true,
            );
            expect(
              moveRelease(clip, segment.shotIndex, timeSeconds),
            ).not.toBeNull();
          }
        },
      ),
      { seed: 3 },
    );
  });

  test('a shot without a hold has no anchor phase', () => {
    const shots = [{ ...createShot(5), anchorTimeSeconds: null }];
    const [segment] = listShotSegments({ video: VIDEO, shots });
    expect(listPhases(segment, 25)).toEqual([
      { name: 'draw', startSeconds: 2, endSeconds: 5 },
      { name: 'release', startSeconds: 5, endSeconds: 5.04 },
      { name: 'followThrough', startSeconds: 5.04, endSeconds: 6 },
    ]);
  });
});

describe('poses', () => {
  test('a pose is in pixels and omits hidden keypoints', () => {
    const points = [
      { name: 'nose', x: 0.5, y: 0.5, conf: 0.9 },
      { name: 'leftAnkle', x: 0.5, y: 1.2, conf: MIN_KEYPOINT_CONFIDENCE / 2 },
    ];
    const keypoints = { frames: [{ t: 0, points }] };
    expect(getPose({ video: VIDEO, keypoints }, 0)).toEqual({
      nose: { x: 960, y: 540 },
    });
  });

  test('alignment undoes the distance and position of the camera', () => {
    fc.assert(
      fc.property(
        createDouble(0.2, 5),
        createDouble(-500, 500),
        (scale, offset) => {
          const filmed = transformPose(POSE, ({ x, y }) => ({
            x: x * scale + offset,
            y: y * scale - offset,
          }));
          expect(alignPose(filmed, POSE).leftWrist).toEqual({
            x: expect.closeTo(90),
            y: expect.closeTo(30),
          });
        },
      ),
      { seed: 3 },
    );
  });

  test('a pose without shoulders cannot be aligned', () => {
    expect(alignPose({ nose: { x: 1, y: 1 } }, POSE)).toBeNull();
  });

  test('only the angles of visible joints are marked, on the arm that holds the bow', () => {
    expect(listAngleMarks(POSE, 'right')).toMatchObject([
      { name: 'bowElbow', degrees: 135 },
      { name: 'trunk', degrees: 0 },
    ]);
    expect(listAngleMarks(POSE, 'left')[0]).toMatchObject({
      name: 'drawForearm',
      degrees: -45,
    });
  });
});

test('zooming keeps the whole region in view', () => {
  const view = { width: 336, height: 292 };
  fc.assert(
    fc.property(
      fc.record({
        x: createDouble(0, 1400),
        y: createDouble(0, 500),
        width: createDouble(50, 500),
        height: createDouble(50, 500),
      }),
      region => {
        const viewport = fitViewport(view, VIDEO, region);
        const { x, y } = projectPoint(viewport, region);
        const rightMargin = view.width - x - region.width * viewport.scale;
        const bottomMargin = view.height - y - region.height * viewport.scale;
        expect(Math.min(x, y, rightMargin, bottomMargin)).toBeCloseTo(0);
      },
    ),
    { seed: 3 },
  );
});

test('the priority is the lowest weak score, never one that was not visible', () => {
  const scores = {
    stance: null,
    anchor: 69,
    bowArm: 40,
    release: 70,
    followThrough: 40,
  };
  expect(findPriority(scores)).toBe('bowArm');
  expect(
    findPriority({ ...scores, anchor: 70, bowArm: 90, followThrough: null }),
  ).toBeNull();
});
