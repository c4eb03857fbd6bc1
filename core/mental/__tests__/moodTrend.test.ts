import { STANDARD_FORMATS } from '../../scoring';
import { calculateMoodTrend } from '../moodTrend';

function createRound(day, total, overrides = {}) {
  return {
    ...STANDARD_FORMATS.wa18,
    id: `round-${day}`,
    status: 'closed',
    arrowCount: 60,
    total,
    startedAt: new Date(2026, 5, day, 12).toISOString(),
    ...overrides,
  };
}

function createEntry(day, mood, roundId = null) {
  return { date: `2026-06-0${day}`, mood, roundId };
}

test('a round is compared only with complete rounds of its own format', () => {
  const outdoor = { ...STANDARD_FORMATS.wa720_70, arrowCount: 72 };
  const { scores } = calculateMoodTrend(
    [],
    [
      createRound(1, 540),
      createRound(2, 480),
      createRound(3, 432, outdoor),
      createRound(4, 432, outdoor),
      createRound(5, 10, { arrowCount: 6 }),
    ],
  );
  expect(scores.map(({ value }) => value)).toEqual([0.5, -0.5, 0, 0]);
});

test('moodEffect needs three rounds per mood, and a link overrides the date', () => {
  const rounds = [540, 540, 540, 510, 510, 510].map((total, index) =>
    createRound(index + 1, total),
  );
  const entries = [5, 4, 4, 1, 2, 5].map((mood, index) =>
    createEntry(index + 1, mood),
  );
  expect(calculateMoodTrend(entries, rounds).moodEffect).toBeNull();
  expect(
    calculateMoodTrend([...entries, createEntry(7, 2, 'round-6')], rounds)
      .moodEffect,
  ).toBeCloseTo(0.5);
});

test('open practices are weighted by their arrows', () => {
  const stages = [{ ...STANDARD_FORMATS.wa18.stages[0], endCount: null }];
  const rounds = [
    ...[1, 2, 3, 4, 5].map(day =>
      createRound(day, 513, { stages, arrowCount: 57 }),
    ),
    createRound(1, 3, { id: 'short', stages, arrowCount: 3 }),
  ];
  const entries = [5, 4, 1, 1, 2].map((mood, index) =>
    createEntry(index + 1, mood),
  );
  const { scores, moodEffect } = calculateMoodTrend(entries, rounds);
  expect(scores[0].value).toBeCloseTo(516 / 60 - 2568 / 288);
  expect(moodEffect).toBeCloseTo(1029 / 117 - 9);
});
