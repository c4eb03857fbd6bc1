import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/Screen';
import { useOpenAssignmentsQuery } from '../../../data/links/openAssignments';
import { AssignmentList } from './AssignmentList';

export function AssignmentsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('academy.assignments.title')} layout="fixed">
      <AssignmentList query={useOpenAssignmentsQuery()} />
    </Screen>
  );
}
