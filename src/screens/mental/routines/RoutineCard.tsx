import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Routine } from '../../../../core/protocol/entities/mental';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { NumberedSteps } from '../../../components/NumberedSteps';
import { useAccount } from '../../../data/contexts';
import { useAppNavigation } from '../../../navigation/hooks';
import { SPACING } from '../../../theme';
import { useConfirmedDelete } from '../useConfirmedDelete';

interface Props {
  routine: Routine;
}

export function RoutineCard({ routine }: Props) {
  const { t } = useTranslation();
  const { store } = useAccount();
  const navigation = useAppNavigation();
  const confirmDelete = useConfirmedDelete('routines');
  const { id: routineId, name, steps } = routine;

  return (
    <Card>
      <View style={styles.header}>
        <AppText variant="heading" style={styles.fill}>
          {name}
        </AppText>
        <IconButton
          icon={Pencil}
          color="mutedText"
          label={t('mental.routines.editNamed', { name })}
          onPress={() => navigation.navigate('RoutineEditor', { routineId })}
        />
        <IconButton
          icon={Trash}
          color="mutedText"
          label={t('mental.routines.deleteNamed', { name })}
          onPress={() =>
            confirmDelete(() => store.deleteRecord('routine', routine))
          }
        />
      </View>
      <NumberedSteps steps={steps} />
      <View style={styles.action}>
        <Button
          variant="secondary"
          label={t('mental.routines.rehearse')}
          onPress={() => navigation.navigate('Rehearsal', { routineId })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  action: { marginTop: SPACING.sm },
});
