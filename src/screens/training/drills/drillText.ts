import { BOW_TYPES } from '../../../../core/protocol/entities/profile';
import {
  getDrill,
  type Drill,
  type DrillId,
  type DrillText,
} from '../../../../core/training';
import { findGlossaryTerms } from '../../../components/glossary/glossaryTerms';
import { joinParts } from '../../../format/text';
import { i18n } from '../../../i18n';

export function getDrillText(drillId: DrillId): DrillText {
  return i18n.t(`training.drillTexts.${getDrill(drillId).key}`, {
    returnObjects: true,
  });
}

export function formatDrillTitle(drillId: DrillId): string {
  return getDrillText(drillId).title;
}

/** The terms in the drill's equipment, steps and notes; empty above beginner level. */
export function listGlossaryTerms({ id, level }: Drill) {
  if (level !== 'beginner') return [];
  const { equipment, steps, success, safety } = getDrillText(id);
  return findGlossaryTerms([equipment, ...steps, success, safety].join(' '));
}

/** The names of the drill's bow types; empty if it suits them all. */
export function listSpecificBowTypes({ bowTypes }: Drill): string[] {
  return bowTypes.length < BOW_TYPES.length
    ? bowTypes.map(bowType => i18n.t(`common.bowTypes.${bowType}`))
    : [];
}

/** "15 min · 24 arrows" */
export function formatWorkload({
  durationMin,
  arrowCount,
}: Pick<Drill, 'durationMin' | 'arrowCount'>): string {
  return joinParts(
    i18n.t('training.minutes', { count: durationMin }),
    arrowCount > 0 && i18n.t('rounds.arrowCount', { count: arrowCount }),
  );
}
