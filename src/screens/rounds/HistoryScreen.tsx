import ChartLine from 'lucide-react-native/icons/chart-line';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryContent } from '../../components/QueryContent';
import { RoundList } from '../../components/RoundList';
import { Screen } from '../../components/Screen';
import { SyncStatusLine } from '../../components/SyncStatusLine';
import { useIsDownloading } from '../../data/sync/useIsDownloading';
import { StartRoundButtons } from './StartRoundButtons';
import { useHistory } from './useHistory';

export function HistoryScreen() {
  const { t } = useTranslation();
  const isDownloading = useIsDownloading();
  const { query, loadOlderRounds, openRound, openDashboard } = useHistory();

  return (
    <Screen
      title={t('rounds.history.title')}
      layout="fixed"
      headerActions={
        <IconButton
          icon={ChartLine}
          label={t('dashboard.title')}
          onPress={openDashboard}
        />
      }
      footer={<StartRoundButtons />}
    >
      {isDownloading && <SyncStatusLine />}
      <QueryContent query={query}>
        {({ rounds }) => (
          <RoundList
            rounds={rounds}
            onPressRound={openRound}
            onEndReached={loadOlderRounds}
            ListEmptyComponent={
              isDownloading ? undefined : (
                <EmptyState
                  icon={Target}
                  title={t('rounds.history.emptyTitle')}
                  message={t('rounds.history.emptyMessage')}
                />
              )
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
