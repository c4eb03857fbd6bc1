import { calculateProgrammeProgress } from '../../../core/mental/programme';
import { TOPICS } from '../../../core/mental/topics';
import { BOW_TYPES } from '../../../core/protocol/entities/profile';
import { mentalActionSchema } from '../../../core/protocol/mentalChat';
import { DRILL_IDS, getDrill } from '../../../core/training';
import { listChoices } from '../choices';
import { DIALOGUES } from '../dialogues';
import { startDialogue } from '../dialogueTurns';
import { openConversation } from '../openingTurns';
import { respondToText } from '../respondToText';
import { matchKeywords, matchLabel } from '../typedAnswers';

const EMPTY_CONTEXT = {
  bowType: 'recurve',
  recentTotals: [],
  daysToEvent: null,
  programme: calculateProgrammeProgress([]),
};
const FULL_CONTEXT = {
  ...EMPTY_CONTEXT,
  recentTotals: [517, 530],
  daysToEvent: 23,
};
const OUTCOME = {
  topic: 'focus',
  summary: 'a drill',
  action: { type: 'openDrill', drillId: DRILL_IDS.cueWord },
};
const ALL_STATES = [
  openConversation(null).state,
  openConversation(OUTCOME).state,
  { kind: 'finished' },
  { kind: 'crisis' },
  ...TOPICS.flatMap(topic =>
    Object.keys(DIALOGUES[topic].questions).map(questionId => ({
      kind: 'question',
      topic,
      questionId,
    })),
  ),
];

/** Every sequence of turns from `turn` to the end of its dialogue. */
function listBranches(turn, context) {
  if (turn.state.kind !== 'question') return [[turn]];
  const answers = listChoices(turn.state).filter(
    ({ label }) => label !== 'Change topic',
  );
  expect(answers.length).toBeGreaterThan(1);
  return answers.flatMap(answer =>
    listBranches(answer.takeTurn(context), context).map(turns => [
      turn,
      ...turns,
    ]),
  );
}

function joinReplies(turns) {
  return turns
    .flatMap(({ replies }) => replies.map(({ text }) => text))
    .join('\n');
}

describe.each(TOPICS)('%s', topic => {
  const listTopicBranches = context =>
    listBranches(startDialogue(topic, context), context);

  test.each(BOW_TYPES)(
    'every %s branch asks two or three questions and ends in an existing action',
    bowType => {
      for (const context of [
        EMPTY_CONTEXT,
        FULL_CONTEXT,
        { ...FULL_CONTEXT, daysToEvent: 0 },
      ]) {
        for (const turns of listTopicBranches({ ...context, bowType })) {
          expect([2, 3]).toContain(turns.length - 1);
          const action = mentalActionSchema.parse(
            turns.at(-1).replies.at(-1).action,
          );
          if (action.type === 'openDrill')
            expect(getDrill(action.drillId).bowTypes).toContain(bowType);
          expect(joinReplies(turns)).not.toMatch(/undefined|null|NaN/);
        }
      }
    },
  );

  test('every question is reachable', () => {
    const questionIds = listTopicBranches(EMPTY_CONTEXT)
      .flat()
      .flatMap(({ state }) => state.questionId ?? []);
    expect(new Set(questionIds)).toEqual(
      new Set(Object.keys(DIALOGUES[topic].questions)),
    );
  });

  test('uses the bow type, the event date and, except for pain, the scores', () => {
    const text = joinReplies(listTopicBranches(FULL_CONTEXT).flat());
    expect(text).toContain('in 23 days');
    expect(text.includes('517')).toBe(topic !== 'pain');
    expect(
      joinReplies(
        listTopicBranches({ ...FULL_CONTEXT, bowType: 'compound' }).flat(),
      ),
    ).not.toBe(text);
  });
});

test('in every state, a crisis message gets only a pointer to help', () => {
  for (const state of ALL_STATES) {
    const turn = respondToText(
      state,
      'yes',
      { topics: TOPICS, isConfident: true, isCrisis: true },
      FULL_CONTEXT,
    );
    expect(turn).toEqual({
      state: { kind: 'crisis' },
      replies: [
        {
          text: expect.stringContaining('emergency number'),
          action: { type: 'openHelp' },
        },
      ],
    });
    expect(joinReplies([turn])).not.toMatch(/arrow|shoot|bow|score/i);
  }
});

test('typed text does not leave the crisis state', () => {
  const turn = respondToText(
    { kind: 'crisis' },
    'archery',
    { topics: TOPICS, isConfident: true },
    FULL_CONTEXT,
  );
  expect(turn.state).toEqual({ kind: 'crisis' });
});

test.each([
  { topics: ['pain'], isConfident: true },
  { topics: TOPICS, isConfident: true, mentionsPain: true },
])('pain in the middle of a dialogue gets advice to stop', classification => {
  const { state } = startDialogue('focus', FULL_CONTEXT);
  expect(
    respondToText(state, 'it hurts', classification, FULL_CONTEXT).replies[0]
      .text,
  ).toContain('stop shooting and see a doctor');
});

test('an unsure classification offers its top three topics', () => {
  const { state } = respondToText(
    { kind: 'finished' },
    'hmm',
    { topics: TOPICS, isConfident: false },
    FULL_CONTEXT,
  );
  expect(listChoices(state).map(({ label }) => label)).toEqual([
    'Releasing too early',
    'Freezing at full draw',
    'Competition nerves',
    'Something else',
  ]);
});

test.each([
  ['it helped!', 'It helped'],
  ['didnt help', 'It did not help'],
  ['haven’t tried', 'I have not tried it yet'],
  ['not', undefined],
  ['it helped my friend', undefined],
  ['?', undefined],
])('typed %j selects %j', (text, expectedLabel) => {
  expect(
    matchLabel(listChoices(openConversation(OUTCOME).state), text)?.label,
  ).toBe(expectedLabel);
});

test('every label and every keyword selects its own choice', () => {
  for (const choices of ALL_STATES.map(listChoices)) {
    for (const { label, keywords } of choices) {
      expect(matchLabel(choices, label)?.label).toBe(label);
      for (const keyword of keywords?.split(',') ?? [])
        expect([keyword, matchKeywords(choices, keyword)?.label]).toEqual([
          keyword,
          label,
        ]);
    }
  }
});

test.each([
  [
    'competitionNerves',
    'first',
    'mostly on the first end',
    'On the shooting line',
  ],
  ['competitionNerves', 'first', 'not on the line', undefined],
  ['competitionNerves', 'first', 'the night before and on the line', undefined],
  ['competitionNerves', 'before', 'I can’t sleep', 'Sleeping badly'],
  ['choking', 'practice', 'hardly ever', 'Rarely or never'],
  ['earlyRelease', 'weight', 'nope', 'No, it is a strain'],
  ['earlyRelease', 'weight', 'no problem', 'Yes, easily'],
  ['earlyRelease', 'weight', 'not sure', undefined],
  ['motivation', 'first', 'archery and my job', undefined],
  ['pain', 'warningSigns', 'no swelling, but it is numb', undefined],
])(
  'in %s.%s, the keywords of %j select %j',
  (topic, questionId, text, expectedLabel) => {
    const choices = listChoices({ kind: 'question', topic, questionId });
    expect(matchKeywords(choices, text)?.label).toBe(expectedLabel);
  },
);

test.each([
  [{}, 'I took that as “Shaking or a racing heart”.', 'duration'],
  [{ mentionsPain: true }, 'see a doctor', 'onLine'],
  [{ mayBeCrisis: true }, 'people you can talk to', 'onLine'],
])(
  'a keyword answer classified as %j gets the reply %j',
  (flags, expectedText, expectedQuestionId) => {
    const { replies, state } = respondToText(
      { kind: 'question', topic: 'competitionNerves', questionId: 'onLine' },
      'my heart races and my hands shake',
      { topics: TOPICS, isConfident: false, ...flags },
      FULL_CONTEXT,
    );
    expect(replies[0].text).toContain(expectedText);
    expect(state.questionId).toBe(expectedQuestionId);
  },
);
