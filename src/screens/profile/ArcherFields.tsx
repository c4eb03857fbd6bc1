import { useTranslation } from 'react-i18next';
import {
  BOW_TYPES,
  HANDEDNESS_VALUES,
  LEVELS,
  profileFieldsSchema,
  type BowType,
  type Handedness,
  type Level,
} from '../../../core/protocol/entities/profile';
import { ChoiceField } from '../../components/form/ChoiceField';
import { TextField } from '../../components/form/TextField';
import type { Form } from '../../components/form/useForm';

export const archerSchema = profileFieldsSchema.omit({
  role: true,
  units: true,
});

export interface ArcherValues {
  name: string;
  bowType: BowType | null;
  level: Level | null;
  handedness: Handedness | null;
}

interface Props {
  form: Form<ArcherValues>;
}

export function ArcherFields({ form }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        {...form.bindField('name')}
        label={t('profile.fields.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <ChoiceField
        {...form.bindField('bowType')}
        label={t('profile.fields.bowType')}
        options={BOW_TYPES}
        getOptionLabel={bowType => t(`common.bowTypes.${bowType}`)}
      />
      <ChoiceField
        {...form.bindField('level')}
        label={t('profile.fields.level')}
        options={LEVELS}
        getOptionLabel={level => t(`common.levels.${level}`)}
      />
      <ChoiceField
        {...form.bindField('handedness')}
        label={t('profile.fields.handedness')}
        hint={t('profile.fields.handednessHint')}
        options={HANDEDNESS_VALUES}
        getOptionLabel={handedness => t(`common.handedness.${handedness}`)}
      />
    </>
  );
}
