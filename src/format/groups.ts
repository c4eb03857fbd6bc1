import type { UnitSystem } from '../../core/protocol/entities/profile';
import type { Stage } from '../../core/protocol/entities/round';
import type { Grouping } from '../../core/scoring';
import { getGroupSize, type GroupFit } from '../../core/statistics';
import { i18n } from '../i18n';
import { formatLength } from './quantities';
import { joinParts } from './text';

interface GroupingOptions {
  units: UnitSystem;
  isBiasSignificant: boolean;
}

/** "Spread 2.2 cm · Bias right · Could be chance" */
export function formatGrouping(
  { spread, biasDirection }: Grouping,
  { faceDiameterCm }: Stage,
  { units, isBiasSignificant }: GroupingOptions,
): string {
  const spreadInDiameters = spread / 2;
  return joinParts(
    i18n.t('rounds.grouping.spread', {
      spread:
        faceDiameterCm === null
          ? i18n.t('rounds.grouping.relativeSpread', {
              percent: Math.round(spreadInDiameters * 100),
            })
          : formatLength(spreadInDiameters * faceDiameterCm, units),
    }),
    biasDirection
      ? i18n.t('rounds.grouping.bias', {
          direction: i18n.t(`rounds.grouping.directions.${biasDirection}`),
        })
      : i18n.t('rounds.grouping.centred'),
    biasDirection && !isBiasSignificant && i18n.t('rounds.couldBeChance'),
  );
}

/** "90% group 9.0 cm wide, 12.9 cm high"; null on a target of unknown size. */
export function formatGroupSize(
  fit: GroupFit,
  { faceDiameterCm }: Stage,
  units: UnitSystem,
): string | null {
  if (faceDiameterCm === null) return null;
  const { width, height } = getGroupSize(fit);
  return i18n.t('rounds.grouping.size', {
    width: formatLength((width * faceDiameterCm) / 2, units),
    height: formatLength((height * faceDiameterCm) / 2, units),
  });
}
