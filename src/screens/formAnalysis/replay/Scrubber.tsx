import { scaleLinear } from 'd3-scale';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Svg, { Path, Rect } from 'react-native-svg';
import type { Phase, TimeRange } from '../../../../core/formReplay';
import { useLayoutSize } from '../../../components/useLayoutSize';
import { MIN_TOUCH_SIZE, useTheme, type Colors } from '../../../theme';
import { formatReplayTime } from '../sessionText';

const MIDDLE_Y = MIN_TOUCH_SIZE / 2;
const TRACK = { y: MIDDLE_Y - 4, height: 8 };
const THUMB = { y: MIDDLE_Y - 10, width: 8, height: 20, rx: 4 };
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
  const [size, handleLayout] = useLayoutSize();
  const domain = [range.startSeconds, range.endSeconds];
  const scaleX = scaleLinear(domain, [
    THUMB.width,
    (size?.width ?? 0) - THUMB.width,
  ]);
  const getSpan = ({ startSeconds, endSeconds }: TimeRange) => ({
    ...TRACK,
    x: scaleX(startSeconds),
    width: scaleX(endSeconds) - scaleX(startSeconds),
  });

  const seekToTouch = ({ x }: { x: number }) => onSeek(scaleX.invert(x));
  const gesture = useCompetingGestures(
    usePanGesture({
      runOnJS: true,
      activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
      onUpdate: seekToTouch,
    }),
    useTapGesture({ runOnJS: true, onActivate: seekToTouch }),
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
              d={`M${scaleX(releaseTimeSeconds)} ${THUMB.y - 2}l-5 -8h10z`}
              fill={isReleaseCertain ? colors.warning : 'none'}
              stroke={colors.warning}
              strokeWidth={1.5}
              strokeLinejoin="round"
            />
            <Rect
              {...THUMB}
              x={scaleX(timeSeconds) - THUMB.width / 2}
              fill={colors.text}
              stroke={colors.background}
              strokeWidth={1.5}
            />
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  scrubber: { flex: 1, height: MIN_TOUCH_SIZE },
});
