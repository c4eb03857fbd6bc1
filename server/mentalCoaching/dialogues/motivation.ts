import { DRILL_IDS } from '../../../core/training';
import { describeEvent, describeScores } from './contextSentences';
import { selectByBowType, type Advice, type Dialogue } from './dialogue';

const rest: Advice = {
  text: [
    'That sounds more like too much than too little. Take a few days off without guilt. Come back with a dozen easy arrows and no score, and stop while you still want more.',
    describeEvent({
      near: 'Arriving fresh is worth more than extra arrows now.',
      far: 'You can afford the rest.',
    }),
  ],
  summary: 'a few days off, then an easy dozen',
  action: { type: 'openDrill', drillId: DRILL_IDS.easyDozen },
};

const playGame: Advice = {
  text: [
    'The same session every week would bore anyone. Make the next one a game, with a friend if you can.',
    selectByBowType({
      recurve:
        'An evening with the sight off, or a field course, can do the same.',
      compound:
        'A 3D course, or an evening with a borrowed barebow, can do the same.',
      barebow: 'An unmarked field course or a clout shoot can do the same.',
    }),
  ],
  summary: 'turning a session into a game',
  action: { type: 'openDrill', drillId: DRILL_IDS.goldStreak },
};

const setGoal: Advice = {
  text: [
    describeScores(
      'Totals move slowly, so they make a poor reason to turn up.',
    ),
    'Choose a goal for the next two weeks that is wholly in your hands, and decide exactly when you will shoot. Keep it small: wanting to often comes after starting.',
    describeEvent({
      near: 'Pick something that you want to enjoy there.',
      far: 'Make this the first step towards it.',
    }),
  ],
  summary: 'setting a small goal for two weeks',
  action: {
    type: 'writeJournalEntry',
    template:
      'What I first loved about archery:\n\nMy goal for the next two weeks:\n\nWhen and where I will shoot next:\n',
    tag: 'goals',
  },
};

const talkToSomeone: Advice = {
  text: [
    'Then this may be about more than archery, and it is not laziness. If it has lasted two weeks or more, please tell a doctor or someone you trust. “Get help now”, at the top, lists people you can talk to today.',
    'A few notes on how you have been can make that conversation easier.',
  ],
  summary: 'noting how you have been and telling someone',
  action: {
    type: 'writeJournalEntry',
    template:
      'How I have been feeling, and since when:\n\nHow I am sleeping and eating:\n\nWho I will tell:\n',
    tag: 'wellbeing',
  },
};

export const motivation: Dialogue = {
  label: 'Low motivation',
  introduction: [
    'Motivation comes and goes for everyone. What helps depends on why it went.',
  ],
  questions: {
    first: {
      text: 'Is it only archery that feels flat, or most things?',
      answers: [
        { label: 'Only archery', next: 'cause' },
        {
          label: 'Most things',
          remark: 'I’m sorry. That is hard.',
          next: 'duration',
        },
      ],
    },
    cause: {
      text: 'Which is closest?',
      answers: [
        { label: 'I am worn out', next: rest },
        { label: 'I am bored', next: playGame },
        { label: 'I have stalled, or have no goal', next: setGoal },
      ],
    },
    duration: {
      text: 'How long have you felt like this?',
      answers: [
        { label: 'A few busy days', next: rest },
        { label: 'Weeks or longer', next: talkToSomeone },
      ],
    },
  },
};
