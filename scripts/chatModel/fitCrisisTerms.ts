import { zipWith } from 'es-toolkit';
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

const REGULARIZATION = 0.6;
const MAX_SQUARED_RESIDUAL = 1e-8;

function addScaled(a: number[], scale: number, b: number[]): number[] {
  return zipWith(a, b, (valueA, valueB) => valueA + scale * valueB);
}

/** Conjugate gradients. `matrix` must be symmetric and positive definite. */
function solveLinearSystem(matrix: number[][], targets: number[]): number[] {
  let solution = targets.map(() => 0);
  let residual = targets;
  let direction = targets;
  let squaredResidual = calculateDotProduct(residual, residual);
  while (squaredResidual > MAX_SQUARED_RESIDUAL) {
    const product = matrix.map(row => calculateDotProduct(row, direction));
    const stepSize = squaredResidual / calculateDotProduct(direction, product);
    solution = addScaled(solution, stepSize, direction);
    residual = addScaled(residual, -stepSize, product);
    const nextSquaredResidual = calculateDotProduct(residual, residual);
    direction = addScaled(
      residual,
      nextSquaredResidual / squaredResidual,
      direction,
    );
    squaredResidual = nextSquaredResidual;
  }
  return solution;
}

/** Kernel ridge regression with a fixed bias. */
export function fitCrisisTerms(
  samples: readonly (LabelledMessage & Features)[],
): KernelTerm[] {
  const coefficients = solveLinearSystem(
    samples.map(a =>
      samples.map(b => calculateKernel(a, b) + (a === b ? REGULARIZATION : 0)),
    ),
    samples.map(({ label }) => (label === 'crisis' ? 1 : -1) - CRISIS_BIAS),
  );
  return zipWith(
    samples,
    coefficients,
    ({ embedding, keywordIndexes, groupIndexes }, coefficient) => ({
      coefficient,
      embedding: encodeEmbedding(embedding),
      keywordIndexes,
      groupIndexes,
    }),
  );
}
