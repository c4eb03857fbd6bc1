import { and, desc, gte } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { DAY_MS, getOffsetTimestamp } from '../../core/durations';
import type { getArcherDashboardEndpoint } from '../../core/protocol/archers';
import type {
  EndpointRequest,
  EndpointResponse,
} from '../../core/protocol/endpoint';
import {
  analysePlottedRounds,
  buildDashboard,
  getVolumeStart,
} from '../../core/statistics';
import { equalsAny } from '../db/database';
import { arrowLogs, goals } from '../db/schema/dashboard';
import { bowSetups } from '../db/schema/garage';
import { rounds } from '../db/schema/rounds';
import type { BaseDependencies } from '../dependencies';
import { isLiveRecordOf } from '../sync/liveRecords';
import { SCORED_ROUND_COLUMNS } from './roundQueries';

/** In the phone's time zone, it may still be the previous week. */
const VOLUME_MARGIN_MS = 8 * DAY_MS;

type DashboardEndpoint = typeof getArcherDashboardEndpoint;

export async function calculateArcherDashboard(
  { database, getNow }: BaseDependencies,
  archerId: string,
  { plottedRoundLimit, ...filter }: EndpointRequest<DashboardEndpoint>['query'],
): Promise<EndpointResponse<DashboardEndpoint>> {
  const now = getNow();
  const volumeStart = getOffsetTimestamp(
    getVolumeStart(now),
    -VOLUME_MARGIN_MS,
  );
  const [allRounds, allGoals, recentLogs, setups] = await Promise.all([
    database.select().from(rounds).where(isLiveRecordOf(rounds, archerId)),
    database.select().from(goals).where(isLiveRecordOf(goals, archerId)),
    database
      .select()
      .from(arrowLogs)
      .where(
        and(
          isLiveRecordOf(arrowLogs, archerId),
          gte(arrowLogs.date, volumeStart),
        ),
      ),
    database
      .select({ id: bowSetups.id, name: bowSetups.name })
      .from(bowSetups)
      .where(isLiveRecordOf(bowSetups, archerId))
      .orderBy(bowSetups.name),
  ]);
  const records = { rounds: allRounds, goals: allGoals, arrowLogs: recentLogs };
  const dashboard = buildDashboard(records, filter, now);
  const plottedRoundIds = (dashboard.format?.plottedRounds ?? [])
    .slice(0, plottedRoundLimit)
    .map(round => round.id);
  const plottedRounds = await database
    .select(SCORED_ROUND_COLUMNS)
    .from(rounds)
    .where(
      and(
        isLiveRecordOf(rounds, archerId),
        equalsAny(rounds.id, plottedRoundIds),
      ),
    )
    .orderBy(desc(rounds.startedAt), desc(rounds.id));
  return {
    dashboard: omit(dashboard, ['weeks']),
    plots: analysePlottedRounds(plottedRounds),
    setups,
    volume: {
      rounds: allRounds.filter(round => round.startedAt >= volumeStart),
      arrowLogs: recentLogs,
    },
  };
}
