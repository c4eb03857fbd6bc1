import {
  getFaceRadiusMm,
  hasInnerTen,
  replayTurns,
  type MatchArrow,
  type MatchTarget,
} from '../../../core/matches';
import { formatDistances, formatQuantity } from '../../format/quantities';
import { joinParts } from '../../format/text';
import { i18n } from '../../i18n';
import { isInvitation, type OwnMatch } from './ownMatch';

export function formatOpponentName({ names }: OwnMatch): string {
  return names.b ?? i18n.t('matches.deletedArcher');
}

/** The opponent, marked if it is an AI, or the code of a room that nobody has joined. */
export function formatMatchTitle(match: OwnMatch): string {
  if (match.status === 'waiting' && !match.names.b)
    return i18n.t('matches.list.room', { code: match.roomCode });
  const name = formatOpponentName(match);
  return match.opponentType === 'ai'
    ? i18n.t('matches.aiName', { name })
    : name;
}

export function formatScore(own: number, other: number): string {
  return i18n.t('matches.score', { own, other });
}

export function formatMatchScore(match: OwnMatch): string {
  const { scoreA, scoreB } = replayTurns(match);
  return formatScore(scoreA, scoreB);
}

export function formatMatchStatus(match: OwnMatch): string {
  const { status, winner } = match;
  if (isInvitation(match)) return i18n.t('matches.statuses.invited');
  if (match.resumeRequestedBy === 'b')
    return i18n.t('matches.statuses.resumeRequested');
  if (status !== 'finished') return i18n.t(`matches.statuses.${status}`);
  if (!winner) return i18n.t('matches.statuses.noResult');
  if (winner === 'a') return i18n.t('matches.statuses.won');
  return i18n.t(
    `matches.statuses.${match.finishReason === 'conceded' ? 'conceded' : 'lost'}`,
  );
}

export function formatTargetDistance(target: MatchTarget): string {
  return formatDistances([target.distanceM], target.distanceUnit);
}

/** The distance of a shoot-off arrow from the centre; null unless it was measured. */
export function formatMeasurement(
  arrow: MatchArrow | undefined,
  target: MatchTarget,
): string | null {
  if (arrow?.radius === undefined) return null;
  return formatQuantity(
    Math.round(arrow.radius * getFaceRadiusMm(target)),
    i18n.t('matches.board.millimetres'),
  );
}

/** "Sets · 70 m · 122 cm face" */
export function formatMatchSettings({ format, target }: OwnMatch): string {
  return joinParts(
    i18n.t(`matches.formats.${format}`),
    formatTargetDistance(target),
    i18n.t('rounds.faceSize', { diameters: target.faceDiameterCm }),
    hasInnerTen(target) && i18n.t('rounds.setup.innerTen'),
  );
}
