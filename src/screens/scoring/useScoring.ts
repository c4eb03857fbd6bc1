import Crosshair from 'lucide-react-native/icons/crosshair';
import Flag from 'lucide-react-native/icons/flag';
import Info from 'lucide-react-native/icons/info';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Round } from '../../../core/protocol/entities/round';
import {
  buildScorecard,
  countMissingArrows,
  getExpectedArrowCount,
} from '../../../core/scoring';
import { hasPlottedArrows } from '../../../core/statistics';
import {
  GROUP_TERMS,
  SCORING_TERMS,
} from '../../components/glossary/glossaryTerms';
import { useGlossary } from '../../components/glossary/useGlossary';
import { useDialogs } from '../../components/overlays/DialogProvider';
import { useAccount } from '../../data/contexts';
import { closeRound } from '../../data/rounds/roundActions';
import type { RoundWithEnds } from '../../data/rounds/roundQueries';
import { formatRoundTitle } from '../../format/rounds';
import { useAppNavigation } from '../../navigation/hooks';
import { usePlatform } from '../../platform/PlatformContext';
import { useKeepAwake } from '../../platform/useKeepAwake';
import { useDeleteRoundItem } from '../rounds/useDeleteRoundItem';
import { useArrowEditor } from './useArrowEditor';
import { useSightAdvice } from './useSightAdvice';

export function useScoring({ round, ends }: RoundWithEnds) {
  const { t } = useTranslation();
  const { store } = useAccount();
  const { clock } = usePlatform();
  const { requestConfirmation, showMenu } = useDialogs();
  const showGlossary = useGlossary();
  const navigation = useAppNavigation();
  const deleteItem = useDeleteRoundItem(round);
  const scorecard = useMemo(
    () => buildScorecard(round.stages, ends),
    [round.stages, ends],
  );
  const editor = useArrowEditor(round.id, scorecard);
  const sight = useSightAdvice(round, scorecard);
  // Held here, so that a switch on another phone does not replace the control in use.
  const [input, setInput] = useState(round.input);
  const otherInput = input === 'face' ? 'keypad' : 'face';
  useKeepAwake();

  // Also follows a close made on another phone.
  useEffect(() => {
    if (round.status === 'closed')
      navigation.replace('RoundSummary', { roundId: round.id });
  }, [navigation, round.id, round.status]);

  /** Resolves to true without a dialog once a round of fixed length has all its arrows. */
  async function confirmClose(savedRound: Round): Promise<boolean> {
    const missingCount = countMissingArrows(savedRound);
    if (missingCount > 0) {
      return requestConfirmation({
        title: t('scoring.endEarly.title', { count: missingCount }),
        message: t('scoring.endEarly.message'),
        confirmLabel: t('scoring.endEarly.confirm'),
        cancelLabel: t('scoring.keepScoring'),
        isDestructive: true,
      });
    }
    return (
      getExpectedArrowCount(savedRound.stages) !== null ||
      requestConfirmation({
        title: t('scoring.closePractice.title'),
        message: t('scoring.closePractice.message', {
          count: savedRound.arrowCount,
        }),
        confirmLabel: t('scoring.close'),
        cancelLabel: t('scoring.keepScoring'),
      })
    );
  }

  async function requestClose() {
    await editor.waitForEdits();
    const savedRound = await store.records.getRecord('round', round.id);
    if (savedRound && (await confirmClose(savedRound)))
      await closeRound(store, savedRound, clock.getNow());
  }

  async function openMenu() {
    await editor.waitForEdits();
    showMenu(formatRoundTitle(round), [
      {
        label: t('scoring.shotTimer'),
        icon: Timer,
        onPress: () =>
          navigation.navigate('ShotTimer', {
            arrowsPerEnd: editor.inputRow.stage.arrowsPerEnd,
          }),
      },
      hasPlottedArrows(round) && {
        label: sight.recordMoveLabel,
        icon: Crosshair,
        onPress: sight.recordMove,
      },
      {
        label: t('rounds.summary.editDetails'),
        icon: NotebookPen,
        onPress: () =>
          navigation.navigate('RoundDetails', { roundId: round.id }),
      },
      {
        label: t('glossary.title'),
        icon: Info,
        onPress: () => showGlossary([...SCORING_TERMS, ...GROUP_TERMS]),
      },
      round.arrowCount > 0 && {
        label: t('scoring.close'),
        icon: Flag,
        onPress: requestClose,
      },
      deleteItem,
    ]);
  }

  return {
    round,
    scorecard,
    editor,
    sight,
    input,
    otherInput,
    switchInput() {
      editor.clearSelection();
      setInput(otherInput);
      return store.updateRecord('round', round, { input: otherInput });
    },
    requestClose,
    openMenu,
  } as const;
}

export type Scoring = ReturnType<typeof useScoring>;
