import { useTranslation } from 'react-i18next';
import { CHART_POINT_GRAIN } from '../../../../core/equipment';
import { EqualColumns } from '../../../components/EqualColumns';
import { CalculatorScreen } from '../CalculatorScreen';
import {
  BowDetailFields,
  BowTypeField,
  MeasurementField,
} from '../SetupFields';
import { SetupLoader, type SetupSelection } from '../SetupLoader';
import { SpineResult } from './SpineResult';
import { SpineScale } from './SpineScale';
import { useSpineCalculator } from './useSpineCalculator';

export function SpineScreen() {
  const { t } = useTranslation();
  return (
    <SetupLoader title={t('garage.tools.spine.title')}>
      {selection => <SpineCalculator {...selection} />}
    </SetupLoader>
  );
}

function SpineCalculator(selection: SetupSelection) {
  const { t } = useTranslation();
  const { draft, ...result } = useSpineCalculator(selection.setup);
  return (
    <CalculatorScreen
      title={t('garage.tools.spine.title')}
      selection={selection}
      draft={draft}
      footnote={t('garage.spine.caution')}
    >
      <SpineScale range={result.range} ownSpine={result.ownSpine} />
      <SpineResult {...result} />
      <EqualColumns>
        <MeasurementField form={draft} name="drawWeightLb" />
        <MeasurementField form={draft} name="arrowLengthIn" />
      </EqualColumns>
      <EqualColumns>
        <MeasurementField
          form={draft}
          name="pointGrain"
          defaultValue={CHART_POINT_GRAIN}
        />
        <MeasurementField form={draft} name="spine" />
      </EqualColumns>
      <BowTypeField
        form={draft}
        hint={
          draft.values.bowType === 'compound'
            ? undefined
            : t('garage.spine.recurveAdvice')
        }
      />
      <BowDetailFields form={draft} />
    </CalculatorScreen>
  );
}
