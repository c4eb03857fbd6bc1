import { range } from 'es-toolkit';
import { STANDARD_FORMATS } from '../../scoring';
import { buildReport, listPriorities, simulateRounds } from './coachFixtures';

test('compares match arrows only with practice at the same distance', () => {
  const [{ ends, fields }] = simulateRounds(
    { fault: { sigmaX: 0.22, sigmaY: 0.22 }, roundCount: 1 },
    2,
  );
  const match = {
    ...fields.stages[0],
    startedAt: fields.startedAt,
    arrows: ends.flatMap(end => end.arrows),
  };
  const rankWithMatch = changes =>
    listPriorities(
      buildReport(simulateRounds(), { matches: [{ ...match, ...changes }] }),
    );
  expect(rankWithMatch({})).toEqual(['pressure']);
  expect(rankWithMatch({ distanceM: 90 })).toEqual([]);
  expect(rankWithMatch({ arrows: match.arrows.slice(0, 15) })).toEqual([]);
});

describe('a match on the full face', () => {
  const { wa18, wa18_triple, wa18_compound } = STANDARD_FORMATS;

  function getPressureChart(rounds) {
    const match = {
      ...rounds[0].fields.stages[0],
      scoringSystem: '10_zone',
      startedAt: rounds[0].fields.startedAt,
      arrows: range(12).flatMap(() =>
        [9, 6, 3].map(value => ({ value, isX: false })),
      ),
    };
    return buildReport(rounds, { matches: [match] }).findings.find(
      finding => finding.priority === 'pressure',
    )?.chart;
  }

  test('is compared with triple-face rounds, with omitted rings as misses', () => {
    expect(
      getPressureChart(simulateRounds({ format: wa18_triple })),
    ).toMatchObject({ matchMean: 5, matchArrowCount: 36 });
  });

  test('is compared once, with the face that has the most practice arrows', () => {
    expect(
      getPressureChart([
        ...simulateRounds({ format: wa18_triple, roundCount: 2 }),
        ...simulateRounds({ format: wa18, roundCount: 3 }),
      ]),
    ).toMatchObject({
      matchMean: 6,
      matchArrowCount: 36,
      practiceArrowCount: 180,
    });
  });

  test('is not compared with inner-ten rounds', () => {
    expect(
      getPressureChart(simulateRounds({ format: wa18_compound })),
    ).toBeUndefined();
  });
});
