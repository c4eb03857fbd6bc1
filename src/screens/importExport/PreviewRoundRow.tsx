import { useTranslation } from 'react-i18next';
import type { ImportSummary } from '../../../core/protocol/imports';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { formatDate } from '../../format/dates';
import { formatRoundTitle, formatStageDistances } from '../../format/rounds';
import { joinParts } from '../../format/text';

interface Props {
  round: ImportSummary['latestRounds'][number] & { storedTotal?: number };
}

export function PreviewRoundRow({ round }: Props) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={formatRoundTitle(round)}
      subtitle={joinParts(
        formatDate(round.startedAt),
        formatStageDistances(round.stages),
        t('rounds.arrowCount', { count: round.arrowCount }),
      )}
      trailing={<AppText variant="figure">{round.total}</AppText>}
    >
      {round.storedTotal !== undefined && (
        <AppText variant="caption" color="warning">
          {t('importExport.similarRounds.storedTotal', {
            total: round.storedTotal,
          })}
        </AppText>
      )}
    </ListRow>
  );
}
