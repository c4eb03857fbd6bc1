import { useTranslation } from 'react-i18next';
import { listOpenAssignmentsEndpoint } from '../../../../core/protocol/academy';
import { Screen } from '../../../components/Screen';
import { useApiQuery } from '../../../data/useApiQuery';
import { AssignmentList } from './AssignmentList';

export function AssignmentsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('academy.assignments.title')} layout="fixed">
      <AssignmentList query={useApiQuery(listOpenAssignmentsEndpoint, {})} />
    </Screen>
  );
}
