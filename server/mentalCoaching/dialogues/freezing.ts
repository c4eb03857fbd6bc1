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
  near: 'Change no equipment now. On the day, let down early when a shot stalls, so that you have time for another.',
  far: 'There is no need to hurry this.',
});

const programme = createProgrammeAdvice(
  'Part of you expects the shot to go off the moment the aim is right, so it holds you back. Forcing it makes that worse. The way out is to make aiming safe again, apart from shooting.',
  eventSentence,
);

const aimAndLetDown = createAimOnlyAdvice(
  'So your arm can do it, and what stops it is expecting the shot. Spend time on the gold with no shot to come, and let only the odd arrow go.',
  eventSentence,
);

const floatWatching: Advice = {
  text: [
    'Nobody holds still. Waiting for a perfect picture stops the movement that finishes the shot. Practise watching the aim drift while you keep going, and see how well those arrows land.',
    eventSentence,
  ],
  summary: 'letting your aim float',
  action: { type: 'openDrill', drillId: DRILL_IDS.floatWatching },
};

const keepMoving: Advice = {
  text: [
    selectByBowType({
      recurve:
        'Have someone check that you reach anchor with only a couple of millimetres left under the clicker.',
      compound:
        'Have someone check your draw length, and that the release is not set so heavy that you must fight it.',
      barebow:
        'Give the shot a finish that is not visual, such as your elbow reaching a point behind you.',
    }),
    'Then give each shot a time limit, and come down when it runs out.',
    eventSentence,
  ],
  summary: 'a time limit for each shot',
  action: {
    type: 'addRoutineStep',
    step: 'Decide: keep moving, and let down after a count of four',
    position: 'first',
  },
};

export const freezing: Dialogue = {
  label: 'Freezing at full draw',
  introduction: [
    'Getting stuck at full draw is a form of target panic. It is a habit, not a lack of strength or nerve, and habits can be changed.',
    describeScores(
      'Set that aside for now, and judge a session by how freely the shots went.',
    ),
  ],
  questions: {
    first: {
      text: selectByBowType({
        recurve:
          'What sticks: getting the sight to the gold, or getting through the clicker?',
        compound:
          'What sticks: getting the pin to the middle, or getting the release to fire?',
        barebow:
          'What sticks: getting the point to the gold, or letting the string go?',
      }),
      answers: [
        {
          label: 'Getting to the middle',
          keywords: 'middle, gold, centre, center, below, underneath',
          next: 'aimOnly',
        },
        {
          label: 'Finishing the shot',
          keywords: 'finish, clicker, release, let go, trigger',
          next: 'stall',
        },
      ],
    },
    aimOnly: {
      text: 'If you know that you will not shoot, can you hold on the middle?',
      answers: [
        { label: 'Yes, then I can', keywords: YES_KEYWORDS, next: 'frequency' },
        {
          label: 'No, not even then',
          keywords: `${NO_KEYWORDS}, not even`,
          next: programme,
        },
      ],
    },
    frequency: {
      text: 'How many of your shots does it affect?',
      answers: [
        {
          label: 'A few',
          keywords:
            'few, some, sometimes, occasionally, now and then, not many',
          next: aimAndLetDown,
        },
        {
          label: 'Most of them',
          keywords: 'most, all, every shot, every arrow, always',
          next: programme,
        },
      ],
    },
    stall: {
      text: 'What is happening while you hold?',
      answers: [
        {
          label: 'I wait for a perfect aim',
          keywords: 'wait, perfect, aim',
          next: floatWatching,
        },
        {
          label: 'I pull but nothing moves',
          keywords: 'pull, expand, nothing moves, nothing happens',
          next: keepMoving,
        },
        {
          label: 'I dread the shot going',
          keywords: 'dread, scared, afraid, fear',
          next: programme,
        },
      ],
    },
  },
};
