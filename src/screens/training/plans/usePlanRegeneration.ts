import { skipToken, useQuery } from '@tanstack/react-query';
import { needsRegeneration } from '../../../../core/training';
import { useAccount } from '../../../data/contexts';
import type { Schedule } from '../../../data/training/planQueries';
import { requestRegeneration } from '../../../data/training/trainingRequests';
import { useIsPremium } from '../../../data/useIsPremium';
import { usePlatform } from '../../../platform/PlatformContext';
import { useToday } from '../../../platform/useToday';

/**
 * Asks the server to regenerate an outdated plan. All callers share one request, which is
 * repeated on reconnecting.
 */
export function usePlanRegeneration(schedule: Schedule | null | undefined) {
  const account = useAccount();
  const { clock } = usePlatform();
  const today = useToday();
  const isPremium = useIsPremium();
  const plan =
    isPremium &&
    schedule &&
    needsRegeneration(schedule.plan, schedule.sessions, today)
      ? schedule.plan
      : null;
  const { error, refetch } = useQuery({
    queryKey: ['planRegeneration', plan?.id, plan?.version, today],
    queryFn: plan
      ? () => requestRegeneration(account, plan.id, clock.getNow())
      : skipToken,
    staleTime: Infinity,
  });
  return { error, retryRegeneration: () => refetch() };
}
