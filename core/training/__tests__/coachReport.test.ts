import { createEvidence } from '../../../dev/demo/simulateEvidence';
import { createCoachReportEndpoint } from '../../protocol/coachReports';
import {
  create3dFormat,
  createCustomFormat,
  STANDARD_FORMATS,
} from '../../scoring';
import { buildCoachReport } from '../coach/coachReport';
import {
  buildReport,
  listPriorities,
  REPORT_TIME,
  simulateRounds,
} from './coachFixtures';

const LATER_REPORT_TIME = '2027-03-01T12:00:00.000Z';
const OFFSET = { offset: { x: 0.15, y: 0 } };

test.each([
  ['offCentre', 'face', OFFSET],
  ['verticalSpread', 'face', { sigmaY: 0.24 }],
  ['horizontalSpread', 'face', { sigmaX: 0.24 }],
  ['flyers', 'face', { flyerRate: 0.08 }],
  ['fatigue', 'face', { lastThirdSpreadFactor: 1.4 }],
  ['flyers', 'keypad', { flyerRate: 0.08 }],
  ['fatigue', 'keypad', { lastThirdSpreadFactor: 1.4 }],
])(
  'names %s from %s input, with drills and a lower target',
  (priority, input, fault) => {
    const { findings, drillIds, target } = buildReport(
      simulateRounds({ fault, input, roundCount: 8 }),
    );
    expect(findings[0].priority).toBe(priority);
    expect(findings[0].pointsPerRound).toBeGreaterThan(8);
    expect(findings[0].pointsPerRound).toBeLessThan(55);
    expect(drillIds).toHaveLength(3);
    expect(target.targetValue).toBeLessThan(target.initialValue);
  },
);

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'the displayed drop is the difference of the displayed averages, with seed %i',
  seed => {
    const { findings, target } = buildReport(
      simulateRounds(
        { fault: { lastThirdSpreadFactor: 1.6 }, input: 'keypad' },
        seed,
      ),
    );
    const toHundredths = value => Math.round(100 * value.toFixed(2));
    expect(target.priority).toBe('fatigue');
    expect(toHundredths(target.initialValue)).toBe(
      toHundredths(findings[0].reference) - toHundredths(findings[0].observed),
    );
  },
);

test('names a slow start', () => {
  const rounds = simulateRounds({
    fault: { lastThirdSpreadFactor: 1.6 },
    input: 'keypad',
    roundCount: 8,
  });
  for (const { ends } of rounds)
    for (const end of ends) end.index = ends.length - 1 - end.index;
  expect(listPriorities(buildReport(rounds))[0]).toBe('slowStart');
});

test('ranks two faults by their points', () => {
  const rankFaults = fault =>
    listPriorities(buildReport(simulateRounds({ fault })));
  expect(rankFaults({ offset: { x: 0.3, y: 0 }, sigmaY: 0.2 })).toEqual([
    'offCentre',
    'verticalSpread',
  ]);
  expect(rankFaults({ offset: { x: 0.1, y: 0 }, sigmaY: 0.3 })).toEqual([
    'verticalSpread',
    'offCentre',
  ]);
});

test('an offset counts only the arrows at its own distance', () => {
  const offsetRounds = simulateRounds({ fault: OFFSET });
  const indoorRounds = simulateRounds({ format: STANDARD_FORMATS.wa18 }, 2);
  const getOffsetPoints = rounds =>
    buildReport(rounds).findings.find(
      ({ priority }) => priority === 'offCentre',
    ).pointsPerRound;
  expect(getOffsetPoints([...offsetRounds, ...indoorRounds])).toBeCloseTo(
    getOffsetPoints(offsetRounds) / 2,
  );
});

test('ignores an offset that precedes a sight move', () => {
  const rounds = simulateRounds({ fault: OFFSET });
  rounds.at(-1).fields.sightMoveArrowCounts = [66];
  expect(listPriorities(buildReport(rounds))).toEqual([]);
});

test('reports too little data or no clear fault, and what to record', () => {
  expect(buildReport([])).toMatchObject({
    verdict: 'tooLittleData',
    missingEvidence: ['rounds', 'plottedArrows', 'formReport'],
  });
  expect(
    buildReport(simulateRounds({ fault: OFFSET, roundCount: 1 })).verdict,
  ).toBe('tooLittleData');
  expect(buildReport(simulateRounds())).toMatchObject({
    verdict: 'noClearFault',
    target: null,
    missingEvidence: ['rounds', 'formReport'],
  });
});

test('names the weakest visible checkpoint, after any fault that shows in the arrows', () => {
  const scores = {
    stance: 65,
    anchor: null,
    bowArm: 90,
    release: 85,
    followThrough: 48,
  };
  const formReports = [{ createdAt: '2027-01-20T12:00:00.000Z', scores }];
  expect(listPriorities(buildReport([], { formReports }))).toEqual([
    'followThrough',
    'stance',
  ]);
  expect(
    listPriorities(
      buildReport(simulateRounds({ fault: OFFSET }), { formReports }),
    ),
  ).toEqual(['offCentre', 'followThrough', 'stance']);
});

test.each([
  [[0, 72, 0, 72], ['lowVolume']],
  [[72, 72, 72, 144], []],
  [[210, 220, 140, 230], []],
  [[144, 144, 144, 430], ['risingVolume']],
])('weeklyArrowCounts %j gives %j', (weeklyArrowCounts, expected) => {
  expect(
    listPriorities(buildReport(simulateRounds(), { weeklyArrowCounts })),
  ).toEqual(expected);
});

describe('successive form reports', () => {
  /** Builds a coach report after each form report, and returns the last. */
  function buildLastReport(anchorScores, releaseScore) {
    const evidence = createEvidence([]);
    let report = null;
    for (const [index, anchor] of anchorScores.entries()) {
      const date = `2027-02-0${index + 1}`;
      evidence.formReports.push({
        createdAt: `${date}T10:00:00.000Z`,
        scores: {
          stance: 90,
          anchor,
          bowArm: null,
          release: releaseScore,
          followThrough: 90,
        },
      });
      report = buildCoachReport(evidence, report, `${date}T12:00:00.000Z`);
      expect(buildCoachReport(evidence, report, LATER_REPORT_TIME)).toEqual(
        report,
      );
    }
    return report;
  }

  test('the chart omits the scores that precede a reached target', () => {
    expect(buildLastReport([52, 84], 60)).toMatchObject({
      followUp: { outcome: 'reached', currentValue: 84 },
      findings: [{ priority: 'release', chart: { scores: { anchor: 84 } } }],
    });
  });

  test.each([
    ['no longer supported', 90],
    ['outranked', 66],
  ])('a target that is %s is still evaluated', (_name, releaseScore) => {
    expect(buildLastReport([62, 78], releaseScore).followUp.outcome).toBe(
      'improved',
    );
    expect(buildLastReport([62, 78, 88], releaseScore).followUp).toMatchObject({
      outcome: 'reached',
      currentValue: 83,
      target: { priority: 'anchor' },
    });
  });
});

test.each([
  ['reached', {}, []],
  ['improved', { offset: { x: 0.09, y: 0 } }, ['offCentre']],
  ['unchanged', OFFSET, ['offCentre']],
  ['worse', { offset: { x: 0.25, y: 0 } }, ['offCentre']],
])(
  'follows up the last priority as %s, idempotently',
  (outcome, fault, expectedPriorities) => {
    const rounds = simulateRounds({ fault: OFFSET });
    const evidence = createEvidence([
      ...rounds,
      ...simulateRounds({ fault, lastStartedAt: new Date('2027-02-20') }, 2),
    ]);
    const report = buildCoachReport(
      evidence,
      buildReport(rounds),
      LATER_REPORT_TIME,
    );
    expect(report.followUp).toMatchObject({
      outcome,
      target: { priority: 'offCentre', setAt: REPORT_TIME },
    });
    expect(listPriorities(report)).toEqual(expectedPriorities);
    expect(
      buildCoachReport(evidence, report, '2027-03-02T12:00:00.000Z'),
    ).toEqual(report);
  },
);

describe.each([0, 0.02, 0.3, 50])('with sigma %d', sigma => {
  test.each(['face', 'keypad'])(
    'every format gives a report of finite numbers from %s input',
    input => {
      const oneArrowFormat = createCustomFormat({
        ...STANDARD_FORMATS.wa18.stages[0],
        arrowsPerEnd: 1,
        endCount: 1,
      });
      const { wa18_compound_triple, wa1440_90 } = STANDARD_FORMATS;
      for (const format of [
        wa18_compound_triple,
        wa1440_90,
        create3dFormat(24, 1),
        oneArrowFormat,
      ]) {
        const report = buildReport(
          simulateRounds({
            fault: { sigmaX: sigma, sigmaY: sigma, ...OFFSET },
            format,
            input,
          }),
        );
        expect(
          createCoachReportEndpoint.response.shape.body.safeParse(report).error,
        ).toBeUndefined();
      }
    },
  );
});
