import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { useAccount } from '../../../data/contexts';
import { useAppNavigation } from '../../../navigation/hooks';
import { FormSessionList } from './FormSessionList';

export function FormReportsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen
      title={t('formAnalysis.reports.title')}
      layout="fixed"
      footer={
        <Button
          label={t('formAnalysis.reports.film')}
          onPress={() => navigation.navigate('FormCapture')}
        />
      }
    >
      <FormSessionList archerId={useAccount().accountId} />
    </Screen>
  );
}
