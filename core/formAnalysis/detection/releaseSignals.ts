import { range } from 'es-toolkit';
import type { Handedness } from '../../protocol/entities/profile';
import type { DrawEpisode } from './drawEpisodes';
import {
  measureMotion,
  type FrameMotion,
  type Recording,
} from './measureMotion';

const EPISODE_MARGIN_SECONDS = 0.6;

/** Element n of each list belongs to time `startSeconds` + n / `frameRate`. */
export interface ReleaseSignals {
  startSeconds: number;
  frameRate: number;
  timeScale: number;
  motion: readonly FrameMotion[];
  loudness: readonly number[];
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
