import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isInRange } from '../../../core/isInRange';
import type { NumberRange } from '../../../core/protocol/primitives';
import { convertRange, convertUnit, type Unit } from '../../../core/units';

interface Options<InputUnit> {
  baseUnit: InputUnit;
  baseRange: NumberRange;
  initialUnit: InputUnit;
  /** In `initialUnit`. */
  initialValue?: number;
}

/** A number with a selectable unit. Selecting another unit keeps the typed number. */
export function useQuantityInput<InputUnit extends Unit>({
  baseUnit,
  baseRange,
  initialUnit,
  initialValue,
}: Options<InputUnit>) {
  const { t } = useTranslation();
  const [value, setValue] = useState(initialValue ?? null);
  const [unit, setUnit] = useState(initialUnit);
  const range = convertRange(baseRange, baseUnit, unit);
  const getUnitLabel = (option: InputUnit) =>
    t(`common.units.${option as Unit}`);

  return {
    /** In `baseUnit`; null while the field is blank or invalid. */
    baseValue:
      value !== null && isInRange(value, range)
        ? convertUnit(value, unit, baseUnit)
        : null,
    unit,
    fieldProps: { value, range, unit: getUnitLabel(unit), onChange: setValue },
    unitProps: { value: unit, getOptionLabel: getUnitLabel, onChange: setUnit },
  };
}
