import { scaleLinear } from 'd3-scale';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import Svg, { Path, Rect } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import type { Phase, TimeRange } from '../../../../core/formReplay';
import { useLayoutSize } from '../../../components/useLayoutSize';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  useTheme,
  type Colors,
} from '../../../theme';
import { formatReplayTime } from '../sessionText';

const MIDDLE_Y = MIN_TOUCH_SIZE / 2;
const TRACK = { y: MIDDLE_Y - 4, height: 8 };
const THUMB = { top: MIDDLE_Y - 10, width: 8, height: 20 };
/** A drag that is not horizontal by this distance scrolls the screen. */
const DRAG_THRESHOLD = 4;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export const PHASE_COLORS: Record<Phase['name'], keyof Colors> = {
  draw: 'mutedText',
  anchor: 'accent',
  release: 'warning',
  followThrough: 'success',
};

interface Props {
  range: TimeRange;
  phases: readonly Phase[];
  timeSeconds: number;
  releaseTimeSeconds: number;
  /** An uncertain release has a hollow marker. */
  isReleaseCertain: boolean;
  onSeek(timeSeconds: number): void;
  onStep(frameCount: number): void;
}

export function Scrubber({
  range,
  phases,
  timeSeconds,
  releaseTimeSeconds,
  isReleaseCertain,
  onSeek,
  onStep,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [size, handleLayout] = useLayoutSize();
  const domain = [range.startSeconds, range.endSeconds];
  const minX = THUMB.width;
  const maxX = (size?.width ?? 0) - THUMB.width;
  const scaleX = scaleLinear(domain, [minX, maxX]);
  const getSpan = ({ startSeconds, endSeconds }: TimeRange) => ({
    ...TRACK,
    x: scaleX(startSeconds),
    width: scaleX(endSeconds) - scaleX(startSeconds),
  });

  // A drag moves the thumb on the UI thread, so that it does not wait for each seek to render.
  const dragX = useSharedValue<number | null>(null);
  const playheadX = scaleX(timeSeconds);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: dragX.get() ?? playheadX }],
  }));

  const seekToX = (x: number) => onSeek(scaleX.invert(x));
  const gesture = useCompetingGestures(
    usePanGesture({
      activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
      onUpdate: ({ x }) => {
        'worklet';
        dragX.set(clamp(x, minX, maxX));
        scheduleOnRN(seekToX, x);
      },
      onFinalize: () => {
        'worklet';
        dragX.set(null);
      },
    }),
    useTapGesture({
      onActivate: ({ x }) => {
        'worklet';
        scheduleOnRN(seekToX, x);
      },
    }),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        role="slider"
        aria-label={t('formAnalysis.replay.position')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(scaleLinear(domain, [0, 100])(timeSeconds))}
        aria-valuetext={formatReplayTime(timeSeconds)}
        accessibilityActions={STEP_ACTIONS}
        style={styles.scrubber}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onLayout={handleLayout}
      >
        {size && (
          <Svg width="100%" height={MIN_TOUCH_SIZE}>
            <Rect {...getSpan(range)} rx={4} fill={colors.divider} />
            {phases.map(phase => (
              <Rect
                key={phase.name}
                {...getSpan(phase)}
                fill={colors[PHASE_COLORS[phase.name]]}
                stroke={colors.background}
              />
            ))}
            <Path
              d={`M${scaleX(releaseTimeSeconds)} ${THUMB.top - 2}l-5 -8h10z`}
              fill={isReleaseCertain ? colors.warning : 'none'}
              stroke={colors.warning}
              strokeWidth={1.5}
              strokeLinejoin="round"
            />
          </Svg>
        )}
        {size && <Animated.View style={[styles.thumb, thumbStyle]} />}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrubber: { flex: 1, height: MIN_TOUCH_SIZE },
  thumb: {
    ...THUMB,
    position: 'absolute',
    left: -THUMB.width / 2,
    borderRadius: THUMB.width / 2,
    borderWidth: 1,
    borderColor: colors.background,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
