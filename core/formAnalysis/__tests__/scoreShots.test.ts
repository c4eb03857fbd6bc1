import { mapKeys, mapValues } from 'es-toolkit';
import fc from 'fast-check';
import { scoreShots } from '../scoring/scoreShots';
import { correctAngle } from '../shotPoses';
import { createObservedShot, RECOIL } from './support/poses';

const BENT_ELBOW = { leftElbow: [381, 214] };
const FEET_OUT_OF_FRAME = { leftAnkle: [332, 500], rightAnkle: [268, 500] };

const scoreShot = (options, bowType = 'recurve') =>
  scoreShots([createObservedShot(options)], bowType);
const listUnscored = ({ scores }) =>
  Object.keys(scores).filter(name => scores[name] === null);
const scaleWidth = widthScale => pose =>
  mapValues(pose, point => ({
    ...point,
    x: 300 + (point.x - 300) * widthScale,
  }));

test('good form scores above 90 on every checkpoint, with no fault', () => {
  const { scores, notes } = scoreShot();
  expect(Math.min(...Object.values(scores))).toBeGreaterThan(90);
  expect(notes.filter(note => note.verdict !== 'good')).toEqual([]);
});

test.each([
  [
    'stance',
    'stanceWidth',
    'low',
    { held: { leftAnkle: [308, 455], rightAnkle: [292, 455] } },
  ],
  ['anchor', 'drawElbowHeight', 'low', { held: { rightElbow: [232, 214] } }],
  ['bowArm', 'bowElbowAngle', 'low', { held: BENT_ELBOW }],
  ['release', 'drawHandTravel', 'low', { released: {} }],
  [
    'followThrough',
    'bowArmDrop',
    'high',
    { released: { ...RECOIL, leftWrist: [425, 223] } },
  ],
])('only %s falls when %s is %s', (checkpoint, measure, verdict, options) => {
  const good = scoreShot().scores;
  const { scores, notes } = scoreShot(options);
  expect(scores[checkpoint]).toBeLessThan(good[checkpoint] - 20);
  expect({ ...scores, [checkpoint]: good[checkpoint] }).toEqual(good);
  expect(notes.find(note => note.checkpoint === checkpoint)).toMatchObject({
    measure,
    verdict,
  });
});

test('a short recoil is a fault with a recurve but not with a compound', () => {
  const options = { released: { rightWrist: [274, 190] } };
  expect(scoreShot(options, 'recurve').scores.release).toBeLessThan(70);
  expect(scoreShot(options, 'compound').scores.release).toBeGreaterThan(90);
});

test('a snap shot lacks only the anchor score, and has no partlyVisible note', () => {
  const result = scoreShot({ hasHold: false });
  expect(listUnscored(result)).toEqual(['anchor']);
  expect(result.notes.filter(note => note.kind !== 'measurement')).toEqual([
    { kind: 'notVisible', checkpoint: 'anchor', cause: 'noHold' },
  ]);
});

test('a clip scores the median of its shots', () => {
  const shots = [{}, { held: BENT_ELBOW }, {}].map(createObservedShot);
  expect(scoreShots(shots, 'recurve')).toEqual(scoreShot());
});

test('stance is not scored without the feet, but a lean is still noted', () => {
  const result = scoreShot({
    held: { ...FEET_OUT_OF_FRAME, leftHip: [340, 300], rightHip: [300, 300] },
  });
  expect(listUnscored(result)).toEqual(['stance']);
  expect(
    result.notes.filter(note => note.checkpoint === 'stance'),
  ).toMatchObject([
    { kind: 'notVisible', cause: 'feetHidden' },
    { measure: 'trunkLean', value: 11, verdict: 'high' },
  ]);
});

test.each([
  ['back', 'side', -1, ['anchor']],
  ['oblique', 'other', 0.6, ['bowArm']],
  ['oblique back', 'other', -0.6, ['anchor']],
  ['rear', 'rear', 0.1, ['bowArm']],
  ['front', 'front', 0.1, []],
])(
  'the %s view scores only what it shows',
  (_view, angle, widthScale, expected) => {
    const transformPose = scaleWidth(widthScale);
    expect(listUnscored(scoreShot({ angle, transformPose }))).toEqual(expected);
  },
);

test('an oblique view names the measures that each score lacks', () => {
  const { notes } = scoreShot({
    angle: 'other',
    transformPose: scaleWidth(0.6),
  });
  expect(notes.filter(note => note.kind === 'partlyVisible')).toMatchObject([
    { checkpoint: 'stance', missingMeasures: ['trunkLean', 'stanceWidth'] },
    {
      checkpoint: 'anchor',
      missingMeasures: ['anchorDistance', 'drawElbowHeight'],
    },
    { checkpoint: 'release', missingMeasures: ['drawHandTravel'] },
  ]);
});

test('a draw arm that the model rates as hidden is not scored', () => {
  const transformPose = pose => ({
    ...pose,
    rightElbow: { ...pose.rightElbow, confidence: 0.05 },
    rightWrist: { ...pose.rightWrist, confidence: 0.05 },
  });
  expect(listUnscored(scoreShot({ transformPose }))).toEqual([
    'anchor',
    'release',
  ]);
});

test.each([
  ['front', 1, 'side'],
  ['other', 1, 'side'],
  ['side', 0.8, 'side'],
  ['other', 0.8, 'other'],
  ['side', 0.6, 'other'],
  ['side', 0.1, 'other'],
  ['rear', 0.1, 'rear'],
  ['rear', -1, 'other'],
])('the tag %s at width scale %d becomes %s', (angle, widthScale, expected) => {
  const { poses } = createObservedShot({
    angle,
    transformPose: scaleWidth(widthScale),
  });
  expect(correctAngle(angle, poses.view)).toBe(expected);
});

test('scores do not depend on position, size or mirroring', () => {
  const options = { held: BENT_ELBOW };
  const swapSide = name =>
    name.replace(/left|right/, side => (side === 'left' ? 'right' : 'left'));
  fc.assert(
    fc.property(
      fc.integer({ min: -500, max: 500 }),
      fc.double({ min: 0.3, max: 4, noNaN: true }),
      fc.boolean(),
      (offset, scale, isMirrored) => {
        const transformPose = pose =>
          mapValues(
            mapKeys(pose, (_point, name) =>
              isMirrored ? swapSide(name) : name,
            ),
            point => ({
              ...point,
              x: offset + point.x * (isMirrored ? -scale : scale),
              y: offset + point.y * scale,
            }),
          );
        expect(scoreShot({ ...options, transformPose }).scores).toEqual(
          scoreShot(options).scores,
        );
      },
    ),
    { seed: 3 },
  );
});
