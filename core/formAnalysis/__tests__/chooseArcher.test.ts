import { mapValues, range } from 'es-toolkit';
import { chooseArcher, explainMissingShot } from '../detection/chooseArcher';
import { createPose } from './support/poses';

const FRAME_SIZE = { width: 640, height: 480 };

function createPerson({
  offset = 0,
  scale = 1,
  releases = [{ timeSeconds: 1 }],
}) {
  const pose = mapValues(createPose(), point => ({
    ...point,
    x: point.x * scale + offset,
    y: point.y * scale,
  }));
  return {
    releases,
    track: range(10).map(index => ({ timeSeconds: index / 5, pose })),
  };
}

test('chooses the most prominent person who shoots, with every track at that position', () => {
  const bystander = createPerson({ scale: 1.5, releases: [] });
  const neighbour = createPerson({ scale: 0.7 });
  const archer = [createPerson({}), createPerson({ offset: 5 })];
  expect(chooseArcher([bystander, neighbour, ...archer], FRAME_SIZE)).toEqual(
    archer,
  );
});

test.each([
  ['noShot', 0, 10],
  ['archerOutOfFrame', 300, 10],
  ['noArcher', 0, 100],
])('explains a clip without a shot as %s', (expected, offset, sampleCount) => {
  expect(
    explainMissingShot(
      [createPerson({ offset }).track],
      sampleCount,
      FRAME_SIZE,
    ),
  ).toBe(expected);
});
