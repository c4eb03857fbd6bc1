import { PROGRAMME_STAGES } from '../../../core/mental/programme';
import { DRILL_IDS } from '../../../core/training';
import type { Advice, ArcherContext, Sentence } from './dialogue';

function describeProgramme({ programme }: ArcherContext): string {
  const stageCount = PROGRAMME_STAGES.length;
  if (programme.sessionCount === 0) {
    return `The target panic programme does this in ${stageCount} stages, from a bare boss to a scored round. You move on only when the shot is yours again.`;
  }
  return programme.stage === null
    ? 'You have finished the programme before. A relapse is common: start it again, and expect the early stages to go faster.'
    : `You are on stage ${programme.stageIndex + 1} of ${stageCount} of the target panic programme. Carry on from there.`;
}

export function createProgrammeAdvice(
  reason: string,
  eventSentence: Sentence,
): Advice {
  return {
    text: [reason, describeProgramme, eventSentence],
    summary: 'the target panic programme',
    action: { type: 'openProgramme' },
  };
}

export function createAimOnlyAdvice(
  reason: string,
  eventSentence: Sentence,
): Advice {
  return {
    text: [reason, eventSentence],
    summary: 'aiming without shooting',
    action: { type: 'openDrill', drillId: DRILL_IDS.aimAndLetDown },
  };
}
