import { describeEvent } from './contextSentences';
import type { Advice, Dialogue } from './dialogue';

function createAdvice(urgencyText: string): Advice {
  return {
    text: [
      urgencyText,
      describeEvent({
        near: 'Let them decide whether you shoot it. No event is worth a lasting injury.',
        far: 'Being seen now gives you the best chance of shooting it.',
      }),
      ({ bowType }) =>
        `Make a note to take with you, with your ${bowType}’s draw weight and how much you have been shooting.`,
    ],
    summary: 'stopping, and having the pain looked at',
    action: {
      type: 'writeJournalEntry',
      template:
        'Where it hurts, and since when:\n\nWhat makes it worse:\n\nDraw weight, arrows a week and recent changes:\n',
      tag: 'pain',
    },
  };
}

export const pain: Dialogue = {
  label: 'Pain or injury',
  introduction: [
    'If something hurts, stop shooting and see a doctor or a physiotherapist. I cannot assess an injury, and no mental technique should be used to shoot through one.',
    'For chest pain, trouble breathing, faintness or heavy bleeding, call your emergency number now.',
  ],
  questions: {
    first: {
      text: 'How did it start?',
      answers: [
        { label: 'Suddenly', next: 'warningSigns' },
        { label: 'Gradually', next: 'atRest' },
      ],
    },
    warningSigns: {
      text: 'Is there swelling, numbness or weakness, or trouble moving it?',
      answers: [
        {
          label: 'Yes',
          next: createAdvice(
            'Please get medical care today, and do not draw a bow until you have been seen.',
          ),
        },
        {
          label: 'No',
          next: createAdvice(
            'Stop shooting, and book a doctor or a physiotherapist in the next few days. Go sooner if it gets worse.',
          ),
        },
      ],
    },
    atRest: {
      text: 'Does it also hurt at rest or at night, or tingle?',
      answers: [
        {
          label: 'Yes',
          next: createAdvice(
            'Stop shooting, and see a doctor or a physiotherapist as soon as you can.',
          ),
        },
        {
          label: 'No',
          next: createAdvice(
            'Stop shooting for now and book a physiotherapist or a doctor. Do not mask it with painkillers in order to train.',
          ),
        },
      ],
    },
  },
};
