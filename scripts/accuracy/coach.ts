import { range } from 'es-toolkit';
import type { InputMode } from '../../core/protocol/entities/round';
import { createRandomGenerator } from '../../core/random';
import type { Priority } from '../../core/training';
import { buildCoachReport } from '../../core/training/coach/coachReport';
import {
  CLUB_SIGMA,
  createEvidence,
  simulateDailyRounds,
} from '../../dev/demo/simulateEvidence';
import type { ArcherModel } from '../../dev/demo/simulateRound';
import { runAccuracyReport, type AccuracyFigure } from './accuracyReport';

const ARCHER_COUNT = 500;
const MIN_DETECTION_RATE = 0.95;
const MAX_FALSE_POSITIVE_RATE = 0.1;

interface Scenario {
  name: string;
  roundCount: number;
  /** 1 for the full fault. */
  faultSize: number;
  input: InputMode;
  hasTargets?: boolean;
}

const SCENARIOS: Scenario[] = [
  {
    name: '5 rounds',
    roundCount: 5,
    faultSize: 1,
    input: 'face',
    hasTargets: true,
  },
  { name: '2 rounds', roundCount: 2, faultSize: 1, input: 'face' },
  {
    name: '5 rounds, half-size faults',
    roundCount: 5,
    faultSize: 0.5,
    input: 'face',
  },
  { name: '5 rounds, keypad', roundCount: 5, faultSize: 1, input: 'keypad' },
];

function listFaults({
  faultSize,
  input,
}: Scenario): [Priority, Partial<ArcherModel>][] {
  const wideSigma = CLUB_SIGMA * (1 + 0.6 * faultSize);
  const scoreFaults: [Priority, Partial<ArcherModel>][] = [
    ['flyers', { flyerRate: 0.08 * faultSize }],
    ['fatigue', { lastThirdSpreadFactor: 1 + 0.4 * faultSize }],
  ];
  if (input === 'keypad') return scoreFaults;
  return [
    ['offCentre', { offset: { x: 0.12 * faultSize, y: -0.09 * faultSize } }],
    ['verticalSpread', { sigmaY: wideSigma }],
    ['horizontalSpread', { sigmaX: wideSigma }],
    ...scoreFaults,
  ];
}

function formatRate(rate: number): string {
  return `${(100 * rate).toFixed(1)}% of ${ARCHER_COUNT} archers`;
}

function measureScenario(scenario: Scenario, seed: number): AccuracyFigure[] {
  const random = createRandomGenerator(seed);
  const measureRate = (
    expected: Priority | undefined,
    fault?: Partial<ArcherModel>,
  ) =>
    range(ARCHER_COUNT).filter(() => {
      const evidence = createEvidence(
        simulateDailyRounds(random, { ...scenario, fault }),
      );
      return (
        buildCoachReport(evidence, null, new Date().toISOString()).findings[0]
          ?.priority === expected
      );
    }).length / ARCHER_COUNT;
  const createTarget = (description: string, isMet: boolean) =>
    scenario.hasTargets ? { description, isMet } : undefined;

  const figures = listFaults(scenario).map(([priority, fault]) => {
    const rate = measureRate(priority, fault);
    return {
      name: `${scenario.name}, ${priority} ranked first`,
      measured: formatRate(rate),
      target: createTarget(
        `at least ${100 * MIN_DETECTION_RATE}%`,
        rate >= MIN_DETECTION_RATE,
      ),
    };
  });
  const falsePositiveRate = 1 - measureRate(undefined);
  return [
    ...figures,
    {
      name: `${scenario.name}, no fault but told of one`,
      measured: formatRate(falsePositiveRate),
      target: createTarget(
        `at most ${100 * MAX_FALSE_POSITIVE_RATE}%`,
        falsePositiveRate <= MAX_FALSE_POSITIVE_RATE,
      ),
    },
  ];
}

runAccuracyReport(async () => SCENARIOS.flatMap(measureScenario));
