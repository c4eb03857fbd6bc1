import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { listArcherRoundsEndpoint } from '../../../../core/protocol/archers';
import { EmptyState } from '../../../components/EmptyState';
import { QueryContent } from '../../../components/QueryContent';
import { RoundList } from '../../../components/RoundList';
import { useAccount } from '../../../data/contexts';
import { usePagedQuery } from '../../../data/usePagedQuery';
import { useAppNavigation } from '../../../navigation/hooks';
import type { LinkProps } from '../../links/LinkLoader';

export function StudentRounds({ link }: LinkProps) {
  const { t } = useTranslation();
  const { api } = useAccount();
  const navigation = useAppNavigation();
  const archerId = link.peer.id;
  const { query, loadNextPage } = usePagedQuery(
    ['archerRounds', archerId],
    (cursor?: string) =>
      api.callEndpoint(listArcherRoundsEndpoint, {
        params: { archerId },
        query: { cursor },
      }),
  );

  return (
    <QueryContent query={query}>
      {pages => (
        <RoundList
          rounds={pages.flatMap(page => page.rounds)}
          onPressRound={round =>
            navigation.navigate('ArcherRound', { archerId, roundId: round.id })
          }
          onEndReached={loadNextPage}
          ListEmptyComponent={
            <EmptyState
              icon={Target}
              title={t('academy.student.noRounds')}
              message={t('academy.student.noRoundsMessage')}
            />
          }
        />
      )}
    </QueryContent>
  );
}
