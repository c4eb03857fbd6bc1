import { sum, sumBy } from 'es-toolkit';
import { calculateDotProduct, type Features } from './features';

/** The value of each present synonym group. */
export const GROUP_VALUE = 0.3;

/** The weights of one topic in a multinomial logistic regression. */
export interface TopicWeights {
  bias: number;
  embedding: number[];
  keywords: number[];
  groups: number[];
}

/** The value of each present keyword, which gives the keyword vector unit length. */
export function getKeywordValue({ keywordIndexes }: Features): number {
  return 1 / Math.sqrt(Math.max(1, keywordIndexes.length));
}

export function predictProbabilities(
  topicWeights: readonly TopicWeights[],
  features: Features,
): number[] {
  const odds = topicWeights.map(({ bias, embedding, keywords, groups }) =>
    Math.exp(
      bias +
        calculateDotProduct(embedding, features.embedding) +
        getKeywordValue(features) *
          sumBy(features.keywordIndexes, index => keywords[index] ?? 0) +
        GROUP_VALUE * sumBy(features.groupIndexes, index => groups[index] ?? 0),
    ),
  );
  const totalOdds = sum(odds);
  return odds.map(value => value / totalOdds);
}
