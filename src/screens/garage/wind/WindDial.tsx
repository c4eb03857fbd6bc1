import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { Field } from '../../../components/form/Field';
import { Tappable } from '../../../components/Tappable';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  RING_SWATCHES,
  useTheme,
} from '../../../theme';

const HOURS = range(1, 13);
const DEGREES_PER_HOUR = 30;
/** The smallest radius at which 12 touch targets fit side by side. */
const HOUR_RADIUS = 86;
const RADIUS = HOUR_RADIUS + MIN_TOUCH_SIZE / 2;
/** Three arrows that blow from 12 o'clock. */
const WIND_PATH =
  'M0 -30V30m-7 -9l7 9l7 -9M-20 -18V16m-5 -6l5 6l5 -6M20 -18V16m-5 -6l5 6l5 -6';

function getHourPosition(hour: number) {
  const angle = (hour * DEGREES_PER_HOUR * Math.PI) / 180;
  return {
    left: HOUR_RADIUS * (1 + Math.sin(angle)),
    top: HOUR_RADIUS * (1 - Math.cos(angle)),
  };
}

interface Props {
  clockHour: number;
  onChange(clockHour: number): void;
}

/** The range from above, with the target at 12 o'clock and the bow at 6. */
export function WindDial({ clockHour, onChange }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const label = t('garage.wind.direction');
  return (
    <View style={styles.field}>
      <Field label={label}>
        <View role="radiogroup" aria-label={label} style={styles.dial}>
          <Svg width={2 * RADIUS} height={2 * RADIUS}>
            <G
              transform={`translate(${RADIUS} ${RADIUS})`}
              fill="none"
              strokeLinecap="round"
              strokeLinejoin="round"
            >
              <Circle r={RADIUS - MIN_TOUCH_SIZE - 1} stroke={colors.divider} />
              <Path
                d="M0 40V-40"
                stroke={colors.border}
                strokeDasharray="2 5"
              />
              <Circle cy={-48} r={9} fill={RING_SWATCHES.blue.fill} />
              <Circle cy={-48} r={6} fill={RING_SWATCHES.red.fill} />
              <Circle cy={-48} r={3} fill={RING_SWATCHES.gold.fill} />
              <Path
                d="M-11 50Q0 37 11 50L0 56ZM0 56V39"
                stroke={colors.mutedText}
                strokeWidth={1.3}
              />
              <Path
                d={WIND_PATH}
                transform={`rotate(${clockHour * DEGREES_PER_HOUR})`}
                stroke={colors.accent}
                strokeWidth={2.5}
              />
            </G>
          </Svg>
          {HOURS.map(hour => (
            <Tappable
              key={hour}
              role="radio"
              aria-label={t('garage.wind.hour', { hour })}
              aria-checked={hour === clockHour}
              isRepeatable
              style={[
                styles.hour,
                getHourPosition(hour),
                hour === clockHour && styles.selectedHour,
              ]}
              onPress={() => onChange(hour)}
            >
              <AppText
                variant="button"
                color={hour === clockHour ? 'onPrimary' : 'mutedText'}
              >
                {hour}
              </AppText>
            </Tappable>
          ))}
        </View>
      </Field>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { width: 2 * RADIUS },
  dial: { borderRadius: RADIUS, backgroundColor: colors.surface },
  hour: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  selectedHour: { backgroundColor: colors.primary },
}));
