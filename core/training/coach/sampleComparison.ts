import { round, sumBy } from 'es-toolkit';
import {
  calculateNormalCdf,
  standardizeDifference,
  type ArrowMoments,
} from '../../statistics';

const MIN_DROP_PER_ARROW = 0.05;
/** The precision at which a report shows points per arrow. */
const REPORTED_DECIMALS = 2;

export type Sample = Omit<ArrowMoments, 'total'>;

/** Arrows that may be worse, and arrows at the same target to compare them with. */
export interface SamplePair {
  tested: Sample;
  control: Sample;
}

/** A stratified, one-sided z test of whether the tested arrows score less. */
export function compareSamples(pairs: readonly SamplePair[]) {
  const testedCount = sumBy(pairs, pair => pair.tested.arrowCount);
  const getWeight = (pair: SamplePair) => pair.tested.arrowCount / testedCount;
  const observed = sumBy(pairs, pair => getWeight(pair) * pair.tested.mean);
  const reference = sumBy(pairs, pair => getWeight(pair) * pair.control.mean);
  const variance = sumBy(pairs, pair => {
    const { tested, control } = pair;
    // The pooled variance times (1/n₁ + 1/n₂) reduces to this.
    const differenceVariance =
      tested.variance / control.arrowCount +
      control.variance / tested.arrowCount;
    return getWeight(pair) ** 2 * differenceVariance;
  });
  const drop = reference - observed;
  const standardError = Math.sqrt(variance);
  const roundedObserved = round(observed, REPORTED_DECIMALS);
  const roundedReference = round(reference, REPORTED_DECIMALS);
  return {
    lostPoints: drop * testedCount,
    comparison: {
      value: drop,
      reportedValue: roundedReference - roundedObserved,
      standardError,
      targetValue: drop / 2,
      hasMinEffectSize: drop >= MIN_DROP_PER_ARROW,
      pValue: calculateNormalCdf(-standardizeDifference(drop, standardError)),
      observed: roundedObserved,
      reference: roundedReference,
    },
  };
}
