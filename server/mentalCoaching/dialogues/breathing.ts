import { DRILL_IDS } from '../../../core/training';
import { describeEvent, describeScores } from './contextSentences';
import { selectByBowType, type Advice, type Dialogue } from './dialogue';

const eventSentence = describeEvent({
  near: 'Try it now, so that it is not new on the day.',
  far: 'Once a day until then will make it a habit.',
});

const shotBreath: Advice = {
  text: [
    selectByBowType({
      recurve:
        'A common pattern: breathe in as you raise the bow, let some out as you draw, and pause from anchor until after the click.',
      compound:
        'A common pattern: breathe in as you draw, let half out as you settle into the peep, and pause until the release fires.',
      barebow:
        'A common pattern: breathe in as you raise the bow, let some out as you come to anchor, and pause until the follow-through.',
    }),
    'Doing the same on every arrow matters more than which pattern you choose.',
    describeScores('Give the pattern a few sessions before you compare.'),
  ],
  summary: 'the same breath on every shot',
  action: { type: 'openDrill', drillId: DRILL_IDS.oneBreath },
};

const breathStep: Advice = {
  text: [
    'Running out of air usually means that you stopped breathing early, or held the shot too long. Take a full, low breath just before you raise the bow, and treat wanting air as your signal to let down.',
    'If you are also breathless away from the line, or wheezy or dizzy, stop and see a doctor.',
  ],
  summary: 'a low breath before each shot',
  action: {
    type: 'addRoutineStep',
    step: 'One full breath, low in the belly',
    position: 'first',
  },
};

const lineReset: Advice = {
  text: [
    'Your pulse slows as you breathe out, so make that the longer half. This one fits in the walk-up.',
    eventSentence,
  ],
  summary: 'one long breath on the line',
  action: { type: 'startBreathing', patternId: 'lineReset' },
};

const box: Advice = {
  text: [
    'Box breathing fits between ends, and the counting gives a busy mind something to hold.',
    eventSentence,
  ],
  summary: 'box breathing',
  action: { type: 'startBreathing', patternId: 'box' },
};

const slow: Advice = {
  text: [
    'About six breaths a minute settles most people. Keep them gentle and low, not big.',
    eventSentence,
  ],
  summary: 'three minutes of slow breathing',
  action: { type: 'startBreathing', patternId: 'slow' },
};

export const breathing: Dialogue = {
  label: 'Breathing and calming down',
  introduction: [
    'Breathing has two jobs in archery: it times the shot, and it settles you between shots.',
  ],
  questions: {
    first: {
      text: 'Which do you want to work on?',
      answers: [
        {
          label: 'Breathing during the shot',
          keywords: 'during, draw, aiming',
          next: 'shot',
        },
        {
          label: 'Calming down',
          keywords: 'calm, relax, nerves',
          next: 'time',
        },
      ],
    },
    shot: {
      text: 'What happens now?',
      answers: [
        {
          label: 'It is different every time',
          keywords: 'different, varies, random, inconsistent',
          next: shotBreath,
        },
        {
          label: 'I run out of air',
          keywords: 'air, out of breath, breathless, gasp',
          next: breathStep,
        },
      ],
    },
    time: {
      text: 'How much time will you have?',
      answers: [
        {
          label: 'A few seconds',
          keywords: 'few seconds, between arrows',
          next: lineReset,
        },
        {
          label: 'About a minute',
          keywords: 'a minute, one minute, between ends',
          next: box,
        },
        {
          label: 'As long as it takes',
          keywords: 'as long as, plenty, few minutes',
          next: slow,
        },
      ],
    },
  },
};
