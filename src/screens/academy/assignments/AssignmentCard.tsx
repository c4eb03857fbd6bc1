import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Assignment } from '../../../../core/protocol/academy';
import { getDrill } from '../../../../core/training';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { useLinks } from '../../../data/links/linkQueries';
import { joinParts } from '../../../format/text';
import { useAppNavigation } from '../../../navigation/hooks';
import { SKILL_ICONS } from '../../training/drills/DrillRow';
import { formatDrillTitle } from '../../training/drills/drillText';
import { AssignmentStatus } from './AssignmentStatus';

export function AssignmentCard({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: assignmentId, linkId, drillId, note, doneAt } = assignment;
  const coach = useLinks('coach').find(link => link.id === linkId)?.peer;
  const details = joinParts(
    coach && t('academy.assignments.from', { name: coach.name }),
    note,
  );

  return (
    <Card
      leading={
        <Icon
          icon={doneAt ? CircleCheck : SKILL_ICONS[getDrill(drillId).skill]}
          color={doneAt ? 'success' : 'accent'}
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
