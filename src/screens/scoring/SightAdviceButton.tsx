import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BowType } from '../../../core/protocol/entities/profile';
import { calculateRadius } from '../../../core/scoring';
import type { SightAdvice } from '../../../core/statistics';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { useProfile } from '../../data/contexts';
import { formatLength } from '../../format/quantities';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '../../theme';

interface Props {
  advice: SightAdvice;
  bowType: BowType;
  onPress(advice: SightAdvice): unknown;
}

export function SightAdviceButton({ advice, bowType, onPress }: Props) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const styles = useStyles();
  const { offsetCm } = advice;
  // A sight moves toward the group; a barebow's point of aim moves away from it.
  const sign = bowType === 'barebow' ? -1 : 1;
  const rotate = `${-Math.atan2(sign * offsetCm.y, sign * offsetCm.x)}rad`;

  return (
    <Tappable style={styles.button} onPress={() => onPress(advice)}>
      <View style={{ transform: [{ rotate }] }}>
        <Icon icon={ArrowRight} color="warning" size={20} />
      </View>
      <View>
        <AppText variant="chip" color="warning">
          {t('scoring.sight.advice', { context: bowType })}
        </AppText>
        <AppText variant="chip">
          {t('scoring.sight.offset', {
            length: formatLength(calculateRadius(offsetCm), units),
          })}
        </AppText>
      </View>
    </Tappable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.default,
    borderWidth: 1,
    borderColor: colors.warning,
    backgroundColor: colors.surface,
  },
}));
