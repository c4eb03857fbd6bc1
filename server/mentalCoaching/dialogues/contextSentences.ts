import { mean } from 'es-toolkit';
import type { Sentence } from './dialogue';

const NEAR_EVENT_DAYS = 14;

/** States the recent scores, followed by `comment`. */
export function describeScores(comment: string): Sentence {
  return ({ recentTotals }) => {
    const [latestTotal] = recentTotals;
    if (latestTotal === undefined) return null;
    const facts =
      recentTotals.length === 1
        ? `You scored ${latestTotal} in your latest full round.`
        : `You scored ${latestTotal} last time. Your last ${recentTotals.length} rounds of that kind average ${Math.round(mean(recentTotals))}, with a best of ${Math.max(...recentTotals)}.`;
    return `${facts} ${comment}`;
  };
}

/** States when the event is, followed by the comment that suits that distance in time. */
export function describeEvent(comments: {
  near: string;
  far: string;
}): Sentence {
  return ({ daysToEvent }) => {
    if (daysToEvent === null) return null;
    const day = ['today', 'tomorrow'][daysToEvent] ?? `in ${daysToEvent} days`;
    return `Your event is ${day}. ${daysToEvent <= NEAR_EVENT_DAYS ? comments.near : comments.far}`;
  };
}
