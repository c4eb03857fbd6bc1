import { DRILL_IDS } from '../../../core/training';
import { describeEvent, describeScores } from './contextSentences';
import { selectByBowType, type Advice, type Dialogue } from './dialogue';

const windDown: Advice = {
  text: [
    'One short night does less harm than worrying about it. Pack your kit early, put the phone away, and give your mind a slow count to follow. Try it now, so that it is familiar at bedtime.',
  ],
  summary: 'wind-down breathing before bed',
  action: { type: 'startBreathing', patternId: 'windDown' },
};

const worryPlan: Advice = {
  text: [
    'A worry goes round and round until it has an answer. Write down the three things you fear most, and what you will do if each one happens. When one comes back, you already have the plan.',
  ],
  summary: 'writing a plan for each worry',
  action: {
    type: 'writeJournalEntry',
    template:
      'My three biggest worries:\n\nIf each one happens, I will:\n\nOne thing that I control on the day:\n',
    tag: 'nerves',
  },
};

const boxBreathing: Advice = {
  text: [
    'That is adrenaline, and slow breathing is your most direct handle on it. Use box breathing while you wait behind the line. Practise it daily when you are calm, so that it is there when you are not.',
  ],
  summary: 'box breathing',
  action: { type: 'startBreathing', patternId: 'box' },
};

const rehearsal: Advice = {
  text: [
    'Then your nerves settle by themselves, and it is the start that needs practice. Rehearse a first end that counts until it feels ordinary.',
  ],
  summary: 'practising a first end that counts',
  action: { type: 'openDrill', drillId: DRILL_IDS.firstEndCounts },
};

const processGoal: Advice = {
  text: [
    'Everyone else on the line is busy with their own arrows. You cannot control what they think or where you finish, so give yourself one job that you can control, and name it before every arrow.',
  ],
  summary: 'naming one job before every arrow',
  action: {
    type: 'addRoutineStep',
    step: 'Name my one job for this arrow',
    position: 'first',
  },
};

export const competitionNerves: Dialogue = {
  label: 'Competition nerves',
  introduction: [
    'Nerves mean that your body is getting ready for something you care about. The aim is to shoot well with them, not to be rid of them.',
    describeEvent({
      near: 'So let’s pick one simple thing.',
      far: 'That is time enough to make a new habit.',
    }),
  ],
  questions: {
    first: {
      text: 'When are the nerves at their worst?',
      answers: [
        {
          label: 'In the days before',
          keywords:
            'days before, night before, week before, beforehand, lead up, run up',
          remark: describeScores(
            'An ordinary day is all that you need to ask of yourself.',
          ),
          next: 'before',
        },
        {
          label: 'On the shooting line',
          keywords:
            'line, first end, first arrow, during, full draw, match, head to head, when i shoot',
          next: 'onLine',
        },
      ],
    },
    before: {
      text: 'What troubles you more?',
      answers: [
        {
          label: 'Sleeping badly',
          keywords:
            'sleep, cant sleep, dont sleep, not sleeping, awake, insomnia',
          next: windDown,
        },
        {
          label: 'Imagining what could go wrong',
          keywords: 'imagine, go wrong, worry, what if',
          next: worryPlan,
        },
      ],
    },
    onLine: {
      text: 'What do you notice first?',
      answers: [
        {
          label: 'Shaking or a racing heart',
          keywords:
            'shake, shaky, tremble, heart, pulse, sweat, sweaty, butterflies, stomach',
          remark: selectByBowType({
            recurve:
              'Tension shortens the draw, so expect the clicker to feel further away. Keep moving.',
            compound:
              'A scope magnifies every tremor, so it looks worse than it scores. Let the pin move.',
            barebow:
              'The point will wander more than usual. Let it, and give your anchor its full time.',
          }),
          next: 'duration',
        },
        {
          label: 'Thoughts of results or people',
          keywords:
            'thoughts, thinking about, results, people, score, watching, losing, winning',
          remark: describeScores(
            'You do not need to be better than that on the day.',
          ),
          next: processGoal,
        },
      ],
    },
    duration: {
      text: 'How long does it last?',
      answers: [
        {
          label: 'The first end or two',
          keywords: 'first, an end, couple of ends, few arrows, at the start',
          next: rehearsal,
        },
        {
          label: 'Most of the round',
          keywords: 'most, whole, entire, all day, all the way, throughout',
          next: boxBreathing,
        },
      ],
    },
  },
};
