import { mapValues, sum, sumBy } from 'es-toolkit';
import { getMaxArrowValue, type Point, type ScoringSystem } from '../scoring';
import { calculateExpectedScore } from './expectedScore';
import { isFlyer, type GroupFit } from './groupFit';

export const LOSS_CAUSES = [
  'vertical',
  'horizontal',
  'offCenter',
  'flyers',
] as const;

export type LossCause = (typeof LOSS_CAUSES)[number];
export type PointLosses = Record<LossCause, number>;

export interface PlottedArrow extends Point {
  value: number;
}

/** `losses` in the same proportions, adding up to `total`. */
export function scaleLosses(losses: PointLosses, total: number): PointLosses {
  const unscaledTotal = sum(Object.values(losses));
  return mapValues(losses, loss =>
    unscaledTotal === 0 ? 0 : (loss * total) / unscaledTotal,
  );
}

/** Divides the points that `arrows` dropped among four causes. `fit` is `fitGroup(arrows)`. */
export function calculatePointLosses(
  arrows: readonly PlottedArrow[],
  fit: GroupFit,
  scoringSystem: ScoringSystem,
): PointLosses {
  const maxValue = getMaxArrowValue(scoringSystem);
  const fittedScore = calculateExpectedScore(fit, scoringSystem);
  const centeredScore = calculateExpectedScore(
    { ...fit, center: { x: 0, y: 0 } },
    scoringSystem,
  );
  const flyerLoss = sumBy(arrows, arrow =>
    isFlyer(arrow, fit) ? fittedScore - arrow.value : 0,
  );
  // Kept positive, so that the dropped points always have a cause to be scaled to.
  const spreadLoss =
    arrows.length * Math.max(maxValue - centeredScore, Number.EPSILON);
  const verticalShare = fit.sigmaY ** 2 / (fit.sigmaX ** 2 + fit.sigmaY ** 2);

  return scaleLosses(
    {
      vertical: spreadLoss * verticalShare,
      horizontal: spreadLoss * (1 - verticalShare),
      offCenter: arrows.length * Math.max(centeredScore - fittedScore, 0),
      flyers: Math.max(flyerLoss, 0),
    },
    sumBy(arrows, arrow => maxValue - arrow.value),
  );
}
