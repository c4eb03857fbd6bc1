import { countBy, range, sortBy } from 'es-toolkit';
import {
  calculateSpan,
  findMarkDisagreement,
  type MarkPoint,
} from '../../../core/equipment';
import {
  createRandomGenerator,
  sampleNormal,
  type RandomGenerator,
} from '../../../core/random';
import type { AccuracyFigure } from '../accuracyReport';

/** Fractions of a table's span by which one mark is displaced. */
const DISPLACEMENTS = [-0.2, 0.2];
const OUTCOMES = ['named', 'unnamed', 'misnamed', 'missed'] as const;
const SIMULATED_TABLE_COUNT = 1000;
const DISTANCES_M = [10, 15, 18, 20, 25, 30, 35, 40, 45, 50, 55, 60, 70, 90];
const NOISE_LEVELS_MRAD = [0.5, 1, 2];
const GRAVITY_MPS2 = 9.81;

/** The sight angles, in milliradians, of a flat trajectory with quadratic drag, at 3 to 8 distances. */
function simulateTable(
  random: RandomGenerator,
  noiseMrad: number,
): MarkPoint[] {
  const sampleUniform = (min: number, max: number) =>
    min + (max - min) * random();
  const speedMps = sampleUniform(48, 95);
  const eyeHeightM = sampleUniform(0.06, 0.13);
  const dragPerM = sampleUniform(0.001, 0.004);
  const shuffledDistances = sortBy(
    DISTANCES_M.map(distanceM => ({ distanceM, sortKey: random() })),
    ['sortKey'],
  ).slice(0, Math.floor(sampleUniform(3, 9)));

  return sortBy(shuffledDistances, ['distanceM']).map(({ distanceM }) => {
    const exponent = 2 * dragPerM * distanceM;
    const dropM =
      (GRAVITY_MPS2 * (Math.expm1(exponent) - exponent)) /
      (2 * dragPerM * speedMps) ** 2;
    const angleMrad = (1000 * (dropM + eyeHeightM)) / distanceM;
    return { distanceM, mark: sampleNormal(random, angleMrad, noiseMrad) };
  });
}

function listDisplacementOutcomes(
  marks: MarkPoint[],
): (typeof OUTCOMES)[number][] {
  return marks.flatMap(original =>
    DISPLACEMENTS.map(fraction => {
      const displaced = {
        ...original,
        mark: original.mark + fraction * calculateSpan(marks, 'mark'),
      };
      const disagreement = findMarkDisagreement(
        marks.map(point => (point === original ? displaced : point)),
      );
      if (!disagreement) return 'missed';
      if (!disagreement.outlier) return 'unnamed';
      return disagreement.outlier === displaced ? 'named' : 'misnamed';
    }),
  );
}

function measureTables(name: string, tables: MarkPoint[][]): AccuracyFigure[] {
  const agreeingTables = tables.filter(marks => !findMarkDisagreement(marks));
  const outcomes = agreeingTables.flatMap(listDisplacementOutcomes);
  const counts = countBy(outcomes, outcome => outcome);
  return [
    {
      name: `${name}, reported as disagreeing`,
      measured: `${tables.length - agreeingTables.length} of ${tables.length}`,
    },
    {
      name: `${name}, one mark displaced by 20% of the span, ${outcomes.length} cases`,
      measured: OUTCOMES.map(
        outcome => `${counts[outcome] ?? 0} ${outcome}`,
      ).join(', '),
    },
  ];
}

export function measureMarkDisagreement(
  referenceTables: MarkPoint[][],
): AccuracyFigure[] {
  const random = createRandomGenerator(1);
  return [
    ...measureTables('Reference tables', referenceTables),
    ...NOISE_LEVELS_MRAD.flatMap(noiseMrad =>
      measureTables(
        `Simulated tables with ${noiseMrad} mrad of noise`,
        range(SIMULATED_TABLE_COUNT).map(() =>
          simulateTable(random, noiseMrad),
        ),
      ),
    ),
  ];
}
