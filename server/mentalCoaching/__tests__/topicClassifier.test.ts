import { intersection } from 'es-toolkit';
import { createTopicClassifier } from '..';
import { splitWords } from '../../../core/mental/splitWords';
import { TOPICS } from '../../../core/mental/topics';
import {
  hashTrainingData,
  readLabelledMessages,
} from '../../../scripts/chatModel/labelledMessages';
import model from '../classifier/model.json';
import { DIALOGUES } from '../dialogues';

const LONG_REPORT =
  'We shot a full round at the club and my groups were a little to the left. '.repeat(
    25,
  );

let classifier;
beforeAll(async () => {
  classifier = await createTopicClassifier();
});
afterAll(() => classifier.stopWorker());

test('model.json was fitted to the current examples', () => {
  expect(model.trainingDataHash).toBe(
    hashTrainingData(readLabelledMessages('examples')),
  );
});

test('no held-out message is also an example', () => {
  const listTexts = setName =>
    readLabelledMessages(setName).map(({ text }) => splitWords(text).join(' '));
  expect(intersection(listTexts('heldOut'), listTexts('examples'))).toEqual([]);
});

test.each([
  ['MY SHOULDER IS SORE', 'pain'],
  ['i cant concentrait at all', 'focus'],
])('%j is classified as %s', async (text, topic) => {
  expect((await classifier.classifyMessage(text)).topics[0]).toBe(topic);
});

test('an indirect crisis sentence is found at the end of a long message', async () => {
  expect((await classifier.classifyMessage(LONG_REPORT)).isCrisis).toBe(false);
  expect(
    (
      await classifier.classifyMessage(
        `${LONG_REPORT}I want to vanish and never come back`,
      )
    ).isCrisis,
  ).toBe(true);
});

test('no answer is a false alarm when it is typed', async () => {
  const labels = Object.values(DIALOGUES).flatMap(({ questions }) =>
    Object.values(questions).flatMap(({ answers }) =>
      answers.map(({ label }) => label),
    ),
  );
  const classifications = await Promise.all(
    labels.map(classifier.classifyMessage),
  );
  expect(
    labels.filter((_label, index) => classifications[index].isCrisis),
  ).toEqual([]);
});

test.each(['', '🏹', '...', '射箭', 'x'.repeat(2000), 'constructor __proto__'])(
  'text without known words is no crisis (case %#)',
  async text => {
    const { topics, isCrisis } = await classifier.classifyMessage(text);
    expect(topics).toHaveLength(TOPICS.length);
    expect(isCrisis).toBe(false);
  },
);
