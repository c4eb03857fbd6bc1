import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../../data/contexts';
import { currentPlanQuery } from '../../../data/training/planQueries';
import { requestCoachReport } from '../../../data/training/trainingRequests';
import { useLocalQuery } from '../../../data/useLocalQuery';
import { useAppNavigation } from '../../../navigation/hooks';
import { usePlatform } from '../../../platform/PlatformContext';
import { useToday } from '../../../platform/useToday';

export function useDeepDive() {
  const navigation = useAppNavigation();
  const account = useAccount();
  const { clock } = usePlatform();
  const today = useToday();
  const { data: plan } = useLocalQuery(currentPlanQuery);
  const hasActivePlan = plan ? plan.eventDate >= today : false;
  const reportQuery = useQuery({
    queryKey: ['coachReport'],
    queryFn: () => requestCoachReport(account, clock.getNow()),
    subscribed: useIsFocused(),
  });

  return {
    reportQuery,
    hasActivePlan,
    openPlan() {
      navigation.navigate('Plan', undefined, { pop: true });
      if (!hasActivePlan) navigation.navigate('PlanWizard');
    },
  };
}
