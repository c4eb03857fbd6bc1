import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  fitSightCurve,
  getSightSetting,
  selectCurrentMarks,
} from '../../../core/equipment';
import type { Round } from '../../../core/protocol/entities/round';
import type { ScorecardRow } from '../../../core/scoring';
import { createSightMarksQuery } from '../../data/garage/sightMarkQueries';
import { useLocalQuery } from '../../data/useLocalQuery';
import { joinParts } from '../../format/text';
import { formatSightSetting } from '../garage/sightMarks/formatMark';
import { formatEndPosition } from './scoringText';

/** "End 6 of 12 · 70 m · Mark 8.2". Omits an uncertain prediction, whose warning does not fit. */
export function useEndPosition(round: Round, row: ScorecardRow): string {
  const { t } = useTranslation();
  const { data: marks } = useLocalQuery(createSightMarksQuery(round.setupId));
  const { distanceM } = row.stage;
  const setting = useMemo(() => {
    if (!marks || distanceM === null) return null;
    const currentMarks = selectCurrentMarks(marks);
    return getSightSetting(
      currentMarks,
      fitSightCurve(currentMarks),
      distanceM,
    );
  }, [marks, distanceM]);

  return joinParts(
    formatEndPosition(round, row),
    setting &&
      !setting.uncertainty &&
      t('rounds.sightMark', { mark: formatSightSetting(setting) }),
  );
}
