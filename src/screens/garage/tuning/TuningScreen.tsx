import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RELEASE_TYPES } from '../../../../core/equipment';
import { HANDEDNESS_VALUES } from '../../../../core/protocol/entities/profile';
import { AppText } from '../../../components/AppText';
import { ChoiceChips } from '../../../components/ChipRow';
import { Screen } from '../../../components/Screen';
import { useRouteParams } from '../../../navigation/hooks';
import { SetupLoader, type SetupSelection } from '../SetupLoader';
import { SetupSelector } from '../SetupSelector';
import { Diagnosis } from './Diagnosis';
import { formatObservation, ObservationGrid } from './ObservationGrid';
import { ReadOnlySteps, StepChecklist } from './TuningSteps';
import { useTuningDiagnosis } from './useTuningDiagnosis';

export function TuningScreen() {
  const { t } = useTranslation();
  const { method } = useRouteParams<'Tuning'>();
  return (
    <SetupLoader title={t(`garage.tools.${method}.title`)}>
      {selection => <TuningGuide key={selection.setup?.id} {...selection} />}
    </SetupLoader>
  );
}

function TuningGuide(selection: SetupSelection) {
  const { t } = useTranslation();
  const { method } = useRouteParams<'Tuning'>();
  const { setup } = selection;
  const {
    bowType,
    observation,
    setObservation,
    handednessProps,
    releaseTypeProps,
    findings,
  } = useTuningDiagnosis(method, setup);

  return (
    <Screen title={t(`garage.tools.${method}.title`)}>
      <ObservationGrid
        method={method}
        value={observation}
        onChange={setObservation}
      />
      <View>
        <AppText aria-live="polite" variant="heading" isCentered>
          {observation
            ? formatObservation(method, observation)
            : t(`garage.tuning.prompts.${method}`)}
        </AppText>
        <ChoiceChips
          {...handednessProps}
          label={t('profile.fields.handedness')}
          options={HANDEDNESS_VALUES}
          getOptionLabel={option => t(`common.handedness.${option}`)}
          isCentered
        />
        <ChoiceChips
          {...releaseTypeProps}
          label={t('garage.tuning.releaseType')}
          options={RELEASE_TYPES}
          getOptionLabel={option => t(`garage.tuning.releaseTypes.${option}`)}
          isCentered
        />
      </View>
      {findings ? (
        <Diagnosis findings={findings} />
      ) : (
        <AppText variant="caption" color="mutedText" isCentered>
          {t(`garage.tuning.legends.${method}`)}
        </AppText>
      )}
      <AppText role="heading" variant="heading">
        {t('garage.tuning.stepsHeader')}
      </AppText>
      <SetupSelector {...selection} />
      {setup ? (
        <StepChecklist setupId={setup.id} method={method} bowType={bowType} />
      ) : (
        <ReadOnlySteps method={method} bowType={bowType} />
      )}
    </Screen>
  );
}
