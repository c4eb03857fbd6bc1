import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlanSession } from '../../../../core/protocol/entities/training';
import { useDialogs } from '../../../components/overlays/DialogProvider';
import { useAccount } from '../../../data/contexts';
import {
  completeSession,
  rescheduleSession,
  skipSession,
} from '../../../data/training/sessionActions';
import { useHaptics } from '../../../data/useHaptics';
import { useToday } from '../../../platform/useToday';
import { formatLongDay } from './planText';

export function useSession(session: PlanSession) {
  const { t } = useTranslation();
  const { store } = useAccount();
  const { requestConfirmation } = useDialogs();
  const triggerHaptic = useHaptics();
  const today = useToday();
  const [isRescheduling, setIsRescheduling] = useState(false);
  const [isEdited, setIsEdited] = useState(false);

  async function finishEdit(edit: Promise<void>) {
    await edit;
    setIsRescheduling(false);
    setIsEdited(true);
  }

  /** A done session never changes, so there is a confirmation instead of an undo. */
  async function confirmDone() {
    const isConfirmed = await requestConfirmation({
      title: t('training.session.confirmDone.title'),
      message: t('training.session.confirmDone.message', {
        day: formatLongDay(session.date),
      }),
      confirmLabel: t('training.session.markDone'),
    });
    if (!isConfirmed) return;
    await finishEdit(completeSession(store, session));
    triggerHaptic('success');
  }

  return {
    today,
    isEdited,
    isRescheduling,
    setIsRescheduling,
    confirmDone,
    markSkipped: () => finishEdit(skipSession(store, session)),
    moveToDate: (date: string) =>
      finishEdit(rescheduleSession(store, session, date)),
  };
}
