import { useTranslation } from 'react-i18next';
import type { WindCorrection, WindFace } from '../../../../core/equipment';
import type { MeasurementName } from '../../../../core/protocol/entities/garage';
import { getScoringRadius } from '../../../../core/scoring';
import { StatsLine } from '../../../components/StatsLine';
import { useProfile } from '../../../data/contexts';
import { formatLength } from '../../../format/quantities';
import { MissingResult } from '../MissingResult';
import { ResultSummary } from '../ResultSummary';

interface Props {
  correction: WindCorrection | null;
  face: WindFace;
  invalidName: MeasurementName | undefined;
}

export function WindResult({ correction, face, invalidName }: Props) {
  const { t } = useTranslation();
  const { units } = useProfile();
  if (!correction) {
    return (
      <MissingResult
        prompt={t('garage.wind.incomplete')}
        invalidName={invalidName}
      />
    );
  }

  const { driftCm, aimOffX, aimOffRings, sightClicks } = correction;
  const formatSide = (value: number) =>
    t(value < 0 ? 'garage.directions.left' : 'garage.directions.right');
  const rings = Math.abs(aimOffRings).toFixed(1);
  // A five-zone round is shot on a face that is printed with two rings per zone.
  const aimOffKey =
    face.scoringSystem === '5_zone'
      ? 'garage.wind.aimOffColors'
      : 'garage.wind.aimOff';
  return (
    <ResultSummary
      headline={
        Number(rings) === 0
          ? t('garage.wind.aimCenter')
          : t(aimOffKey, { rings, side: formatSide(aimOffRings) })
      }
    >
      <StatsLine
        parts={[
          t(driftCm === 0 ? 'garage.wind.noDrift' : 'garage.wind.drift', {
            length: formatLength(Math.abs(driftCm), units),
            side: formatSide(driftCm),
          }),
          t('rounds.faceSize', { diameters: Math.round(face.faceDiameterCm) }),
        ]}
      />
      {sightClicks !== null && (
        <StatsLine
          color="text"
          parts={[
            t('garage.wind.clicks', {
              count: Math.abs(sightClicks),
              side: formatSide(sightClicks),
            }),
          ]}
        />
      )}
      {Math.abs(aimOffX) > getScoringRadius(face.scoringSystem) && (
        <StatsLine color="warning" parts={[t('garage.wind.offFace')]} />
      )}
    </ResultSummary>
  );
}
