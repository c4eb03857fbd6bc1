import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Assignment } from '../../../../core/protocol/academy';
import { getDrill } from '../../../../core/training';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { joinParts } from '../../../format/text';
import { useAppNavigation } from '../../../navigation/hooks';
import { SKILL_ICONS } from '../../training/drills/DrillRow';
import { formatDrillTitle } from '../../training/drills/drillText';
import { AssignmentStatus } from './AssignmentStatus';

export interface ListedAssignment extends Assignment {
  /** Set in a list that can hold the assignments of several coaches. */
  coachName?: string;
}

export function AssignmentCard({
  assignment,
}: {
  assignment: ListedAssignment;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: assignmentId, linkId, drillId, note, coachName } = assignment;
  const isDone = assignment.status === 'done';
  const details = joinParts(
    coachName && t('academy.assignments.from', { name: coachName }),
    note,
  );

  return (
    <Card
      leading={
        <Icon
          icon={isDone ? CircleCheck : SKILL_ICONS[getDrill(drillId).skill]}
          color={isDone ? 'success' : 'accent'}
          size={28}
        />
      }
      onPress={() =>
        navigation.navigate('Assignment', { linkId, assignmentId })
      }
    >
      <View style={styles.texts}>
        <AppText variant="button">{formatDrillTitle(drillId)}</AppText>
        {details !== '' && (
          <AppText variant="caption" color="mutedText" numberOfLines={2}>
            {details}
          </AppText>
        )}
        <AssignmentStatus {...assignment} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 3 },
});
