import { orderBy, zipWith } from 'es-toolkit';
import { hasCrisisPhrase } from '../../../core/mental/crisisPhrases';
import { TOPICS, type Topic } from '../../../core/mental/topics';
import { KeywordIndex, listStems, listSynonymGroups } from './keywordIndex';
import { predictProbabilities, type ChatModel } from './linearModel';

const MIN_CONFIDENT_PROBABILITY = 0.7;
const MIN_CRISIS_PROBABILITY = 0.4;
/** Higher, because each segment of a long message is another chance of a false alarm. */
const MIN_SEGMENT_CRISIS_PROBABILITY = 0.75;
const MIN_POSSIBLE_CRISIS_PROBABILITY = 0.1;

export interface Classification {
  /** Every topic, best first. */
  topics: Topic[];
  /** Whether the first topic is probable enough to act on without asking. */
  isConfident: boolean;
  isCrisis: boolean;
  /** A weaker signal than `isCrisis`. */
  mayBeCrisis: boolean;
  /** Whether the message names an injury, whatever its topic. */
  mentionsPain: boolean;
}

export interface EmbeddedText {
  text: string;
  embedding: number[];
}

export function createScorer({
  vocabulary,
  topicWeights,
  crisisWeights,
}: Omit<ChatModel, 'examplesHash'>) {
  const keywordIndex = new KeywordIndex(vocabulary);

  function predictCrisis({ text, embedding }: EmbeddedText): number {
    const features = keywordIndex.extractFeatures(text, embedding);
    return predictProbabilities(crisisWeights, features)[1] ?? 0;
  }

  return function scoreMessage(
    message: EmbeddedText,
    segments: readonly EmbeddedText[],
  ): Classification {
    const { text, embedding } = message;
    const probabilities = predictProbabilities(
      topicWeights,
      keywordIndex.extractFeatures(text, embedding),
    );
    const candidates = zipWith(TOPICS, probabilities, (topic, probability) => ({
      topic,
      probability,
    }));
    const crisisProbability = predictCrisis(message);
    const segmentProbability = Math.max(0, ...segments.map(predictCrisis));

    return {
      topics: orderBy(candidates, ['probability'], ['desc']).map(
        ({ topic }) => topic,
      ),
      isConfident: Math.max(...probabilities) >= MIN_CONFIDENT_PROBABILITY,
      isCrisis:
        hasCrisisPhrase(text) ||
        crisisProbability >= MIN_CRISIS_PROBABILITY ||
        segmentProbability >= MIN_SEGMENT_CRISIS_PROBABILITY,
      mayBeCrisis:
        crisisProbability >= MIN_POSSIBLE_CRISIS_PROBABILITY ||
        segmentProbability >= MIN_CRISIS_PROBABILITY,
      mentionsPain: listSynonymGroups(listStems(text)).includes('injury'),
    };
  };
}
