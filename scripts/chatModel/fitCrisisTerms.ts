import {
  calculateKernel,
  CRISIS_BIAS,
  encodeEmbedding,
  type KernelTerm,
} from '../../server/mentalCoaching/classifier/crisisModel';
import {
  calculateDotProduct,
  type Features,
} from '../../server/mentalCoaching/classifier/features';
import type { LabelledMessage } from './labelledMessages';

const EPOCH_COUNT = 200;
const REGULARIZATION = 0.6;

/** Kernel ridge regression with a fixed bias, solved by Gauss-Seidel iteration. */
export function fitCrisisTerms(
  samples: readonly (LabelledMessage & Features)[],
): KernelTerm[] {
  const rows = samples.map(sample => ({
    target: sample.label === 'crisis' ? 1 : -1,
    kernelValues: samples.map(other => calculateKernel(sample, other)),
    curvature: calculateKernel(sample, sample) + REGULARIZATION,
  }));
  const coefficients = samples.map(() => 0);

  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    rows.forEach(({ target, kernelValues, curvature }, index) => {
      const coefficient = coefficients[index] ?? 0;
      const score =
        CRISIS_BIAS + calculateDotProduct(kernelValues, coefficients);
      coefficients[index] =
        coefficient +
        (target - score - REGULARIZATION * coefficient) / curvature;
    });
  }

  return samples.map(({ embedding, keywordIndexes, groupIndexes }, index) => ({
    coefficient: coefficients[index] ?? 0,
    embedding: encodeEmbedding(embedding),
    keywordIndexes,
    groupIndexes,
  }));
}
