import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ArrowValue, ScoringSystem } from '../../../../core/scoring';
import { ArrowBadge } from '../../../components/ArrowBadge';
import { formatArrowValue } from '../../../format/rounds';

const BADGE_GAP = 3;

interface Props {
  /** The archer who shot `arrows`, for screen readers. */
  name: string;
  arrows: readonly ArrowValue[];
  scoringSystem: ScoringSystem;
  slotCount: number;
  slotsPerLine?: number;
  badgeSize: number;
}

/** One side's arrows in a turn, followed by its empty slots. */
export function ArrowRow({
  name,
  arrows,
  scoringSystem,
  slotCount,
  slotsPerLine = slotCount,
  badgeSize,
}: Props) {
  const { t } = useTranslation();
  const values = arrows.map(formatArrowValue).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={t('matches.board.arrowsLabel', {
        name,
        arrows: values || t('matches.board.noArrows'),
      })}
      style={[styles.row, { maxWidth: slotsPerLine * (badgeSize + BADGE_GAP) }]}
    >
      {range(slotCount).map(index => (
        <ArrowBadge
          key={index}
          arrow={arrows[index] ?? null}
          scoringSystem={scoringSystem}
          size={badgeSize}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: BADGE_GAP },
});
