import { useTranslation } from 'react-i18next';
import { getDrill } from '../../../../core/training';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { UnavailableState } from '../../../components/UnavailableState';
import { Avatar } from '../../links/Avatar';
import { DrillDetails } from '../../training/drills/DrillDetails';
import { ShotTimerButton } from '../../training/timer/ShotTimerButton';
import { AssignmentStatus } from './AssignmentStatus';
import { useAssignment } from './useAssignment';

export function AssignmentScreen() {
  const { t } = useTranslation();
  const { query, assignment, isStudent, toggleStatus, deleteAssignment } =
    useAssignment();
  const isDone = assignment?.status === 'done';
  const action = isStudent ? (
    <Button
      variant={isDone ? 'secondary' : 'primary'}
      label={t(`academy.assignments.${isDone ? 'markOpen' : 'markDone'}`)}
      onPress={toggleStatus}
    />
  ) : (
    <Button
      variant="secondary"
      label={t('academy.assignments.remove')}
      onPress={deleteAssignment}
    />
  );

  return (
    <Screen
      title={t('academy.assignments.detailsTitle')}
      headerActions={isStudent && <ShotTimerButton />}
      footer={assignment && action}
    >
      {assignment ? (
        <>
          <Card
            title={t(`academy.assignments.${isStudent ? 'from' : 'for'}`, {
              name: assignment.peerName,
            })}
            leading={<Avatar name={assignment.peerName} />}
          >
            {assignment.note !== '' && <AppText>{assignment.note}</AppText>}
            <AssignmentStatus {...assignment} />
          </Card>
          <DrillDetails drill={getDrill(assignment.drillId)} />
        </>
      ) : (
        <QueryContent query={query}>{() => <UnavailableState />}</QueryContent>
      )}
    </Screen>
  );
}
