import { sumArrowValues, type ArrowValue } from '../scoring';
import {
  MATCH_LENGTHS,
  MAX_MATCH_ARROW_VALUE,
  SET_POINTS,
  WINNING_SET_POINTS,
  type MatchFormat,
} from './matchFormats';
import {
  findShootOffWinner,
  needsMeasurement,
  type ShootOff,
} from './shootOff';
import {
  findLeadingSide,
  mapSides,
  SIDES,
  type BySide,
  type Side,
} from './sides';

export type MatchEnd = BySide<ArrowValue[]>;

/** The arrows that both sides have shot. */
export interface MatchScorecard {
  format: MatchFormat;
  ends: MatchEnd[];
  shootOffs: ShootOff[];
}

/** What the sides do next. In `measurement`, they give the positions of their shoot-off arrows. */
export type MatchPhase = 'end' | 'shootOff' | 'measurement' | 'decided';

export interface MatchState {
  /** Set points in the `sets` format, and otherwise the total. */
  scoreA: number;
  scoreB: number;
  winner: Side | null;
  phase: MatchPhase;
}

/** What `end` adds to each side's score. */
function calculateEndPoints(
  format: MatchFormat,
  end: MatchEnd,
): BySide<number> {
  if (format !== 'sets') return mapSides(side => sumArrowValues(end[side]));
  const setWinner = findLeadingSide(end, sumArrowValues);
  if (!setWinner) return mapSides(() => SET_POINTS.tie);
  return mapSides(side => (side === setWinner ? SET_POINTS.win : 0));
}

export function listSideArrows(
  ends: readonly MatchEnd[],
  side: Side,
): ArrowValue[] {
  return ends.flatMap(end => end[side]);
}

export function countTens(arrows: readonly ArrowValue[]): number {
  return arrows.filter(arrow => arrow.value === MAX_MATCH_ARROW_VALUE).length;
}

export function countXs(arrows: readonly ArrowValue[]): number {
  return arrows.filter(arrow => arrow.isX).length;
}

/** Arrows that follow the deciding end or shoot-off are ignored. */
export function calculateMatchState({
  format,
  ends,
  shootOffs,
}: MatchScorecard): MatchState {
  const { endCount } = MATCH_LENGTHS[format];
  const scoredEnds = ends.slice(0, endCount);
  const score = { a: 0, b: 0 };
  const createState = (phase: MatchPhase, winner: Side | null = null) => ({
    scoreA: score.a,
    scoreB: score.b,
    winner,
    phase,
  });

  for (const end of scoredEnds) {
    const points = calculateEndPoints(format, end);
    for (const side of SIDES) score[side] += points[side];
    const winner =
      format === 'sets' &&
      SIDES.find(side => score[side] >= WINNING_SET_POINTS);
    if (winner) return createState('decided', winner);
  }
  if (scoredEnds.length < endCount) return createState('end');

  const leader = findLeadingSide(score, total => total);
  if (leader) return createState('decided', leader);

  if (format === 'qualification') {
    const arrows = mapSides(side => listSideArrows(scoredEnds, side));
    const countbackWinner = findLeadingSide(arrows, countTens, countXs);
    if (countbackWinner) return createState('decided', countbackWinner);
  }

  const shootOffWinner = shootOffs.map(findShootOffWinner).find(Boolean);
  if (shootOffWinner) {
    if (format === 'sets') score[shootOffWinner] = WINNING_SET_POINTS;
    return createState('decided', shootOffWinner);
  }
  const lastShootOff = shootOffs.at(-1);
  return createState(
    lastShootOff && needsMeasurement(lastShootOff) ? 'measurement' : 'shootOff',
  );
}
