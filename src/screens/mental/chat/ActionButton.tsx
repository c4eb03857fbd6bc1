import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { MentalAction } from '../../../../core/protocol/mentalChat';
import { Button } from '../../../components/Button';
import { useDialogs } from '../../../components/overlays/DialogProvider';
import { useAccount } from '../../../data/contexts';
import { routineListQuery } from '../../../data/mental/mentalQueries';
import { useAppNavigation } from '../../../navigation/hooks';

interface Props {
  action: MentalAction;
}

export function ActionButton({ action }: Props) {
  const { t } = useTranslation();
  const { store } = useAccount();
  const { showMenu } = useDialogs();
  const { navigate } = useAppNavigation();

  async function addRoutineStep(
    suggestion: Extract<MentalAction, { type: 'addRoutineStep' }>,
  ) {
    const routines = await routineListQuery.readData(store.records);
    const openEditor = (routineId?: string) =>
      navigate('RoutineEditor', { routineId, suggestion });
    if (routines.length <= 1) return openEditor(routines[0]?.id);
    showMenu(
      t('mental.chat.chooseRoutine'),
      routines.map(({ id, name }) => ({
        label: name,
        icon: ListOrdered,
        onPress: () => openEditor(id),
      })),
    );
  }

  function runAction() {
    switch (action.type) {
      case 'startBreathing':
        return navigate('Breathing', { patternId: action.patternId });
      case 'addRoutineStep':
        return addRoutineStep(action);
      case 'openDrill':
        return navigate('Drill', { drillId: action.drillId });
      case 'writeJournalEntry':
        return navigate('JournalEntry', {
          entryId: createUuid(),
          prompt: action,
        });
      case 'openProgramme':
        return navigate('TargetPanicProgramme');
      case 'openHelp':
        return navigate('MentalHelp');
    }
  }

  return (
    <Button
      label={t(`mental.chat.actions.${action.type}`)}
      onPress={runAction}
    />
  );
}
