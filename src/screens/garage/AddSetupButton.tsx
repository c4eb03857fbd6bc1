import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useAppNavigation } from '../../navigation/hooks';

export function AddSetupButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      label={t('garage.addSetup')}
      onPress={() => navigation.navigate('SetupForm', { setupId: null })}
    />
  );
}
