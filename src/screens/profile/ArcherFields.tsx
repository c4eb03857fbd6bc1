import { useTranslation } from 'react-i18next';
import {
  HANDEDNESS_VALUES,
  profileFieldsSchema,
  type BowType,
  type Handedness,
  type Level,
} from '../../../core/protocol/entities/profile';
import { BowAndLevelFields } from '../../components/form/BowAndLevelFields';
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
      <BowAndLevelFields
        bowType={form.bindField('bowType')}
        level={form.bindField('level')}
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
