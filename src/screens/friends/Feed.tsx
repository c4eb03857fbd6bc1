import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { listFeedEndpoint } from '../../../core/protocol/friends';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { QueryContent } from '../../components/QueryContent';
import { useAccount } from '../../data/contexts';
import { getApiQueryKey } from '../../data/useApiQuery';
import { usePagedQuery } from '../../data/usePagedQuery';
import { FeedCard } from './FeedCard';

export function Feed() {
  const { t } = useTranslation();
  const { api } = useAccount();
  const { query, loadNextPage } = usePagedQuery(
    getApiQueryKey(listFeedEndpoint),
    (cursor?: string) =>
      api.callEndpoint(listFeedEndpoint, { query: { cursor } }),
  );

  return (
    <QueryContent query={query}>
      {pages => (
        <List
          data={pages.flatMap(page => page.items)}
          keyExtractor={({ archerId, round }) => archerId + round.id}
          renderItem={({ item }) => <FeedCard {...item} />}
          onEndReached={loadNextPage}
          ListEmptyComponent={
            <EmptyState
              icon={Target}
              title={t('friends.emptyFeed.title')}
              message={t('friends.emptyFeed.message')}
            />
          }
        />
      )}
    </QueryContent>
  );
}
