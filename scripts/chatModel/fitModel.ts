import { countBy } from 'es-toolkit';
import {
  FeatureExtractor,
  listKeywords,
  listStems,
} from '../../server/mentalCoaching/classifier/features';
import type { ChatModel } from '../../server/mentalCoaching/classifier/scorer';
import { fitCrisisTerms } from './fitCrisisTerms';
import { fitTopicWeights } from './fitTopicWeights';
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
): Omit<ChatModel, 'trainingDataHash'> {
  const vocabulary = buildVocabulary(messages);
  const extractor = new FeatureExtractor(vocabulary);
  const samples = messages.map(message => ({
    ...message,
    ...extractor.extractFeatures(message.text, message.embedding),
  }));
  return {
    vocabulary,
    topicWeights: fitTopicWeights(samples.filter(hasTopic), vocabulary.length),
    crisisTerms: fitCrisisTerms(samples),
  };
}
