import { range, sortBy } from 'es-toolkit';
import { TOPICS } from '../../core/mental/topics';
import { createRandomGenerator } from '../../core/random';
import type { Features } from '../../server/mentalCoaching/classifier/features';
import { SYNONYM_GROUPS } from '../../server/mentalCoaching/classifier/synonymGroups';
import {
  getKeywordValue,
  GROUP_VALUE,
  predictProbabilities,
  type TopicWeights,
} from '../../server/mentalCoaching/classifier/topicModel';
import type { LabelledMessage } from './labelledMessages';

const EPOCH_COUNT = 30;
const LEARNING_RATE = 0.5;
const BIAS_VALUE = 0.04;

function incrementWeight(
  weights: number[],
  index: number,
  increment: number,
): void {
  weights[index] = (weights[index] ?? 0) + increment;
}

function updateWeights(
  weights: TopicWeights,
  sample: Features,
  stepSize: number,
): void {
  weights.bias += stepSize * BIAS_VALUE;
  sample.embedding.forEach((value, index) =>
    incrementWeight(weights.embedding, index, stepSize * value),
  );
  for (const index of sample.keywordIndexes)
    incrementWeight(
      weights.keywords,
      index,
      stepSize * getKeywordValue(sample),
    );
  for (const index of sample.groupIndexes)
    incrementWeight(weights.groups, index, stepSize * GROUP_VALUE);
}

/** Seeded stochastic gradient descent on cross-entropy, regularised by stopping early. */
export function fitTopicWeights(
  samples: readonly (LabelledMessage & Features)[],
  keywordCount: number,
): TopicWeights[] {
  const random = createRandomGenerator(1);
  const topicWeights = TOPICS.map((): TopicWeights => ({
    bias: 0,
    embedding: [],
    keywords: Array<number>(keywordCount).fill(0),
    groups: Object.keys(SYNONYM_GROUPS).map(() => 0),
  }));

  for (const epoch of range(EPOCH_COUNT)) {
    const learningRate = LEARNING_RATE * (1 - epoch / EPOCH_COUNT);
    const shuffled = sortBy(
      samples.map(sample => ({ sample, sortKey: random() })),
      ['sortKey'],
    );
    for (const { sample } of shuffled) {
      const probabilities = predictProbabilities(topicWeights, sample);
      topicWeights.forEach((weights, index) => {
        const error =
          Number(TOPICS[index] === sample.label) - (probabilities[index] ?? 0);
        updateWeights(weights, sample, learningRate * error);
      });
    }
  }
  return topicWeights;
}
