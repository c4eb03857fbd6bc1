import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { RoundList } from '../../components/RoundList';
import { Screen } from '../../components/Screen';
import { StartRoundButtons } from './StartRoundButtons';
import { useHistory } from './useHistory';

export function HistoryScreen() {
  const { t } = useTranslation();
  const { query, loadOlderRounds, openRound } = useHistory();

  return (
    <Screen
      title={t('rounds.history.title')}
      layout="fixed"
      footer={<StartRoundButtons />}
    >
      <QueryContent query={query}>
        {({ rounds }) => (
          <RoundList
            rounds={rounds}
            onPressRound={openRound}
            onEndReached={loadOlderRounds}
            ListEmptyComponent={
              <EmptyState
                icon={Target}
                title={t('rounds.history.emptyTitle')}
                message={t('rounds.history.emptyMessage')}
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
