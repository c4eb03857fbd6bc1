import { use } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, SPACING, useTheme } from '../theme';
import { AppText } from './AppText';
import { IsInColumnContext } from './EqualColumns';
import { Tappable, type TapProps } from './Tappable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  destructive: 'onPrimary',
  text: 'accent',
} as const;

interface Props extends TapProps {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
}

export function Button({ label, variant = 'primary', ...tapProps }: Props) {
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];
  const isInColumn = use(IsInColumnContext);
  return (
    <Tappable
      {...tapProps}
      aria-label={label}
      style={[
        styles.button,
        isInColumn && styles.columnButton,
        variant !== 'text' && { backgroundColor: colors[variant] },
      ]}
    >
      {isBusy =>
        isBusy ? (
          <ActivityIndicator aria-hidden color={colors[labelColor]} />
        ) : (
          <AppText variant="button" color={labelColor} isCentered>
            {label}
          </AppText>
        )
      }
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.default,
  },
  columnButton: { flexGrow: 1 },
});
