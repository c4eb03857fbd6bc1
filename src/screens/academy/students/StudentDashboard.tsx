import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { getArcherDashboardEndpoint } from '../../../../core/protocol/archers';
import {
  calculateWeeklyVolume,
  DEFAULT_FILTER,
} from '../../../../core/statistics';
import { QueryContent } from '../../../components/QueryContent';
import { useApiQuery } from '../../../data/useApiQuery';
import { useAppNavigation } from '../../../navigation/hooks';
import { usePlatform } from '../../../platform/PlatformContext';
import { applyFilterChanges } from '../../dashboard/applyFilterChanges';
import { DashboardView } from '../../dashboard/DashboardView';
import { PLOTTED_ROUND_LIMITS } from '../../dashboard/sections/PlotSections';
import type { LinkProps } from '../../links/LinkLoader';

export function StudentDashboard({ link }: LinkProps) {
  const { clock } = usePlatform();
  const navigation = useAppNavigation();
  const { id: archerId, bowType } = link.peer;
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const [plottedRoundLimit, setPlottedRoundLimit] = useState(
    PLOTTED_ROUND_LIMITS.initial,
  );
  const query = useApiQuery(
    getArcherDashboardEndpoint,
    { params: { archerId }, query: { ...filter, plottedRoundLimit } },
    { placeholderData: keepPreviousData },
  );

  return (
    <QueryContent query={query}>
      {({ dashboard, plots, setups, volume: { rounds, arrowLogs } }) => (
        <DashboardView
          dashboard={{
            ...dashboard,
            weeks: calculateWeeklyVolume(rounds, arrowLogs, clock.getNow()),
          }}
          plots={plots}
          filter={filter}
          setups={setups}
          bowType={bowType}
          actions={{
            changeFilter: changes =>
              setFilter(applyFilterChanges(filter, dashboard, changes)),
            openRound: round =>
              navigation.navigate('ArcherRound', {
                archerId,
                roundId: round.id,
              }),
            setPlottedRoundLimit,
          }}
        />
      )}
    </QueryContent>
  );
}
