import { z } from 'zod';
import {
  ARROWS_PER_END_RANGE,
  END_COUNT_RANGE,
  FACE_DIAMETER_RANGE_CM,
  type RoundType,
} from '../../../core/protocol/entities/round';
import { createRangeSchema } from '../../../core/protocol/primitives';
import {
  create3dFormat,
  createCustomFormat,
  findCatalogueRound,
  pickFormat,
  STANDARD_FORMATS,
  type RoundFormat,
  type ScoringSystem,
} from '../../../core/scoring';
import { convertToMetres, type DistanceUnit } from '../../../core/units';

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
