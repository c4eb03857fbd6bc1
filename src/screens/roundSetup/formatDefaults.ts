import type { BowSetup } from '../../../core/protocol/entities/garage';
import type { Profile } from '../../../core/protocol/entities/profile';
import type { Round } from '../../../core/protocol/entities/round';
import {
  DEFAULT_3D_TARGET_COUNT,
  findCatalogueRound,
  isInnerTenScoring,
} from '../../../core/scoring';
import { convertFromMetres } from '../../../core/units';
import { getBowType } from '../../data/rounds/getBowType';
import {
  WA_1440_FORMAT_IDS,
  WA_720_FORMAT_IDS,
  type FormatValues,
} from './formatValues';

const WA_720_BY_BOW_TYPE = {
  recurve: 'wa720_70',
  compound: 'wa720_50_c',
  barebow: 'wa720_50_b',
} as const;

export interface RoundSetupDefaults {
  /** Newest first. */
  rounds: readonly Round[];
  setups: readonly BowSetup[];
  setupId: string | null;
}

/** The options that depend on the bow: as last shot with its bow type, or else its standard. */
export function getBowOptions(
  profile: Profile,
  { rounds, setups, setupId }: RoundSetupDefaults,
): Pick<FormatValues, 'isInnerTen' | 'wa720FormatId'> {
  const bowType = getBowType(setupId, setups, profile);
  const findLatestRound = (roundType: Round['roundType']) =>
    rounds.find(
      round =>
        round.roundType === roundType &&
        getBowType(round.setupId, setups, profile) === bowType,
    );
  const indoorStage = findLatestRound('indoor18')?.stages[0];
  const wa720FormatId = findLatestRound('wa720')?.formatId;
  return {
    // Off until chosen: whether a compound scores the inner ten depends on the rulebook.
    isInnerTen:
      indoorStage !== undefined && isInnerTenScoring(indoorStage.scoringSystem),
    wa720FormatId:
      WA_720_FORMAT_IDS.find(id => id === wa720FormatId) ??
      WA_720_BY_BOW_TYPE[bowType],
  };
}

function getValuesOfRound(
  { roundType, formatId, stages: [stage] }: Round,
  defaults: FormatValues,
): Partial<FormatValues> {
  switch (roundType) {
    case 'indoor18':
      return {
        indoorFace: formatId?.endsWith('triple') ? 'triple' : 'full',
      };
    case 'threeD':
      return {
        targetCount: stage.endCount,
        arrowsPerTarget: stage.arrowsPerEnd,
      };
    case 'custom': {
      const { distanceM, endCount, ...sharedFields } = stage;
      return {
        ...sharedFields,
        distance: distanceM && convertFromMetres(distanceM, stage.distanceUnit),
        endCount: endCount ?? defaults.endCount,
        isOpenPractice: endCount === null,
      };
    }
    default:
      return {
        wa1440FormatId:
          WA_1440_FORMAT_IDS.find(id => id === formatId) ??
          defaults.wa1440FormatId,
      };
  }
}

/**
 * Selects the format of `rounds[0]`. Every other round type has the options of its
 * newest round in `rounds`, or else the defaults.
 */
export function getInitialFormatValues(
  profile: Profile,
  setupDefaults: RoundSetupDefaults,
): FormatValues {
  const { rounds } = setupDefaults;
  const [lastRound] = rounds;
  const isMetric = profile.units === 'metric';
  const defaults: FormatValues = {
    roundType: lastRound?.roundType ?? 'indoor18',
    catalogueFormatId:
      lastRound?.roundType === 'custom'
        ? (findCatalogueRound(lastRound.formatId)?.formatId ?? null)
        : null,
    indoorFace: 'full',
    ...getBowOptions(profile, setupDefaults),
    wa1440FormatId: 'wa1440_90',
    targetCount: DEFAULT_3D_TARGET_COUNT,
    arrowsPerTarget: 2,
    distance: isMetric ? 18 : 20,
    distanceUnit: isMetric ? 'm' : 'yd',
    faceDiameterCm: 60,
    scoringSystem: '10_zone',
    arrowsPerEnd: 3,
    endCount: 10,
    isOpenPractice: false,
  };
  return rounds.reduceRight(
    (values, round) => ({ ...values, ...getValuesOfRound(round, values) }),
    defaults,
  );
}
