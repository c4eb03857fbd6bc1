import { round } from 'es-toolkit';
import type { UnitSystem } from '../../core/protocol/entities/profile';
import {
  convertFromMetres,
  convertUnit,
  getDisplayUnit,
  type DistanceUnit,
} from '../../core/units';
import { i18n } from '../i18n';

/** Joins `value` and `unit`, if there is one, with a no-break space. */
export function formatQuantity(
  value: number | string,
  unit: string | undefined,
): string {
  return unit ? i18n.t('common.quantity', { value, unit }) : String(value);
}

export function formatPercent(value: number | string): string {
  return i18n.t('common.percent', { value });
}

/** "70 m", or "90-70-50-30 m" for several distances. */
export function formatDistances(
  distancesM: readonly number[],
  unit: DistanceUnit,
): string {
  const values = distancesM.map(distanceM =>
    round(convertFromMetres(distanceM, unit), 2),
  );
  return formatQuantity(values.join('-'), i18n.t(`common.units.${unit}`));
}

/** A length on the face, in centimetres or inches. */
export function formatLength(lengthCm: number, units: UnitSystem): string {
  const unit = getDisplayUnit('cm', units);
  return formatQuantity(
    convertUnit(lengthCm, 'cm', unit).toFixed(1),
    i18n.t(`common.units.${unit}`),
  );
}
