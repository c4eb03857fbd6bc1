import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EqualColumns } from '../../../components/EqualColumns';
import { TextField } from '../../../components/form/TextField';
import { Screen } from '../../../components/Screen';
import { BowPicture } from '../drawings/BowPicture';
import {
  BowDetailFields,
  BowTypeField,
  MeasurementField,
  WindSettingFields,
} from '../SetupFields';
import { SetupLoader, type SetupSelection } from '../SetupLoader';
import { useSetupForm } from './useSetupForm';

type TextFieldName =
  'name' | 'riser' | 'limbs' | 'arrowModel' | 'fletching' | 'notes';

export function SetupFormScreen() {
  const { t } = useTranslation();
  return (
    <SetupLoader title={t('garage.setup.title')}>
      {selection => <SetupForm {...selection} />}
    </SetupLoader>
  );
}

function SetupForm({ setup }: SetupSelection) {
  const { t } = useTranslation();
  const form = useSetupForm(setup);
  const bindTextField = (name: TextFieldName) => ({
    ...form.bindField(name),
    label: t(`garage.fields.${name}`),
  });
  const renderHeading = (section: 'bow' | 'tune' | 'arrows' | 'wind') => (
    <AppText role="heading" variant="heading">
      {t(`garage.sections.${section}`)}
    </AppText>
  );

  return (
    <Screen
      title={t(setup ? 'garage.setup.editTitle' : 'garage.setup.newTitle')}
      footer={
        <>
          {form.invalidNames.length > 0 && (
            <AppText variant="caption" color="error" isCentered>
              {t('garage.setup.notSaved', {
                fields: form.invalidNames
                  .map(name => t(`garage.fields.${name}`))
                  .join(', '),
              })}
            </AppText>
          )}
          <Button label={t('common.save')} onPress={form.submitForm} />
        </>
      }
    >
      <BowPicture setup={form.values} />
      <TextField {...bindTextField('name')} />
      <BowTypeField form={form} hint={t('garage.setup.optionalHint')} />

      {renderHeading('bow')}
      <TextField {...bindTextField('riser')} hint={t('garage.hints.riser')} />
      <TextField {...bindTextField('limbs')} hint={t('garage.hints.limbs')} />
      <EqualColumns>
        <MeasurementField form={form} name="drawWeightLb" />
        <MeasurementField form={form} name="drawLengthIn" />
      </EqualColumns>
      <BowDetailFields form={form} />

      {renderHeading('tune')}
      <MeasurementField form={form} name="braceHeightCm" />
      <EqualColumns>
        <MeasurementField form={form} name="tillerMm" />
        <MeasurementField form={form} name="nockingPointMm" />
      </EqualColumns>

      {renderHeading('arrows')}
      <TextField
        {...bindTextField('arrowModel')}
        hint={t('garage.hints.arrowModel')}
      />
      <EqualColumns>
        <MeasurementField form={form} name="spine" />
        <MeasurementField form={form} name="arrowLengthIn" />
      </EqualColumns>
      <EqualColumns>
        <MeasurementField form={form} name="pointGrain" />
        <MeasurementField form={form} name="balancePointIn" />
      </EqualColumns>
      <TextField
        {...bindTextField('fletching')}
        hint={t('garage.hints.fletching')}
      />

      {renderHeading('wind')}
      <WindSettingFields form={form} />
      <TextField {...bindTextField('notes')} multiline />
    </Screen>
  );
}
