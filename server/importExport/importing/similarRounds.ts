import { groupBy, range, sumBy, zip } from 'es-toolkit';
import { DAY_MS, HOUR_MS } from '../../../core/durations';
import type { Round } from '../../../core/protocol/entities/round';
import { MAX_ARROW_VALUE } from '../../../core/scoring';

/** Allows for an import in another time zone, and is shorter than any day. */
const MAX_START_DIFFERENCE_MS = 22 * HOUR_MS;
const MAX_CHANGED_FRACTION = 1 / 4;
/** A sequence with this many different ends does not recur by chance. */
const MIN_DISTINCT_END_COUNT = 4;
/** Bounds the comparisons for a history that has all its rounds on one date. */
const MAX_CANDIDATES_PER_DAY = 20;

type TalliedRound = Pick<
  Round,
  'startedAt' | 'total' | 'arrowCount' | 'stageTallies'
>;

function createDigest(round: TalliedRound) {
  const { startedAt, stageTallies } = round;
  const startMs = Date.parse(startedAt);
  return {
    round,
    startMs,
    dayIndex: Math.floor(startMs / DAY_MS),
    endKeys: stageTallies.flatMap(tally =>
      zip(tally.endArrowCounts, tally.endTotals, tally.endSquareSums).map(
        String,
      ),
    ),
    valueCounts: range(MAX_ARROW_VALUE + 1).map(value =>
      sumBy(stageTallies, tally => tally.valueCounts[value] ?? 0),
    ),
  };
}

type RoundDigest = ReturnType<typeof createDigest>;

function getCommonSubsequenceLength(first: string[], second: string[]): number {
  let previousLengths: number[] = [];
  for (const key of first) {
    const lengths: number[] = [];
    for (const [index, otherKey] of second.entries()) {
      lengths.push(
        key === otherKey
          ? (previousLengths[index - 1] ?? 0) + 1
          : Math.max(previousLengths[index] ?? 0, lengths.at(-1) ?? 0),
      );
    }
    previousLengths = lengths;
  }
  return previousLengths.at(-1) ?? 0;
}

function isMostlyShared(sharedCount: number, ...counts: number[]): boolean {
  const count = Math.min(...counts);
  return count - sharedCount <= Math.max(1, count * MAX_CHANGED_FRACTION);
}

/** Whether the rounds are of one day, and most ends and arrows of the shorter are in the longer. */
function areSimilar(a: RoundDigest, b: RoundDigest): boolean {
  return (
    Math.abs(a.startMs - b.startMs) <= MAX_START_DIFFERENCE_MS &&
    isMostlyShared(
      sumBy(zip(a.valueCounts, b.valueCounts), counts => Math.min(...counts)),
      a.round.arrowCount,
      b.round.arrowCount,
    ) &&
    isMostlyShared(
      getCommonSubsequenceLength(a.endKeys, b.endKeys),
      a.endKeys.length,
      b.endKeys.length,
    )
  );
}

/**
 * Returns a function that finds the one of `storedRounds` that a round may be a correction of:
 * a similar one, or one with equal ends on another date. It returns each at most once.
 */
export function createSimilarRoundFinder(
  storedRounds: TalliedRound[],
): (round: TalliedRound) => TalliedRound | undefined {
  const digests = storedRounds.map(createDigest);
  const digestsByDay = groupBy(digests, digest => digest.dayIndex);
  const digestsByEnds = new Map(
    digests
      .filter(({ endKeys }) => new Set(endKeys).size >= MIN_DISTINCT_END_COUNT)
      .map(digest => [String(digest.endKeys), digest]),
  );
  const unmatchedDigests = new Set(digests);

  return round => {
    const digest = createDigest(round);
    const similarDigests = [-1, 0, 1]
      .flatMap(
        offset =>
          digestsByDay[digest.dayIndex + offset]?.slice(
            0,
            MAX_CANDIDATES_PER_DAY,
          ) ?? [],
      )
      .filter(other => areSimilar(digest, other));
    const match = similarDigests
      .concat(digestsByEnds.get(String(digest.endKeys)) ?? [])
      .find(other => unmatchedDigests.has(other));
    if (match) unmatchedDigests.delete(match);
    return match?.round;
  };
}
