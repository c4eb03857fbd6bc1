import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';

/** Buttons or fields side by side, with equal widths. */
export function EqualColumns({ children }: PropsWithChildren) {
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View key={child.key} style={styles.column}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  column: { flex: 1 },
});
