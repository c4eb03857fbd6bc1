import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScorecardRow } from '../../../core/scoring';
import { formatArrowValue } from '../../format/rounds';
import { MIN_TOUCH_SIZE } from '../../theme';
import { ArrowBadge } from '../ArrowBadge';
import { Tappable } from '../Tappable';

export interface ArrowSelectionProps {
  selectedArrowId?: string | null;
  /** Without it, the arrows are read-only. */
  onSelectArrow?(arrowId: string): void;
}

interface Props extends ArrowSelectionProps {
  row: ScorecardRow;
  badgeSize: number;
}

/** The arrows of one end, followed by its empty slots. */
export function EndArrows({
  row,
  badgeSize,
  selectedArrowId,
  onSelectArrow,
}: Props) {
  const { t } = useTranslation();
  const { arrowsPerEnd, scoringSystem } = row.stage;
  const cellSize = Math.max(badgeSize + 8, MIN_TOUCH_SIZE);
  const cellStyle = [styles.cell, { width: cellSize, height: cellSize }];

  return (
    <View style={styles.arrows}>
      {range(Math.max(arrowsPerEnd, row.arrows.length)).map(slotIndex => {
        const arrow = row.arrows[slotIndex] ?? null;
        const badge = (
          <ArrowBadge
            arrow={arrow}
            scoringSystem={scoringSystem}
            size={badgeSize}
            isOutlined={arrow?.id === selectedArrowId}
          />
        );
        if (!arrow)
          return (
            <View key={slotIndex} style={cellStyle}>
              {badge}
            </View>
          );

        const label = t('rounds.scorecard.arrow', {
          end: row.endNumber,
          arrow: slotIndex + 1,
          value: formatArrowValue(arrow),
        });
        return onSelectArrow ? (
          <Tappable
            key={slotIndex}
            aria-label={label}
            isRepeatable
            style={cellStyle}
            onPress={() => onSelectArrow(arrow.id)}
          >
            {badge}
          </Tappable>
        ) : (
          <View
            key={slotIndex}
            accessible
            role="img"
            aria-label={label}
            style={cellStyle}
          >
            {badge}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  arrows: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap' },
  cell: { alignItems: 'center', justifyContent: 'center' },
});
