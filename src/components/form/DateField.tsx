import { usePlatform } from '../../platform/PlatformContext';
import type { DatePickerProps } from '../../platform/platformServices';
import { Field, type FieldProps } from './Field';

export function DateField({
  hint,
  error,
  ...pickerProps
}: FieldProps & DatePickerProps) {
  const { DatePicker } = usePlatform();
  return (
    <Field label={pickerProps.label} hint={hint} error={error}>
      <DatePicker {...pickerProps} />
    </Field>
  );
}
