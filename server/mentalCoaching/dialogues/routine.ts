import { DRILL_IDS } from '../../../core/training';
import { describeEvent, describeScores } from './contextSentences';
import {
  NO_KEYWORDS,
  YES_KEYWORDS,
  selectByBowType,
  type Advice,
  type Dialogue,
} from './dialogue';

const eventSentence = describeEvent({
  near: 'Keep to this one change until it is over.',
  far: 'Use it on every practice arrow, so that it runs by itself on the day.',
});

const breathStep: Advice = {
  text: [
    'Begin every shot with the same breath. It marks the start, drops your shoulders and sets the pace for what follows. Put the other steps in your own words.',
    eventSentence,
  ],
  summary: 'starting your routine with a breath',
  action: {
    type: 'addRoutineStep',
    step: 'One long breath out, shoulders down',
    position: 'first',
  },
};

const imageryStep: Advice = {
  text: [
    'Give your mind its task before your body starts. Take two seconds to feel the shot that you want, then make that one.',
    eventSentence,
  ],
  summary: 'picturing each shot first',
  action: {
    type: 'addRoutineStep',
    step: 'Picture and feel the shot I want',
    position: 'first',
  },
};

const cueWord: Advice = {
  text: [
    'A checklist is for setting up. Once the bow is raised there is room for one thought only, so fold the rest into a single word.',
    eventSentence,
  ],
  summary: 'folding your routine into one word',
  action: { type: 'openDrill', drillId: DRILL_IDS.cueWord },
};

const timedEnds: Advice = {
  text: [
    'A routine holds only in the conditions in which you have practised it. Run it against the clock, and find out how much time you really have.',
    eventSentence,
  ],
  summary: 'running your routine against the clock',
  action: { type: 'openDrill', drillId: DRILL_IDS.timedEnds },
};

export const routine: Dialogue = {
  label: 'A pre-shot routine',
  introduction: [
    'A routine is a few steps, in the same order and at the same pace, on every arrow.',
    describeScores(
      'A routine helps most with the worst few arrows of a round.',
    ),
  ],
  questions: {
    first: {
      text: 'Could you say your steps aloud right now?',
      answers: [
        {
          label: 'Yes, but I lose them',
          keywords: YES_KEYWORDS,
          next: 'breakdown',
        },
        {
          label: 'No, not really',
          keywords: NO_KEYWORDS,
          remark: selectByBowType({
            recurve:
              'The recurve template gives you a start, from stance to clicker.',
            compound:
              'The compound template gives you a start, from stance to peep and bubble.',
            barebow:
              'The barebow template gives you a start, from crawl to follow-through.',
          }),
          next: 'need',
        },
      ],
    },
    need: {
      text: 'What do you need most before a shot?',
      answers: [
        {
          label: 'To slow down',
          keywords: 'slow, calm, settle',
          next: breathStep,
        },
        {
          label: 'A clear intention',
          keywords: 'clear, intention, focus, commit',
          next: imageryStep,
        },
      ],
    },
    breakdown: {
      text: 'Why do they get lost?',
      answers: [
        {
          label: 'There are too many',
          keywords: 'too many, too long, complicated',
          next: cueWord,
        },
        {
          label: 'I feel hurried',
          keywords: 'hurry, rush, clock, timer',
          next: timedEnds,
        },
      ],
    },
  },
};
