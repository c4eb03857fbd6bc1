import { useTranslation } from 'react-i18next';
import { listOpenAssignmentsEndpoint } from '../../../../core/protocol/academy';
import { ListRow } from '../../../components/ListRow';
import { useLinks } from '../../../data/links/linkQueries';
import { useApiQuery } from '../../../data/useApiQuery';
import { useAppNavigation } from '../../../navigation/hooks';
import { AssignmentCard } from './AssignmentCard';

const MAX_CARD_COUNT = 2;

/** The drills that are due first, for Home and Train. Renders nothing without any. */
export function AssignedDrills() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasCoach = useLinks('coach').length > 0;
  const { data } = useApiQuery(
    listOpenAssignmentsEndpoint,
    {},
    { enabled: hasCoach },
  );
  if (!hasCoach || !data) return null;
  const count = data.assignments.length;

  return (
    <>
      {data.assignments.slice(0, MAX_CARD_COUNT).map(assignment => (
        <AssignmentCard key={assignment.id} assignment={assignment} />
      ))}
      {count > MAX_CARD_COUNT && (
        <ListRow
          title={t('academy.assignments.showAll', { count })}
          onPress={() => navigation.navigate('Assignments')}
        />
      )}
    </>
  );
}
