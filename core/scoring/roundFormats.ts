import type { RoundFields, Stage } from '../protocol/entities/round';
import type { ScoringSystem } from './scoringSystems';

export type RoundFormat = Pick<
  RoundFields,
  'roundType' | 'formatId' | 'name' | 'stages'
>;

export const DEFAULT_3D_TARGET_COUNT = 24;

function createOutdoorStage(
  distanceM: number,
  faceDiameterCm: number,
  endCount: number,
): Stage {
  return {
    distanceM,
    distanceUnit: 'm',
    faceDiameterCm,
    scoringSystem: '10_zone',
    arrowsPerEnd: 6,
    endCount,
  };
}

function createIndoor18(
  formatId: string,
  scoringSystem: ScoringSystem,
): RoundFormat {
  const stage: Stage = {
    distanceM: 18,
    distanceUnit: 'm',
    faceDiameterCm: 40,
    scoringSystem,
    arrowsPerEnd: 3,
    endCount: 20,
  };
  return { roundType: 'indoor18', formatId, name: null, stages: [stage] };
}

function createWa720(
  formatId: string,
  distanceM: number,
  faceDiameterCm: number,
): RoundFormat {
  return {
    roundType: 'wa720',
    formatId,
    name: null,
    stages: [createOutdoorStage(distanceM, faceDiameterCm, 12)],
  };
}

function createWa1440(
  formatId: string,
  distancesM: [number, number, number, number],
): RoundFormat {
  return {
    roundType: 'wa1440',
    formatId,
    name: null,
    stages: [
      createOutdoorStage(distancesM[0], 122, 6),
      createOutdoorStage(distancesM[1], 122, 6),
      createOutdoorStage(distancesM[2], 80, 6),
      createOutdoorStage(distancesM[3], 80, 6),
    ],
  };
}

const WA_720_AT_70_M = createWa720('wa720_70', 70, 122);

/** The formats that take no parameters. */
export const STANDARD_FORMATS = {
  wa18: createIndoor18('wa18', '10_zone'),
  wa18_triple: createIndoor18('wa18_triple', '10_zone_5_ring'),
  wa18_compound: createIndoor18('wa18_compound', '10_zone_compound'),
  wa18_compound_triple: createIndoor18(
    'wa18_compound_triple',
    '10_zone_5_ring_compound',
  ),
  outdoor70: { ...WA_720_AT_70_M, roundType: 'outdoor70' },
  wa720_70: WA_720_AT_70_M,
  wa720_60: createWa720('wa720_60', 60, 122),
  wa720_50_c: createWa720('wa720_50_c', 50, 80),
  wa720_50_b: createWa720('wa720_50_b', 50, 122),
  wa1440_90: createWa1440('wa1440_90', [90, 70, 50, 30]),
  wa1440_70: createWa1440('wa1440_70', [70, 60, 50, 30]),
  wa1440_60: createWa1440('wa1440_60', [60, 50, 40, 30]),
} satisfies Record<string, RoundFormat>;

export function create3dFormat(
  targetCount: number,
  arrowsPerTarget: number,
): RoundFormat {
  const stage: Stage = {
    distanceM: null,
    distanceUnit: 'm',
    faceDiameterCm: null,
    scoringSystem: 'WA_3D',
    arrowsPerEnd: arrowsPerTarget,
    endCount: targetCount,
  };
  return { roundType: 'threeD', formatId: null, name: null, stages: [stage] };
}

export function createCustomFormat(stage: Stage): RoundFormat {
  return { roundType: 'custom', formatId: null, name: null, stages: [stage] };
}
