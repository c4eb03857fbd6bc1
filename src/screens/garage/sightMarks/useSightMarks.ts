import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import {
  buildSightCard,
  findMarkDisagreement,
  fitSightCurve,
  getSightSetting,
  selectCurrentMarks,
} from '../../../../core/equipment';
import type { SightMark } from '../../../../core/protocol/entities/garage';
import { DISTANCE_RANGE_M } from '../../../../core/protocol/entities/round';
import { getDisplayUnit, type DistanceUnit } from '../../../../core/units';
import { useProfile } from '../../../data/contexts';
import { useQuantityInput } from '../useQuantityInput';

function analyseMarks(marks: readonly SightMark[]) {
  const currentMarks = selectCurrentMarks(marks);
  const currentIds = new Set(currentMarks.map(mark => mark.id));
  const replacedMarks = marks
    .filter(mark => !currentIds.has(mark.id))
    .reverse();
  return {
    currentMarks,
    tableMarks: [...currentMarks, ...sortBy(replacedMarks, ['distanceM'])],
    curve: fitSightCurve(currentMarks),
    disagreement: findMarkDisagreement(currentMarks),
  };
}

/** `marks` are one setup's marks, oldest first. */
export function useSightMarks(marks: readonly SightMark[]) {
  const { units } = useProfile();
  const distance = useQuantityInput<DistanceUnit>({
    baseUnit: 'm',
    baseRange: DISTANCE_RANGE_M,
    initialUnit: marks.at(-1)?.distanceUnit ?? getDisplayUnit('m', units),
  });
  const analysis = useMemo(() => analyseMarks(marks), [marks]);
  const { currentMarks, curve } = analysis;

  return {
    ...analysis,
    distance,
    card: buildSightCard(currentMarks, curve, distance.unit),
    /** For the typed distance. */
    setting:
      distance.baseValue === null
        ? null
        : getSightSetting(currentMarks, curve, distance.baseValue),
  };
}

export type SightMarksState = ReturnType<typeof useSightMarks>;
