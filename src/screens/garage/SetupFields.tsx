import { useTranslation } from 'react-i18next';
import { DEFAULT_WIND_FACTOR } from '../../../core/equipment';
import {
  MEASUREMENT_RULES,
  type MeasurementName,
  type MeasurementRule,
} from '../../../core/protocol/entities/garage';
import { BOW_TYPES } from '../../../core/protocol/entities/profile';
import type { Unit } from '../../../core/units';
import { EqualColumns } from '../../components/EqualColumns';
import { ChoiceField } from '../../components/form/ChoiceField';
import { NumberField } from '../../components/form/NumberField';
import { SwitchField } from '../../components/form/SwitchField';
import type { Form } from '../../components/form/useForm';
import type { SetupValues } from '../../data/garage/setupActions';
import { findInvalidMeasurement, useMeasurementUnit } from './measurements';

/** The setup form and the calculators share these fields. */
interface SetupFieldProps {
  form: Pick<Form<SetupValues>, 'values' | 'bindField'>;
}

interface MeasurementProps extends SetupFieldProps {
  name: MeasurementName;
  displayUnit?: Unit;
  /** The value that applies while the field is blank. */
  defaultValue?: number;
}

export function MeasurementField({
  form,
  name,
  displayUnit,
  defaultValue,
}: MeasurementProps) {
  const { t } = useTranslation();
  const unitProps = useMeasurementUnit(name);
  const rule: MeasurementRule = MEASUREMENT_RULES[name];
  const isPeakWeight =
    name === 'drawWeightLb' && form.values.bowType === 'compound';
  return (
    <NumberField
      {...form.bindField(name)}
      {...unitProps}
      label={t(`garage.fields.${name}`)}
      hint={t(`garage.hints.${isPeakWeight ? 'peakWeight' : name}`)}
      range={rule}
      isInteger={rule.isInteger}
      displayUnit={displayUnit}
      placeholder={defaultValue?.toString()}
    />
  );
}

export function BowTypeField({
  form,
  hint,
}: SetupFieldProps & { hint?: string }) {
  const { t } = useTranslation();
  return (
    <ChoiceField
      {...form.bindField('bowType')}
      label={t('garage.fields.bowType')}
      hint={hint}
      options={BOW_TYPES}
      getOptionLabel={bowType => t(`common.bowTypes.${bowType}`)}
    />
  );
}

/** The fields that depend on the bow type. */
export function BowDetailFields({ form }: SetupFieldProps) {
  const { t } = useTranslation();
  const isCompound = form.values.bowType === 'compound';
  const switchName = isCompound ? 'hasFingerRelease' : 'hasGlassLimbs';
  return (
    <>
      {/* An invalid value blocks saving, so its field stays visible. */}
      {(isCompound || findInvalidMeasurement(form.values, ['bowSpeedFps'])) && (
        <MeasurementField form={form} name="bowSpeedFps" />
      )}
      <SwitchField
        {...form.bindField(switchName)}
        label={t(`garage.fields.${switchName}`)}
        hint={t(`garage.hints.${switchName}`)}
      />
    </>
  );
}

export function WindSettingFields({ form }: SetupFieldProps) {
  return (
    <EqualColumns>
      <MeasurementField form={form} name="cmPerClick" />
      <MeasurementField
        form={form}
        name="windFactor"
        defaultValue={DEFAULT_WIND_FACTOR}
      />
    </EqualColumns>
  );
}
