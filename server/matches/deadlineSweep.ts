import { SECOND_MS } from '../../core/durations';
import { startPeriodicTask } from '../jobs/periodicTask';
import { enforceDeadline } from './duelTransitions';
import type { MatchContext } from './matchContext';
import { listOverdueMatchIds } from './matchQueries';

const SWEEP_INTERVAL_MS = 2 * SECOND_MS;

/** Enforces the deadlines of duels that receive no events. Every API process runs it; row locks prevent repeats. */
export function registerDeadlineSweep({
  app,
  database,
  logger,
  commitTransition,
  getNow,
}: MatchContext): void {
  async function sweepOverdueDuels() {
    const matchIds = await listOverdueMatchIds(database, getNow());
    await Promise.all(
      matchIds.map(matchId => commitTransition(matchId, enforceDeadline)),
    );
  }

  const stopSweep = startPeriodicTask(
    sweepOverdueDuels,
    SWEEP_INTERVAL_MS,
    error => logger.warn({ error }, 'Duel deadline sweep failed'),
  );
  app.addHook('preClose', stopSweep);
}
