import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { formatRelativeDay } from '../../../format/dates';
import { joinParts } from '../../../format/text';
import { useAppNavigation } from '../../../navigation/hooks';
import { usePlatform } from '../../../platform/PlatformContext';
import {
  formatMatchScore,
  formatMatchStatus,
  formatMatchTitle,
  formatTargetDistance,
} from '../matchText';
import type { OwnMatch } from '../ownMatch';

interface Props {
  match: OwnMatch;
}

export function MatchRow({ match }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { clock } = usePlatform();
  const resultColor = match.winner === 'a' ? 'success' : 'mutedText';

  return (
    <ListRow
      title={formatMatchTitle(match)}
      subtitle={joinParts(
        formatRelativeDay(match.createdAt, clock.getNow()),
        t(`matches.formats.${match.format}`),
        formatTargetDistance(match.target),
      )}
      trailing={
        <View style={styles.result}>
          {match.status !== 'waiting' && (
            <AppText variant="number">{formatMatchScore(match)}</AppText>
          )}
          <AppText
            variant="chip"
            color={match.status === 'finished' ? resultColor : 'warning'}
          >
            {formatMatchStatus(match)}
          </AppText>
        </View>
      }
      onPress={() => navigation.navigate('Match', { matchId: match.id })}
    />
  );
}

const styles = StyleSheet.create({
  result: { alignItems: 'flex-end', gap: 2 },
});
