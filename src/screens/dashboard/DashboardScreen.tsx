import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { StartRoundButtons } from '../rounds/StartRoundButtons';
import { DashboardView } from './DashboardView';
import { useDashboard } from './useDashboard';

export function DashboardScreen() {
  const { t } = useTranslation();
  const { query, ...viewProps } = useDashboard();

  return (
    <Screen
      title={t('dashboard.title')}
      layout="fixed"
      footer={
        query.data?.dashboard.hasEnoughData === false && <StartRoundButtons />
      }
    >
      <QueryContent query={query}>
        {data => <DashboardView {...data} {...viewProps} />}
      </QueryContent>
    </Screen>
  );
}
