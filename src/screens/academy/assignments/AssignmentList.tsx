import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import { listLinkAssignmentsEndpoint } from '../../../../core/protocol/academy';
import { EmptyState } from '../../../components/EmptyState';
import { List } from '../../../components/List';
import {
  QueryContent,
  type QueryResult,
} from '../../../components/QueryContent';
import { useApiQuery } from '../../../data/useApiQuery';
import type { LinkProps } from '../../links/LinkLoader';
import { AssignmentCard, type ListedAssignment } from './AssignmentCard';

interface Props {
  query: QueryResult<ListedAssignment[]>;
}

export function AssignmentList({ query }: Props) {
  const { t } = useTranslation();
  return (
    <QueryContent query={query}>
      {assignments => (
        <List
          data={assignments}
          renderItem={({ item }) => <AssignmentCard assignment={item} />}
          ListEmptyComponent={
            <EmptyState
              icon={ClipboardList}
              title={t('academy.assignments.emptyTitle')}
              message={t('academy.assignments.emptyMessage')}
            />
          }
        />
      )}
    </QueryContent>
  );
}

export function LinkAssignments({ link }: LinkProps) {
  const { data, error, refetch } = useApiQuery(listLinkAssignmentsEndpoint, {
    params: { linkId: link.id },
  });
  return <AssignmentList query={{ data: data?.assignments, error, refetch }} />;
}
