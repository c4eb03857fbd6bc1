import { useTranslation } from 'react-i18next';
import type { MeasurementName } from '../../../core/protocol/entities/garage';
import type { StoredUnit } from '../../../core/units';
import {
  useUnitConversion,
  type UnitProps,
} from '../../components/form/useUnitConversion';
import {
  setupValuesSchema,
  type SetupValues,
} from '../../data/garage/setupActions';
import { formatQuantity } from '../../format/quantities';

interface MeasurementUnit {
  storedUnit?: StoredUnit;
  /** A unit that archers use in every country. */
  fixedUnit?: 'lb' | 'gr' | 'fps';
}

const MEASUREMENT_UNITS: Record<MeasurementName, MeasurementUnit> = {
  drawWeightLb: { fixedUnit: 'lb' },
  drawLengthIn: { storedUnit: 'in' },
  bowSpeedFps: { fixedUnit: 'fps' },
  braceHeightCm: { storedUnit: 'cm' },
  tillerMm: { storedUnit: 'mm' },
  nockingPointMm: { storedUnit: 'mm' },
  arrowLengthIn: { storedUnit: 'in' },
  balancePointIn: { storedUnit: 'in' },
  pointGrain: { fixedUnit: 'gr' },
  spine: {},
  windFactor: {},
  cmPerClick: { storedUnit: 'cm' },
};

export function isMeasurementName(name: string): name is MeasurementName {
  return name in MEASUREMENT_UNITS;
}

/** Returns null if the value is blank or invalid. */
export function getValidMeasurement(
  values: Partial<SetupValues>,
  name: MeasurementName,
): number | null {
  return setupValuesSchema.shape[name].safeParse(values[name]).data ?? null;
}

export function findInvalidMeasurement(
  values: SetupValues,
  names: readonly MeasurementName[],
): MeasurementName | undefined {
  return names.find(name => getValidMeasurement(values, name) !== values[name]);
}

export function useMeasurementUnit(name: MeasurementName): UnitProps {
  const { t } = useTranslation();
  const { storedUnit, fixedUnit } = MEASUREMENT_UNITS[name];
  return { storedUnit, unit: fixedUnit && t(`common.units.${fixedUnit}`) };
}

/** `value` with its unit, as its field shows it. */
export function useMeasurementText(
  name: MeasurementName,
  value: number,
): string {
  const { toDisplayValue, unitLabel } = useUnitConversion(
    useMeasurementUnit(name),
  );
  return formatQuantity(toDisplayValue(value), unitLabel);
}
