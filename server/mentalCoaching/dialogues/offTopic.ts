import { DRILL_IDS } from '../../../core/training';
import { describeEvent, describeScores } from './contextSentences';
import type { Advice, Dialogue } from './dialogue';

const settle: Advice = {
  text: ['A few minutes of slow breathing is a good way to arrive.'],
  summary: 'three minutes of slow breathing',
  action: { type: 'startBreathing', patternId: 'slow' },
};

const imagery: Advice = {
  text: [
    ({ bowType }) =>
      `You can practise without picking up your ${bowType}: shoot one end in your head.`,
    describeEvent({
      near: 'Picture that venue.',
      far: 'Picture your usual range for now.',
    }),
  ],
  summary: 'shooting an end in your head',
  action: { type: 'openDrill', drillId: DRILL_IDS.imaginedEnd },
};

function createReview(text: string, template: string): Advice {
  return {
    text: [describeScores('The number does not say why.'), text],
    summary: 'reviewing your session',
    action: { type: 'writeJournalEntry', template, tag: 'review' },
  };
}

export const offTopic: Dialogue = {
  label: 'Just checking in',
  introduction: [
    'I’m an automated guide, and I only cover the mental side of archery. Equipment and tuning are in Garage, and your account is in Profile.',
  ],
  questions: {
    first: {
      text: 'While you are here, would you like to look ahead or look back?',
      answers: [
        { label: 'Prepare for my next session', next: 'prepare' },
        { label: 'Review my last session', next: 'review' },
      ],
    },
    prepare: {
      text: 'How do you want to feel when you start?',
      answers: [
        { label: 'Calmer', keywords: 'calm, relaxed', next: settle },
        { label: 'Sharper', keywords: 'sharp, focused, alert', next: imagery },
      ],
    },
    review: {
      text: 'How did it go?',
      answers: [
        {
          label: 'It went well',
          keywords: 'went well, good, great, not bad',
          next: createReview(
            'Write down what worked while you can still feel it.',
            'What worked:\n\nHow my best shots felt:\n',
          ),
        },
        {
          label: 'It was hard',
          keywords: 'hard, badly, awful, terrible, tough',
          next: createReview(
            'Take one lesson from it, and one thing that still went right.',
            'One thing that went right:\n\nOne thing to try next time:\n',
          ),
        },
      ],
    },
  },
};
