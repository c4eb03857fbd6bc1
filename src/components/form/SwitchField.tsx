import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../../theme';
import { ListRow } from '../ListRow';
import { Tappable } from '../Tappable';
import type { FieldProps } from './Field';

interface Props extends FieldProps {
  value: boolean;
  onChange(value: boolean): unknown;
}

/** The whole row is the control: the platform's switch is smaller than a touch target. */
export function SwitchField({ label, hint, value, onChange }: Props) {
  const { colors } = useTheme();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      isRepeatable
      onPress={() => onChange(!value)}
    >
      <ListRow
        title={label}
        subtitle={hint}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch
              value={value}
              trackColor={{ false: colors.border, true: colors.primary }}
              thumbColor={colors.onPrimary}
            />
          </View>
        }
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
