import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  calculateFrontOfCenter,
  USUAL_FOC_RANGE_PERCENT,
} from '../../../../core/equipment';
import { EqualColumns } from '../../../components/EqualColumns';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { StatsLine } from '../../../components/StatsLine';
import { CalculatorScreen } from '../CalculatorScreen';
import { getValidMeasurement } from '../measurements';
import { ResultSummary } from '../ResultSummary';
import { MeasurementField } from '../SetupFields';
import { SetupLoader, type SetupSelection } from '../SetupLoader';
import { useSetupDraft } from '../useSetupDraft';
import { BalancePicture } from './BalancePicture';

const LENGTH_UNITS = ['in', 'cm'] as const;

export function FocScreen() {
  const { t } = useTranslation();
  return (
    <SetupLoader title={t('garage.tools.foc.title')}>
      {selection => <FocCalculator {...selection} />}
    </SetupLoader>
  );
}

function FocCalculator(selection: SetupSelection) {
  const { t } = useTranslation();
  const draft = useSetupDraft(selection.setup);
  const [unit, setUnit] = useState<(typeof LENGTH_UNITS)[number]>('in');
  const arrowLengthIn = getValidMeasurement(draft.values, 'arrowLengthIn');
  const balancePointIn = getValidMeasurement(draft.values, 'balancePointIn');
  const isComplete = arrowLengthIn !== null && balancePointIn !== null;
  const foc = isComplete
    ? calculateFrontOfCenter(arrowLengthIn, balancePointIn)
    : null;

  return (
    <CalculatorScreen
      title={t('garage.tools.foc.title')}
      selection={selection}
      draft={draft}
      footnote={t('garage.foc.method')}
    >
      <BalancePicture foc={foc} />
      {foc ? (
        <ResultSummary
          headline={t('garage.foc.result', { percent: foc.percent.toFixed(1) })}
        >
          <StatsLine
            color={foc.rating === 'usual' ? 'success' : 'warning'}
            parts={[
              t(`garage.foc.ratings.${foc.rating}`, USUAL_FOC_RANGE_PERCENT),
            ]}
          />
        </ResultSummary>
      ) : (
        <ResultSummary>
          <StatsLine
            color={isComplete ? 'error' : 'mutedText'}
            parts={[
              t(isComplete ? 'garage.foc.offArrow' : 'garage.foc.incomplete'),
            ]}
          />
        </ResultSummary>
      )}
      <ChoiceField
        label={t('garage.foc.unit')}
        options={LENGTH_UNITS}
        value={unit}
        getOptionLabel={option => t(`garage.foc.units.${option}`)}
        onChange={setUnit}
      />
      <EqualColumns>
        <MeasurementField
          form={draft}
          name="arrowLengthIn"
          displayUnit={unit}
        />
        <MeasurementField
          form={draft}
          name="balancePointIn"
          displayUnit={unit}
        />
      </EqualColumns>
    </CalculatorScreen>
  );
}
