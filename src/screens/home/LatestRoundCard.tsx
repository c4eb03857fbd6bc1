import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Round } from '../../../core/protocol/entities/round';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FaceThumbnail } from '../../components/face/FaceThumbnail';
import { RoundCompletionLabel } from '../../components/RoundCompletionLabel';
import { TotalFigure } from '../../components/TotalFigure';
import { usePersonalBestMargin } from '../../data/dashboard/usePersonalBestMargin';
import { createRoundQuery } from '../../data/rounds/roundQueries';
import { useLocalQuery } from '../../data/useLocalQuery';
import { formatRelativeDay } from '../../format/dates';
import { formatRoundTitle, formatTotalSuffix } from '../../format/rounds';
import { joinParts } from '../../format/text';
import { usePlatform } from '../../platform/PlatformContext';

interface Props {
  round: Round;
  onPress(): void;
}

export function LatestRoundCard({ round, onPress }: Props) {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const { data } = useLocalQuery(createRoundQuery(round.id));
  const bestMargin = usePersonalBestMargin(round);

  return (
    <Card
      leading={
        <FaceThumbnail
          scoringSystem={round.stages[0].scoringSystem}
          diameter={84}
          arrows={data?.ends.flatMap(end => end.arrows)}
        />
      }
      onPress={onPress}
    >
      <View>
        <AppText variant="stats" color="mutedText">
          {joinParts(
            formatRoundTitle(round),
            formatRelativeDay(round.startedAt, clock.getNow()),
          )}
        </AppText>
        <TotalFigure value={round.total} suffix={formatTotalSuffix(round)} />
        <RoundCompletionLabel round={round} />
        {bestMargin !== null && (
          <AppText variant="chip" color="warning">
            {t('dashboard.personalBests.label')}
          </AppText>
        )}
      </View>
    </Card>
  );
}
