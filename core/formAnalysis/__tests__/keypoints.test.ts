import { createKeypoints } from '../createKeypoints';
import { interpolateKeypoints } from '../keypoints';
import { createPose } from './support/poses';

const VIDEO = { width: 1000, height: 500, durationSeconds: 4 };

const createSample = (timeSeconds, noseX) => ({
  timeSeconds,
  pose: createPose({ nose: [noseX, 170] }),
});
const { frames } = createKeypoints(
  [createSample(0, 300), createSample(0.4, 900), createSample(3.8, 300)],
  [createSample(0.5, 400)],
  VIDEO,
  'right',
);

test('interpolates between frames, with precise poses in place of coarse ones', () => {
  expect(interpolateKeypoints(frames, 0.25)[0]).toEqual({
    name: 'nose',
    x: expect.closeTo(0.35),
    y: 0.34,
    conf: 1,
  });
});

test('has no skeleton while the archer is lost', () => {
  expect(interpolateKeypoints(frames, 2)).toEqual([]);
});
