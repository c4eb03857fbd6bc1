import CircleSlash from 'lucide-react-native/icons/circle-slash';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { LoadingState } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { useIsPremium } from '../../../data/useIsPremium';
import { useAppNavigation, useRouteParams } from '../../../navigation/hooks';
import { useKeepAwake } from '../../../platform/useKeepAwake';
import { PaywallScreen } from '../../premium/PaywallScreen';
import { MatchPlayScreen } from './MatchPlayScreen';
import { useAwayWarning } from './useAwayWarning';
import { useDuelPresence } from './useDuelPresence';
import { useMatch } from './useMatch';
import { WaitingRoomScreen } from './WaitingRoomScreen';

export function MatchScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isPremium = useIsPremium();
  const { matchId } = useRouteParams<'Match'>();
  const { match, error, refetch } = useMatch(matchId);
  const isDuel = match?.mode === 'duel';
  useKeepAwake();
  useDuelPresence(matchId, isDuel && match.status !== 'finished');
  useAwayWarning(isDuel ? match.status : null);

  if (!match) {
    return (
      <Screen title={t('matches.match')}>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }
  if (match.finishReason === 'cancelled') {
    return (
      <Screen
        title={t(`matches.titles.${match.opponentType}`)}
        footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
      >
        <EmptyState
          icon={CircleSlash}
          title={t('matches.room.cancelledTitle')}
          message={t('matches.room.cancelledMessage')}
        />
      </Screen>
    );
  }
  if (match.status === 'waiting') return <WaitingRoomScreen match={match} />;
  if (!isDuel && match.status === 'live' && !isPremium)
    return <PaywallScreen />;
  return <MatchPlayScreen key={match.id} match={match} />;
}
