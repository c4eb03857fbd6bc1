import { isEqual, range } from 'es-toolkit';
import { z } from 'zod';
import { CHART_POINT_GRAIN, suggestSpineRange } from '../../../core/equipment';
import { BOW_TYPES } from '../../../core/protocol/entities/profile';
import type { AccuracyFigure } from '../accuracyReport';
import { createCountFigure } from './countFigure';

const pairSchema = z.tuple([z.number(), z.number()]);
const spineRangeSchema = pairSchema.transform(([minSpine, maxSpine]) => ({
  minSpine,
  maxSpine,
}));

const referenceSchema = z.object({
  easton_arrow_lengths_in: z.number().array(),
  easton_rows: z.array(
    z.object({
      compound_lb: pairSchema,
      recurve_lb: pairSchema,
      spine_ranges: spineRangeSchema.array(),
    }),
  ),
  spot_values: z.array(
    z.object({
      bow_type: z.enum(BOW_TYPES),
      draw_weight_lb: z.number(),
      arrow_length_in: z.number(),
      point_grains: z.number(),
      spine_range: spineRangeSchema,
    }),
  ),
});

export function measureSpine(json: unknown): AccuracyFigure[] {
  const reference = referenceSchema.parse(json);
  const spotResults = reference.spot_values.map(spot =>
    isEqual(
      suggestSpineRange({
        bowType: spot.bow_type,
        drawWeightLb: spot.draw_weight_lb,
        arrowLengthIn: spot.arrow_length_in,
        pointGrain: spot.point_grains,
      }),
      spot.spine_range,
    ),
  );

  const cellResults: boolean[] = [];
  for (const bowType of BOW_TYPES) {
    for (const row of reference.easton_rows) {
      const [minLb, maxLb] =
        bowType === 'compound' ? row.compound_lb : row.recurve_lb;
      for (const drawWeightLb of range(Math.max(minLb, 1), maxLb + 1)) {
        reference.easton_arrow_lengths_in.forEach((arrowLengthIn, index) => {
          const input = {
            bowType,
            drawWeightLb,
            arrowLengthIn,
            pointGrain: CHART_POINT_GRAIN,
          };
          cellResults.push(
            isEqual(suggestSpineRange(input), row.spine_ranges[index]),
          );
        });
      }
    }
  }

  return [
    createCountFigure('Spine spot values reproduced', spotResults),
    createCountFigure(
      'Spine chart reproduced, at every bow type, pound and inch',
      cellResults,
    ),
  ];
}
