import { z } from 'zod';
import type { Profile } from '../../../core/protocol/entities/profile';
import {
  ARROWS_PER_END_RANGE,
  END_COUNT_RANGE,
  FACE_DIAMETER_RANGE_CM,
  type Round,
  type RoundType,
} from '../../../core/protocol/entities/round';
import { createRangeSchema } from '../../../core/protocol/primitives';
import {
  create3dFormat,
  createCustomFormat,
  DEFAULT_3D_TARGET_COUNT,
  findCatalogueRound,
  pickFormat,
  STANDARD_FORMATS,
  type RoundFormat,
  type ScoringSystem,
} from '../../../core/scoring';
import {
  convertFromMetres,
  convertToMetres,
  type DistanceUnit,
} from '../../../core/units';

export const WA_720_FORMAT_IDS = [
  'wa720_70',
  'wa720_60',
  'wa720_50_c',
  'wa720_50_b',
] as const;
export const WA_1440_FORMAT_IDS = [
  'wa1440_90',
  'wa1440_70',
  'wa1440_60',
] as const;

/** Within the stored range in metres and in yards alike. */
export const TYPED_DISTANCE_RANGE = { min: 1, max: 200 };

const WA_720_BY_BOW_TYPE = {
  recurve: 'wa720_70',
  compound: 'wa720_50_c',
  barebow: 'wa720_50_b',
} as const;

/** The form values that decide the format. Each round type reads only its own. */
export interface FormatValues {
  roundType: RoundType;
  /** If set, the catalogue round replaces every other value. */
  catalogueFormatId: string | null;
  indoorFace: 'full' | 'triple';
  isInnerTen: boolean;
  wa720FormatId: (typeof WA_720_FORMAT_IDS)[number];
  wa1440FormatId: (typeof WA_1440_FORMAT_IDS)[number];
  targetCount: number | null;
  arrowsPerTarget: number;
  distance: number | null;
  distanceUnit: DistanceUnit;
  faceDiameterCm: number | null;
  scoringSystem: ScoringSystem;
  arrowsPerEnd: number | null;
  endCount: number | null;
  isOpenPractice: boolean;
}

function getValuesOfRound(
  { roundType, formatId, stages: [stage] }: Round,
  defaults: FormatValues,
): Partial<FormatValues> {
  switch (roundType) {
    case 'indoor18':
      return {
        indoorFace: formatId?.endsWith('triple') ? 'triple' : 'full',
        isInnerTen: stage.scoringSystem.endsWith('compound'),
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
        wa720FormatId:
          WA_720_FORMAT_IDS.find(id => id === formatId) ??
          defaults.wa720FormatId,
        wa1440FormatId:
          WA_1440_FORMAT_IDS.find(id => id === formatId) ??
          defaults.wa1440FormatId,
      };
  }
}

/**
 * Selects the format of `latestRounds[0]`. Every other round type has the options of its
 * newest round in `latestRounds`, or else the defaults for the archer's bow.
 */
export function getInitialFormatValues(
  { bowType, units }: Profile,
  latestRounds: readonly Round[],
): FormatValues {
  const [lastRound] = latestRounds;
  const isMetric = units === 'metric';
  const defaults: FormatValues = {
    roundType: lastRound?.roundType ?? 'indoor18',
    catalogueFormatId:
      lastRound?.roundType === 'custom'
        ? (findCatalogueRound(lastRound.formatId)?.formatId ?? null)
        : null,
    indoorFace: 'full',
    isInnerTen: false,
    wa720FormatId: WA_720_BY_BOW_TYPE[bowType],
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
  return latestRounds.reduceRight(
    (values, round) => ({ ...values, ...getValuesOfRound(round, values) }),
    defaults,
  );
}

const endCountSchema = createRangeSchema(END_COUNT_RANGE).int();

function getStandardFormat(values: FormatValues): RoundFormat {
  if (values.roundType === 'wa720')
    return STANDARD_FORMATS[values.wa720FormatId];
  if (values.roundType === 'wa1440')
    return STANDARD_FORMATS[values.wa1440FormatId];
  if (values.roundType === 'outdoor70') return STANDARD_FORMATS.outdoor70;
  const scoring = values.isInnerTen ? '_compound' : '';
  const face = values.indoorFace === 'triple' ? '_triple' : '';
  return STANDARD_FORMATS[`wa18${scoring}${face}`];
}

/** Validates the fields of the chosen round type, and outputs its format. */
export function getFormatSchema(values: FormatValues): z.ZodType<RoundFormat> {
  const catalogueRound = findCatalogueRound(values.catalogueFormatId);
  if (catalogueRound)
    return z.unknown().transform(() => pickFormat(catalogueRound));

  switch (values.roundType) {
    case 'threeD':
      return z
        .object({ targetCount: endCountSchema })
        .transform(({ targetCount }) =>
          create3dFormat(targetCount, values.arrowsPerTarget),
        );
    case 'custom':
      return z
        .object({
          distance: createRangeSchema(TYPED_DISTANCE_RANGE),
          faceDiameterCm: createRangeSchema(FACE_DIAMETER_RANGE_CM),
          arrowsPerEnd: createRangeSchema(ARROWS_PER_END_RANGE).int(),
          endCount: values.isOpenPractice
            ? z.unknown().transform(() => null)
            : endCountSchema,
        })
        .transform(({ distance, ...stageFields }) =>
          createCustomFormat({
            ...stageFields,
            distanceM: convertToMetres(distance, values.distanceUnit),
            distanceUnit: values.distanceUnit,
            scoringSystem: values.scoringSystem,
          }),
        );
    default:
      return z.unknown().transform(() => getStandardFormat(values));
  }
}
