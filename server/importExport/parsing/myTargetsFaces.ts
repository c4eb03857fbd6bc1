import type { ScoringSystem } from '../../../core/scoring';
import { findFaceDiameterCm } from './cellValues';
import { normalizeLabel } from './text';

const MAX_TARGET_LENGTH = 100;

interface MyTargetsFace {
  /** The printed spot's radius as a fraction of the full face's; null if the app cannot draw the face. */
  spotRadius: number | null;
  scoringSystems: ScoringSystem[];
}

const FIVE_RING_SYSTEMS: ScoringSystem[] = [
  '10_zone_5_ring',
  '10_zone_5_ring_compound',
  '11_zone_5_ring',
];

/** Field, 3D and other faces whose rings are not those of a target face. */
const OTHER_FACE: MyTargetsFace = {
  spotRadius: null,
  scoringSystems: ['Worcester', 'WA_3D'],
};

/** Each pattern matches a face's `normalizeLabel` in all of MyTargets' languages. The first match counts. */
const FACE_PATTERNS: [RegExp, MyTargetsFace][] = [
  [
    /^wa(danage|учет|.*entrainement|3(?!centros)|trispots3|インナー3)|三环/,
    { spotRadius: 0.3, scoringSystems: FIVE_RING_SYSTEMS },
  ],
  [
    /verti[ck]|вертикал|fuggoleges|svisle|pionowa|dikey|^dutchtarget|^vegas/,
    { spotRadius: 0.5, scoringSystems: FIVE_RING_SYSTEMS },
  ],
  [/^wa5|五环/, { spotRadius: 0.5, scoringSystems: FIVE_RING_SYSTEMS }],
  [
    /^wa(インナー)?6|六环/,
    { spotRadius: 0.6, scoringSystems: ['10_zone_6_ring', '11_zone_6_ring'] },
  ],
  [
    /^wa(full|cely|voll|complet|teljes|penuh|pełna|полн|uplny|tam|フル)|^taiswa|全环/,
    {
      spotRadius: 1,
      scoringSystems: ['10_zone', '10_zone_compound', '5_zone', '11_zone'],
    },
  ],
  [/^worcester/, { spotRadius: 1, scoringSystems: ['Worcester'] }],
];

/** Reads a Target cell, such as "WA Full (40cm)". */
export function parseMyTargetsFace(cell: string) {
  const text = cell.slice(0, MAX_TARGET_LENGTH);
  const label = normalizeLabel(text);
  const face =
    FACE_PATTERNS.find(([pattern]) => pattern.test(label))?.[1] ?? OTHER_FACE;
  const [, size = ''] = /\(([^()]*)\)$/.exec(text) ?? [];
  return {
    ...face,
    // A size would give a field round the handicap of a target round.
    faceDiameterCm: face === OTHER_FACE ? null : findFaceDiameterCm(size),
  };
}
