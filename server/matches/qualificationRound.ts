import { randomUUID } from 'node:crypto';
import {
  buildMatchScorecard,
  getQualificationRoundFormat,
  isIndoorDistance,
} from '../../core/matches';
import type { RoundFields } from '../../core/protocol/entities/round';
import type { Queryable } from '../db/database';
import { upsertRecord } from '../sync/recordOperations';
import { writeRecords } from '../sync/writeRecords';
import type { MatchRecord } from './matchRecord';

/** Saves the host's arrows as a closed round, which has the id of `match`. */
export function saveQualificationRound(
  transaction: Queryable,
  accountId: string,
  match: MatchRecord,
  now: Date,
): Promise<void> {
  const { distanceM } = match.target;
  return writeRecords(transaction, accountId, async writer => {
    await upsertRecord(writer, 'round', match.id, {
      ...getQualificationRoundFormat(match.target),
      isIndoor: isIndoorDistance(distanceM),
      setupId: null,
      input: 'keypad',
      status: 'closed',
      startedAt: match.createdAt,
      closedAt: now.toISOString(),
      notes: '',
      sightMoveArrowCounts: [],
    } satisfies RoundFields);
    for (const [endIndex, end] of buildMatchScorecard(match).ends.entries()) {
      await upsertRecord(writer, 'end', randomUUID(), {
        roundId: match.id,
        index: endIndex,
        distanceM,
        arrows: end.a.map((arrow, index) => ({
          ...arrow,
          id: randomUUID(),
          index,
          x: null,
          y: null,
        })),
        deletedArrowIds: [],
      });
    }
  });
}
