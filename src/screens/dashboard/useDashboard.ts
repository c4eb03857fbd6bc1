import { useState } from 'react';
import { toCalendarDate } from '../../../core/calendarDate';
import { pickFormat } from '../../../core/scoring';
import { DEFAULT_FILTER } from '../../../core/statistics';
import { useProfile } from '../../data/contexts';
import { createDashboardQuery } from '../../data/dashboard/dashboardQueries';
import { setupListQuery } from '../../data/garage/setupQueries';
import { useLocalQuery } from '../../data/useLocalQuery';
import { useAppNavigation } from '../../navigation/hooks';
import { usePlatform } from '../../platform/PlatformContext';
import { useOpenRound } from '../rounds/useOpenRound';
import { applyFilterChanges } from './applyFilterChanges';
import type { DashboardActions } from './DashboardView';
import { PLOTTED_ROUND_LIMITS } from './sections/PlotSections';
import { useLogArrows } from './useLogArrows';

export function useDashboard() {
  const { clock } = usePlatform();
  const navigation = useAppNavigation();
  const logArrows = useLogArrows();
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const [plottedRoundLimit, setPlottedRoundLimit] = useState(
    PLOTTED_ROUND_LIMITS.initial,
  );
  const query = useLocalQuery(
    createDashboardQuery(filter, plottedRoundLimit, clock.getNow()),
    { keepsPreviousData: true },
  );
  const dashboard = query.data?.dashboard;
  const { data: setups = [] } = useLocalQuery(setupListQuery);

  const actions: DashboardActions = {
    changeFilter: changes =>
      setFilter(applyFilterChanges(filter, dashboard, changes)),
    openRound: useOpenRound(),
    setPlottedRoundLimit,
    editGoal: round =>
      navigation.navigate('Goal', { format: pickFormat(round) }),
    openCatalogue: handicap =>
      navigation.navigate('RoundCatalogue', { handicap }),
    arrowLog: {
      logArrows: arrowCount =>
        logArrows({ arrowCount, date: toCalendarDate(clock.getNow()) }),
      openForm: () => navigation.navigate('ArrowLog'),
    },
  };

  return {
    query,
    filter,
    setups,
    bowType: useProfile().bowType,
    actions,
    openDeepDive: () => navigation.navigate('DeepDive'),
  };
}
