import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DISTANCE_UNITS, SPEED_UNITS } from '../../../../core/units';
import { EqualColumns } from '../../../components/EqualColumns';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { NumberField } from '../../../components/form/NumberField';
import { ScreenLoader } from '../../../components/ScreenLoader';
import {
  windStageQuery,
  type WindStage,
} from '../../../data/garage/windStageQuery';
import { formatQuantity } from '../../../format/quantities';
import { SPACING } from '../../../theme';
import { CalculatorScreen } from '../CalculatorScreen';
import { WindSettingFields } from '../SetupFields';
import { SetupLoader, type SetupSelection } from '../SetupLoader';
import { AimOffPicture } from './AimOffPicture';
import { useWindCalculator } from './useWindCalculator';
import { WindDial } from './WindDial';
import { WindResult } from './WindResult';

export function WindScreen() {
  const { t } = useTranslation();
  const title = t('garage.tools.wind.title');
  return (
    <SetupLoader title={title}>
      {selection => (
        <ScreenLoader title={title} query={windStageQuery}>
          {stage => <WindCalculator selection={selection} stage={stage} />}
        </ScreenLoader>
      )}
    </SetupLoader>
  );
}

interface Props {
  selection: SetupSelection;
  stage: WindStage | null;
}

function WindCalculator({ selection, stage }: Props) {
  const { t } = useTranslation();
  const {
    draft,
    distance,
    speed,
    clockHour,
    setClockHour,
    face,
    faceDiametersCm,
    setFaceDiameterCm,
    invalidName,
    correction,
  } = useWindCalculator(selection.setup, stage);

  return (
    <CalculatorScreen
      title={t('garage.tools.wind.title')}
      selection={selection}
      draft={draft}
      footnote={t('garage.wind.caution')}
    >
      <AimOffPicture
        scoringSystem={face.scoringSystem}
        aimOffX={correction?.aimOffX}
      />
      <WindResult
        correction={correction}
        face={face}
        invalidName={invalidName}
      />
      <View style={styles.conditions}>
        <View style={styles.fields}>
          <NumberField {...speed.fieldProps} label={t('garage.wind.speed')} />
          <NumberField {...distance.fieldProps} label={t('garage.distance')} />
        </View>
        <WindDial clockHour={clockHour} onChange={setClockHour} />
      </View>
      <EqualColumns>
        <ChoiceField
          {...speed.unitProps}
          label={t('garage.wind.speedUnit')}
          options={SPEED_UNITS}
        />
        <ChoiceField
          {...distance.unitProps}
          label={t('garage.distanceUnit')}
          options={DISTANCE_UNITS}
        />
      </EqualColumns>
      <ChoiceField
        label={t('garage.wind.face')}
        options={faceDiametersCm}
        value={face.faceDiameterCm}
        getOptionLabel={diameterCm =>
          formatQuantity(Math.round(diameterCm), t('common.units.cm'))
        }
        onChange={setFaceDiameterCm}
      />
      <WindSettingFields form={draft} />
    </CalculatorScreen>
  );
}

const styles = StyleSheet.create({
  conditions: { flexDirection: 'row', gap: SPACING.md },
  fields: { flex: 1, gap: SPACING.md },
});
