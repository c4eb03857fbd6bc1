import { StyleSheet, View } from 'react-native';
import type { Round } from '../../core/protocol/entities/round';
import { formatRoundTitle, formatTotalSuffix } from '../format/rounds';
import { AppText } from './AppText';
import { ListRow } from './ListRow';
import { RoundCompletionLabel } from './RoundCompletionLabel';

interface Props {
  round: Round;
  subtitle: string;
  onPress(): void;
}

export function RoundRow({ round, subtitle, onPress }: Props) {
  return (
    <ListRow
      title={formatRoundTitle(round)}
      subtitle={subtitle}
      hasChevron={false}
      trailing={
        <View style={styles.score}>
          <AppText variant="figure">{round.total}</AppText>
          <AppText variant="caption" color="mutedText">
            {formatTotalSuffix(round)}
          </AppText>
          <RoundCompletionLabel round={round} />
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  score: { alignItems: 'flex-end' },
});
