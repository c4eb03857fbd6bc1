import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createThemedStyles, FONTS, RADIUS, SPACING } from '../../theme';
import { AppText } from '../AppText';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Shown in place of the hint. */
  error?: string;
}

/** The label above a control, and the hint or error below it. */
export function Field({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>) {
  const message = error ?? hint;
  return (
    <View style={useFieldStyles().field}>
      <AppText variant="chip" color="mutedText">
        {label}
      </AppText>
      {children}
      {message !== undefined && (
        <AppText
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'error' : 'mutedText'}
        >
          {message}
        </AppText>
      )}
    </View>
  );
}

export const useFieldStyles = createThemedStyles(colors => ({
  field: { gap: SPACING.xs },
  box: {
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.default,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.error },
  text: { fontFamily: FONTS.regular, fontSize: 16, color: colors.text },
}));
