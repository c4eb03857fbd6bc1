export interface ArrowValue {
  /** 0 is a miss. */
  value: number;
  isX: boolean;
}

export type RingColor = 'gold' | 'red' | 'blue' | 'black' | 'white' | 'tan';

export interface Ring extends ArrowValue {
  /** A fraction of the full face's radius, also on faces that omit outer rings. */
  outerRadius: number;
  color: RingColor;
}

export const MISS: ArrowValue = { value: 0, isX: false };
export const INNER_TEN_RADIUS = 0.05;
export const MAX_ARROW_VALUE = 11;

function createRings(
  ...rows: [outerRadius: number, value: number, color: RingColor][]
): Ring[] {
  return rows.map(([outerRadius, value, color]) => ({
    outerRadius,
    value,
    color,
    isX: false,
  }));
}

const NINE_TO_ONE = createRings(
  [0.2, 9, 'gold'],
  [0.3, 8, 'red'],
  [0.4, 7, 'red'],
  [0.5, 6, 'blue'],
  [0.6, 5, 'blue'],
  [0.7, 4, 'black'],
  [0.8, 3, 'black'],
  [0.9, 2, 'white'],
  [1, 1, 'white'],
);
const NINE_TO_FIVE = NINE_TO_ONE.filter(ring => ring.value >= 5);
const NINE_TO_SIX = NINE_TO_ONE.filter(ring => ring.value >= 6);

const X_AND_TEN: Ring[] = [
  { outerRadius: INNER_TEN_RADIUS, value: 10, color: 'gold', isX: true },
  ...createRings([0.1, 10, 'gold']),
];
const INNER_TEN = createRings([INNER_TEN_RADIUS, 10, 'gold']);
const ELEVEN_AND_TEN = createRings(
  [INNER_TEN_RADIUS, 11, 'gold'],
  [0.1, 10, 'gold'],
);
const WORCESTER = createRings(
  [0.2, 5, 'white'],
  [0.4, 4, 'black'],
  [0.6, 3, 'black'],
  [0.8, 2, 'black'],
  [1, 1, 'black'],
);

/** The rings of each scoring system, from the centre outward. The keys are stored in rounds. */
export const SCORING_RINGS = {
  '10_zone': [...X_AND_TEN, ...NINE_TO_ONE],
  '10_zone_6_ring': [...X_AND_TEN, ...NINE_TO_FIVE],
  '10_zone_5_ring': [...X_AND_TEN, ...NINE_TO_SIX],
  '10_zone_compound': [...INNER_TEN, ...NINE_TO_ONE],
  '10_zone_5_ring_compound': [...INNER_TEN, ...NINE_TO_SIX],
  '11_zone': [...ELEVEN_AND_TEN, ...NINE_TO_ONE],
  '11_zone_6_ring': [...ELEVEN_AND_TEN, ...NINE_TO_FIVE],
  '11_zone_5_ring': [...ELEVEN_AND_TEN, ...NINE_TO_SIX],
  '5_zone': createRings(
    [0.2, 9, 'gold'],
    [0.4, 7, 'red'],
    [0.6, 5, 'blue'],
    [0.8, 3, 'black'],
    [1, 1, 'white'],
  ),
  Worcester: WORCESTER,
  Worcester_2_ring: WORCESTER.filter(ring => ring.value >= 4),
  // Schematic radii: the zones of real 3D targets differ from animal to animal.
  WA_3D: createRings(
    [0.125, 11, 'gold'],
    [0.25, 10, 'gold'],
    [0.55, 8, 'red'],
    [1, 5, 'tan'],
  ),
} satisfies Record<string, Ring[]>;

export type ScoringSystem = keyof typeof SCORING_RINGS;

export const SCORING_SYSTEMS = Object.keys(SCORING_RINGS) as ScoringSystem[];

export function toArrowValue({ value, isX }: ArrowValue): ArrowValue {
  return { value, isX };
}

export function isSameArrowValue(a: ArrowValue, b: ArrowValue): boolean {
  return a.value === b.value && a.isX === b.isX;
}

/** Every value that the face can score, best first, ending with a miss. */
export function listArrowValues(scoringSystem: ScoringSystem): ArrowValue[] {
  return [...SCORING_RINGS[scoringSystem].map(toArrowValue), MISS];
}

export function getMaxArrowValue(scoringSystem: ScoringSystem): number {
  return Math.max(...SCORING_RINGS[scoringSystem].map(ring => ring.value));
}

/** The radius of the outermost scoring ring: 1 on a full face, 0.5 on a triple face. */
export function getScoringRadius(scoringSystem: ScoringSystem): number {
  return Math.max(
    ...SCORING_RINGS[scoringSystem].map(ring => ring.outerRadius),
  );
}

/** Whether only the inner ten ring scores 10, as it does for a compound bow indoors. */
export function isInnerTenScoring(scoringSystem: ScoringSystem): boolean {
  return scoringSystem.endsWith('_compound');
}
