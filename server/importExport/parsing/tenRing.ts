import { MAX_INDOOR_DISTANCE_M } from '../../../core/protocol/entities/round';
import type { ScoringSystem } from '../../../core/scoring';
import { inferFormat, type InferredFormat } from './inferFormat';
import { canScoreArrows, countConflicts } from './inferScoringSystem';
import type { ParseOptions } from './parsedFile';
import { ImportError } from './parseErrors';
import type { DraftEnd, RoundDraft } from './roundDraft';

const OUTER_TEN_SYSTEMS: ScoringSystem[] = ['10_zone', '10_zone_5_ring'];

function restrictToInnerTen({ target, arrows }: DraftEnd): DraftEnd {
  const scoringSystems = target.scoringSystems.filter(system =>
    system.endsWith('compound'),
  );
  return { arrows, target: { ...target, scoringSystems } };
}

/**
 * Indoors, compound archers score either the whole ten ring or only the inner one as 10.
 * Where neither an X nor a position tells which, `tenRing` must; otherwise `format` stands.
 */
export function resolveTenRing(
  format: InferredFormat,
  draft: RoundDraft,
  { tenRing, isCompoundBow }: ParseOptions,
): InferredFormat {
  const isIndoorTenZone = format.stages.every(
    ({ distanceM, scoringSystem }) =>
      (distanceM ?? Infinity) <= MAX_INDOOR_DISTANCE_M &&
      OUTER_TEN_SYSTEMS.includes(scoringSystem),
  );
  if (!isIndoorTenZone || !isCompoundBow(draft.setupName)) return format;

  const innerTenEnds = draft.ends.map(restrictToInnerTen);
  const arrows = draft.ends.flatMap(end => end.arrows);
  const canBeInnerTen =
    innerTenEnds.every(end => end.target.scoringSystems.length > 0) &&
    canScoreArrows('10_zone_compound', arrows) &&
    countConflicts('10_zone_compound', arrows) <=
      countConflicts('10_zone', arrows);
  if (!canBeInnerTen || tenRing === 'whole') return format;
  if (!tenRing)
    throw new ImportError({ cause: 'ambiguousTens', line: draft.line });
  return inferFormat(innerTenEnds, `${draft.formatName} Compound`);
}
