import { useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedProps,
  useAnimatedReaction,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import {
  getArrowValue,
  isSameArrowValue,
  type ArrowValue,
  type ScoringSystem,
} from '../../../core/scoring';
import { createThemedStyles, OVERLAY_COLORS } from '../../theme';
import { ArrowBadge } from '../ArrowBadge';
import { toFacePoint, type FaceViewport, type ViewPoint } from './faceViewport';
import { FaceShapes } from './TargetFace';

const DIAMETER = 104;
const RADIUS = DIAMETER / 2;
const MAGNIFICATION = 3;
const FINGER_CLEARANCE = 36;

const AnimatedGroup = Animated.createAnimatedComponent(G);

/** The top left corner: above the finger, or beside it where there is no room above. */
function getLensPosition(viewWidth: number, touch: ViewPoint): ViewPoint {
  'worklet';
  const y = touch.y - FINGER_CLEARANCE - DIAMETER;
  if (y >= 0) return { x: clamp(touch.x - RADIUS, 0, viewWidth - DIAMETER), y };
  const x =
    touch.x > viewWidth / 2
      ? touch.x - FINGER_CLEARANCE - DIAMETER
      : touch.x + FINGER_CLEARANCE;
  return { x, y: 0 };
}

interface Props extends PropsWithChildren {
  scoringSystem: ScoringSystem;
  /** The viewport of the face under the finger. */
  viewport: FaceViewport;
  touch: SharedValue<ViewPoint>;
  isPressed: SharedValue<boolean>;
}

/** Follows `touch` on the UI thread. React renders only when the value under it changes. */
export function Magnifier({ isPressed, ...lensProps }: Props) {
  const { scoringSystem, viewport, touch } = lensProps;
  const [arrow, setArrow] = useState<ArrowValue | null>(null);

  function updateArrow(point: ViewPoint | null) {
    const next =
      point && getArrowValue(toFacePoint(viewport, point), scoringSystem);
    setArrow(current =>
      current && next && isSameArrowValue(current, next) ? current : next,
    );
  }
  useAnimatedReaction(
    () => (isPressed.get() ? touch.get() : null),
    point => scheduleOnRN(updateArrow, point),
  );

  return arrow && <Lens {...lensProps} arrow={arrow} />;
}

function Lens({
  scoringSystem,
  viewport: { width, height, center, scale },
  touch,
  arrow,
  children,
}: Omit<Props, 'isPressed'> & { arrow: ArrowValue }) {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = getLensPosition(width, touch.get());
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const faceProps = useAnimatedProps(() => ({
    transform: [
      { translateX: RADIUS - touch.get().x * MAGNIFICATION },
      { translateY: RADIUS - touch.get().y * MAGNIFICATION },
    ],
  }));
  const magnifiedViewport = {
    center,
    width: width * MAGNIFICATION,
    height: height * MAGNIFICATION,
    scale: scale * MAGNIFICATION,
  };

  return (
    <Animated.View testID="magnifier" style={[styles.magnifier, positionStyle]}>
      <View style={styles.lens}>
        <Svg width={DIAMETER} height={DIAMETER}>
          <AnimatedGroup animatedProps={faceProps}>
            <FaceShapes
              scoringSystem={scoringSystem}
              viewport={magnifiedViewport}
            >
              {children}
            </FaceShapes>
          </AnimatedGroup>
          <Circle
            cx={RADIUS}
            cy={RADIUS}
            r={5}
            fill={OVERLAY_COLORS.marker}
            stroke={OVERLAY_COLORS.markerStroke}
            strokeWidth={1.5}
          />
        </Svg>
      </View>
      <View style={styles.value}>
        <ArrowBadge
          arrow={arrow}
          scoringSystem={scoringSystem}
          size={32}
          isOutlined
        />
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  magnifier: { position: 'absolute', pointerEvents: 'none' },
  lens: {
    width: DIAMETER,
    height: DIAMETER,
    overflow: 'hidden',
    borderRadius: DIAMETER / 2,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 3px ${colors.text}, 0 0 0 5px ${colors.background}`,
  },
  value: { position: 'absolute', top: 0, right: 0 },
}));
