import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Round } from '../../../core/protocol/entities/round';
import { AppText } from '../../components/AppText';
import { formatPace } from './scoringText';

interface Props {
  round: Round;
}

/** Keeps both lines within the totals row, so that the first X does not move the face. */
const MAX_FONT_SCALE = 1.2;

/** The pace and the X count, beside the total. */
export function RunningFigures({ round }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.column}>
      <AppText
        variant="stats"
        color="mutedText"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatPace(round)}
      </AppText>
      {round.xCount > 0 && (
        <AppText variant="stats" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('rounds.xCount', { count: round.xCount })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', alignItems: 'flex-end' },
});
