import { countBy } from 'es-toolkit';
import { TOPICS } from '../../core/mental/topics';
import {
  KeywordIndex,
  listKeywords,
  listStems,
} from '../../server/mentalCoaching/classifier/keywordIndex';
import type { ChatModel } from '../../server/mentalCoaching/classifier/linearModel';
import { fitWeights } from './fitWeights';
import { hasTopic, type LabelledMessage } from './labelledMessages';

const MIN_PAIR_COUNT = 2;

export interface EmbeddedMessage extends LabelledMessage {
  embedding: number[];
}

/** Every stem, and the pairs of stems that recur. */
function buildVocabulary(messages: readonly LabelledMessage[]): string[] {
  const counts = countBy(
    messages.flatMap(({ text }) => listKeywords(listStems(text))),
    keyword => keyword,
  );
  return Object.entries(counts)
    .filter(
      ([keyword, count]) => !keyword.includes(' ') || count >= MIN_PAIR_COUNT,
    )
    .map(([keyword]) => keyword)
    .sort();
}

export function fitModel(
  messages: readonly EmbeddedMessage[],
): Omit<ChatModel, 'examplesHash'> {
  const vocabulary = buildVocabulary(messages);
  const keywordIndex = new KeywordIndex(vocabulary);
  const samples = messages.map(message => ({
    ...message,
    ...keywordIndex.extractFeatures(message.text, message.embedding),
  }));
  const topicSamples = samples.filter(hasTopic).map(sample => ({
    ...sample,
    classIndex: TOPICS.findIndex(topic => topic === sample.label),
  }));
  const crisisSamples = samples.map(sample => ({
    ...sample,
    classIndex: Number(sample.label === 'crisis'),
  }));
  return {
    vocabulary,
    topicWeights: fitWeights(topicSamples, TOPICS.length, vocabulary.length),
    crisisWeights: fitWeights(crisisSamples, 2, vocabulary.length),
  };
}
