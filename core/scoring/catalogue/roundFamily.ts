import { zip } from 'es-toolkit';
import type { RoundFields, Stage } from '../../protocol/entities/round';
import { convertToMetres } from '../../units';

/** The other faces of a ten-zone indoor round. Each key is a suffix of the `formatId`. */
const VARIANTS = {
  compound: { nameSuffix: 'Compound', scoringSystem: '10_zone_compound' },
  triple: { nameSuffix: 'Triple', scoringSystem: '10_zone_5_ring' },
  compound_triple: {
    nameSuffix: 'Compound Triple',
    scoringSystem: '10_zone_5_ring_compound',
  },
} as const;

interface FamilyDefaults extends Pick<
  Stage,
  'distanceUnit' | 'scoringSystem' | 'arrowsPerEnd'
> {
  isIndoor: boolean;
}

/** Rounds that differ only in their distances. The number arrays have one entry per stage. */
export interface RoundFamily extends FamilyDefaults {
  endCounts: number[];
  faceDiametersCm: number[];
  variants?: (keyof typeof VARIANTS)[];
  rounds: [formatId: string, name: string, ...distances: number[]][];
}

export interface PublishedRound extends Pick<
  RoundFields,
  'stages' | 'isIndoor'
> {
  formatId: string;
  name: string;
}

export const INDOOR_METRIC: FamilyDefaults = {
  isIndoor: true,
  distanceUnit: 'm',
  scoringSystem: '10_zone',
  arrowsPerEnd: 3,
};
export const INDOOR_IMPERIAL: FamilyDefaults = {
  ...INDOOR_METRIC,
  distanceUnit: 'yd',
};
export const OUTDOOR_METRIC: FamilyDefaults = {
  ...INDOOR_METRIC,
  isIndoor: false,
  arrowsPerEnd: 6,
};
export const OUTDOOR_IMPERIAL: FamilyDefaults = {
  ...OUTDOOR_METRIC,
  distanceUnit: 'yd',
  scoringSystem: '5_zone',
};

export function expandFamily(family: RoundFamily): PublishedRound[] {
  const { isIndoor, distanceUnit, arrowsPerEnd, variants = [] } = family;
  return family.rounds.flatMap(([formatId, name, ...distances]) =>
    [
      { formatId, name, scoringSystem: family.scoringSystem },
      ...variants.map(variant => ({
        formatId: `${formatId}_${variant}`,
        name: `${name} ${VARIANTS[variant].nameSuffix}`,
        scoringSystem: VARIANTS[variant].scoringSystem,
      })),
    ].map(({ scoringSystem, ...identity }) => ({
      ...identity,
      isIndoor,
      stages: zip(distances, family.faceDiametersCm, family.endCounts).map(
        ([distance, faceDiameterCm, endCount]): Stage => ({
          distanceM: convertToMetres(distance, distanceUnit),
          distanceUnit,
          faceDiameterCm,
          scoringSystem,
          arrowsPerEnd,
          endCount,
        }),
      ) as RoundFields['stages'],
    })),
  );
}
