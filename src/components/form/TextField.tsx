import { useState } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { SPACING } from '../../theme';
import { AppText } from '../AppText';
import { useErrorToast } from '../overlays/ToastContext';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { ThemedTextInput } from './ThemedTextInput';
import type { FieldBinding } from './useForm';

interface Props
  extends
    FieldProps,
    FieldBinding<string>,
    Omit<TextInputProps, 'value' | 'onChange' | 'onSubmitEditing' | 'style'> {
  /** A unit, shown after the text. */
  suffix?: string;
  /** Called on the keyboard's return key. A rejection is shown in a toast. */
  onSubmit?(): Promise<unknown>;
}

export function TextField({
  label,
  hint,
  error,
  suffix,
  onSubmit,
  ...inputProps
}: Props) {
  const fieldStyles = useFieldStyles();
  const showError = useErrorToast();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} hint={hint} error={error}>
      <View
        style={[
          fieldStyles.box,
          styles.row,
          isFocused && fieldStyles.focusedBox,
          error !== undefined && fieldStyles.invalidBox,
        ]}
      >
        <ThemedTextInput
          {...inputProps}
          aria-label={label}
          // iOS scrolls the screen to the caret only if the input itself does not scroll.
          scrollEnabled={inputProps.multiline ? false : undefined}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          onSubmitEditing={onSubmit && (() => onSubmit().catch(showError))}
          onFocus={event => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
        />
        {suffix !== undefined && <AppText color="mutedText">{suffix}</AppText>}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  // The box shows focus, so the input draws no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: SPACING.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, verticalAlign: 'top' },
});
