import { TextInput, type TextInputProps } from 'react-native';
import { removeUnstorableCharacters } from '../../../core/protocol/primitives';
import { useTheme } from '../../theme';
import { useFieldStyles } from './Field';

interface Props extends Omit<TextInputProps, 'onChange' | 'onChangeText'> {
  /** Receives the text without the characters that the server cannot store. */
  onChange(text: string): void;
}

/** The input of `TextField` without its label and box, for a control with its own layout. */
export function ThemedTextInput({ style, onChange, ...inputProps }: Props) {
  const theme = useTheme();
  const fieldStyles = useFieldStyles();
  return (
    <TextInput
      {...inputProps}
      keyboardAppearance={theme.name}
      placeholderTextColor={theme.colors.mutedText}
      style={[fieldStyles.text, style]}
      onChangeText={text => onChange(removeUnstorableCharacters(text))}
    />
  );
}
