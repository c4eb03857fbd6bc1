import { useTranslation } from 'react-i18next';
import {
  UNIT_SYSTEMS,
  type UnitSystem,
} from '../../../core/protocol/entities/profile';
import { ChoiceField } from '../../components/form/ChoiceField';
import type { FieldBinding } from '../../components/form/useForm';

export function UnitsField(binding: FieldBinding<UnitSystem>) {
  const { t } = useTranslation();
  return (
    <ChoiceField
      {...binding}
      label={t('profile.units')}
      hint={t(`profile.unitHints.${binding.value}`)}
      options={UNIT_SYSTEMS}
      getOptionLabel={option => t(`profile.unitSystems.${option}`)}
    />
  );
}
