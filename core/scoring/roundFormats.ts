import { pick } from 'es-toolkit';
import type { RoundFields, RoundType, Stage } from '../protocol/entities/round';
import { findCatalogueRound } from './roundCatalogue';

export type RoundFormat = Pick<
  RoundFields,
  'roundType' | 'formatId' | 'name' | 'stages'
>;

export const DEFAULT_3D_TARGET_COUNT = 24;

export function pickFormat(round: RoundFormat): RoundFormat {
  return pick(round, ['roundType', 'formatId', 'name', 'stages']);
}

function createStandardFormat(
  roundType: RoundType,
  formatId: string,
): RoundFormat {
  const round = findCatalogueRound(formatId);
  if (!round) throw new Error(`formatId ${formatId} is not in the catalogue`);
  return { roundType, formatId, name: null, stages: round.stages };
}

/** The catalogue rounds that have a round type of their own. */
export const STANDARD_FORMATS = {
  wa18: createStandardFormat('indoor18', 'wa18'),
  wa18_triple: createStandardFormat('indoor18', 'wa18_triple'),
  wa18_compound: createStandardFormat('indoor18', 'wa18_compound'),
  wa18_compound_triple: createStandardFormat(
    'indoor18',
    'wa18_compound_triple',
  ),
  outdoor70: createStandardFormat('outdoor70', 'wa720_70'),
  wa720_70: createStandardFormat('wa720', 'wa720_70'),
  wa720_60: createStandardFormat('wa720', 'wa720_60'),
  wa720_50_c: createStandardFormat('wa720', 'wa720_50_c'),
  wa720_50_b: createStandardFormat('wa720', 'wa720_50_b'),
  wa1440_90: createStandardFormat('wa1440', 'wa1440_90'),
  wa1440_70: createStandardFormat('wa1440', 'wa1440_70'),
  wa1440_60: createStandardFormat('wa1440', 'wa1440_60'),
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

/** Equal for stages whose arrows are comparable: the same distance, face and scoring. */
export function getTargetKey(stage: Stage): string {
  return `${stage.distanceM}/${stage.faceDiameterCm}/${stage.scoringSystem}`;
}

/**
 * Equal for rounds whose totals are comparable: the same targets and arrow counts,
 * whatever their names. Goals store this key, so its layout must not change.
 */
export function getFormatKey(stages: readonly Stage[]): string {
  return stages
    .map(stage => {
      const arrowCount = stage.endCount && stage.endCount * stage.arrowsPerEnd;
      return `${getTargetKey(stage)}/${arrowCount}`;
    })
    .join();
}
