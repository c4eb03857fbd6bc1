import { DRILL_IDS } from '../../../core/training';
import { describeEvent, describeScores } from './contextSentences';
import { selectByBowType, type Advice, type Dialogue } from './dialogue';

const eventSentence = describeEvent({
  near: 'Make this the only new thing that you take there.',
  far: 'Use it in every session, and it will be second nature by then.',
});

const letDownRule: Advice = {
  text: [
    'The distraction costs you nothing. Shooting anyway does. Practise coming down whenever your attention has gone, until that feels like skill and not failure.',
    eventSentence,
  ],
  summary: 'letting down when you are distracted',
  action: { type: 'openDrill', drillId: DRILL_IDS.letDownRule },
};

const distractionEnds: Advice = {
  text: [
    'You already notice it, which is the hard part. Now make noise ordinary by training with it on purpose.',
    eventSentence,
  ],
  summary: 'training with noise',
  action: { type: 'openDrill', drillId: DRILL_IDS.distractionEnds },
};

const cueWord: Advice = {
  text: [
    'A mind cannot be emptied, but it can be given one job. Do your thinking behind the line, and take a single word into the shot.',
    selectByBowType({
      recurve: 'Try “through”, from anchor until after the click.',
      compound: 'Try “pull”, from the wall until the release fires.',
      barebow: 'Try “back”, from anchor until your hand has finished.',
    }),
    eventSentence,
  ],
  summary: 'shooting with one cue word',
  action: { type: 'openDrill', drillId: DRILL_IDS.cueWord },
};

const switchOn: Advice = {
  text: [
    'Nobody concentrates for three hours. You need about fifteen seconds at a time. Rest your mind between ends, eat and drink, and use the same small action to switch back on.',
    eventSentence,
  ],
  summary: 'a cue to switch on for each arrow',
  action: {
    type: 'addRoutineStep',
    step: 'Switch on: feel both feet and say “here”',
    position: 'first',
  },
};

const parkThoughts: Advice = {
  text: [
    'Unfinished business keeps asking for attention. Before you shoot, write down what is on your mind and when you will deal with it. Then it can wait.',
    eventSentence,
  ],
  summary: 'writing down what is on your mind before you shoot',
  action: {
    type: 'writeJournalEntry',
    template:
      'On my mind today:\n\nWhen I will deal with it:\n\nMy one focus for this session:\n',
    tag: 'focus',
  },
};

export const focus: Dialogue = {
  label: 'Losing focus',
  introduction: [
    'Every archer’s attention wanders. The skill is noticing, and coming back before the next arrow.',
    describeScores(
      'Think back to the arrows that you were not really there for.',
    ),
  ],
  questions: {
    first: {
      text: 'What takes your attention away?',
      answers: [
        {
          label: 'Noise and other people',
          keywords:
            'noise, noisy, people, talking, chatting, crowd, other archers',
          next: 'reaction',
        },
        {
          label: 'My own thoughts',
          keywords: 'thoughts, mind, my head, overthink, thinking about',
          next: 'thoughts',
        },
      ],
    },
    reaction: {
      text: 'When it catches you at full draw, what do you do?',
      answers: [
        {
          label: 'I shoot anyway',
          keywords: 'anyway, carry on, keep going, just shoot',
          next: letDownRule,
        },
        {
          label: 'I let down, but stay rattled',
          keywords: 'let down, come down, rattled',
          next: distractionEnds,
        },
      ],
    },
    thoughts: {
      text: 'What kind of thoughts?',
      answers: [
        {
          label: 'Too much technique',
          keywords: 'technique, technical, form',
          next: cueWord,
        },
        {
          label: 'Work, school or home',
          keywords: 'work, school, home, job, exams, family',
          next: parkThoughts,
        },
        {
          label: 'I just drift as time goes on',
          keywords: 'drift, wander, daydream, bored',
          next: switchOn,
        },
      ],
    },
  },
};
