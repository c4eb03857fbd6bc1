import { Switch } from 'react-native';
import { useTheme } from '../../theme';
import { ListRow } from '../ListRow';
import { useErrorToast } from '../overlays/ToastContext';
import type { FieldProps } from './Field';

interface Props extends FieldProps {
  value: boolean;
  /** May return a promise. A rejection is shown in a toast. */
  onChange(value: boolean): unknown;
}

export function SwitchField({ label, hint, value, onChange }: Props) {
  const { colors } = useTheme();
  const showError = useErrorToast();
  return (
    <ListRow
      title={label}
      subtitle={hint}
      trailing={
        <Switch
          aria-label={label}
          value={value}
          trackColor={{ false: colors.border, true: colors.primary }}
          thumbColor={colors.onPrimary}
          onValueChange={isOn =>
            void Promise.resolve(onChange(isOn)).catch(showError)
          }
        />
      }
    />
  );
}
