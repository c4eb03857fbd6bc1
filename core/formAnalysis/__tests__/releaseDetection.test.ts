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
      { timeSeconds: 2, isImpulsive: true, isSnapShot: false },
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

  test('finds a jump of the bow during a draw, also between two still periods', () => {
    expect(
      findCandidates(index => ({
        drawArm: index >= 30 && index <= 60 ? 0.05 : 0,
        bow: index === 60 ? 0.1 : 0,
      })),
    ).toMatchObject([{ timeSeconds: 2, isSnapShot: true }]);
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
  const createCandidate = ([timeSeconds, strength, isSnapShot = false]) => ({
    timeSeconds,
    strength,
    timeScale: 1,
    isImpulsive: true,
    isSnapShot,
  });
  const listReleases = async (getOverrides, ...candidates) => {
    const sampler = {
      angle: 'side',
      handedness: 'right',
      estimatePose: async time => createPose(getOverrides(time)),
    };
    const releases = await chooseReleases(
      sampler,
      candidates.map(createCandidate),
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

  test('marks a weak onset uncertain', async () => {
    expect(await listReleases(getShotEvery4Seconds, [2, 3])).toEqual([
      [2, false],
    ]);
  });

  test('prefers the recoil to a stronger onset from lowering the bow', async () => {
    expect(await listReleases(getShotEvery4Seconds, [3, 30], [2, 9])).toEqual([
      [2, false],
    ]);
  });

  test('accepts a dead release, in which the hand does not move', async () => {
    expect(await listReleases(() => ({}), [2, 9])).toEqual([[2, true]]);
  });

  /** The wrist's x is 370 at the bow and 284 at anchor. It reaches `releaseX` every 2 s. */
  const simulateDraw = (releaseX, finishX) => timeSeconds => {
    const cycleSeconds = timeSeconds % 2;
    const x = cycleSeconds < 1 ? finishX : cycleSeconds < 1.7 ? 370 : releaseX;
    return { rightWrist: [x, 190] };
  };

  test.each([
    ['a recoil', 284, 248, 9, [[2, true]]],
    ['a short draw with a recoil', 330, 248, 2, [[2, false]]],
    ['a dead release', 284, 284, 9, [[2, false]]],
    ['a weak onset on reaching the anchor', 284, 284, 4, []],
    ['a draw that continues to the anchor', 330, 284, 4, []],
    ['a let-down', 284, 350, 30, []],
  ])(
    'classifies %s without a hold',
    async (_name, releaseX, finishX, strength, expected) => {
      expect(
        await listReleases(simulateDraw(releaseX, finishX), [
          2,
          strength,
          true,
        ]),
      ).toEqual(expected);
    },
  );

  test('finds two snap shots that are 2 s apart', async () => {
    expect(
      await listReleases(simulateDraw(284, 248), [2, 9, true], [4, 8, true]),
    ).toEqual([
      [2, true],
      [4, true],
    ]);
  });

  test('rejects a snap shot that no draw precedes', async () => {
    expect(await listReleases(() => ({}), [2, 9, true])).toEqual([]);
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
