import { meanBy } from 'es-toolkit';
import {
  calculateRequiredTotal,
  listSideArrows,
  MATCH_LENGTHS,
  MAX_MATCH_ARROW_VALUE,
  replayTurns,
  type Side,
} from '../../../../core/matches';
import { sumArrowValues } from '../../../../core/scoring';
import { i18n } from '../../../i18n';
import {
  formatMatchScore,
  formatOpponentName,
  formatScore,
} from '../matchText';
import type { PlayStep, PlayView } from './useMatchPlay';

interface Commentary {
  headline: string;
  detail?: string;
}

const t = i18n.getFixedT(null, null, 'matches.commentary');

/**
 * What `side` still needs from its remaining arrows, if the other side's end totals `otherTotal`.
 * The goal is a tie if a tie is the best reachable result.
 */
function calculateMissingPoints(
  { match, arrows }: PlayView,
  side: Side,
  otherTotal: number,
) {
  const currentTotal = sumArrowValues(arrows[side]);
  const remainingArrowCount =
    MATCH_LENGTHS[match.format].arrowsPerEnd - arrows[side].length;
  const maxTotal = currentTotal + remainingArrowCount * MAX_MATCH_ARROW_VALUE;
  const required = calculateRequiredTotal(match, side, otherTotal, maxTotal);
  return {
    total: required.total - currentTotal,
    goal: t(`goals.${required.goal}`),
    isReachable: required.total <= maxTotal,
  };
}

/** The opponent's arrows are hidden, so the required total is an estimate from their average. */
function describeEntry(view: PlayView): Commentary {
  const { match, arrows } = view;
  const { phase } = replayTurns(match);
  if (phase === 'shootOff')
    return { headline: t('shootOff'), detail: t('shootOffRule') };
  if (phase === 'measurement')
    return { headline: t('markArrow'), detail: t('markHint') };

  const { arrowsPerEnd } = MATCH_LENGTHS[match.format];
  if (arrows.a.length === arrowsPerEnd) {
    return {
      headline: t('youShot', { total: sumArrowValues(arrows.a) }),
      detail: t('checkArrows'),
    };
  }
  if (match.aiRating === null && match.turns.length === 0) {
    return {
      headline: t('shoot', { count: arrowsPerEnd }),
      detail: t('hidden'),
    };
  }

  const averageArrow =
    match.aiRating ??
    meanBy(listSideArrows(match.turns, 'b'), arrow => arrow.value);
  const expectedTotal = Math.round(averageArrow * arrowsPerEnd);
  const { total, goal, isReachable } = calculateMissingPoints(
    view,
    'a',
    expectedTotal,
  );
  const detail = t(isReachable ? 'assumedTotal' : 'averageTotal', {
    total: expectedTotal,
  });
  if (!isReachable) return { headline: t('behind'), detail };
  if (total <= 0) return { headline: t('ahead', { goal }), detail };
  return {
    headline: t(arrows.a.length > 0 ? 'youNeedMore' : 'youNeed', {
      total,
      goal,
    }),
    detail,
  };
}

function describeReveal(view: PlayView, name: string): Commentary {
  const { match, arrows } = view;
  const ownTotal = sumArrowValues(arrows.a);
  const { total, goal, isReachable } = calculateMissingPoints(
    view,
    'b',
    ownTotal,
  );
  const isUndecided =
    replayTurns(match).phase === 'end' && isReachable && total > 0;
  return {
    headline: isUndecided
      ? t(arrows.b.length > 0 ? 'opponentNeedsMore' : 'opponentNeeds', {
          name,
          total,
          goal,
        })
      : t('opponentShoots', { name }),
    detail: t('youShot', { total: ownTotal }),
  };
}

function describeEndResult({ match, arrows }: PlayView, name: string): string {
  if (match.format !== 'sets') {
    const { scoreA, scoreB } = replayTurns(match);
    if (scoreA === scoreB) return t('tied');
    return t(scoreA > scoreB ? 'leading' : 'trailing', {
      name,
      margin: Math.abs(scoreA - scoreB),
    });
  }
  const margin = sumArrowValues(arrows.a) - sumArrowValues(arrows.b);
  if (margin === 0) return t('setTied');
  return margin > 0 ? t('setWon') : t('setLost', { name });
}

function describeTurnResult(view: PlayView, name: string): Commentary {
  const { match, arrows } = view;
  const { phase } = replayTurns(match);
  if (match.turns.at(-1)?.kind !== 'end') {
    return {
      headline: t(phase === 'measurement' ? 'equalArrows' : 'shootAgain'),
      detail: t('shootOffRule'),
    };
  }
  return {
    headline: describeEndResult(view, name),
    detail:
      phase === 'shootOff'
        ? t('toShootOff', { score: formatMatchScore(match) })
        : t('endTotals', {
            own: sumArrowValues(arrows.a),
            other: sumArrowValues(arrows.b),
          }),
  };
}

function describeMatchResult({ match }: PlayView, name: string): Commentary {
  const { finishReason, winner } = match;
  if (finishReason === 'accountDeleted')
    return { headline: t('accountDeleted') };
  if (finishReason === 'conceded') {
    return {
      headline:
        winner === 'a' ? t('opponentConceded', { name }) : t('youConceded'),
    };
  }
  const { scoreA, scoreB } = replayTurns(match);
  const lastTurnKind = match.turns.at(-1)?.kind ?? 'end';
  const hadTieBreak = lastTurnKind !== 'end' || scoreA === scoreB;
  return {
    headline:
      winner === 'a'
        ? t('matchWon', { score: formatScore(scoreA, scoreB) })
        : t('matchLost', { name, score: formatScore(scoreB, scoreA) }),
    detail: hadTieBreak ? t(`tieBreaks.${lastTurnKind}`) : undefined,
  };
}

const DESCRIBERS: Record<
  PlayStep,
  (view: PlayView, name: string) => Commentary
> = {
  entering: describeEntry,
  submitted: (_view, name) => ({
    headline: t('waiting', { name }),
    detail: t('hidden'),
  }),
  revealing: describeReveal,
  turnResult: describeTurnResult,
  abandoned: ({ match }, name) => ({
    headline: t('abandoned'),
    detail: t(`resumeRequestedBy.${match.resumeRequestedBy ?? 'nobody'}`, {
      name,
    }),
  }),
  finished: describeMatchResult,
};

export function describePlay(view: PlayView): Commentary {
  return DESCRIBERS[view.step](view, formatOpponentName(view.match));
}
