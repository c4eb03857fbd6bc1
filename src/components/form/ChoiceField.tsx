import { ChoiceChips, type ChoiceProps } from '../ChipRow';
import { Field, type FieldProps } from './Field';

/** A choice among a few options, all in view. For a longer list, use `SelectField`. */
export function ChoiceField<Value extends string | number>({
  hint,
  error,
  ...choiceProps
}: FieldProps & ChoiceProps<Value>) {
  return (
    <Field label={choiceProps.label} hint={hint} error={error}>
      <ChoiceChips {...choiceProps} />
    </Field>
  );
}
