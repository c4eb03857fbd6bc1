import { orderBy } from 'es-toolkit';
import { toCalendarDate } from '../../../core/calendarDate';
import {
  getGoalId,
  type ArrowLog,
  type Goal,
} from '../../../core/protocol/entities/dashboard';
import type { Round } from '../../../core/protocol/entities/round';
import { getFormatKey } from '../../../core/scoring';
import {
  analysePlottedRounds,
  buildDashboard,
  getPersonalBestMargin,
  getVolumeStart,
  listCompleteRounds,
  type Dashboard,
  type DashboardFilter,
  type FormatStatistics,
  type PlotAnalysis,
} from '../../../core/statistics';
import type { RecordReader } from '../store/recordView';
import type { LocalQuery } from '../useLocalQuery';

const RECENT_ARROW_LOG_COUNT = 20;

async function readPlotAnalysis(
  records: RecordReader,
  format: FormatStatistics | null,
  maxRoundCount: number,
): Promise<PlotAnalysis> {
  const rounds = await Promise.all(
    (format?.plottedRounds ?? []).slice(0, maxRoundCount).map(async round => ({
      round,
      ends: await records.listRecords('end', round.id),
    })),
  );
  return analysePlottedRounds(rounds);
}

/** Reads every round's tally, but the arrows of only the latest `maxPlottedRoundCount`. */
export function createDashboardQuery(
  filter: DashboardFilter,
  maxPlottedRoundCount: number,
  now: Date,
): LocalQuery<{ dashboard: Dashboard; plots: PlotAnalysis }> {
  return {
    key: ['dashboard', filter, maxPlottedRoundCount, toCalendarDate(now)],
    entities: ['round', 'goal', 'arrowLog', 'planSession'],
    async readData(records) {
      const volumeStartDate = toCalendarDate(getVolumeStart(now));
      const [rounds, goals, arrowLogs, sessions] = await Promise.all([
        records.listRecordsSince('round'),
        records.listRecords('goal'),
        records.listRecordsSince('arrowLog', volumeStartDate),
        records.listRecordsSince('planSession', volumeStartDate),
      ]);
      const doneSessions = sessions.filter(({ status }) => status === 'done');
      const dashboard = buildDashboard(
        { rounds, goals, arrowLogs, doneSessions },
        filter,
        now,
      );
      const plots = await readPlotAnalysis(
        records,
        dashboard.format,
        maxPlottedRoundCount,
      );
      return { dashboard, plots };
    },
  };
}

export interface GoalDetails {
  goal: Goal | null;
  /** The complete rounds of the format, oldest first. */
  rounds: Round[];
}

export function createGoalQuery(formatKey: string): LocalQuery<GoalDetails> {
  return {
    key: ['goal', formatKey],
    entities: ['round', 'goal'],
    async readData(records) {
      const rounds = await records.listRecordsSince('round');
      return {
        goal: await records.getRecord('goal', getGoalId(formatKey)),
        rounds: listCompleteRounds(
          rounds.filter(round => getFormatKey(round.stages) === formatKey),
        ),
      };
    },
  };
}

/** Newest first. */
export const recentArrowLogsQuery: LocalQuery<ArrowLog[]> = {
  key: ['recentArrowLogs'],
  entities: ['arrowLog'],
  async readData(reader) {
    const { records } = await reader.listLatestRecords(
      'arrowLog',
      RECENT_ARROW_LOG_COUNT,
    );
    return orderBy(records, ['date', 'id'], ['desc']).slice(
      0,
      RECENT_ARROW_LOG_COUNT,
    );
  },
};

/** The points by which `round` leads its format, or null if it is not a personal best. */
export function createPersonalBestQuery(
  round: Round,
): LocalQuery<number | null> {
  const formatKey = getFormatKey(round.stages);
  return {
    key: ['personalBest', round.id, formatKey],
    entities: ['round'],
    async readData(records) {
      const bestScores = await records.getBestScores();
      return getPersonalBestMargin(bestScores[formatKey] ?? [], round.id);
    },
  };
}
