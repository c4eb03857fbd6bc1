import { minBy } from 'es-toolkit';
import { calculateDistance } from '../../../core/formAnalysis';
import {
  calculateTorsoLength,
  comparePoses,
  getHeadCenter,
  type PoseSample,
} from '../../../core/formAnalysis/pose';
import type { Person } from './model/personDetector';
import type { PoseEstimate } from './model/poseEstimator';
import type { PoseModels } from './model/poseModels';
import type { DecodedVideo, VideoFrame } from './video/decodeVideo';

export const SAMPLES_PER_SECOND = 5;
const SAMPLES_PER_DETECTION = 5;
const MAX_ACTIVE_TRACKS = 3;
/** A person who is smaller than this, relative to the largest one, is in the background. */
const MIN_RELATIVE_SIZE = 0.6;
/** Where square tiles are centred, as fractions of the frame's long side. */
const TILE_POSITIONS = [0.5, 0.25, 0.75];

// In torso lengths.
const SAME_PERSON_DISTANCE = 0.3;
const MAX_STEP_DISTANCE = 0.6;
const MAX_REJOIN_DISTANCE = 1;

export type TrackSample = PoseSample & PoseEstimate;

interface Track {
  samples: TrackSample[];
  latest: TrackSample;
  isActive: boolean;
}

function appendSample(track: Track, sample: TrackSample): void {
  track.samples.push(sample);
  track.latest = sample;
  track.isActive = true;
}

function isTracked(face: Person['face'], samples: TrackSample[]): boolean {
  return samples.some(
    ({ pose }) =>
      calculateDistance(face, getHeadCenter(pose)) <
      SAME_PERSON_DISTANCE * calculateTorsoLength(pose),
  );
}

function getActiveSamples(tracks: Track[]): TrackSample[] {
  return tracks.filter(track => track.isActive).map(track => track.latest);
}

/** Searches the whole frame, then magnified tiles, in which a distant archer is large enough. */
async function findPeople(
  models: PoseModels,
  frame: VideoFrame,
): Promise<Person[]> {
  const { width, height } = frame;
  const longSide = Math.max(width, height);
  const searchAreas = [
    { position: 0.5, size: longSide },
    ...TILE_POSITIONS.map(position => ({ position, size: longSide / 2 })),
  ];
  for (const { position, size } of searchAreas) {
    const center =
      width > height
        ? { x: width * position, y: height / 2 }
        : { x: width / 2, y: height * position };
    const people = await models.detectPeople(frame, {
      center,
      size,
      rotationRadians: 0,
    });
    if (people.length > 0) return people;
  }
  return [];
}

async function extendTracks(
  models: PoseModels,
  tracks: Track[],
  frame: VideoFrame,
  timeSeconds: number,
): Promise<void> {
  const steps = [];
  for (const track of tracks.filter(({ isActive }) => isActive)) {
    track.isActive = false;
    const estimate = await models.estimateCoarsePose(
      frame,
      track.latest.region,
    );
    if (estimate)
      steps.push({
        track,
        estimate,
        distance: comparePoses(track.latest.pose, estimate.pose),
      });
  }
  // When two tracks reach one person, the track that moved less keeps that person.
  for (const { track, estimate, distance } of steps.sort(
    (a, b) => a.distance - b.distance,
  )) {
    if (
      distance < MAX_STEP_DISTANCE &&
      !isTracked(getHeadCenter(estimate.pose), getActiveSamples(tracks))
    )
      appendSample(track, { ...estimate, timeSeconds });
  }
}

async function startTracks(
  models: PoseModels,
  tracks: Track[],
  frame: VideoFrame,
  timeSeconds: number,
): Promise<void> {
  for (const { face, region } of await findPeople(models, frame)) {
    const activeSamples = getActiveSamples(tracks);
    if (activeSamples.length === MAX_ACTIVE_TRACKS) return;
    const isInBackground = activeSamples.some(
      sample => region.size < MIN_RELATIVE_SIZE * sample.region.size,
    );
    if (isInBackground || isTracked(face, activeSamples)) continue;
    const estimate = await models.estimateCoarsePose(frame, region);
    if (!estimate || isTracked(getHeadCenter(estimate.pose), activeSamples))
      continue;

    const sample = { ...estimate, timeSeconds };
    const measureDistance = (track: Track) =>
      comparePoses(track.latest.pose, sample.pose);
    const lostTrack = minBy(
      tracks.filter(track => !track.isActive),
      measureDistance,
    );
    if (lostTrack && measureDistance(lostTrack) < MAX_REJOIN_DISTANCE)
      appendSample(lostTrack, sample);
    else tracks.push({ samples: [sample], latest: sample, isActive: true });
  }
}

/** Follows each person in the foreground through the clip, while it is being decoded. */
export async function trackPeople(
  models: PoseModels,
  video: DecodedVideo,
  onProgress: (timeSeconds: number) => void,
): Promise<TrackSample[][]> {
  const frameStep = Math.round(video.frameRate / SAMPLES_PER_SECOND);
  const tracks: Track[] = [];
  for (
    let sampleIndex = 0;
    await video.waitForFrame(sampleIndex * frameStep);
    sampleIndex += 1
  ) {
    const frame = video.readFrame(sampleIndex * frameStep);
    const timeSeconds = (sampleIndex * frameStep) / video.frameRate;
    const previousCount = getActiveSamples(tracks).length;
    await extendTracks(models, tracks, frame, timeSeconds);
    if (
      sampleIndex % SAMPLES_PER_DETECTION === 0 ||
      getActiveSamples(tracks).length < previousCount
    )
      await startTracks(models, tracks, frame, timeSeconds);
    onProgress(timeSeconds);
  }
  return tracks.map(track => track.samples);
}
