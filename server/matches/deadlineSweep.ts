import { SECOND_MS } from '../../core/durations';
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
  let timer: NodeJS.Timeout | undefined;
  let runningSweep: Promise<unknown> | null = null;

  async function sweepOverdueDuels() {
    const matchIds = await listOverdueMatchIds(database, getNow());
    await Promise.all(
      matchIds.map(matchId => commitTransition(matchId, enforceDeadline)),
    );
  }

  app.addHook('onReady', async () => {
    timer = setInterval(() => {
      runningSweep ??= sweepOverdueDuels()
        .catch((error: unknown) =>
          logger.warn({ error }, 'Duel deadline sweep failed'),
        )
        .finally(() => (runningSweep = null));
    }, SWEEP_INTERVAL_MS).unref();
  });
  app.addHook('preClose', async () => {
    clearInterval(timer);
    await runningSweep;
  });
}
