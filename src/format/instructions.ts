import type { UnitSystem } from '../../core/protocol/entities/profile';
import { convertUnit } from '../../core/units';
import { i18n } from '../i18n';
import { formatQuantity } from './quantities';

const POUNDS_PER_KILOGRAM = 2.2046;

/** Matches "5 m", "10 to 40 m" and "20, 30 and 40 m". Face sizes are in cm in both unit systems. */
const METRIC_QUANTITY_PATTERN =
  /(\d+(?:(?:\.|, | and | or | to )\d+)*)\s(mm|cm|m|kg)\b(?! face)/g;

/** Rounds to the distances of a range laid out in yards: 18 m is 20 yd, and 30 m is 30 yd. */
function convertToRangeYards(distanceM: number): number {
  const distanceYd = convertUnit(distanceM, 'm', 'yd');
  const stepYd = distanceYd < 10 ? 1 : distanceYd < 25 ? 5 : 10;
  return Math.round(distanceYd / stepYd) * stepYd;
}

/** Whole inches, or below 1 in the nearest power of two, such as "1/16". */
function formatInches(lengthIn: number): string {
  const denominator = 2 ** -Math.round(Math.log2(lengthIn));
  return denominator > 1 ? `1/${denominator}` : String(Math.round(lengthIn));
}

const CONVERSIONS = {
  mm: ['in', (value: number) => formatInches(convertUnit(value, 'mm', 'in'))],
  cm: ['in', (value: number) => formatInches(convertUnit(value, 'cm', 'in'))],
  m: ['yd', convertToRangeYards],
  kg: ['lb', (value: number) => Math.round(value * POUNDS_PER_KILOGRAM)],
} as const;

/** Converts the metric quantities of `text` to rounded ones in `units`. Not for measured values. */
export function formatInstruction(text: string, units: UnitSystem): string {
  if (units === 'metric') return text;
  return text
    .replace(/\bmetre/g, 'yard')
    .replace(
      METRIC_QUANTITY_PATTERN,
      (_match, values: string, metricUnit: keyof typeof CONVERSIONS) => {
        const [unit, convertValue] = CONVERSIONS[metricUnit];
        return formatQuantity(
          values.replace(/[\d.]+/g, value =>
            String(convertValue(Number(value))),
          ),
          i18n.t(`common.units.${unit}`),
        );
      },
    );
}
