import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import {
  getExpectedArrowCount,
  getMaxScore,
  type RoundFormat,
} from '../../../core/scoring';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FaceThumbnail } from '../../components/face/FaceThumbnail';
import {
  formatFaceSizes,
  formatRoundTitle,
  formatStageDistances,
} from '../../format/rounds';
import { joinParts } from '../../format/text';
import { i18n } from '../../i18n';

function describeFormat({ roundType, stages }: RoundFormat): string {
  const [{ arrowsPerEnd, endCount, scoringSystem }] = stages;
  const arrowCount = getExpectedArrowCount(stages);
  return compact([
    joinParts(formatStageDistances(stages), formatFaceSizes(stages)),
    i18n.t(`rounds.scoringSystems.${scoringSystem}`),
    joinParts(
      roundType === 'threeD'
        ? i18n.t('rounds.targetCount', { count: endCount ?? 0 })
        : i18n.t('rounds.arrowsPerEnd', { count: arrowsPerEnd }),
      arrowCount !== null && i18n.t('rounds.arrowCount', { count: arrowCount }),
    ),
    arrowCount !== null &&
      i18n.t('rounds.maxScore', { max: getMaxScore(stages) }),
  ]).join('\n');
}

interface Props {
  /** Undefined while a field of the format is invalid. */
  format: RoundFormat | undefined;
}

export function FormatPreview({ format }: Props) {
  const { t } = useTranslation();
  return (
    <Card
      title={format && formatRoundTitle(format)}
      leading={
        <FaceThumbnail
          scoringSystem={format?.stages[0].scoringSystem ?? '10_zone'}
          diameter={100}
        />
      }
    >
      <AppText variant="caption" color="mutedText">
        {format ? describeFormat(format) : t('rounds.setup.incompleteFormat')}
      </AppText>
    </Card>
  );
}
