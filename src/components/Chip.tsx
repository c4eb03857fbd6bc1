import { View } from 'react-native';
import {
  createThemedStyles,
  FONTS,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '../theme';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  /** Read by screen readers in place of an abbreviated `label`. */
  accessibleLabel?: string;
  /** `checkbox` toggles, `radio` is one of several choices, and `button` acts. */
  role: 'checkbox' | 'radio' | 'button';
  isSelected?: boolean;
  onPress(): unknown;
}

export function Chip({
  label,
  accessibleLabel = label,
  role,
  isSelected = false,
  onPress,
}: Props) {
  const styles = useStyles();
  return (
    <Tappable
      role={role}
      aria-label={accessibleLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      isRepeatable={role !== 'button'}
      style={styles.touchTarget}
      onPress={onPress}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <AppText
          variant="chip"
          color={isSelected ? 'onPrimary' : 'mutedText'}
          isCentered
          style={isSelected && styles.selectedLabel}
        >
          {label}
        </AppText>
      </View>
    </Tappable>
  );
}

const useStyles = createThemedStyles(colors => ({
  touchTarget: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  chip: {
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  selectedLabel: { fontFamily: FONTS.semiBold },
}));
