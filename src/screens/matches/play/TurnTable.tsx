import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  buildMatchScorecard,
  findLeadingSide,
  findShootOffWinner,
  mapSides,
} from '../../../../core/matches';
import { sumArrowValues } from '../../../../core/scoring';
import { AppText } from '../../../components/AppText';
import { createThemedStyles, RADIUS, SPACING } from '../../../theme';
import { formatMeasurement, formatOpponentName } from '../matchText';
import type { OwnMatch } from '../ownMatch';
import { ArrowRow } from './ArrowRow';

const BADGE_SIZE = 28;
const BADGES_PER_LINE = 3;

interface Props {
  match: OwnMatch;
}

/** Every locked end and shoot-off, with the archer on the left and the opponent on the right. */
export function TurnTable({ match }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { ends, shootOffs } = buildMatchScorecard(match);
  if (ends.length === 0) return null;

  const names = { a: t('matches.you'), b: formatOpponentName(match) };
  const nameCells = mapSides(side => (
    <AppText
      variant="chip"
      color="mutedText"
      numberOfLines={1}
      style={[styles.name, side === 'b' && styles.mirroredName]}
    >
      {names[side]}
    </AppText>
  ));
  const rows = [
    ...ends.map((end, index) => ({
      label: String(index + 1),
      arrows: end,
      figures: mapSides(side => sumArrowValues(end[side])),
      winner: findLeadingSide(end, sumArrowValues),
    })),
    ...shootOffs.map(shootOff => ({
      label: t('matches.board.shootOffShort'),
      arrows: mapSides(side => [shootOff[side]]),
      figures: mapSides(side =>
        formatMeasurement(shootOff[side], match.target),
      ),
      winner: findShootOffWinner(shootOff),
    })),
  ];

  return (
    <View style={styles.table}>
      <View style={styles.header}>
        {nameCells.a}
        <AppText variant="chip" color="accent" isCentered style={styles.label}>
          {t(
            `matches.board.columns.${match.format === 'sets' ? 'set' : 'end'}`,
          )}
        </AppText>
        {nameCells.b}
      </View>
      {rows.map(({ label, arrows, figures, winner }, index) => {
        const cells = mapSides(side => (
          <View style={[styles.cell, side === 'b' && styles.mirroredCell]}>
            <ArrowRow
              name={names[side]}
              arrows={arrows[side]}
              scoringSystem={match.target.scoringSystem}
              slotCount={arrows[side].length}
              slotsPerLine={BADGES_PER_LINE}
              badgeSize={BADGE_SIZE}
            />
            <AppText
              variant={side === winner ? 'number' : 'stats'}
              color={side === winner ? 'text' : 'mutedText'}
            >
              {figures[side]}
            </AppText>
          </View>
        ));
        return (
          <View key={index} style={styles.row}>
            {cells.a}
            <AppText
              variant="chip"
              color="accent"
              isCentered
              style={styles.label}
            >
              {label}
            </AppText>
            {cells.b}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  table: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.default,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', paddingVertical: SPACING.sm },
  name: { flex: 1 },
  mirroredName: { textAlign: 'right' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  cell: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  mirroredCell: { flexDirection: 'row-reverse' },
  label: { minWidth: 52 },
}));
