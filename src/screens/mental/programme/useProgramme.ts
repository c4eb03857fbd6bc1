import { useTranslation } from 'react-i18next';
import { calculateProgrammeProgress } from '../../../../core/mental/programme';
import type { ProgrammeSession } from '../../../../core/protocol/entities/mental';
import { useDialogs } from '../../../components/overlays/DialogProvider';
import { useToast } from '../../../components/overlays/ToastContext';
import { useAccount } from '../../../data/contexts';
import { usePlatform } from '../../../platform/PlatformContext';

export function useProgramme(sessions: readonly ProgrammeSession[]) {
  const { t } = useTranslation();
  const { store } = useAccount();
  const { clock } = usePlatform();
  const { requestConfirmation } = useDialogs();
  const showToast = useToast();
  const progress = calculateProgrammeProgress(sessions);

  async function logSession(wasControlled: boolean) {
    if (!progress.stage) return;
    const id = await store.createRecord('programmeSession', {
      stage: progress.stage,
      wasControlled,
      loggedAt: clock.getNow().toISOString(),
    });
    showToast({
      message: t('mental.programme.logged'),
      action: {
        label: t('common.undo'),
        onPress: () =>
          store.deleteRecord('programmeSession', { id, version: 0 }),
      },
    });
  }

  async function restartProgramme() {
    const isConfirmed = await requestConfirmation({
      title: t('mental.programme.restartTitle'),
      message: t('mental.programme.restartMessage'),
      confirmLabel: t('mental.programme.restart'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    for (const session of sessions)
      await store.deleteRecord('programmeSession', session);
  }

  return { progress, logSession, restartProgramme };
}
