import { DRILL_IDS } from '../../../core/training';
import { describeEvent, describeScores } from './contextSentences';
import { selectByBowType, type Advice, type Dialogue } from './dialogue';

const eventSentence = describeEvent({
  near: 'Expect a poor arrow there, and have this ready.',
  far: 'Use it after every poor arrow in practice until then.',
});

const lineReset: Advice = {
  text: [
    'Anger tightens your grip and shoulders and speeds you up, which is how one poor arrow becomes two. Allow yourself the feeling, then take one long breath out before you touch the next arrow.',
    eventSentence,
  ],
  summary: 'one long breath after a poor arrow',
  action: { type: 'startBreathing', patternId: 'lineReset' },
};

const closeShot: Advice = {
  text: [
    selectByBowType({
      recurve: 'One arrow is no reason to move the sight or the clicker.',
      compound:
        'One arrow is no reason to click the sight or reset the release.',
      barebow: 'One arrow is no reason to change your crawl or the button.',
    }),
    'Wait for a pattern of three. End every shot in the same way, good or bad, so that it is over.',
    eventSentence,
  ],
  summary: 'closing every shot in the same way',
  action: {
    type: 'addRoutineStep',
    step: 'Describe the shot in one neutral word, then say “next”',
    position: 'last',
  },
};

const resetDrill: Advice = {
  text: [
    'No arrow can win back what the last one lost, so trying harder only adds tension. Rehearse the recovery itself, by starting an end with a poor arrow on purpose.',
    eventSentence,
  ],
  summary: 'rehearsing your reset',
  action: { type: 'openDrill', drillId: DRILL_IDS.resetRoutine },
};

const review: Advice = {
  text: [
    'Going over it again and again feels like learning, but it is not. Review it once, in writing, as you would for a friend. Take the lesson and leave the rest on the page.',
  ],
  summary: 'reviewing the mistake once, in writing',
  action: {
    type: 'writeJournalEntry',
    template:
      'What happened, just the facts:\n\nWhat I would tell a friend:\n\nWhat I will do next time:\n',
    tag: 'reset',
  },
};

export const mistakeRecovery: Dialogue = {
  label: 'Getting over a bad arrow',
  introduction: [
    'Everyone shoots poor arrows. What you do in the next twenty seconds decides how much one costs.',
    describeScores('One arrow is a small part of that.'),
  ],
  questions: {
    first: {
      text: 'How long does a bad arrow stay with you?',
      answers: [
        {
          label: 'An end or two',
          keywords:
            'an end, next end, couple of ends, few ends, few arrows, minutes',
          next: 'reaction',
        },
        {
          label: 'Hours or days',
          keywords: 'hours, days, night, week',
          remark: 'That is a long time to carry one arrow.',
          next: 'priority',
        },
      ],
    },
    priority: {
      text: 'Which would help more right now?',
      answers: [
        {
          label: 'Putting one behind me',
          keywords: 'behind, forget, move on, get over',
          next: review,
        },
        {
          label: 'Being ready for the next',
          keywords: 'ready, next, prepared',
          next: 'reaction',
        },
      ],
    },
    reaction: {
      text: 'What do you do straight after it?',
      answers: [
        {
          label: 'I get angry',
          keywords: 'angry, annoyed, furious, mad, frustrated, swear',
          next: lineReset,
        },
        {
          label: 'I start changing things',
          keywords: 'change, fiddle, adjust, tinker',
          next: closeShot,
        },
        {
          label: 'I chase the lost points',
          keywords: 'chase, make up, catch up, try harder',
          next: resetDrill,
        },
      ],
    },
  },
};
