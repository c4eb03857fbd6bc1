import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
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
import { BowPicture } from '../garage/drawings/BowPicture';

/** In a shorter window, the picture would move the last fields out of view. */
const MIN_PICTURE_WINDOW_HEIGHT = 880;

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
  const { height } = useWindowDimensions();
  return (
    <>
      {height >= MIN_PICTURE_WINDOW_HEIGHT && (
        <BowPicture setup={{ bowType: form.values.bowType ?? 'recurve' }} />
      )}
      <TextField
        {...form.bindField('name')}
        label={t('profile.fields.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <BowAndLevelFields
        bowType={form.bindField('bowType')}
        bowTypeHint={t('profile.fields.bowTypeHint')}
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
