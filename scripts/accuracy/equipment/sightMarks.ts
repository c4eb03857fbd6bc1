import { countBy, median } from 'es-toolkit';
import { z } from 'zod';
import {
  findMarkDisagreement,
  predictSightMark,
  type MarkPoint,
} from '../../../core/equipment';
import type { AccuracyFigure } from '../accuracyReport';
import { createCountFigure } from './countFigure';

/** The reference errors are rounded to 3 decimals. */
const ERROR_TOLERANCE = 0.00051;
/** Fractions of a table's span by which one mark is displaced. */
const DISPLACEMENTS = [-0.2, 0.2];

const referenceSchema = z.object({
  tables: z.array(
    z.object({
      id: z.string(),
      marks: z.array(
        z
          .tuple([z.number(), z.number()])
          .transform(([distanceM, mark]) => ({ distanceM, mark })),
      ),
      leave_one_out_errors: z.number().array(),
    }),
  ),
});

function getSpan(marks: MarkPoint[]): number {
  const values = marks.map(point => point.mark);
  return Math.max(...values) - Math.min(...values);
}

/** Predicted minus recorded; NaN for a refusal. The fit does not depend on the distance unit. */
function listLeaveOneOutErrors(marks: MarkPoint[]): number[] {
  return marks.map(omitted => {
    const others = marks.filter(point => point !== omitted);
    return (
      (predictSightMark(others, omitted.distanceM)?.mark ?? NaN) - omitted.mark
    );
  });
}

function listDisplacementOutcomes(marks: MarkPoint[]): string[] {
  return marks.flatMap(original =>
    DISPLACEMENTS.map(fraction => {
      const displaced = {
        ...original,
        mark: original.mark + fraction * getSpan(marks),
      };
      const disagreement = findMarkDisagreement(
        marks.map(point => (point === original ? displaced : point)),
      );
      if (!disagreement) return 'missed';
      if (!disagreement.outlier) return 'warned without naming a mark';
      return disagreement.outlier === displaced
        ? 'named'
        : 'named another mark';
    }),
  );
}

export function measureSightMarks(json: unknown): AccuracyFigure[] {
  const { tables } = referenceSchema.parse(json);
  const results = tables.flatMap(table =>
    listLeaveOneOutErrors(table.marks).map((error, index) => ({
      isReproduced:
        Math.abs(error - (table.leave_one_out_errors[index] ?? NaN)) <
        ERROR_TOLERANCE,
      position:
        index === 0 || index === table.marks.length - 1 ? 'beyond' : 'between',
      percent: (100 * Math.abs(error)) / getSpan(table.marks),
    })),
  );
  const outcomes = tables
    .filter(table => !findMarkDisagreement(table.marks))
    .flatMap(table => listDisplacementOutcomes(table.marks));

  return [
    createCountFigure(
      'Leave-one-out errors reproduced',
      results.map(result => result.isReproduced),
    ),
    ...['between', 'beyond'].map(position => {
      const percents = results
        .filter(result => result.position === position)
        .map(result => result.percent);
      return {
        name: `Prediction error ${position} the marks, relative to their span`,
        measured: `median ${median(percents).toFixed(1)}%, worst ${Math.max(...percents).toFixed(1)}%`,
      };
    }),
    {
      name: 'Tables with a disagreement',
      measured: tables
        .filter(table => findMarkDisagreement(table.marks))
        .map(table => table.id)
        .join(', '),
    },
    {
      name: `One mark displaced by 20% of the span, ${outcomes.length} cases`,
      measured: Object.entries(countBy(outcomes, outcome => outcome))
        .map(([outcome, count]) => `${count} ${outcome}`)
        .join(', '),
    },
  ];
}
