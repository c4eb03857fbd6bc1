import { DRILL_IDS } from '../../../core/training';
import { describeEvent, describeScores } from './contextSentences';
import {
  NO_KEYWORDS,
  YES_KEYWORDS,
  selectByBowType,
  type Advice,
  type Dialogue,
} from './dialogue';
import {
  createAimOnlyAdvice,
  createProgrammeAdvice,
} from './targetPanicAdvice';

const eventSentence = describeEvent({
  near: 'Don’t expect a cure by then. Treat it as practice, and count the shots you chose to make instead of points.',
  far: 'Use the time: leave scoring alone until the shot is under control.',
});

const programme = createProgrammeAdvice(
  'Your release has become tied to what you see. Willpower rarely undoes that. It works better to practise shooting and aiming apart, then join them slowly.',
  eventSentence,
);

const aimAndLetDown = createAimOnlyAdvice(
  'You have caught it early. For the next two weeks, start each session by aiming at the gold and coming down without shooting. That teaches you that the gold is somewhere to rest, not a signal.',
  eventSentence,
);

const commitStep: Advice = {
  text: [
    'Your shot is sound until you are tired or it counts, and then you hurry to get it over. Decide before you raise the bow that you will settle first or come down. A let-down counts as a success.',
    eventSentence,
  ],
  summary: 'deciding to settle or let down before each shot',
  action: {
    type: 'addRoutineStep',
    step: 'Decide: I settle at anchor, or I let down',
    position: 'first',
  },
};

const blankBale: Advice = {
  text: [
    'If it happens with nothing to aim at, check the bow first: one that is too heavy makes anyone let go early. Ask a coach about dropping a few pounds, then rebuild the hold close to a bare boss.',
    eventSentence,
  ],
  summary: 'checking your draw weight and shooting at a bare boss',
  action: { type: 'openDrill', drillId: DRILL_IDS.blankBale },
};

export const earlyRelease: Dialogue = {
  label: 'Releasing too early',
  introduction: [
    'Releasing before you mean to is a form of target panic. It is a learned reflex, common at every level, and it can be retrained.',
    describeScores('Scores may dip while you retrain, and that is fine.'),
  ],
  questions: {
    first: {
      text: selectByBowType({
        recurve:
          'When does the arrow go before you are settled, or before the click?',
        compound: 'When do you hit the release before the pin has settled?',
        barebow: 'When does the string go before you have settled at anchor?',
      }),
      answers: [
        {
          label: 'Whenever I aim at a face',
          keywords: 'face, gold, yellow, aim',
          remark: 'That points to the sight picture as the trigger.',
          next: 'duration',
        },
        {
          label: 'Only when scoring or tired',
          keywords: 'scoring, tired, competition, tournament, match, pressure',
          remark: 'So the control is there, and it slips under load.',
          next: 'letDown',
        },
        {
          label: 'Even on a bare boss',
          keywords: 'bare, blank, eyes closed',
          next: 'weight',
        },
      ],
    },
    duration: {
      text: 'How long has it been going on?',
      answers: [
        {
          label: 'A few days or weeks',
          keywords: 'days, weeks, fortnight, recently, just started',
          next: aimAndLetDown,
        },
        {
          label: 'Months or years',
          keywords: 'months, years, ages, forever, long time',
          next: programme,
        },
      ],
    },
    letDown: {
      text: 'When you feel the urge coming, can you still let down?',
      answers: [
        { label: 'Yes, usually', keywords: YES_KEYWORDS, next: commitStep },
        {
          label: 'No, it goes anyway',
          keywords: `${NO_KEYWORDS}, goes anyway`,
          next: programme,
        },
      ],
    },
    weight: {
      text: 'With no intention of shooting, can you hold full draw comfortably for seven seconds?',
      answers: [
        {
          label: 'Yes, easily',
          keywords: `${YES_KEYWORDS}, easy, easily`,
          next: programme,
        },
        {
          label: 'No, it is a strain',
          keywords: `${NO_KEYWORDS}, strain, struggle, too heavy`,
          next: blankBale,
        },
      ],
    },
  },
};
