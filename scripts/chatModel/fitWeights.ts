import { range, sortBy } from 'es-toolkit';
import { createRandomGenerator } from '../../core/random';
import {
  getKeywordValue,
  predictProbabilities,
  type ClassWeights,
  type Features,
} from '../../server/mentalCoaching/classifier/linearModel';

const EPOCH_COUNT = 30;
const DENSE_LEARNING_RATE = 0.5;
const KEYWORD_LEARNING_RATE = 0.5;
const BIAS_LEARNING_RATE = 0.02;

export interface Sample extends Features {
  classIndex: number;
}

function updateWeights(
  weights: ClassWeights,
  sample: Sample,
  stepSize: number,
): void {
  const { dense, keywords } = weights;
  weights.bias += BIAS_LEARNING_RATE * stepSize;
  sample.denseValues.forEach((value, index) => {
    dense[index] = (dense[index] ?? 0) + DENSE_LEARNING_RATE * stepSize * value;
  });
  for (const index of sample.keywordIndexes) {
    keywords[index] =
      (keywords[index] ?? 0) +
      KEYWORD_LEARNING_RATE * stepSize * getKeywordValue(sample);
  }
}

/** Seeded stochastic gradient descent on cross-entropy, regularised by stopping early. */
export function fitWeights(
  samples: readonly Sample[],
  classCount: number,
  keywordCount: number,
): ClassWeights[] {
  const random = createRandomGenerator(1);
  const classes = range(classCount).map((): ClassWeights => ({
    bias: 0,
    dense: [],
    keywords: Array<number>(keywordCount).fill(0),
  }));

  for (const epoch of range(EPOCH_COUNT)) {
    const decay = 1 - epoch / EPOCH_COUNT;
    const shuffled = sortBy(
      samples.map(sample => ({ sample, sortKey: random() })),
      ['sortKey'],
    );
    for (const { sample } of shuffled) {
      const probabilities = predictProbabilities(classes, sample);
      classes.forEach((weights, classIndex) => {
        const error =
          Number(classIndex === sample.classIndex) -
          (probabilities[classIndex] ?? 0);
        updateWeights(weights, sample, decay * error);
      });
    }
  }
  return classes;
}
