import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ArcherFields } from './ArcherFields';
import { UnitsField } from './UnitsField';
import { useOnboarding } from './useOnboarding';
import { useSignOut } from './useSignOut';

export function OnboardingScreen() {
  const { t } = useTranslation();
  const form = useOnboarding();
  const confirmSignOut = useSignOut();

  return (
    <Screen
      title={t('auth.onboarding.title')}
      headerActions={
        <IconButton
          icon={LogOut}
          color="mutedText"
          label={t('profile.signOut.action')}
          onPress={confirmSignOut}
        />
      }
      footer={
        <Button label={t('auth.onboarding.submit')} onPress={form.submitForm} />
      }
    >
      <AppText color="mutedText">{t('auth.onboarding.introduction')}</AppText>
      <ArcherFields form={form} />
      <UnitsField {...form.bindField('units')} />
    </Screen>
  );
}
