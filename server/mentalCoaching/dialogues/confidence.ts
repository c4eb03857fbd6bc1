import { DRILL_IDS } from '../../../core/training';
import { describeEvent, describeScores } from './contextSentences';
import { selectByBowType, type Advice, type Dialogue } from './dialogue';

const eventSentence = describeEvent({
  near: 'You do not have to feel confident there to shoot your usual shot.',
  far: 'Do this at each session, and you will arrive with plenty to draw on.',
});

const evidenceLog: Advice = {
  text: [
    'Memory keeps the bad arrows and drops the good ones, so keep your own record. After each session, write down three things that you did well and how you made them happen.',
    eventSentence,
  ],
  summary: 'noting three things that you did well',
  action: {
    type: 'writeJournalEntry',
    template:
      'Three things I did well:\n\nHow I made them happen:\n\nSomething I can do now that I once could not:\n',
    tag: 'confidence',
  },
};

const selfTalk: Advice = {
  text: [
    'You would not keep a coach who spoke to you like that. There is no need for praise that you don’t believe. Swap the verdict for an instruction, something that you can do on this arrow.',
    eventSentence,
  ],
  summary: 'giving yourself an instruction instead of a verdict',
  action: {
    type: 'addRoutineStep',
    step: 'Tell myself what to do, as a good coach would',
    position: 'first',
  },
};

const imagery: Advice = {
  text: [
    'You are already rehearsing, only it is the miss. Rehearse the shot that you want, at real speed and from the inside.',
    selectByBowType({
      recurve: 'Include the click, and the bow swinging forward.',
      compound: 'Include the wall, the floating pin and the release breaking.',
      barebow:
        'Include the crawl, the touch of your anchor and the string slipping away.',
    }),
    eventSentence,
  ],
  summary: 'shooting an end in your head',
  action: { type: 'openDrill', drillId: DRILL_IDS.imaginedEnd },
};

const easyWins: Advice = {
  text: [
    'A dip after a change or a bad patch is normal. Trust comes back from doing it well, so go where you will succeed, and make it harder only a little at a time.',
    eventSentence,
  ],
  summary: 'building up from a distance where you succeed',
  action: { type: 'openDrill', drillId: DRILL_IDS.paperPlate },
};

export const confidence: Dialogue = {
  label: 'Low confidence',
  introduction: [
    'Confidence follows evidence more than it follows pep talks, so let’s find you some.',
    describeScores('You shot every one of those points yourself.'),
  ],
  questions: {
    first: {
      text: 'What do you doubt most?',
      answers: [
        {
          label: 'My shot',
          keywords: 'my shot, form, technique, release',
          next: 'shot',
        },
        {
          label: 'Whether I am good enough',
          keywords: 'good enough, not good enough, myself, ability, belong',
          remark: 'Plenty of good archers ask themselves that.',
          next: 'worth',
        },
      ],
    },
    shot: {
      text: 'Which is closer?',
      answers: [
        {
          label: 'I picture missing',
          keywords: 'picture, imagine, missing',
          next: imagery,
        },
        {
          label: 'It began with a change or a slump',
          keywords: 'change, slump, new bow, bad patch',
          next: easyWins,
        },
      ],
    },
    worth: {
      text: 'What sets it off?',
      answers: [
        {
          label: 'Comparing myself with others',
          keywords: 'compare, others, everyone else',
          remark: 'The only fair comparison is with yourself, some months ago.',
          next: evidenceLog,
        },
        {
          label: 'Good days feel like luck',
          keywords: 'luck, lucky, fluke',
          next: evidenceLog,
        },
        {
          label: 'The way I talk to myself',
          keywords: 'talk to myself, self talk, tell myself, hard on myself',
          next: selfTalk,
        },
      ],
    },
  },
};
