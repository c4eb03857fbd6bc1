import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useAppNavigation } from '../../navigation/hooks';

export function EnterCodeButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      variant="secondary"
      label={t('links.enter.title')}
      onPress={() => navigation.navigate('EnterCode')}
    />
  );
}
