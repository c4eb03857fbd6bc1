import { uniq } from 'es-toolkit';
import type { Round, Stage } from '../../core/protocol/entities/round';
import {
  getExpectedArrowCount,
  getMaxScore,
  type ArrowValue,
  type RoundFormat,
} from '../../core/scoring';
import { i18n } from '../i18n';
import { formatDistances } from './quantities';
import { joinParts } from './text';

export function formatArrowValue({ value, isX }: ArrowValue): string {
  if (isX) return i18n.t('rounds.x');
  return value === 0 ? i18n.t('rounds.miss') : String(value);
}

/** Null when the distances are unmarked. */
export function formatStageDistances(stages: Round['stages']): string | null {
  const distancesM = uniq(stages.flatMap(stage => stage.distanceM ?? []));
  return distancesM.length > 0
    ? formatDistances(distancesM, stages[0].distanceUnit)
    : null;
}

export function formatFaceSizes(stages: readonly Stage[]): string | null {
  const diameters = uniq(stages.flatMap(stage => stage.faceDiameterCm ?? []));
  return diameters.length > 0
    ? i18n.t('rounds.faceSize', {
        diameters: diameters.map(Math.round).join('/'),
      })
    : null;
}

export function formatRoundTitle({
  name,
  roundType,
  stages,
}: RoundFormat): string {
  if (name) return name;
  const distance = formatStageDistances(stages);
  if (roundType !== 'custom' || !distance)
    return i18n.t(`rounds.types.${roundType}`);
  return stages[0].endCount === null
    ? i18n.t('rounds.practiceTitle', { distance })
    : i18n.t('rounds.customTitle', { distance });
}

/** "21 / 60 arrows", or "21 arrows" in open practice. */
export function formatArrowProgress({ stages, arrowCount }: Round): string {
  const expected = getExpectedArrowCount(stages);
  return expected === null
    ? i18n.t('rounds.arrowCount', { count: arrowCount })
    : i18n.t('rounds.arrowProgress', { shot: arrowCount, expected });
}

/** What follows a total: "/ 600 · 7 X", or the arrow count where a maximum would mislead. */
export function formatTotalSuffix(round: Round): string {
  const isFull = round.arrowCount === getExpectedArrowCount(round.stages);
  return joinParts(
    isFull
      ? i18n.t('rounds.outOf', { max: getMaxScore(round.stages) })
      : formatArrowProgress(round),
    round.xCount > 0 && i18n.t('rounds.xCount', { count: round.xCount }),
  );
}
