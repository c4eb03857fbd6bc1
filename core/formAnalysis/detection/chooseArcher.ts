import { inRange, maxBy, partition, sortBy, uniqBy } from 'es-toolkit';
import { calculateElevation, type FrameSize } from '../geometry';
import {
  calculateTorsoLength,
  comparePoses,
  findNearestSample,
  getHeadCenter,
  getHipCenter,
  getShoulderCenter,
  type Pose,
  type PoseSample,
} from '../pose';
import type { FailureReason } from '../result';
import type { DetectedRelease } from './chooseReleases';
import { isUpperBodyInFrame } from './verifyRelease';

/** In torso lengths. Two people cannot stand this close together. */
const SAME_POSITION_DISTANCE = 0.4;
/** A false detection is not upright for this fraction of a clip. */
const MIN_PRESENCE_FRACTION = 0.25;
const MIN_TRUNK_ELEVATION_DEGREES = 45;
/** A head nearer to a side than this fraction of the frame leaves an arm cut off. */
const EDGE_FRACTION = 0.15;

export interface TrackedPerson<Sample extends PoseSample> {
  track: Sample[];
  releases: DetectedRelease[];
}

function calculateProminence(pose: Pose, { width }: FrameSize): number {
  return (
    calculateTorsoLength(pose) *
    (1 - Math.abs(getShoulderCenter(pose).x / width - 0.5))
  );
}

/**
 * The tracks of the largest and most central person who shoots. Someone
 * who walks past can split a track, so others that shoot from the same position join it.
 */
export function chooseArcher<Person extends TrackedPerson<PoseSample>>(
  people: readonly Person[],
  frameSize: FrameSize,
): Person[] {
  const shooters = people.flatMap(person =>
    person.releases.slice(0, 1).map(({ timeSeconds }) => ({
      person,
      pose: findNearestSample(person.track, timeSeconds).pose,
    })),
  );
  const main = maxBy(shooters, ({ pose }) =>
    calculateProminence(pose, frameSize),
  );
  if (!main) return [];
  return shooters
    .filter(
      ({ pose }) => comparePoses(pose, main.pose) < SAME_POSITION_DISTANCE,
    )
    .map(({ person }) => person);
}

/** One sample for each time at which any of `tracks` has one. */
export function mergeTracks(tracks: readonly PoseSample[][]): PoseSample[] {
  return sortBy(
    uniqBy(tracks.flat(), sample => sample.timeSeconds),
    ['timeSeconds'],
  );
}

/** Why a clip has no shot. `sampleCount` is the length of a track that spans the clip. */
export function explainMissingShot(
  tracks: readonly PoseSample[][],
  sampleCount: number,
  { width }: FrameSize,
): FailureReason {
  const samples = mergeTracks(tracks.filter(track => track.length > 2));
  const [cutOff, framed] = partition(
    samples,
    ({ pose }) =>
      !isUpperBodyInFrame(pose) ||
      !inRange(getHeadCenter(pose).x / width, EDGE_FRACTION, 1 - EDGE_FRACTION),
  );
  const uprightCount = framed.filter(
    ({ pose }) =>
      calculateElevation(getHipCenter(pose), getShoulderCenter(pose)) >
      MIN_TRUNK_ELEVATION_DEGREES,
  ).length;
  if (cutOff.length > uprightCount) return 'archerOutOfFrame';
  return uprightCount < MIN_PRESENCE_FRACTION * sampleCount
    ? 'noArcher'
    : 'noShot';
}
