import { DRILL_IDS } from '../../../core/training';
import { describeEvent, describeScores } from './contextSentences';
import { selectByBowType, type Advice, type Dialogue } from './dialogue';

const eventSentence = describeEvent({
  near: 'Try it in a short session, and finish on a good shot.',
  far: 'Do this every week until then.',
});

const cueWord: Advice = {
  text: [
    'Under pressure you start steering a movement that runs best by itself. One word for the feel of the whole shot keeps that part of your mind busy, and out of the way.',
    eventSentence,
  ],
  summary: 'shooting with one cue word',
  action: { type: 'openDrill', drillId: DRILL_IDS.cueWord },
};

const lineReset: Advice = {
  text: [
    'Hurrying is a way to escape the moment. One slow breath takes nine seconds and gives you your usual pace back. Take it before any arrow that matters.',
    eventSentence,
  ],
  summary: 'one long breath before an arrow that matters',
  action: { type: 'startBreathing', patternId: 'lineReset' },
};

const thisArrow: Advice = {
  text: [
    'You cannot make yourself forget the score, and trying makes it louder. Let the number be there, then turn to what you do next. Practise that turn on every arrow.',
    eventSentence,
  ],
  summary: 'turning from the score to the next action',
  action: {
    type: 'addRoutineStep',
    step: 'Notice the score, then say: this arrow, my usual shot',
    position: 'first',
  },
};

const goldStreak: Advice = {
  text: [
    'Then pressure is something you meet only when it counts. Archers who train with a little at stake hold up better with a lot. Start with a game in which the last arrow matters.',
    eventSentence,
  ],
  summary: 'the streak game',
  action: { type: 'openDrill', drillId: DRILL_IDS.goldStreak },
};

export const choking: Dialogue = {
  label: 'Slipping under pressure',
  introduction: [
    'When it counts, your skill is still there. What changes is where your attention goes, and that can be trained.',
    describeScores(
      'Judge an event against your usual score, not your best day.',
    ),
  ],
  questions: {
    first: {
      text: 'When do the points slip away?',
      answers: [
        {
          label: 'Near a win or a best score',
          keywords: 'win, best, pb, last end, last arrow, ahead, shoot off',
          next: 'change',
        },
        {
          label: 'All through a scored round',
          keywords:
            'all through, throughout, whole, all the way, from the start',
          next: 'practice',
        },
      ],
    },
    practice: {
      text: 'How often is anything at stake in your practice?',
      answers: [
        {
          label: 'Rarely or never',
          keywords: 'rarely, never, seldom, hardly, not often, not much',
          next: goldStreak,
        },
        {
          label: 'Most weeks',
          keywords:
            'most weeks, every week, weekly, a week, every session, regularly',
          remark: 'Good. Keep that up.',
          next: 'change',
        },
      ],
    },
    change: {
      text: selectByBowType({
        recurve:
          'Think of your time from anchor to click on those arrows. What changes?',
        compound:
          'Think of how the release fires on those arrows. What changes?',
        barebow: 'Think of your time at anchor on those arrows. What changes?',
      }),
      answers: [
        {
          label: 'I get slow and careful',
          keywords: 'slow, slower, careful, longer, too long',
          next: cueWord,
        },
        {
          label: 'I rush',
          keywords: 'rush, fast, faster, quick, quicker, hurry, speed up',
          next: lineReset,
        },
        {
          label: 'I am adding up the score',
          keywords: 'adding, add up, counting, score, total',
          next: thisArrow,
        },
      ],
    },
  },
};
