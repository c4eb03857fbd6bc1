import { groupBy, meanBy, sum, sumBy } from 'es-toolkit';
import type { Round, Stage } from '../protocol/entities/round';
import {
  buildScorecard,
  getMaxArrowValue,
  getTargetKey,
  hasPosition,
  type ScorecardRow,
  type ScoredEnd,
} from '../scoring';
import { fitGroup, type GroupFit } from './groupFit';
import {
  calculatePointLosses,
  scaleLosses,
  type LossCause,
  type PlottedArrow,
  type PointLosses,
} from './pointLosses';

/** With fewer fitted arrows than this, the division of the losses is mostly noise. */
export const MIN_LOSS_ARROW_COUNT = 30;

/** The plotted arrows that share one distance, face and scoring system. */
export interface PlottedGroup {
  stage: Stage;
  arrows: PlottedArrow[];
  fit: GroupFit | null;
}

interface PlottedRound {
  round: Pick<Round, 'stages'>;
  ends: readonly ScoredEnd[];
}

export interface PlotAnalysis {
  roundCount: number;
  groups: PlottedGroup[];
  /** The mean points dropped per round; null below `MIN_LOSS_ARROW_COUNT`. */
  lossesPerRound: PointLosses | null;
}

export function hasPlottedArrows(round: Pick<Round, 'stageTallies'>): boolean {
  return round.stageTallies.some(tally => tally.coordinateSums.count > 0);
}

/** One group for each target of `rows` that has a plotted arrow, in shooting order. */
export function listPlottedGroups(
  rows: readonly ScorecardRow[],
): PlottedGroup[] {
  return Object.values(groupBy(rows, row => getTargetKey(row.stage))).flatMap(
    targetRows => {
      const arrows = targetRows.flatMap(row => row.arrows.filter(hasPosition));
      const stage = targetRows[0]?.stage;
      return stage && arrows.length > 0
        ? { stage, arrows, fit: fitGroup(arrows) }
        : [];
    },
  );
}

function countDroppedPoints({ stage, arrows, total }: ScorecardRow): number {
  return arrows.length * getMaxArrowValue(stage.scoringSystem) - total;
}

/** Fits each target's group over all `rounds`, and adds up where their points go. */
export function analysePlottedRounds(
  rounds: readonly PlottedRound[],
): PlotAnalysis {
  const rowsByRound = rounds.map(
    ({ round, ends }) => buildScorecard(round.stages, ends).rows,
  );
  const groups = listPlottedGroups(rowsByRound.flat());
  const groupLosses = groups.flatMap(({ arrows, fit, stage }) =>
    fit ? calculatePointLosses(arrows, fit, stage.scoringSystem) : [],
  );
  const sumCause = (cause: LossCause) =>
    sum(groupLosses.map(losses => losses[cause]));
  const fittedArrowCount = sumBy(groups, ({ fit, arrows }) =>
    fit ? arrows.length : 0,
  );

  return {
    roundCount: rounds.length,
    groups,
    lossesPerRound:
      fittedArrowCount < MIN_LOSS_ARROW_COUNT
        ? null
        : scaleLosses(
            {
              vertical: sumCause('vertical'),
              horizontal: sumCause('horizontal'),
              offCenter: sumCause('offCenter'),
              flyers: sumCause('flyers'),
            },
            meanBy(rowsByRound, rows => sumBy(rows, countDroppedPoints)),
          ),
  };
}
