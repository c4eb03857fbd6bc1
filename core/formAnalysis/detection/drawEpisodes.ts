import type { Handedness } from '../../protocol/entities/profile';
import { isDrawHandAtBow, resemblesFullDraw } from '../archerPose';
import type { PoseSample } from '../pose';

/** The tracking model can misread a held pose for this long. */
const MAX_GAP_SECONDS = 0.9;
/** This many samples with the hand at the bow start a new draw. */
const MIN_REDRAW_SAMPLE_COUNT = 2;

/** A period in which the archer appears to be at full draw. */
export interface DrawEpisode {
  startSeconds: number;
  endSeconds: number;
  samples: PoseSample[];
}

export function findDrawEpisodes(
  track: readonly PoseSample[],
  handedness: Handedness,
): DrawEpisode[] {
  const episodes: DrawEpisode[] = [];
  let redrawSampleCount = 0;
  for (const sample of track) {
    const { pose, timeSeconds } = sample;
    if (!resemblesFullDraw(pose, handedness)) {
      if (isDrawHandAtBow(pose, handedness)) redrawSampleCount += 1;
      continue;
    }
    const episode = episodes[episodes.length - 1];
    if (
      episode &&
      redrawSampleCount < MIN_REDRAW_SAMPLE_COUNT &&
      timeSeconds - episode.endSeconds < MAX_GAP_SECONDS
    ) {
      episode.endSeconds = timeSeconds;
      episode.samples.push(sample);
    } else {
      episodes.push({
        startSeconds: timeSeconds,
        endSeconds: timeSeconds,
        samples: [sample],
      });
    }
    redrawSampleCount = 0;
  }
  return episodes.filter(episode => episode.samples.length > 1);
}
