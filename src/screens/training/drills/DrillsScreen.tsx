import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/Screen';
import { DrillSearchList } from './DrillSearchList';

export function DrillsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('training.drills.title')} layout="fixed">
      <DrillSearchList />
    </Screen>
  );
}
