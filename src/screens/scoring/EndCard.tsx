import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { EndArrows } from '../../components/scorecard/EndArrows';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { useEndPosition } from './useEndPosition';
import type { Scoring } from './useScoring';

/** The end that the face shows, with steps to the other ends. */
export function EndCard({ round, scorecard, editor }: Scoring) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { viewedRow: row } = editor;
  const position = useEndPosition(round, row);

  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label={t('scoring.showPreviousEnd')}
          isRepeatable
          isDisabled={row.rowIndex === 0}
          onPress={() => editor.showRow(row.rowIndex - 1)}
        />
        <AppText
          variant="stats"
          maxFontSizeMultiplier={1.15}
          isCentered
          style={styles.position}
        >
          {position}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label={t('scoring.showFollowingEnd')}
          isRepeatable
          isDisabled={row === scorecard.rows.at(-1)}
          onPress={() => editor.showRow(row.rowIndex + 1)}
        />
      </View>
      <View style={[styles.row, styles.arrowRow]}>
        <EndArrows
          row={row}
          badgeSize={36}
          selectedArrowId={editor.selection?.arrow.id}
          onSelectArrow={editor.selectArrow}
        />
        <View
          accessible
          role="group"
          aria-label={t('scoring.endTotal', { total: row.total })}
        >
          <AppText variant="total" maxFontSizeMultiplier={1}>
            {row.total}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    marginTop: SPACING.xs,
    borderRadius: RADIUS.default,
    backgroundColor: colors.surface,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  position: { flex: 1 },
  arrowRow: {
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
    paddingBottom: SPACING.xs,
  },
}));
