import { maxBy, median, range } from 'es-toolkit';
import { quantile } from 'simple-statistics';
import { getElement } from '../../getElement';
import type { Handedness } from '../../protocol/entities/profile';
import type { DrawEpisode } from './drawEpisodes';
import {
  measureMotion,
  type FrameMotion,
  type Recording,
} from './measureMotion';
import type { ReleaseMoment } from './sampleShot';

// Windows in frames, relative to a candidate, at 20 to 30 frames a second. Ends are exclusive.
const HOLD_WINDOW = [-9, -1] as const;
const SNAP_WINDOW = [-2, 0] as const;
const ONSET_WINDOW = [0, 3] as const;
const POST_RELEASE_WINDOW = [5, 13] as const;
const SOUND_WINDOW = [-1, 4] as const;
const MIN_SEPARATION_FRAMES = 8;

const EPISODE_MARGIN_SECONDS = 0.6;
/** Added to both sides of a ratio, so that a step from nothing to noise is not an onset. */
const MOTION_FLOOR = 0.002;
const LOUDNESS_FLOOR = 10;
/** A draw arm that changes less than this is still. */
const MAX_STILL_MOTION = 0.008;

/** The least area that a string and two limbs change. */
const MIN_BOW_RISE = 0.01;
const MIN_ONSET_RATIO = 2.5;
const MIN_SHARP_STRENGTH = 5;
const MIN_SNAP_RATIO = 1.5;
const MIN_SOUND_RATIO = 2;
const SOUND_WEIGHT = 1.5;

export interface ReleaseCandidate extends ReleaseMoment {
  /** The factor by which the bow's and the draw arm's motion both rose; more if it was heard. */
  strength: number;
  /** A released arm is fastest at once. One that lets down or is lowered gathers speed. */
  isImpulsive: boolean;

  /** False when the draw arm never paused. */
  followsHold: boolean;
}

/** Element n of each list belongs to time `startSeconds` + n / `frameRate`. */
interface ReleaseSignals {
  startSeconds: number;
  frameRate: number;
  timeScale: number;
  motion: readonly FrameMotion[];
  loudness: readonly number[];
}

type FrameWindow = readonly [number, number];

function sliceWindow(
  values: readonly number[],
  index: number,
  [start, end]: FrameWindow,
): number[] {
  return values.slice(Math.max(0, index + start), index + end);
}

function calculateRatio(level: number, baselineValues: number[]): number {
  return (
    (level + MOTION_FLOOR) / (quantile(baselineValues, 0.75) + MOTION_FLOOR)
  );
}

function hasSoundOnset(loudness: readonly number[], index: number): boolean {
  const baseline =
    median(sliceWindow(loudness, index, HOLD_WINDOW)) + LOUDNESS_FLOOR;
  return sliceWindow(loudness, index, SOUND_WINDOW).some(
    value => value > MIN_SOUND_RATIO * baseline,
  );
}

/** True when the pixels alone leave little doubt that the string was released. */
export function isSharpOnset({
  followsHold,
  isImpulsive,
  strength,
}: ReleaseCandidate): boolean {
  return followsHold && isImpulsive && strength >= MIN_SHARP_STRENGTH;
}

/** Reads every `timeScale`-th frame, which plays slow motion of that factor at real speed. */
export function measureReleaseSignals(
  recording: Recording,
  episode: DrawEpisode,
  handedness: Handedness,
  timeScale: number,
): ReleaseSignals {
  const { frameRate, frameCount, loudness } = recording;
  const start =
    Math.max(
      0,
      Math.round((episode.startSeconds - EPISODE_MARGIN_SECONDS) * frameRate),
    ) + timeScale;
  const end = Math.min(
    frameCount,
    Math.round((episode.endSeconds + EPISODE_MARGIN_SECONDS) * frameRate),
  );
  return {
    startSeconds: start / frameRate,
    frameRate: frameRate / timeScale,
    timeScale,
    motion: measureMotion(
      recording,
      range(start - timeScale, end, timeScale),
      episode,
      handedness,
    ),
    loudness: timeScale === 1 ? loudness.slice(start, end) : [],
  };
}

/** The moments at which the bow and the draw arm start to move together, strongest first. */
export function findReleaseCandidates({
  startSeconds,
  frameRate,
  timeScale,
  motion,
  loudness,
}: ReleaseSignals): ReleaseCandidate[] {
  const drawArm = motion.map(frame => frame.drawArm);
  const bow = motion.map(frame => frame.bow);
  const indices = range(4, motion.length - 2);
  const followsHold = indices.some(index =>
    sliceWindow(drawArm, index, HOLD_WINDOW).every(
      value => value < MAX_STILL_MOTION,
    ),
  );

  const total = motion.map(frame => frame.drawArm + frame.bow);
  const calculateRise = (index: number) =>
    calculateRatio(
      getElement(total, index),
      sliceWindow(total, index, SNAP_WINDOW),
    );

  function createCandidate(
    index: number,
    baseline: FrameWindow,
  ): ReleaseCandidate {
    const onset = sliceWindow(drawArm, index, ONSET_WINDOW);
    const postReleaseMotion = sliceWindow(drawArm, index, POST_RELEASE_WINDOW);
    // The limbs can snap within one frame. The arm must keep moving, unlike a keyframe or a flash.
    const armRatio = calculateRatio(
      median(onset),
      sliceWindow(drawArm, index, baseline),
    );
    const bowPeak = Math.max(...sliceWindow(bow, index, ONSET_WINDOW));
    const bowBaseline = sliceWindow(bow, index, baseline);
    const hasBowMoved = bowPeak - median(bowBaseline) > MIN_BOW_RISE;
    // A busy background can mask the bow's ratio, so a sharp arm still makes a weak candidate.
    const ratio = Math.max(
      Math.min(armRatio, calculateRatio(bowPeak, bowBaseline)),
      armRatio >= MIN_SHARP_STRENGTH ? MIN_ONSET_RATIO : 0,
    );
    return {
      timeSeconds:
        startSeconds +
        maxBy([index - 1, index, index + 1], calculateRise) / frameRate,
      strength: hasBowMoved
        ? ratio * (hasSoundOnset(loudness, index) ? SOUND_WEIGHT : 1)
        : 0,
      isImpulsive:
        postReleaseMotion.length === 0 ||
        Math.max(...onset) > median(postReleaseMotion),
      timeScale,
      followsHold: baseline === HOLD_WINDOW,
    };
  }

  function findPeaks(
    baseline: FrameWindow,
    minStrength: number,
  ): ReleaseCandidate[] {
    return indices
      .map(index => createCandidate(index, baseline))
      .filter(candidate => candidate.strength >= minStrength)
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

  const candidates = findPeaks(HOLD_WINDOW, MIN_ONSET_RATIO);
  return followsHold
    ? candidates
    : [...candidates, ...findPeaks(SNAP_WINDOW, MIN_SNAP_RATIO)];
}
