import { sum, sumBy } from 'es-toolkit';

export interface Features {
  /** The sentence embedding, then one value per synonym group. */
  denseValues: readonly number[];
  keywordIndexes: readonly number[];
}

/** The weights of one class in a multinomial logistic regression. */
export interface ClassWeights {
  bias: number;
  dense: number[];
  keywords: number[];
}

/** The contents of `model.json`, which `scripts/trainChatModel.ts` writes. */
export interface ChatModel {
  /** The SHA-256 of the training examples. */
  examplesHash: string;
  vocabulary: string[];
  /** In the order of `TOPICS`. */
  topicWeights: ClassWeights[];
  /** The weights of an ordinary message, then those of a crisis message. */
  crisisWeights: ClassWeights[];
}

function calculateDotProduct(
  a: readonly number[],
  b: readonly number[],
): number {
  return a.reduce((total, value, index) => total + value * (b[index] ?? 0), 0);
}

/** The value of each present keyword, which gives the keyword vector unit length. */
export function getKeywordValue({ keywordIndexes }: Features): number {
  return 1 / Math.sqrt(Math.max(1, keywordIndexes.length));
}

export function predictProbabilities(
  classes: readonly ClassWeights[],
  features: Features,
): number[] {
  const keywordValue = getKeywordValue(features);
  const odds = classes.map(({ bias, dense, keywords }) =>
    Math.exp(
      bias +
        calculateDotProduct(dense, features.denseValues) +
        keywordValue *
          sumBy(features.keywordIndexes, index => keywords[index] ?? 0),
    ),
  );
  const totalOdds = sum(odds);
  return odds.map(value => value / totalOdds);
}
