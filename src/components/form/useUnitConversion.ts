import { identity } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { NumberRange } from '../../../core/protocol/primitives';
import {
  convertForDisplay,
  convertRange,
  convertUnit,
  getDisplayUnit,
  type StoredUnit,
  type Unit,
} from '../../../core/units';
import { useProfile } from '../../data/contexts';

export interface UnitProps {
  /** The label of a unit that is never converted. */
  unit?: string;
  /** The unit of the value and its range. The archer reads and types the profile's counterpart. */
  storedUnit?: StoredUnit;
  /** Overrides the profile's counterpart of `storedUnit`. */
  displayUnit?: Unit;
}

interface UnitConversion {
  unitLabel: string | undefined;
  toDisplayValue(storedValue: number): number;
  toDisplayRange(storedRange: NumberRange): NumberRange;
  toStoredValue(displayValue: number): number;
}

export function useUnitConversion({
  unit,
  storedUnit,
  displayUnit,
}: UnitProps): UnitConversion {
  const { t } = useTranslation();
  const { units } = useProfile();
  if (!storedUnit) {
    return {
      unitLabel: unit,
      toDisplayValue: identity,
      toDisplayRange: identity,
      toStoredValue: identity,
    };
  }
  const targetUnit = displayUnit ?? getDisplayUnit(storedUnit, units);
  return {
    unitLabel: t(`common.units.${targetUnit}`),
    toDisplayValue: value => convertForDisplay(value, storedUnit, targetUnit),
    toDisplayRange: range => convertRange(range, storedUnit, targetUnit),
    toStoredValue: value => convertUnit(value, targetUnit, storedUnit),
  };
}
