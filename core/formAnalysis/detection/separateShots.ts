import { clamp, round } from 'es-toolkit';
import type { Shot } from '../result';

const TIME_DECIMALS = 3;

/** Rounds the times, and keeps the phases of consecutive `shots` from overlapping. */
export function separateShots(shots: Shot[]): Shot[] {
  let previousEnd = 0;
  return shots.map((shot, index) => {
    const next = shots[index + 1];
    const fitTime = (time: number) =>
      round(clamp(time, previousEnd, shot.releaseTimeSeconds), TIME_DECIMALS);
    const fitted = {
      ...shot,
      drawTimeSeconds: fitTime(shot.drawTimeSeconds),
      anchorTimeSeconds:
        shot.anchorTimeSeconds === null
          ? null
          : fitTime(shot.anchorTimeSeconds),
      releaseTimeSeconds: fitTime(shot.releaseTimeSeconds),
    };
    previousEnd = clamp(
      next?.anchorTimeSeconds ?? next?.drawTimeSeconds ?? Infinity,
      shot.releaseTimeSeconds,
      shot.followThroughEndTimeSeconds,
    );
    return {
      ...fitted,
      followThroughEndTimeSeconds: round(previousEnd, TIME_DECIMALS),
    };
  });
}
