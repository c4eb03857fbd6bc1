import { maxBy, sortBy, uniqBy } from 'es-toolkit';
import {
  calculateTorsoLength,
  comparePoses,
  findNearestSample,
  getHeadCentre,
  getShoulderCentre,
  type Pose,
  type PoseSample,
} from '../pose';
import type { FailureReason } from '../result';
import type { DetectedRelease } from './chooseReleases';
import { isUpperBodyInFrame } from './verifyRelease';

/** In torso lengths. Two people cannot stand this close together. */
const SAME_POSITION_DISTANCE = 0.4;
/** The model sees people in scenery, but not for this share of a clip. */
const MIN_PRESENCE_FRACTION = 0.25;
/** A head nearer to the side or top than this fraction of the frame leaves the archer cut off. */
const EDGE_FRACTION = 0.1;

export interface TrackedPerson<Sample extends PoseSample> {
  track: Sample[];
  releases: DetectedRelease[];
}

interface FrameSize {
  width: number;
  height: number;
}

function calculateProminence(pose: Pose, { width }: FrameSize): number {
  return (
    calculateTorsoLength(pose) *
    (1 - Math.abs(getShoulderCentre(pose).x / width - 0.5))
  );
}

/**
 * The tracks of the largest and most central person who shoots, the main one first. Someone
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
  { width, height }: FrameSize,
): FailureReason {
  const samples = mergeTracks(tracks.filter(track => track.length > 2));
  if (samples.length < MIN_PRESENCE_FRACTION * sampleCount) return 'noArcher';
  const framedSamples = samples.filter(({ pose }) => {
    const { x, y } = getHeadCentre(pose);
    return (
      isUpperBodyInFrame(pose) &&
      Math.min(x / width, 1 - x / width, y / height) > EDGE_FRACTION
    );
  });
  return framedSamples.length < samples.length / 2
    ? 'archerOutOfFrame'
    : 'noShot';
}
