import type { End } from '../../../core/protocol/entities/end';
import type { Round } from '../../../core/protocol/entities/round';
import { compareNewestFirst } from '../../../core/scoring';
import type { RecordReader } from '../store/recordView';
import type { LocalQuery } from '../useLocalQuery';

export interface RoundWithEnds {
  round: Round;
  ends: End[];
}

export async function readRoundWithEnds(
  records: RecordReader,
  roundId: string,
): Promise<RoundWithEnds | null> {
  const [round, ends] = await Promise.all([
    records.getRecord('round', roundId),
    records.listRecords('end', roundId),
  ]);
  return round && { round, ends };
}

export function createRoundQuery(
  roundId: string,
): LocalQuery<RoundWithEnds | null> {
  return {
    key: ['round', roundId],
    entities: ['round'],
    readData: records => readRoundWithEnds(records, roundId),
  };
}

/** At least the latest `minCount` rounds, newest first. */
export function createRoundHistoryQuery(
  minCount: number,
): LocalQuery<{ rounds: Round[]; hasMore: boolean }> {
  return {
    key: ['roundHistory', minCount],
    entities: ['round'],
    async readData(reader) {
      const { records, hasMore } = await reader.listLatestRecords(
        'round',
        minCount,
      );
      return { rounds: records.sort(compareNewestFirst), hasMore };
    },
  };
}

/** Every open round and the latest 20 closed ones, newest first, from one storage read. */
export const latestRoundsQuery: LocalQuery<Round[]> = {
  key: ['latestRounds'],
  entities: ['round'],
  async readData(records) {
    const { openRounds, recentRounds } = await records.getHomeSummary();
    return [...openRounds, ...recentRounds].sort(compareNewestFirst);
  },
};
