import { useTranslation } from 'react-i18next';
import {
  BOW_TYPES,
  LEVELS,
  type BowType,
  type Level,
} from '../../../core/protocol/entities/profile';
import { ChoiceField } from './ChoiceField';
import type { FieldBinding } from './useForm';

interface Props {
  bowType: FieldBinding<BowType | null>;
  bowTypeHint?: string;
  level: FieldBinding<Level | null>;
}

export function BowAndLevelFields({ bowType, bowTypeHint, level }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceField
        {...bowType}
        label={t('profile.fields.bowType')}
        hint={bowTypeHint}
        options={BOW_TYPES}
        getOptionLabel={option => t(`common.bowTypes.${option}`)}
      />
      <ChoiceField
        {...level}
        label={t('profile.fields.level')}
        options={LEVELS}
        getOptionLabel={option => t(`common.levels.${option}`)}
      />
    </>
  );
}
