import { range } from 'es-toolkit';
import fc from 'fast-check';
import { chooseReleases } from '../detection/chooseReleases';
import {
  countChangedPixels,
  estimateCameraShift,
} from '../detection/frameDifference';
import { findReleaseCandidates } from '../detection/releaseCandidates';
import { createPose, RECOIL } from './support/poses';

describe('frame differences', () => {
  const SIZE = 120;
  const BOX = { left: 0, right: SIZE, top: 0, bottom: SIZE };
  const getScenery = (x, y) =>
    128 + 50 * Math.sin(x / 7) + 50 * Math.cos(y / 6);
  const createFrame = getLuma => ({
    width: SIZE,
    height: SIZE,
    planes: Uint8Array.from(range(SIZE * SIZE), index =>
      getLuma(index % SIZE, Math.floor(index / SIZE)),
    ),
  });
  const countChanges = (previous, current) =>
    countChangedPixels(
      previous,
      current,
      BOX,
      estimateCameraShift(previous, current),
    );

  test('camera shake changes nothing', () => {
    const shift = fc.double({ min: -6, max: 6, noNaN: true });
    fc.assert(
      fc.property(shift, shift, (shiftX, shiftY) => {
        const shaken = createFrame((x, y) =>
          getScenery(x + shiftX, y + shiftY),
        );
        expect(countChanges(createFrame(getScenery), shaken)).toBe(0);
      }),
      { seed: 3, numRuns: 30 },
    );
  });

  test('a string one pixel wide counts where it was and where it is', () => {
    const drawString = column =>
      createFrame((x, y) => (x === column ? 0 : getScenery(x, y)));
    expect(countChanges(drawString(40), drawString(70))).toBe(200);
  });
});

describe('findReleaseCandidates', () => {
  const getBurst = index => (index >= 60 && index < 66 ? 0.1 : 0);
  const findCandidates = (getMotion, loudness = []) =>
    findReleaseCandidates({
      startSeconds: 0,
      frameRate: 30,
      timeScale: 1,
      motion: range(90).map(getMotion),
      loudness,
    });
  const getRelease = index => ({
    drawArm: getBurst(index),
    bow: index === 60 ? 0.1 : 0,
  });

  test('finds the frame at which the bow and the draw arm start together', () => {
    expect(findCandidates(getRelease)).toMatchObject([
      { timeSeconds: 2, isImpulsive: true, followsHold: true },
    ]);
  });

  test('a sound at that moment strengthens the candidate', () => {
    const [heard] = findCandidates(
      getRelease,
      range(90).map(index => (index === 61 ? 900 : 30)),
    );
    expect(heard.strength).toBeGreaterThan(
      findCandidates(getRelease)[0].strength,
    );
  });

  test('ignores a flash, and movement behind a bow that stays still', () => {
    expect(
      findCandidates(index =>
        index === 60 ? { drawArm: 1, bow: 1 } : { drawArm: 0, bow: 0 },
      ),
    ).toEqual([]);
    expect(
      findCandidates(index => ({ drawArm: getBurst(index), bow: 0 })),
    ).toEqual([]);
  });
});

describe('chooseReleases', () => {
  const createCandidate = (timeSeconds, strength) => ({
    timeSeconds,
    strength,
    timeScale: 1,
    isImpulsive: true,
    followsHold: true,
  });
  const listReleases = async (getOverrides, ...candidates) => {
    const sampler = {
      angle: 'side',
      handedness: 'right',
      estimatePose: async time => createPose(getOverrides(time)),
    };
    const releases = await chooseReleases(
      sampler,
      candidates.map(([time, strength]) => createCandidate(time, strength)),
    );
    return releases.map(({ timeSeconds, isCertain }) => [
      timeSeconds,
      isCertain,
    ]);
  };
  const getShotEvery4Seconds = time => (time % 4 > 2 ? RECOIL : {});

  test('finds each shot of an archer who never lowers the bow', async () => {
    expect(await listReleases(getShotEvery4Seconds, [2, 30], [6, 9])).toEqual([
      [2, true],
      [6, true],
    ]);
  });

  test('marks a faint release uncertain', async () => {
    expect(await listReleases(getShotEvery4Seconds, [2, 3])).toEqual([
      [2, false],
    ]);
  });

  test('prefers the recoil to a stronger onset from lowering the bow', async () => {
    expect(await listReleases(getShotEvery4Seconds, [3, 30], [2, 9])).toEqual([
      [2, false],
    ]);
  });

  test('accepts a dead release, in which the hand stays put', async () => {
    expect(await listReleases(() => ({}), [2, 9])).toEqual([[2, true]]);
  });

  test('rejects an abrupt let-down', async () => {
    expect(
      await listReleases(
        time => (time > 2 ? { rightWrist: [350, 192] } : {}),
        [2, 30],
      ),
    ).toEqual([]);
  });
});
