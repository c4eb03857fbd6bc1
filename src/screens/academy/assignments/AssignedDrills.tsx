import { sortBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { useOpenAssignmentsQuery } from '../../../data/links/openAssignments';
import { useAppNavigation } from '../../../navigation/hooks';
import { AssignmentCard } from './AssignmentCard';

const MAX_CARD_COUNT = 2;

/** The drills that are due first, for Home and Train. Renders nothing without any. */
export function AssignedDrills() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data = [] } = useOpenAssignmentsQuery();
  const assignments = sortBy(data, [({ status }) => status === 'done']);
  const count = assignments.length;

  return (
    <>
      {assignments.slice(0, MAX_CARD_COUNT).map(assignment => (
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
