import { groupBy, meanBy, sortBy, sumBy } from 'es-toolkit';
import { toCalendarDate } from '../calendarDate';
import type { JournalEntry } from '../protocol/entities/mental';
import type { Round } from '../protocol/entities/round';
import { calculateArrowWeightedMean } from '../statistics';
import { groupComparableRounds } from './comparableRounds';

const NEUTRAL_MOOD = 3;
const MIN_ROUNDS_PER_MOOD = 3;

type MoodEntry = Pick<JournalEntry, 'date' | 'mood' | 'roundId'>;

export interface DailyValue {
  date: string;
  value: number;
}

export interface MoodTrend {
  /** Oldest first, like `scores`. */
  moods: DailyValue[];
  /** Points per arrow above the archer's mean for the same format. */
  scores: DailyValue[];
  /** Points per arrow in a good mood minus those in a low one; null with too few rounds. */
  moodEffect: number | null;
}

function averageByDate<Value extends DailyValue>(
  values: readonly Value[],
  calculateMean: (group: Value[]) => number,
): DailyValue[] {
  const days = Object.entries(groupBy(values, ({ date }) => date)).map(
    ([date, group]) => ({
      date,
      value: calculateMean(group),
    }),
  );
  return sortBy(days, ['date']);
}

/** A format that was shot only once has no mean to compare with. */
function listRelativeScores(rounds: readonly Round[]) {
  return groupComparableRounds(rounds)
    .filter(group => group.length > 1)
    .flatMap(group => {
      const formatMean =
        sumBy(group, round => round.total) /
        sumBy(group, round => round.arrowCount);
      return group.map(round => ({
        roundId: round.id,
        date: toCalendarDate(new Date(round.startedAt)),
        value: round.total / round.arrowCount - formatMean,
        arrowCount: round.arrowCount,
      }));
    });
}

/** A round takes the mood of the entry that links to it, or else of its day. */
export function calculateMoodTrend(
  entries: readonly MoodEntry[],
  rounds: readonly Round[],
): MoodTrend {
  const moods = averageByDate(
    entries.map(({ date, mood }) => ({ date, value: mood })),
    group => meanBy(group, ({ value }) => value),
  );
  const moodsByDate = new Map(moods.map(({ date, value }) => [date, value]));
  const moodsByRoundId = new Map(
    entries.map(({ roundId, mood }) => [roundId, mood]),
  );
  const scores = listRelativeScores(rounds).map(score => ({
    ...score,
    mood:
      moodsByRoundId.get(score.roundId) ??
      moodsByDate.get(score.date) ??
      NEUTRAL_MOOD,
  }));
  const goodScores = scores.filter(({ mood }) => mood > NEUTRAL_MOOD);
  const lowScores = scores.filter(({ mood }) => mood < NEUTRAL_MOOD);

  return {
    moods,
    scores: averageByDate(scores, calculateArrowWeightedMean),
    moodEffect:
      Math.min(goodScores.length, lowScores.length) < MIN_ROUNDS_PER_MOOD
        ? null
        : calculateArrowWeightedMean(goodScores) -
          calculateArrowWeightedMean(lowScores),
  };
}
