import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScorecardRow } from '../../../core/scoring';
import { createThemedStyles, SPACING } from '../../theme';
import { AppText } from '../AppText';
import { EndArrows, type ArrowSelectionProps } from './EndArrows';

interface Props extends ArrowSelectionProps {
  row: ScorecardRow;
  /** Shown above the first end of each distance. */
  heading: string | null;
}

/** Compares props by value, so that a tap renders only the end that it changed. */
export const ScorecardLine = memo(function ScorecardLine({
  row,
  heading,
  ...selectionProps
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { endNumber, total, runningTotal } = row;
  return (
    <View style={styles.line}>
      {heading !== null && (
        <AppText variant="button" color="accent" style={styles.note}>
          {heading}
        </AppText>
      )}
      {row.isOverfull && (
        <AppText variant="caption" color="warning" style={styles.note}>
          {t(
            row.duplicate
              ? 'rounds.scorecard.duplicate'
              : 'rounds.scorecard.overfull',
          )}
        </AppText>
      )}
      <View style={styles.cells}>
        <AppText
          variant="stats"
          color="mutedText"
          isCentered
          maxFontSizeMultiplier={1.2}
          style={styles.endNumber}
        >
          {endNumber}
        </AppText>
        <EndArrows row={row} badgeSize={34} {...selectionProps} />
        <View
          accessible
          role="group"
          aria-label={t('rounds.scorecard.totals', {
            end: endNumber,
            total,
            runningTotal,
          })}
          style={styles.totals}
        >
          <AppText variant="number">{total}</AppText>
          <AppText
            variant="stats"
            color="mutedText"
            maxFontSizeMultiplier={1.1}
            style={styles.runningTotal}
          >
            {runningTotal}
          </AppText>
        </View>
      </View>
    </View>
  );
}, isEqual);

const useStyles = createThemedStyles(colors => ({
  line: {
    paddingVertical: 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  note: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.sm },
  cells: { flexDirection: 'row', alignItems: 'center' },
  endNumber: { minWidth: 28 },
  totals: { flexGrow: 1, alignItems: 'flex-end', paddingRight: SPACING.sm },
  runningTotal: { fontSize: 12 },
}));
