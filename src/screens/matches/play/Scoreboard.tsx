import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MATCH_LENGTHS, replayTurns, SIDES } from '../../../../core/matches';
import { sumArrowValues } from '../../../../core/scoring';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { createThemedStyles, RADIUS, SPACING } from '../../../theme';
import { formatMeasurement, formatOpponentName } from '../matchText';
import { ArrowRow } from './ArrowRow';
import { ScoreboardStatus } from './ScoreboardStatus';
import type { PlayView } from './useMatchPlay';

const BADGE_SIZES = { sets: 36, cumulative: 36, qualification: 28 };

export function Scoreboard({ match, turnIndex, arrows }: PlayView) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { format } = match;
  const { endCount, arrowsPerEnd } = MATCH_LENGTHS[format];
  const isShootOff = turnIndex >= endCount;
  const { scoreA, scoreB } = replayTurns(match);
  const scores = { a: scoreA, b: scoreB };
  const names = { a: t('matches.you'), b: formatOpponentName(match) };
  const turnTitle = isShootOff
    ? t('matches.turns.shootOff')
    : t(`matches.turns.${format === 'sets' ? 'set' : 'end'}`, {
        number: turnIndex + 1,
        endCount,
      });
  const opponentTag =
    match.opponentType === 'ai'
      ? t('matches.aiTag')
      : match.pendingSubmission?.side === 'b' && t('matches.board.hasShot');

  return (
    <View style={styles.board}>
      <View style={styles.header}>
        <AppText variant="chip" color={isShootOff ? 'warning' : 'text'}>
          {turnTitle}
        </AppText>
        <ScoreboardStatus match={match} />
      </View>
      {SIDES.map(side => (
        <View key={side} style={styles.sideRow}>
          <View style={styles.archer}>
            <View style={styles.line}>
              <AppText variant="button" numberOfLines={1} style={styles.name}>
                {names[side]}
              </AppText>
              {side === 'b' && opponentTag !== false && (
                <AppText variant="chip" color="accent" style={styles.tag}>
                  {opponentTag}
                </AppText>
              )}
              {match.winner === side && (
                <Icon icon={Trophy} color="warning" size={16} />
              )}
            </View>
            <View style={[styles.line, styles.arrowLine]}>
              <ArrowRow
                name={names[side]}
                arrows={arrows[side]}
                scoringSystem={match.target.scoringSystem}
                slotCount={isShootOff ? 1 : arrowsPerEnd}
                badgeSize={BADGE_SIZES[format]}
              />
              {arrows[side].length > 0 && (
                <AppText variant="figure" maxFontSizeMultiplier={1.1}>
                  {isShootOff
                    ? formatMeasurement(arrows[side][0], match.target)
                    : sumArrowValues(arrows[side])}
                </AppText>
              )}
            </View>
          </View>
          <View
            accessible
            role="group"
            aria-label={t('matches.board.scoreLabel', {
              name: names[side],
              score: scores[side],
            })}
            style={[styles.score, side === 'a' && styles.ownScore]}
          >
            <AppText
              variant="total"
              color={side === 'a' ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={1.1}
            >
              {scores[side]}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  board: {
    overflow: 'hidden',
    borderRadius: RADIUS.default,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  sideRow: {
    flexDirection: 'row',
    borderTopWidth: 2,
    borderTopColor: colors.background,
  },
  archer: {
    flex: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  arrowLine: { justifyContent: 'space-between' },
  name: { flexShrink: 1 },
  tag: {
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: colors.accent,
  },
  score: {
    width: 84,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.secondary,
  },
  ownScore: { backgroundColor: colors.primary },
}));
