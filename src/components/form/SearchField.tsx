import type { FieldProps } from './Field';
import { TextField } from './TextField';

const MAX_QUERY_LENGTH = 100;

interface Props extends FieldProps {
  placeholder: string;
  value: string;
  onChange(query: string): void;
}

export function SearchField(props: Props) {
  return (
    <TextField
      {...props}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
    />
  );
}
