import { union } from 'es-toolkit';
import { useState } from 'react';
import {
  calculateWindCorrection,
  type WindFace,
} from '../../../../core/equipment';
import type { BowSetup } from '../../../../core/protocol/entities/garage';
import { DISTANCE_RANGE_M } from '../../../../core/protocol/entities/round';
import {
  convertFromMetres,
  getDisplayUnit,
  type DistanceUnit,
  type SpeedUnit,
} from '../../../../core/units';
import { useProfile } from '../../../data/contexts';
import type { WindStage } from '../../../data/garage/windStageQuery';
import { findInvalidMeasurement, getValidMeasurement } from '../measurements';
import { useQuantityInput } from '../useQuantityInput';
import { useSetupDraft } from '../useSetupDraft';

const SPEED_RANGE_MPS = { min: 0, max: 30 };
const DEFAULT_DISTANCE = 70;
const DEFAULT_FACE_DIAMETER_CM = 122;
const FACE_DIAMETERS_CM = [DEFAULT_FACE_DIAMETER_CM, 80, 60, 40];

/** `stage` gives the initial distance and face. */
export function useWindCalculator(
  setup: BowSetup | null,
  stage: WindStage | null,
) {
  const { units } = useProfile();
  const draft = useSetupDraft(setup);
  const distance = useQuantityInput<DistanceUnit>({
    baseUnit: 'm',
    baseRange: DISTANCE_RANGE_M,
    initialUnit: stage?.distanceUnit ?? getDisplayUnit('m', units),
    initialValue: stage
      ? convertFromMetres(stage.distanceM, stage.distanceUnit)
      : DEFAULT_DISTANCE,
  });
  const speed = useQuantityInput<SpeedUnit>({
    baseUnit: 'mps',
    baseRange: SPEED_RANGE_MPS,
    initialUnit: getDisplayUnit('mps', units),
  });
  const [clockHour, setClockHour] = useState(3);
  const [faceDiameterCm, setFaceDiameterCm] = useState(
    stage?.faceDiameterCm ?? DEFAULT_FACE_DIAMETER_CM,
  );
  const face: WindFace = {
    faceDiameterCm,
    scoringSystem:
      stage?.faceDiameterCm === faceDiameterCm
        ? stage.scoringSystem
        : '10_zone',
  };

  const invalidName = findInvalidMeasurement(draft.values, ['windFactor']);
  const correction =
    distance.baseValue === null || speed.baseValue === null || invalidName
      ? null
      : calculateWindCorrection({
          ...face,
          distanceM: distance.baseValue,
          speedMps: speed.baseValue,
          clockHour,
          windFactor: draft.values.windFactor,
          cmPerClick: getValidMeasurement(draft.values, 'cmPerClick'),
        });

  return {
    draft,
    distance,
    speed,
    clockHour,
    setClockHour,
    face,
    faceDiametersCm: union(
      FACE_DIAMETERS_CM,
      stage ? [stage.faceDiameterCm] : [],
    ),
    setFaceDiameterCm,
    invalidName,
    correction,
  };
}
