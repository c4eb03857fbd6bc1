import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';

export function TrainScreen() {
  const { t } = useTranslation();
  return <Screen title={t('train.title')} />;
}
