import { StyleSheet, View } from 'react-native';
import { SPACING, type Colors } from '../../theme';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';

export interface Bar {
  label: string;
  /** From 0 to 1. Null shows `valueText` without a bar. */
  fraction: number | null;
  valueText: string;
  color?: keyof Colors;
}

interface Props {
  bars: readonly Bar[];
}

/** Labelled horizontal bars. */
export function BarList({ bars }: Props) {
  return bars.map(({ label, fraction, valueText, color }) => (
    <View
      key={label}
      accessible
      role="group"
      aria-label={`${label}: ${valueText}`}
      style={styles.row}
    >
      <AppText style={styles.column}>{label}</AppText>
      {fraction === null ? (
        <AppText color="mutedText">{valueText}</AppText>
      ) : (
        <>
          <View aria-hidden style={styles.column}>
            <ProgressBar label={label} fraction={fraction} color={color} />
          </View>
          <AppText variant="number" style={styles.value}>
            {valueText}
          </AppText>
        </>
      )}
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  column: { flex: 1 },
  value: { minWidth: 44, textAlign: 'right' },
});
