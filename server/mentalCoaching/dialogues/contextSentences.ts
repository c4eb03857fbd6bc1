import { mean } from 'es-toolkit';
import { PROGRAMME_STAGES } from '../../../core/mental/programme';
import type { ArcherContext, Sentence } from './dialogue';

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

export function describeProgramme({ programme }: ArcherContext): string {
  const stageCount = PROGRAMME_STAGES.length;
  if (programme.sessionCount === 0) {
    return `The target panic programme does this in ${stageCount} stages, from a bare boss to a scored round. You move on only when the shot is yours again.`;
  }
  return programme.stage === null
    ? 'You have finished the programme before. A relapse is common: start it again, and expect the early stages to go faster.'
    : `You are on stage ${programme.stageIndex + 1} of ${stageCount} of the target panic programme. Carry on from there.`;
}
