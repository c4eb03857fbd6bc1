import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

interface Props {
  value: number | string;
  suffix: string;
}

/** A large figure, with smaller text on its baseline. */
export function TotalFigure({ value, suffix }: Props) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${value}, ${suffix}`}
      style={styles.row}
    >
      <AppText variant="total" maxFontSizeMultiplier={1.2}>
        {value}
      </AppText>
      <AppText variant="stats" color="mutedText">
        {suffix}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
});
