import { maxBy, mean, median, range } from 'es-toolkit';
import { quantile } from 'simple-statistics';
import { getElement } from '../../getElement';
import type { ReleaseSignals } from './releaseSignals';
import type { ReleaseMoment } from './sampleShot';

// Windows in frames, relative to a candidate, at 20 to 30 frames a second. Ends are exclusive.
const HOLD_WINDOW = [-9, -1] as const;
const DRAW_WINDOW = [-3, 0] as const;
const ONSET_WINDOW = [0, 3] as const;
const POST_RELEASE_WINDOW = [5, 13] as const;
const SOUND_WINDOW = [-1, 4] as const;
const MIN_SEPARATION_FRAMES = 8;

/** Added to both sides of a ratio, so that a step from nothing to noise is not an onset. */
const MOTION_FLOOR = 0.002;
const LOUDNESS_FLOOR = 10;
/** A draw arm that changes less than this is still. */
const MAX_STILL_MOTION = 0.008;

/** The least area that a string and two limbs change. */
const MIN_BOW_RISE = 0.01;
const MIN_SNAP_RATIO = 1.5;
export const MIN_ONSET_STRENGTH = 2.5;
const MIN_SHARP_STRENGTH = 5;
const MIN_SOUND_RATIO = 2;
const SOUND_WEIGHT = 1.5;
/** Motion varies more in a draw than in a hold, so the same rise is weaker evidence. */
const SNAP_WEIGHT = 0.5;

export interface ReleaseCandidate extends ReleaseMoment {
  /** The factor by which motion rose; more if it was heard. */
  strength: number;
  /** A released arm is fastest at once. One that lets down or is lowered accelerates. */
  isImpulsive: boolean;
  /** True if the rise is relative to a draw in progress, and false if to a hold. */
  isSnapShot: boolean;
}

type FrameWindow = readonly [number, number];

interface Onset {
  frameIndex: number;
  ratio: number;
}

/** Null if no release can start at `index`. */
type MeasureOnset = (
  drawArm: readonly number[],
  bow: readonly number[],
  index: number,
) => Onset | null;

function sliceWindow(
  values: readonly number[],
  index: number,
  [start, end]: FrameWindow,
): number[] {
  return values.slice(Math.max(0, index + start), index + end);
}

function calculateRatio(level: number, baseline: number): number {
  return (level + MOTION_FLOOR) / (baseline + MOTION_FLOOR);
}

function hasSoundOnset(loudness: readonly number[], index: number): boolean {
  const baseline =
    median(sliceWindow(loudness, index, HOLD_WINDOW)) + LOUDNESS_FLOOR;
  return sliceWindow(loudness, index, SOUND_WINDOW).some(
    value => value > MIN_SOUND_RATIO * baseline,
  );
}

function isImpulse(drawArm: readonly number[], index: number): boolean {
  const laterMotion = sliceWindow(drawArm, index, POST_RELEASE_WINDOW);
  return (
    laterMotion.length === 0 ||
    Math.max(...sliceWindow(drawArm, index, ONSET_WINDOW)) > median(laterMotion)
  );
}

/** After a hold, the bow and the draw arm start to move together. */
const measureHoldOnset: MeasureOnset = (drawArm, bow, index) => {
  const bowPeak = Math.max(...sliceWindow(bow, index, ONSET_WINDOW));
  const bowBaseline = sliceWindow(bow, index, HOLD_WINDOW);
  if (bowPeak - median(bowBaseline) <= MIN_BOW_RISE) return null;
  // The limbs can snap within one frame. The arm must keep moving, unlike a keyframe or a flash.
  const armRatio = calculateRatio(
    median(sliceWindow(drawArm, index, ONSET_WINDOW)),
    quantile(sliceWindow(drawArm, index, HOLD_WINDOW), 0.75),
  );
  // A busy background can mask the bow's ratio, so a sharp arm still makes a weak candidate.
  const ratio = Math.max(
    Math.min(armRatio, calculateRatio(bowPeak, quantile(bowBaseline, 0.75))),
    armRatio >= MIN_SHARP_STRENGTH ? MIN_ONSET_STRENGTH : 0,
  );
  const getTotal = (frameIndex: number) =>
    getElement(drawArm, frameIndex) + getElement(bow, frameIndex);
  const calculateRise = (frameIndex: number) =>
    calculateRatio(
      getTotal(frameIndex),
      Math.max(getTotal(frameIndex - 1), getTotal(frameIndex - 2)),
    );
  return {
    ratio,
    frameIndex: maxBy([index - 1, index, index + 1], calculateRise),
  };
};

/** During a draw the arm is already moving, so only the string and limbs must jump. */
const measureSnapOnset: MeasureOnset = (drawArm, bow, index) => {
  const bowBaseline = mean(sliceWindow(bow, index, DRAW_WINDOW));
  const bowRatio = calculateRatio(getElement(bow, index), bowBaseline);
  if (
    Math.max(...sliceWindow(drawArm, index, HOLD_WINDOW)) < MAX_STILL_MOTION ||
    getElement(bow, index) - bowBaseline <= MIN_BOW_RISE ||
    bowRatio < MIN_SNAP_RATIO
  )
    return null;
  const armRatio = calculateRatio(
    median(sliceWindow(drawArm, index, ONSET_WINDOW)),
    mean(sliceWindow(drawArm, index, DRAW_WINDOW)),
  );
  return {
    ratio: SNAP_WEIGHT * bowRatio * Math.max(1, armRatio),
    frameIndex: index,
  };
};

function findPeaks(
  { startSeconds, frameRate, timeScale, motion, loudness }: ReleaseSignals,
  isSnapShot: boolean,
): ReleaseCandidate[] {
  const drawArm = motion.map(frame => frame.drawArm);
  const bow = motion.map(frame => frame.bow);
  const measureOnset = isSnapShot ? measureSnapOnset : measureHoldOnset;
  return range(4, motion.length - 2)
    .flatMap(index => {
      const onset = measureOnset(drawArm, bow, index);
      if (!onset) return [];
      return {
        timeSeconds: startSeconds + onset.frameIndex / frameRate,
        timeScale,
        strength:
          onset.ratio * (hasSoundOnset(loudness, index) ? SOUND_WEIGHT : 1),
        isImpulsive: isImpulse(drawArm, index),
        isSnapShot,
      };
    })
    .filter(({ strength }) => isSnapShot || strength >= MIN_ONSET_STRENGTH)
    .sort((a, b) => b.strength - a.strength)
    .filter(({ timeSeconds }, rank, sorted) =>
      sorted
        .slice(0, rank)
        .every(
          stronger =>
            Math.abs(stronger.timeSeconds - timeSeconds) * frameRate >=
            MIN_SEPARATION_FRAMES,
        ),
    );
}

/** True when the pixels alone leave little doubt that the string was released. */
export function isSharpOnset({
  isImpulsive,
  strength,
}: ReleaseCandidate): boolean {
  return isImpulsive && strength >= MIN_SHARP_STRENGTH;
}

/** The onsets after a hold, then those during a draw. Each group is strongest first. */
export function findReleaseCandidates(
  signals: ReleaseSignals,
): ReleaseCandidate[] {
  // Skipping frames makes every movement abrupt, so snap shots are found at real speed only.
  return signals.timeScale === 1
    ? [...findPeaks(signals, false), ...findPeaks(signals, true)]
    : findPeaks(signals, false).filter(isSharpOnset);
}
