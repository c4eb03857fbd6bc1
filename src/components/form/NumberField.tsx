import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type TextInputProps } from 'react-native';
import { isInRange } from '../../../core/isInRange';
import { parseDecimal } from '../../../core/parseDecimal';
import { parseFraction } from '../../../core/parseFraction';
import type { NumberRange } from '../../../core/protocol/primitives';
import { removeUnitSuffix } from '../../../core/removeUnitSuffix';
import { formatQuantity } from '../../format/quantities';
import type { FieldProps } from './Field';
import { TextField } from './TextField';
import type { FieldBinding } from './useForm';
import { useUnitConversion, type UnitProps } from './useUnitConversion';

/** The start of a number, before its first digit. */
const NUMBER_PREFIX_PATTERN = /^-?[.,]?$/;
/** "1,000", "1.000", "1 000" or "1’000". */
const GROUPED_INTEGER_PATTERN = /^\s*[1-9]\d{0,2}([.,'’\s]\d{3})+\s*$/;

/** The value is null when the field is blank, and NaN when its text is not a number. */
interface Props extends FieldProps, FieldBinding<number | null>, UnitProps {
  range: NumberRange;
  isInteger?: boolean;
  placeholder?: string;
  autoFocus?: boolean;
}

function getKeyboardProps(
  range: NumberRange,
  isInteger: boolean,
): Pick<TextInputProps, 'inputMode' | 'keyboardType'> {
  if (range.min >= 0) return { inputMode: isInteger ? 'numeric' : 'decimal' };
  // Neither numeric `inputMode` has a minus key.
  return {
    keyboardType: Platform.select({
      ios: 'numbers-and-punctuation',
      android: 'numeric',
    }),
  };
}

/** Calls `onChange` only on typing, so a rounded display never changes a stored value. */
export function NumberField({
  value,
  error,
  range,
  unit,
  storedUnit,
  displayUnit,
  isInteger = false,
  onChange,
  ...fieldProps
}: Props) {
  const { t } = useTranslation();
  const { unitLabel, toDisplayValue, toDisplayRange, toStoredValue } =
    useUnitConversion({ unit, storedUnit, displayUnit });
  const [typedText, setTypedText] = useState('');
  const [isFocused, setIsFocused] = useState(false);

  function parseText(text: string): number | null {
    // A unit without a number is invalid, not blank.
    const numberText = removeUnitSuffix(text, unitLabel ?? '').trim() || text;
    const typedValue =
      isInteger && GROUPED_INTEGER_PATTERN.test(numberText)
        ? Number(numberText.replace(/\D/g, ''))
        : (parseFraction(numberText) ?? parseDecimal(numberText));
    return typedValue === null ? null : toStoredValue(typedValue);
  }

  function getText(): string {
    // The typed text, such as "4,", is displayed while it parses to `value`.
    if (Object.is(parseText(typedText), value)) return typedText;
    return value === null || Number.isNaN(value)
      ? ''
      : String(toDisplayValue(value));
  }

  const text = getText();
  const isValid =
    value === null ||
    (isFocused && NUMBER_PREFIX_PATTERN.test(text)) ||
    (isInRange(value, range) && (!isInteger || Number.isInteger(value)));
  const { min, max } = toDisplayRange(range);
  const rangeMessage = t(
    isInteger
      ? 'common.validation.integerRange'
      : 'common.validation.numberRange',
    { min, max: formatQuantity(max, unitLabel) },
  );

  return (
    <TextField
      {...fieldProps}
      {...getKeyboardProps(range, isInteger)}
      value={text}
      error={error || !isValid ? rangeMessage : undefined}
      suffix={unitLabel}
      autoCorrect={false}
      // The iOS number pads have no return key. This adds a Done button above them.
      enterKeyHint="done"
      selectTextOnFocus
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      onChange={newText => {
        setTypedText(newText);
        onChange(parseText(newText));
      }}
    />
  );
}
