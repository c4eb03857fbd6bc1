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
import type { MeasurementName } from '../../../../core/protocol/entities/garage';
import { StatsLine } from '../../../components/StatsLine';
import { MissingResult } from '../MissingResult';
import { ResultSummary } from '../ResultSummary';

interface Props {
  /** Null while a field is missing or invalid. */
  input: SpineInput | null;
  invalidName: MeasurementName | undefined;
  range: SpineRange | null;
  ownSpine: number | null;
}

export function SpineResult({ input, invalidName, range, ownSpine }: Props) {
  const { t } = useTranslation();
  if (!input) {
    return (
      <MissingResult
        prompt={t('garage.spine.incomplete')}
        invalidName={invalidName}
      />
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

  const rating = ownSpine === null ? null : classifySpine(ownSpine, range);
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
      {rating && (
        <StatsLine
          color={rating === 'matched' ? 'success' : 'warning'}
          parts={[t(`garage.spine.ratings.${rating}`, { spine: ownSpine })]}
        />
      )}
    </ResultSummary>
  );
}
