import { clamp, intersection, sumBy } from 'es-toolkit';
import { calculateDotProduct, type Features } from './features';

/** The score of a message that resembles no example. */
export const CRISIS_BIAS = -1;
const EMBEDDING_KERNEL_GAMMA = 2;
const EMBEDDING_KERNEL_WEIGHT = 2;
/** Components of an embedding lie within ±0.125, so this scale fits them into a signed byte. */
const QUANTIZATION_SCALE = 1000;

/** A training example and its fitted coefficient. */
export interface KernelTerm extends Omit<Features, 'embedding'> {
  coefficient: number;
  /** Signed bytes in base64. */
  embedding: string;
}

export function encodeEmbedding(embedding: readonly number[]): string {
  const bytes = Int8Array.from(embedding, value =>
    clamp(Math.round(value * QUANTIZATION_SCALE), -127, 127),
  );
  return Buffer.from(bytes).toString('base64');
}

function decodeEmbedding(base64: string): number[] {
  return Array.from(
    Int8Array.from(Buffer.from(base64, 'base64')),
    byte => byte / QUANTIZATION_SCALE,
  );
}

function calculateSetCosine(
  a: readonly number[],
  b: readonly number[],
): number {
  return (
    intersection(a, b).length / Math.sqrt(Math.max(1, a.length * b.length))
  );
}

/**
 * A radial basis function of the embeddings, plus the overlap of keywords. The overlap of
 * synonym groups scales the first term, so it counts only between messages of similar meaning.
 */
export function calculateKernel(a: Features, b: Features): number {
  const embeddingKernel = Math.exp(
    EMBEDDING_KERNEL_GAMMA *
      (calculateDotProduct(a.embedding, b.embedding) - 1),
  );
  const groupKernel = calculateSetCosine(a.groupIndexes, b.groupIndexes);
  const keywordKernel = calculateSetCosine(a.keywordIndexes, b.keywordIndexes);
  return (
    embeddingKernel * (EMBEDDING_KERNEL_WEIGHT + groupKernel) + keywordKernel
  );
}

/** Returns the fitted kernel regression: near 1 for a crisis, and near -1 otherwise. */
export function createCrisisScorer(terms: readonly KernelTerm[]) {
  const decodedTerms = terms.map(term => ({
    ...term,
    embedding: decodeEmbedding(term.embedding),
  }));
  return (features: Features): number =>
    CRISIS_BIAS +
    sumBy(
      decodedTerms,
      term => term.coefficient * calculateKernel(term, features),
    );
}
