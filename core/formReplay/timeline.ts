import { clamp } from 'es-toolkit';
import type { FormAnalysis, Release, Shot } from '../formAnalysis';

export type Timeline = Pick<FormAnalysis, 'video' | 'shots'>;

/** Includes its start and excludes its end. */
export interface TimeRange {
  startSeconds: number;
  endSeconds: number;
}

export interface Phase extends TimeRange {
  name: 'draw' | 'anchor' | 'release' | 'followThrough';
}

export function includesTime(range: TimeRange, timeSeconds: number): boolean {
  return timeSeconds >= range.startSeconds && timeSeconds < range.endSeconds;
}

function getBoundaryTime(earlier: Shot, later: Shot): number {
  const [min, max] = [earlier.releaseTimeSeconds, later.releaseTimeSeconds];
  const midpoint =
    (earlier.followThroughEndTimeSeconds + later.drawTimeSeconds) / 2;
  // The phases of rapid shots can overlap.
  return midpoint > min && midpoint < max ? midpoint : (min + max) / 2;
}

/** Each shot with its part of the clip. Together the parts cover the clip. */
export function listShotSegments({ video, shots }: Timeline) {
  return shots.map((shot, shotIndex) => {
    const [previous, next] = [shots[shotIndex - 1], shots[shotIndex + 1]];
    return {
      shot,
      shotIndex,
      startSeconds: previous ? getBoundaryTime(previous, shot) : 0,
      endSeconds: next ? getBoundaryTime(shot, next) : video.durationSeconds,
    };
  });
}

export type ShotSegment = ReturnType<typeof listShotSegments>[number];

/** The start of the frame nearest to `timeSeconds` among those that start in `range`. */
export function snapToFrame(
  timeSeconds: number,
  frameRate: number,
  { startSeconds, endSeconds }: TimeRange,
): number {
  const frameIndex = clamp(
    Math.round(timeSeconds * frameRate),
    Math.ceil(startSeconds * frameRate),
    Math.ceil(endSeconds * frameRate) - 1,
  );
  return frameIndex / frameRate;
}

/** The phases that last at least a frame. The release lasts exactly one. */
export function listPhases(segment: ShotSegment, frameRate: number): Phase[] {
  const { shot } = segment;
  const snapTime = (timeSeconds: number) =>
    snapToFrame(timeSeconds, frameRate, segment);
  const createPhase = (name: Phase['name'], start: number, end: number) => ({
    name,
    startSeconds: snapTime(start),
    endSeconds: snapTime(end),
  });
  const release = snapTime(shot.releaseTimeSeconds);
  const anchor = shot.anchorTimeSeconds ?? release;
  const followThrough = release + 1 / frameRate;
  return [
    createPhase('draw', shot.drawTimeSeconds, anchor),
    createPhase('anchor', anchor, release),
    createPhase('release', release, followThrough),
    createPhase(
      'followThrough',
      followThrough,
      shot.followThroughEndTimeSeconds,
    ),
  ].filter(phase => phase.endSeconds > phase.startSeconds);
}

/** The clip's releases with one moved. Null unless the time is in that shot's segment. */
export function moveRelease(
  timeline: Timeline,
  shotIndex: number,
  releaseTimeSeconds: number,
): Release[] | null {
  const segment = listShotSegments(timeline)[shotIndex];
  if (!segment || !includesTime(segment, releaseTimeSeconds)) return null;
  return timeline.shots.map((shot, index) =>
    index === shotIndex
      ? { releaseTimeSeconds, isReleaseCertain: true }
      : {
          releaseTimeSeconds: shot.releaseTimeSeconds,
          isReleaseCertain: shot.isReleaseCertain,
        },
  );
}
