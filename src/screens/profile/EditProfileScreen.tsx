import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ArcherFields } from './ArcherFields';
import { useEditProfile } from './useEditProfile';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const form = useEditProfile();
  return (
    <Screen
      title={t('profile.editTitle')}
      footer={<Button label={t('common.save')} onPress={form.submitForm} />}
    >
      <ArcherFields form={form} />
    </Screen>
  );
}
