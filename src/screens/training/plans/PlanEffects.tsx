import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../../data/contexts';
import { scheduleQuery } from '../../../data/training/planQueries';
import { getLocalQueryOptions } from '../../../data/useLocalQuery';
import { useReminderScheduling } from '../reminders/useReminderScheduling';
import { usePlanRegeneration } from './usePlanRegeneration';

/** Keeps the plan and its reminders up to date, whichever screen is open. */
export function PlanEffects() {
  const { data: schedule } = useQuery(
    getLocalQueryOptions(useAccount().store, scheduleQuery),
  );
  usePlanRegeneration(schedule);
  useReminderScheduling(schedule);
  return null;
}
