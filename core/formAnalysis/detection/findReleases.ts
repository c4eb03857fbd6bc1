import type { PoseSample } from '../pose';
import { chooseReleases, type DetectedRelease } from './chooseReleases';
import { findDrawEpisodes, type DrawEpisode } from './drawEpisodes';
import type { Recording } from './measureMotion';
import { findReleaseCandidates } from './releaseCandidates';
import { measureReleaseSignals } from './releaseSignals';
import type { PoseSampler } from './sampleShot';
import { estimateTimeScale, TIME_SCALES } from './timeScale';

/** In real seconds. A shorter episode cannot be a slowed hold and release. */
const MIN_SLOWED_EPISODE_SECONDS = 0.8;

async function findEpisodeReleases(
  recording: Recording,
  episode: DrawEpisode,
  sampler: PoseSampler,
): Promise<DetectedRelease[]> {
  const maxTimeScale = Math.max(
    1,
    (episode.endSeconds - episode.startSeconds) / MIN_SLOWED_EPISODE_SECONDS,
  );
  for (const timeScale of TIME_SCALES.filter(scale => scale <= maxTimeScale)) {
    const candidates = findReleaseCandidates(
      measureReleaseSignals(recording, episode, sampler.handedness, timeScale),
    );
    const releases = await chooseReleases(sampler, candidates);
    if (releases.length > 0) return releases;
  }
  return [];
}

/** The releases of the person in `track`. */
export async function findReleases(
  recording: Recording,
  track: readonly PoseSample[],
  sampler: PoseSampler,
): Promise<DetectedRelease[]> {
  const releases = [];
  for (const episode of findDrawEpisodes(track, sampler.handedness)) {
    for (const release of await findEpisodeReleases(
      recording,
      episode,
      sampler,
    ))
      releases.push({
        ...release,
        timeScale: await estimateTimeScale(sampler, release),
      });
  }
  return releases;
}
