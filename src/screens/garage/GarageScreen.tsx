import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';

export function GarageScreen() {
  const { t } = useTranslation();
  return <Screen title={t('garage.title')} />;
}
