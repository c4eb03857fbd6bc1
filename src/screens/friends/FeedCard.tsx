import { View } from 'react-native';
import type { FeedItem } from '../../../core/protocol/friends';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FaceThumbnail } from '../../components/face/FaceThumbnail';
import { TotalFigure } from '../../components/TotalFigure';
import { formatRelativeDay } from '../../format/dates';
import { formatRoundTitle, formatTotalSuffix } from '../../format/rounds';
import { joinParts } from '../../format/text';
import { useAppNavigation } from '../../navigation/hooks';
import { usePlatform } from '../../platform/PlatformContext';

export function FeedCard({ archerId, name, comment, round, ends }: FeedItem) {
  const { clock } = usePlatform();
  const navigation = useAppNavigation();
  return (
    <Card
      leading={
        <FaceThumbnail
          scoringSystem={round.stages[0].scoringSystem}
          diameter={84}
          arrows={ends.flatMap(end => end.arrows)}
        />
      }
      onPress={() =>
        navigation.navigate('ArcherRound', { archerId, roundId: round.id })
      }
    >
      <View>
        <AppText variant="button" numberOfLines={1}>
          {name}
        </AppText>
        <AppText variant="caption" color="mutedText">
          {joinParts(
            formatRoundTitle(round),
            formatRelativeDay(round.startedAt, clock.getNow()),
          )}
        </AppText>
        <TotalFigure value={round.total} suffix={formatTotalSuffix(round)} />
        {comment !== '' && (
          <AppText variant="caption" numberOfLines={3}>
            {comment}
          </AppText>
        )}
      </View>
    </Card>
  );
}
