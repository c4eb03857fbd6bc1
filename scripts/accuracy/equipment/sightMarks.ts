import { median } from 'es-toolkit';
import { z } from 'zod';
import {
  calculateSpan,
  predictSightMark,
  type MarkPoint,
} from '../../../core/equipment';
import { convertToMetres, DISTANCE_UNITS } from '../../../core/units';
import type { AccuracyFigure } from '../accuracyReport';
import { createCountFigure } from './countFigure';
import { measureMarkDisagreement } from './markDisagreement';

/** The reference errors are rounded to 3 decimals. */
const ERROR_TOLERANCE = 0.00051;

const tableSchema = z
  .object({
    distance_unit: z.enum(DISTANCE_UNITS),
    marks: z.tuple([z.number(), z.number()]).array(),
    leave_one_out_errors: z.number().array(),
  })
  .transform(table => ({
    marks: table.marks.map(([distance, mark]) => ({
      distanceM: convertToMetres(distance, table.distance_unit),
      mark,
    })),
    expectedErrors: table.leave_one_out_errors,
  }));
const referenceSchema = z.object({ tables: tableSchema.array() });

/** Predicted minus recorded; NaN for a refusal. */
function listLeaveOneOutErrors(marks: MarkPoint[]): number[] {
  return marks.map(omitted => {
    const others = marks.filter(point => point !== omitted);
    return (
      (predictSightMark(others, omitted.distanceM)?.mark ?? NaN) - omitted.mark
    );
  });
}

export function measureSightMarks(json: unknown): AccuracyFigure[] {
  const { tables } = referenceSchema.parse(json);
  const results = tables.flatMap(table =>
    listLeaveOneOutErrors(table.marks).map((error, index) => ({
      isReproduced:
        Math.abs(error - (table.expectedErrors[index] ?? NaN)) <
        ERROR_TOLERANCE,
      position:
        index === 0 || index === table.marks.length - 1 ? 'beyond' : 'between',
      percent: (100 * Math.abs(error)) / calculateSpan(table.marks, 'mark'),
    })),
  );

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
    ...measureMarkDisagreement(tables.map(table => table.marks)),
  ];
}
