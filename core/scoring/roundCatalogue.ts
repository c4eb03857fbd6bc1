import { ARCHERY_AUSTRALIA_FAMILIES } from './catalogue/archeryAustralia';
import { ARCHERY_GB_IMPERIAL_FAMILIES } from './catalogue/archeryGbImperial';
import { ARCHERY_GB_INDOOR_FAMILIES } from './catalogue/archeryGbIndoor';
import { ARCHERY_GB_METRIC_FAMILIES } from './catalogue/archeryGbMetric';
import { CLUB_FAMILIES } from './catalogue/club';
import {
  expandFamily,
  type PublishedRound,
  type RoundFamily,
} from './catalogue/roundFamily';
import { WORLD_ARCHERY_FAMILIES } from './catalogue/worldArchery';

const FAMILIES_BY_SECTION = {
  worldArchery: WORLD_ARCHERY_FAMILIES,
  archeryGbIndoor: ARCHERY_GB_INDOOR_FAMILIES,
  archeryGbImperial: ARCHERY_GB_IMPERIAL_FAMILIES,
  archeryGbMetric: ARCHERY_GB_METRIC_FAMILIES,
  archeryAustralia: ARCHERY_AUSTRALIA_FAMILIES,
  club: CLUB_FAMILIES,
} satisfies Record<string, RoundFamily[]>;

export type CatalogueSection = keyof typeof FAMILIES_BY_SECTION;

export const CATALOGUE_SECTIONS = Object.keys(
  FAMILIES_BY_SECTION,
) as CatalogueSection[];

export interface CatalogueRound extends PublishedRound {
  roundType: 'custom';
  section: CatalogueSection;
}

export const ROUND_CATALOGUE: readonly CatalogueRound[] =
  CATALOGUE_SECTIONS.flatMap(section =>
    FAMILIES_BY_SECTION[section]
      .flatMap(expandFamily)
      .map(round => ({ ...round, roundType: 'custom', section })),
  );

const ROUNDS_BY_FORMAT_ID = new Map<string | null, CatalogueRound>(
  ROUND_CATALOGUE.map(round => [round.formatId, round]),
);

export function findCatalogueRound(
  formatId: string | null,
): CatalogueRound | null {
  return ROUNDS_BY_FORMAT_ID.get(formatId) ?? null;
}
