import { clamp, minBy, noop, sortBy, uniqWith } from 'es-toolkit';
import {
  CLIP_LIMITS,
  type AnalysedClip,
  type AnalysisProgress,
  type Release,
} from '../../../core/formAnalysis';
import { createKeypoints } from '../../../core/formAnalysis/createKeypoints';
import {
  chooseArcher,
  explainMissingShot,
  mergeTracks,
  type TrackedPerson,
} from '../../../core/formAnalysis/detection/chooseArcher';
import type { DetectedRelease } from '../../../core/formAnalysis/detection/chooseReleases';
import { findReleases } from '../../../core/formAnalysis/detection/findReleases';
import { observeShot } from '../../../core/formAnalysis/detection/observeShot';
import { separateShots } from '../../../core/formAnalysis/detection/separateShots';
import { scoreShots } from '../../../core/formAnalysis/scoring/scoreShots';
import { correctAngle } from '../../../core/formAnalysis/shotPoses';
import { AnalysisError } from './analysisError';
import type { AnalysisRequest } from './analysisRequest';
import type { PoseModels } from './model/poseModels';
import { createPreciseSampler, type PreciseSampler } from './preciseSampler';
import {
  SAMPLES_PER_SECOND,
  trackPeople,
  type TrackSample,
} from './trackPeople';
import { decodeLoudness } from './video/decodeLoudness';
import type { DecodedVideo } from './video/decodeVideo';
import type { VideoSource } from './video/probeVideo';

/** The share of the progress bar that decoding and tracking take. */
const TRACKING_FRACTION = 0.75;

/** Releases closer together than this are one release, found from two draws or tracks. */
const MIN_SHOT_INTERVAL_SECONDS = 1;

interface Person extends TrackedPerson<TrackSample> {
  sampler: PreciseSampler;
}

interface PersonRelease {
  person: Person;
  release: DetectedRelease;
}

export type ReportProgress = (progress: AnalysisProgress) => void;

/** Each of `requested` takes its person and time scale from the nearest of `detected`. */
function moveReleases(
  detected: PersonRelease[],
  requested: Release[],
  durationSeconds: number,
): PersonRelease[] {
  return requested.flatMap(({ releaseTimeSeconds, isReleaseCertain }) => {
    const timeSeconds = clamp(releaseTimeSeconds, 0, durationSeconds);
    const nearest = minBy(detected, ({ release }) =>
      Math.abs(release.timeSeconds - timeSeconds),
    );
    return nearest
      ? {
          ...nearest,
          release: {
            ...nearest.release,
            timeSeconds,
            isCertain: isReleaseCertain,
          },
        }
      : [];
  });
}

/** Throws an `AnalysisError` if `video` shows no shot. */
export async function analyseFrames(
  models: PoseModels,
  source: VideoSource,
  video: DecodedVideo,
  request: AnalysisRequest,
  reportProgress: ReportProgress,
): Promise<AnalysedClip> {
  const loudness = decodeLoudness(source);
  // It is awaited after the tracking, which may throw first.
  loudness.catch(noop);
  const tracks = await trackPeople(models, video, timeSeconds => {
    const fraction = Math.min(
      1,
      timeSeconds / (source.durationSeconds ?? CLIP_LIMITS.maxRecordingSeconds),
    );
    reportProgress({
      stage: 'tracking',
      fraction: TRACKING_FRACTION * fraction,
    });
  });

  reportProgress({ stage: 'measuring', fraction: TRACKING_FRACTION });
  const recording = {
    ...video,
    frameCount: video.countFrames(),
    loudness: await loudness,
  };
  const durationSeconds = recording.frameCount / video.frameRate;
  const people: Person[] = [];
  for (const track of tracks) {
    const sampler = createPreciseSampler(models, video, track, request);
    people.push({
      track,
      sampler,
      releases: await findReleases(recording, track, sampler),
    });
  }
  const archerTracks = chooseArcher(people, video);
  if (archerTracks.length === 0) {
    throw new AnalysisError(
      explainMissingShot(tracks, durationSeconds * SAMPLES_PER_SECOND, video),
      `None of ${tracks.length} tracks has a release.`,
    );
  }

  reportProgress({ stage: 'measuring', fraction: (1 + TRACKING_FRACTION) / 2 });
  const detected = uniqWith(
    archerTracks.flatMap(person =>
      person.releases.map(release => ({ person, release })),
    ),
    (first, second) =>
      Math.abs(first.release.timeSeconds - second.release.timeSeconds) <
      MIN_SHOT_INTERVAL_SECONDS,
  );
  const releases = request.releases
    ? moveReleases(detected, request.releases, durationSeconds)
    : detected;
  const shots = [];
  for (const { person, release } of sortBy(releases, [
    entry => entry.release.timeSeconds,
  ]))
    shots.push(
      await observeShot(person.sampler, person.track, release, durationSeconds),
    );

  const fullDraw = shots.find(shot => shot.poses)?.poses;
  const { handedness } = fullDraw ?? request;
  const angle = fullDraw
    ? correctAngle(request.angle, fullDraw.view)
    : request.angle;
  const analysis = {
    video: {
      width: source.width,
      height: source.height,
      frameRate: video.frameRate,
      durationSeconds,
    },
    shots: separateShots(shots.map(({ shot }) => shot)),
    ...scoreShots(shots, request.bowType),
    keypoints: createKeypoints(
      mergeTracks(archerTracks.map(person => person.track)),
      mergeTracks(archerTracks.map(person => person.sampler.listSamples())),
      { ...video, durationSeconds },
      handedness,
    ),
  };
  return { analysis, tags: { angle, handedness } };
}
