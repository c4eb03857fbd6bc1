import { difference } from 'es-toolkit';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { useAccount } from '../../../data/contexts';
import type { Schedule } from '../../../data/training/planQueries';
import { formatError } from '../../../format/text';
import { useAppNavigation } from '../../../navigation/hooks';
import { useToday } from '../../../platform/useToday';
import { usePlanRegeneration } from './usePlanRegeneration';

interface Props {
  schedule: Schedule;
}

/** The progress of a regeneration or, on the day that it ran, its result. */
export function PlanUpdateNotice({ schedule }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const { store, socket } = useAccount();
  const { isConnected } = useStore(socket.state);
  const { error, retryRegeneration } = usePlanRegeneration(schedule);
  const hasUnsentEdit = useStore(store.state, ({ rejectedEntries }) =>
    difference(store.outboxEntries, rejectedEntries).some(
      entry => entry.mutation.entity === 'planSession',
    ),
  );
  const { isOutdated, changes, generatedOn } = schedule.plan;

  if ((hasUnsentEdit || isOutdated || error) && !isConnected) {
    return <Notice tone="info" message={t('training.changes.waiting')} />;
  }
  if (error) {
    return (
      <Notice
        tone="error"
        message={t('training.changes.failed', { cause: formatError(error) })}
      >
        <Button
          variant="secondary"
          label={t('common.retry')}
          onPress={retryRegeneration}
        />
      </Notice>
    );
  }
  if (hasUnsentEdit || isOutdated)
    return <Notice tone="info" message={t('training.changes.updating')} />;
  if (!changes || generatedOn !== today) return null;
  return (
    <ListRow
      icon={CalendarSync}
      title={t('training.changes.updated')}
      subtitle={t('training.changes.count', { count: changes.length })}
      onPress={
        changes.length > 0
          ? () => navigation.navigate('PlanChanges')
          : undefined
      }
    />
  );
}
