import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseDecimal } from '../../../core/parseDecimal';
import type { NumberRange } from '../../../core/protocol/primitives';
import { formatQuantity } from '../../format/quantities';
import type { FieldProps } from './Field';
import { TextField } from './TextField';
import type { FieldBinding } from './useForm';

/** The value is null when the field is blank, and NaN when its text is not a number. */
interface Props extends FieldProps, FieldBinding<number | null> {
  range: NumberRange;
  unit?: string;
  isInteger?: boolean;
}

export function NumberField({
  value,
  error,
  range,
  unit,
  isInteger,
  onChange,
  ...fieldProps
}: Props) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  // The typed text, such as "4,", stays for as long as it stands for the value.
  const text = Object.is(parseDecimal(typedText), value)
    ? typedText
    : String(value ?? '');
  const rangeMessage = t(
    isInteger
      ? 'common.validation.integerRange'
      : 'common.validation.numberRange',
    { min: range.min, max: unit ? formatQuantity(range.max, unit) : range.max },
  );

  return (
    <TextField
      {...fieldProps}
      value={text}
      error={error && rangeMessage}
      suffix={unit}
      inputMode={isInteger ? 'numeric' : 'decimal'}
      selectTextOnFocus
      onChange={newText => {
        setTypedText(newText);
        onChange(parseDecimal(newText));
      }}
    />
  );
}
