import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { SyncStatusLine } from '../../components/SyncStatusLine';
import { useIsDownloading } from '../../data/sync/useIsDownloading';
import { StartRoundButtons } from '../rounds/StartRoundButtons';
import { DashboardView } from './DashboardView';
import { useDashboard } from './useDashboard';

export function DashboardScreen() {
  const { t } = useTranslation();
  const isDownloading = useIsDownloading();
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
      {isDownloading && <SyncStatusLine />}
      <QueryContent query={query}>
        {({ dashboard, ...data }) => (
          <DashboardView
            {...data}
            {...viewProps}
            dashboard={
              isDownloading ? { ...dashboard, personalBests: [] } : dashboard
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
