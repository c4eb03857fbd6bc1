import { subDays } from 'date-fns/subDays';
import { range } from 'es-toolkit';
import { createScoredRound } from '../../../dev/testing/scoredRounds';
import {
  create3dFormat,
  createCustomFormat,
  findCatalogueRound,
  getFormatKey,
  STANDARD_FORMATS,
} from '../../scoring';
import { buildDashboard, DEFAULT_FILTER } from '..';

/** A Wednesday, in the local time zone. */
const NOW = new Date(2026, 5, 17, 12);
const { wa18, wa18_compound, outdoor70, wa720_70, wa1440_70 } =
  STANDARD_FORMATS;

function createRound(daysAgo, { value = 8, endCount = 20, ...overrides } = {}) {
  return createScoredRound(Array(endCount).fill([value, value, value]), {
    startedAt: subDays(NOW, daysAgo).toISOString(),
    ...overrides,
  }).round;
}

function getDashboard(rounds, filter = {}, otherRecords = {}) {
  return buildDashboard(
    { rounds, goals: [], arrowLogs: [], ...otherRecords },
    { ...DEFAULT_FILTER, ...filter },
    NOW,
  );
}

test('an empty account has no figures, and the result survives JSON', () => {
  const dashboard = getDashboard([]);
  expect(dashboard).toMatchObject({
    hasEnoughData: false,
    format: null,
    fatigue: null,
    handicap: null,
  });
  expect(JSON.parse(JSON.stringify(dashboard))).toEqual(dashboard);
});

test('incomplete, open and overfull rounds count only as arrows shot', () => {
  const dashboard = getDashboard([
    createRound(0),
    createRound(1),
    createRound(0, { value: 10, endCount: 19 }),
    createRound(0, { value: 10, endCount: 21 }),
    createRound(0, { value: 10, status: 'inProgress' }),
  ]);
  expect(dashboard).toMatchObject({
    roundCount: 2,
    hasEnoughData: false,
    personalBests: [{ total: 480 }],
  });
  expect(dashboard.weeks.at(-1).scoredCount).toBe(300);
});

test('consistency never pools 3D rounds with target rounds', () => {
  const rounds = [
    createRound(0),
    createScoredRound([[11], [8], [5]], create3dFormat(3, 1)).round,
  ];
  expect(getDashboard(rounds, { roundType: 'all' })).toMatchObject({
    roundCount: 2,
    consistency: 0,
  });
  expect(getDashboard(rounds, { roundType: 'threeD' }).consistency).toBe(3);
});

test('the average arrow keeps to one format, while the handicap spans them', () => {
  const rounds = [
    ...[4, 3, 2].map(daysAgo => createRound(daysAgo)),
    createRound(1, { ...wa18_compound, value: 9 }),
    createRound(0, { ...findCatalogueRound('portsmouth'), value: 10 }),
  ];
  const dashboard = getDashboard(rounds);
  expect(dashboard.roundTypes).toEqual(['indoor18', 'custom']);
  expect(dashboard.formats).toHaveLength(2);
  expect(
    dashboard.format.averageArrow.points.map(point => point.value),
  ).toEqual([8, 8, 8]);
  expect(dashboard.handicap.roundCount).toBe(5);
  expect(
    getDashboard(rounds, { formatKey: getFormatKey(wa18_compound.stages) })
      .hasEnoughData,
  ).toBe(false);
  expect(getDashboard(rounds.slice(2))).toMatchObject({
    roundType: 'all',
    hasEnoughData: true,
    format: null,
  });
});

test.each([
  ['wa18', [wa18, wa18], ['indoor18']],
  ['wa720_70', [outdoor70, wa720_70], ['outdoor70', 'wa720']],
  ['metric_i', [wa1440_70, wa1440_70], ['wa1440']],
])(
  "the catalogue's %s shares one line and one best with the identical round types",
  (formatId, formats, roundTypes) => {
    const createFullRound = (format, value) =>
      createScoredRound(
        format.stages.flatMap(stage =>
          Array(stage.endCount).fill(Array(stage.arrowsPerEnd).fill(value)),
        ),
        format,
      ).round;
    const best = createFullRound(findCatalogueRound(formatId), 9);
    const rounds = [...formats.map(format => createFullRound(format, 8)), best];
    for (const roundType of [null, ...roundTypes]) {
      expect(getDashboard(rounds, { roundType })).toMatchObject({
        roundTypes,
        format: { averageArrow: { roundCount: 3 } },
        personalBests: [best],
      });
    }
  },
);

test('period and setup filter the figures, but not the personal best or the forecast', () => {
  const rounds = [
    createRound(100, { value: 10 }),
    createRound(40, { setupId: 'a' }),
    createRound(5, { setupId: 'a' }),
    createRound(1),
  ];
  expect(getDashboard(rounds, { period: 'quarter' }).roundCount).toBe(3);
  expect(getDashboard(rounds, { setupId: 'a' }).roundCount).toBe(2);
  expect(
    getDashboard(rounds, {
      roundType: 'indoor18',
      period: 'month',
      setupId: 'a',
    }),
  ).toMatchObject({
    roundCount: 1,
    personalBests: [{ total: 600 }],
    format: { forecast: { roundCount: 4 } },
  });
});

test('the distribution counts Xs apart from tens', () => {
  const { format } = getDashboard([
    createRound(2, { value: 10, xCount: 14 }),
    createRound(1, { value: 0 }),
    createRound(0),
  ]);
  expect(format.valueCounts.map(({ count }) => count)).toEqual([
    14, 46, 0, 60, 0, 0, 0, 0, 0, 0, 0, 60,
  ]);
  expect(format.averagesByEnd).toEqual([Array(20).fill(6)]);
});

test('Xs, then the earlier date, break a tie for the personal best; open practice has none', () => {
  const best = createRound(2, { xCount: 3 });
  const practice = createRound(
    0,
    createCustomFormat({ ...wa18.stages[0], endCount: null }),
  );
  const rounds = [
    createRound(3),
    best,
    createRound(1, { xCount: 3 }),
    practice,
  ];
  expect(getDashboard(rounds, { roundType: 'all' }).personalBests).toEqual([
    best,
  ]);
});

test('a three-arrow practice counts as three arrows in the current value and the trend', () => {
  const format = createCustomFormat({ ...wa18.stages[0], endCount: null });
  const rounds = [
    ...[5, 6, 6, 7, 8, 8, 9, 9].map((value, index) =>
      createRound(8 - index, { ...format, value, endCount: 24 }),
    ),
    createRound(0, { ...format, value: 3, endCount: 1 }),
  ];
  expect(getDashboard(rounds).format.averageArrow).toMatchObject({
    // 2,457 points from the 291 arrows of the latest five rounds.
    currentValue: 8.44,
    direction: 'improving',
  });
});

test('a week starts at local midnight on Monday', () => {
  const rounds = [
    new Date(2026, 5, 14, 23, 59),
    new Date(2026, 5, 15, 0, 1),
  ].map(date => createRound(0, { startedAt: date.toISOString() }));
  const arrowLogs = [
    { date: '2026-06-14', arrowCount: 12 },
    { date: '2026-06-15', arrowCount: 30 },
  ];
  expect(getDashboard(rounds, {}, { arrowLogs }).weeks.slice(-2)).toEqual([
    { startDate: '2026-06-08', scoredCount: 60, unscoredCount: 12 },
    { startDate: '2026-06-15', scoredCount: 60, unscoredCount: 30 },
  ]);
});

test('a done session adds the arrows that were neither scored nor logged on its date', () => {
  const rounds = [
    createRound(0, { startedAt: new Date(2026, 5, 15, 9).toISOString() }),
  ];
  const arrowLogs = [
    { date: '2026-06-13', arrowCount: 100 },
    { date: '2026-06-15', arrowCount: 12 },
  ];
  const doneSessions = ['2026-06-13', '2026-06-14', '2026-06-15'].map(date => ({
    date,
    arrowCount: 90,
  }));
  expect(
    getDashboard(rounds, {}, { arrowLogs, doneSessions }).weeks.slice(-2),
  ).toEqual([
    { startDate: '2026-06-08', scoredCount: 0, unscoredCount: 190 },
    { startDate: '2026-06-15', scoredCount: 60, unscoredCount: 30 },
  ]);
});

test('a long history is drawn with at most 100 points', () => {
  const { averageArrow } = getDashboard(
    range(250).map(daysAgo => createRound(daysAgo)),
  ).format;
  expect(averageArrow.roundCount).toBe(250);
  expect(averageArrow.points.length).toBeLessThanOrEqual(100);
});

test('the average by end does not mix ends of different sizes', () => {
  const { round: sixArrowEndRound } = createScoredRound(
    Array(10).fill(Array(6).fill(10)),
    {
      stages: [{ ...wa18.stages[0], arrowsPerEnd: 6, endCount: 10 }],
    },
  );
  const { format, roundCount } = getDashboard([
    sixArrowEndRound,
    createRound(1),
    createRound(0),
  ]);
  expect(roundCount).toBe(3);
  expect(format.averagesByEnd).toEqual([Array(20).fill(8)]);
});
