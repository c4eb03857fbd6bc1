import { orderBy, zipWith } from 'es-toolkit';
import { hasCrisisPhrase } from '../../../core/mental/crisisPhrases';
import { TOPICS, type Topic } from '../../../core/mental/topics';
import { createCrisisScorer, type KernelTerm } from './crisisModel';
import { FeatureExtractor, listStems } from './features';
import { SYNONYM_GROUPS } from './synonymGroups';
import { predictProbabilities, type TopicWeights } from './topicModel';

const MIN_CONFIDENT_PROBABILITY = 0.7;
/** In cross-validation, about 4% of the topic examples reach this score. */
const MIN_CRISIS_SCORE = -0.2;
/** Higher, because each segment of a long message is another chance of a false alarm. */
const MIN_SEGMENT_CRISIS_SCORE = 0.1;
const MIN_POSSIBLE_CRISIS_SCORE = -0.45;
const INJURY_STEMS = new Set(listStems(SYNONYM_GROUPS.injury));

/** The contents of `model.json`, which `npm run train:chat` writes. */
export interface ChatModel {
  /** The SHA-256 of the training examples and the synonym groups. */
  trainingDataHash: string;
  vocabulary: string[];
  /** In the order of `TOPICS`. */
  topicWeights: TopicWeights[];
  crisisTerms: KernelTerm[];
}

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

interface EmbeddedText {
  text: string;
  embedding: number[];
}

export function createScorer({
  vocabulary,
  topicWeights,
  crisisTerms,
}: Omit<ChatModel, 'trainingDataHash'>) {
  const extractor = new FeatureExtractor(vocabulary);
  const scoreCrisis = createCrisisScorer(crisisTerms);

  return function scoreMessage(
    { text, embedding }: EmbeddedText,
    segments: readonly EmbeddedText[],
  ): Classification {
    const features = extractor.extractFeatures(text, embedding);
    const probabilities = predictProbabilities(topicWeights, features);
    const candidates = zipWith(TOPICS, probabilities, (topic, probability) => ({
      topic,
      probability,
    }));
    const crisisScore = scoreCrisis(features);
    const segmentScore = Math.max(
      ...segments.map(segment =>
        scoreCrisis(extractor.extractFeatures(segment.text, segment.embedding)),
      ),
    );

    return {
      topics: orderBy(candidates, ['probability'], ['desc']).map(
        ({ topic }) => topic,
      ),
      isConfident: Math.max(...probabilities) >= MIN_CONFIDENT_PROBABILITY,
      isCrisis:
        hasCrisisPhrase(text) ||
        crisisScore >= MIN_CRISIS_SCORE ||
        segmentScore >= MIN_SEGMENT_CRISIS_SCORE,
      mayBeCrisis:
        crisisScore >= MIN_POSSIBLE_CRISIS_SCORE ||
        segmentScore >= MIN_CRISIS_SCORE,
      mentionsPain: listStems(text).some(stem => INJURY_STEMS.has(stem)),
    };
  };
}
