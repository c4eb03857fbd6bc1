import { groupBy } from 'es-toolkit';
import type { Round } from '../protocol/entities/round';
import { getFormatKey, getRoundCompletion } from '../scoring';

/** The complete rounds, grouped by format. Each group keeps the order of `rounds`. */
export function groupComparableRounds(rounds: readonly Round[]): Round[][] {
  const completeRounds = rounds.filter(
    round => round.arrowCount > 0 && getRoundCompletion(round) === 'complete',
  );
  return Object.values(
    groupBy(completeRounds, ({ stages }) => getFormatKey(stages)),
  );
}
