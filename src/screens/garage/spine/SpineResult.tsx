import { useTranslation } from 'react-i18next';
import {
  calculateChartWeightLb,
  CHART_LENGTH_RANGE_IN,
  classifySpine,
  getChartWeightRangeLb,
  type SpineInput,
  type SpineRange,
} from '../../../../core/equipment';
import { isInRange } from '../../../../core/isInRange';
import { StatsLine } from '../../../components/StatsLine';
import { ResultSummary } from '../ResultSummary';

interface Props {
  /** Null while a field is missing or invalid. */
  input: SpineInput | null;
  range: SpineRange | null;
  ownSpine: number | null;
}

export function SpineResult({ input, range, ownSpine }: Props) {
  const { t } = useTranslation();
  if (!input) {
    return (
      <ResultSummary>
        <StatsLine parts={[t('garage.spine.incomplete')]} />
      </ResultSummary>
    );
  }

  const weightLb = Math.round(calculateChartWeightLb(input));
  const lengthIn = Math.round(input.arrowLengthIn);
  if (!range) {
    const reason = isInRange(lengthIn, CHART_LENGTH_RANGE_IN)
      ? t('garage.spine.weightOutside', {
          ...getChartWeightRangeLb(input.bowType),
          weightLb,
        })
      : t('garage.spine.lengthOutside', CHART_LENGTH_RANGE_IN);
    return (
      <ResultSummary headline={t('garage.spine.outsideChart')}>
        <StatsLine color="warning" parts={[reason]} />
      </ResultSummary>
    );
  }

  const match = ownSpine === null ? null : classifySpine(ownSpine, range);
  const isAdjusted = weightLb !== Math.round(input.drawWeightLb);
  return (
    <ResultSummary
      headline={t(
        range.minSpine === range.maxSpine
          ? 'garage.spine.singleValue'
          : 'garage.spine.range',
        { ...range },
      )}
    >
      <StatsLine
        parts={[
          t(isAdjusted ? 'garage.spine.adjustedBasis' : 'garage.spine.basis', {
            weightLb,
            lengthIn,
          }),
        ]}
      />
      {match && (
        <StatsLine
          color={match === 'matched' ? 'success' : 'warning'}
          parts={[t(`garage.spine.matches.${match}`, { spine: ownSpine })]}
        />
      )}
    </ResultSummary>
  );
}
