import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { AppText } from '../AppText';

interface Props {
  entries: readonly { label: string; fill: string }[];
}

export function ChartLegend({ entries }: Props) {
  return (
    <View style={styles.legend}>
      {entries.map(({ label, fill }) => (
        <View key={label} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: fill }]} />
          <AppText variant="caption" color="mutedText">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: 2 },
});
