import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { AppText } from './AppText';

interface Props {
  steps: readonly string[];
}

/** One row per step, spaced by the enclosing `Card`. */
export function NumberedSteps({ steps }: Props) {
  return steps.map((step, index) => (
    <View key={index} style={styles.step}>
      <AppText variant="number" color="accent" style={styles.number}>
        {index + 1}
      </AppText>
      <AppText style={styles.text}>{step}</AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  // Fits two digits, so the texts of a long list stay aligned.
  number: { minWidth: 22 },
  text: { flex: 1 },
});
