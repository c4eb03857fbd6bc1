import { mapKeys, mapValues } from 'es-toolkit';
import fc from 'fast-check';
import { scoreShots } from '../scoring/scoreShots';
import { createObservedShot, RECOIL } from './support/poses';

const BENT_ELBOW = { leftElbow: [381, 214] };
const FEET_OUT_OF_FRAME = { leftAnkle: [332, 500], rightAnkle: [268, 500] };

const scoreShot = (options, bowType = 'recurve') =>
  scoreShots([createObservedShot(options)], bowType);
const listUnscored = ({ scores }) =>
  Object.keys(scores).filter(name => scores[name] === null);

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
    { kind: 'notVisible', cause: 'hiddenFromCamera' },
    { measure: 'trunkLean', value: 11, verdict: 'high' },
  ]);
});

test.each([
  ['back', 'side', -1, ['anchor']],
  ['oblique', 'other', 0.6, ['bowArm']],
  ['rear', 'rear', 0.1, ['bowArm']],
  ['front', 'front', 0.1, []],
])(
  'the %s view scores only what it shows',
  (_view, angle, widthScale, expected) => {
    const transformPose = pose =>
      mapValues(pose, point => ({
        ...point,
        x: 300 + (point.x - 300) * widthScale,
      }));
    expect(listUnscored(scoreShot({ angle, transformPose }))).toEqual(expected);
  },
);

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
