import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { StartRoundButtons } from '../rounds/StartRoundButtons';
import { DashboardView } from './DashboardView';
import { useDashboard } from './useDashboard';

export function DashboardScreen() {
  const { t } = useTranslation();
  const { query, openDeepDive, ...viewProps } = useDashboard();
  const footer = query.data?.dashboard.hasEnoughData ? (
    <Button label={t('dashboard.deepDive')} onPress={openDeepDive} />
  ) : (
    <StartRoundButtons />
  );

  return (
    <Screen
      title={t('dashboard.title')}
      layout="fixed"
      footer={query.data && footer}
    >
      <QueryContent query={query}>
        {data => <DashboardView {...data} {...viewProps} />}
      </QueryContent>
    </Screen>
  );
}
