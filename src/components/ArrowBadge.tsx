import { View } from 'react-native';
import {
  isSameArrowValue,
  SCORING_RINGS,
  type ArrowValue,
  type ScoringSystem,
} from '../../core/scoring';
import { formatArrowValue } from '../format/rounds';
import { createThemedStyles, RING_SWATCHES, type Swatch } from '../theme';
import { AppText } from './AppText';

export function getArrowSwatch(
  arrow: ArrowValue,
  scoringSystem: ScoringSystem,
): Swatch {
  const ring = SCORING_RINGS[scoringSystem].find(candidate =>
    isSameArrowValue(candidate, arrow),
  );
  return RING_SWATCHES[ring?.color ?? 'miss'];
}

interface Props {
  /** Null draws the empty slot of an arrow that has not been shot. */
  arrow: ArrowValue | null;
  scoringSystem: ScoringSystem;
  size: number;
  isOutlined?: boolean;
}

/** An arrow's value in the colour of its ring. */
export function ArrowBadge({ arrow, scoringSystem, size, isOutlined }: Props) {
  const styles = useStyles();
  const circle = [
    styles.badge,
    { width: size, height: size, borderRadius: size / 2 },
  ];
  if (!arrow) return <View style={[circle, styles.emptySlot]} />;

  const { fill, foreground } = getArrowSwatch(arrow, scoringSystem);
  return (
    <View
      style={[circle, { backgroundColor: fill }, isOutlined && styles.outlined]}
    >
      <AppText
        variant="number"
        maxFontSizeMultiplier={1.3}
        style={{ color: foreground, fontSize: size * 0.44 }}
      >
        {formatArrowValue(arrow)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
  },
  emptySlot: { borderStyle: 'dashed' },
  outlined: {
    boxShadow: `0 0 0 1px ${colors.surface}, 0 0 0 4px ${colors.text}`,
  },
}));
