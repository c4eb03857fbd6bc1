import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../../components/overlays/DialogProvider';
import { useAccount } from '../../../data/contexts';
import type { Schedule } from '../../../data/training/planQueries';
import { useAppNavigation } from '../../../navigation/hooks';
import { useToday } from '../../../platform/useToday';

export function usePlan({ plan, sessions }: Schedule) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { store } = useAccount();
  const { showMenu, requestConfirmation } = useDialogs();
  const today = useToday();
  const [selectedDate, selectDate] = useState(
    sessions.find(session => session.date >= today)?.date ?? plan.eventDate,
  );
  const openWizard = () => navigation.navigate('PlanWizard');

  async function confirmDelete() {
    const isConfirmed = await requestConfirmation({
      title: t('training.plan.delete.title'),
      message: t('training.plan.delete.message'),
      confirmLabel: t('training.plan.delete.action'),
      isDestructive: true,
    });
    if (isConfirmed) await store.deleteRecord('plan', plan);
  }

  return {
    today,
    selectedDate,
    selectedSessions: sessions.filter(session => session.date === selectedDate),
    selectDate,
    openWizard,
    openSession: (sessionId: string) =>
      navigation.navigate('PlanSession', { sessionId }),
    openDeepDive: () =>
      navigation.navigate('DeepDive', undefined, { pop: true }),
    openMenu: () =>
      showMenu(t('training.plan.title'), [
        plan.changes !== null && {
          label: t('training.changes.title'),
          icon: CalendarSync,
          onPress: () => navigation.navigate('PlanChanges'),
        },
        {
          label: t('training.wizard.title'),
          icon: CalendarPlus,
          onPress: openWizard,
        },
        {
          label: t('training.plan.delete.action'),
          icon: CalendarX,
          isDestructive: true,
          onPress: confirmDelete,
        },
      ]),
  };
}
