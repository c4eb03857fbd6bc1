import {
  Children,
  createContext,
  isValidElement,
  type PropsWithChildren,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';

/** True inside a column, where a button grows to the height of its row. */
export const IsInColumnContext = createContext(false);

/** Buttons or fields side by side, with equal widths. */
export function EqualColumns({ children }: PropsWithChildren) {
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View key={child.key} style={styles.column}>
            <IsInColumnContext value>{child}</IsInColumnContext>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  column: { flex: 1 },
});
