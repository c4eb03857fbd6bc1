import { round } from 'es-toolkit';
import type { SightSetting } from '../../../../core/equipment';
import { i18n } from '../../../i18n';

export const PREDICTION_DECIMALS = 2;

/** Every digit of `mark`, padded with zeros to `minDecimals`. */
export function formatMark(mark: number, minDecimals = 1): string {
  const paddedText = mark.toFixed(minDecimals);
  return Number(paddedText) === mark ? paddedText : String(mark);
}

export function formatSightSetting(
  { mark, isMeasured }: SightSetting,
  minDecimals?: number,
): string {
  return isMeasured
    ? formatMark(mark, minDecimals)
    : i18n.t('garage.sightMarks.approximately', {
        mark: formatMark(round(mark, PREDICTION_DECIMALS), minDecimals),
      });
}
