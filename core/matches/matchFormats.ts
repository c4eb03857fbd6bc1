import { isEqual } from 'es-toolkit';
import type { BowType } from '../protocol/entities/profile';
import { MAX_INDOOR_DISTANCE_M } from '../protocol/entities/round';
import {
  createCustomFormat,
  isInnerTenScoring,
  STANDARD_FORMATS,
  type RoundFormat,
} from '../scoring';
import type { DistanceUnit } from '../units';

export const HEAD_TO_HEAD_FORMATS = ['sets', 'cumulative'] as const;
export const MATCH_FORMATS = [
  ...HEAD_TO_HEAD_FORMATS,
  'qualification',
] as const;

export type MatchFormat = (typeof MATCH_FORMATS)[number];

export const MATCH_SCORING_SYSTEMS = ['10_zone', '10_zone_compound'] as const;
export const MAX_MATCH_ARROW_VALUE = 10;
export const WINNING_SET_POINTS = 6;
export const SET_POINTS = { win: 2, tie: 1 };

export const MATCH_LENGTHS = {
  sets: { endCount: 5, arrowsPerEnd: 3 },
  cumulative: { endCount: 5, arrowsPerEnd: 3 },
  qualification: { endCount: 12, arrowsPerEnd: 6 },
};

export interface MatchTarget {
  distanceM: number;
  /** The unit in which the distance is displayed. */
  distanceUnit: DistanceUnit;
  faceDiameterCm: number;
  scoringSystem: (typeof MATCH_SCORING_SYSTEMS)[number];
}

export function isIndoorDistance(distanceM: number): boolean {
  return distanceM <= MAX_INDOOR_DISTANCE_M;
}

/** Whether only the inner ring scores 10. The rest of the gold then scores 9, and there is no X. */
export function hasInnerTen({ scoringSystem }: MatchTarget): boolean {
  return isInnerTenScoring(scoringSystem);
}

export function getMatchScoringSystem(isInnerTen: boolean) {
  return isInnerTen ? '10_zone_compound' : '10_zone';
}

export function getMatchplayFormat(bowType: BowType) {
  return bowType === 'compound' ? 'cumulative' : 'sets';
}

/** The format of the round that a qualification counts as: a WA 720 where `target` has one. */
export function getQualificationRoundFormat(target: MatchTarget): RoundFormat {
  const customFormat = createCustomFormat({
    ...target,
    ...MATCH_LENGTHS.qualification,
  });
  return (
    Object.values<RoundFormat>(STANDARD_FORMATS).find(
      ({ roundType, stages }) =>
        roundType === 'wa720' && isEqual(stages, customFormat.stages),
    ) ?? customFormat
  );
}
