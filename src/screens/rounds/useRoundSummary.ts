import LockOpen from 'lucide-react-native/icons/lock-open';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import type { Round } from '../../../core/protocol/entities/round';
import { useDialogs } from '../../components/overlays/DialogProvider';
import { useAccount } from '../../data/contexts';
import { usePersonalBestMargin } from '../../data/dashboard/usePersonalBestMargin';
import { setupListQuery } from '../../data/garage/setupQueries';
import { reopenRound } from '../../data/rounds/roundActions';
import { useLocalQuery } from '../../data/useLocalQuery';
import { formatRoundTitle } from '../../format/rounds';
import { useAppNavigation } from '../../navigation/hooks';
import { useDeleteRoundItem } from './useDeleteRoundItem';
import { useRepeatRound } from './useRepeatRound';

export function useRoundSummary(round: Round) {
  const { t } = useTranslation();
  const { store } = useAccount();
  const { showMenu } = useDialogs();
  const navigation = useAppNavigation();
  const repeatRound = useRepeatRound();
  const deleteItem = useDeleteRoundItem(round);
  const { data: setups } = useLocalQuery(setupListQuery);
  const bestMargin = usePersonalBestMargin(round);

  async function editArrows() {
    await reopenRound(store, round);
    navigation.goBack();
    navigation.navigate('Scoring', { roundId: round.id });
  }

  function openMenu() {
    showMenu(formatRoundTitle(round), [
      {
        label: t('rounds.summary.editDetails'),
        icon: NotebookPen,
        onPress: () =>
          navigation.navigate('RoundDetails', { roundId: round.id }),
      },
      {
        label: t('rounds.summary.reopen'),
        icon: LockOpen,
        onPress: editArrows,
      },
      {
        label: t('rounds.summary.shootAgain'),
        icon: Repeat,
        onPress: () => repeatRound(round),
      },
      deleteItem,
    ]);
  }

  return {
    setupName: setups?.find(setup => setup.id === round.setupId)?.name,
    bestMargin,
    editArrows,
    openMenu,
    openScorecard: () =>
      navigation.navigate('Scorecard', { roundId: round.id }),
    closeSummary: navigation.goBack,
  };
}
