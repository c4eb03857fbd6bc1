import { useLongPressGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DOUBLE_TAP_INTERVAL_MS } from '../overlays/TapShieldProvider';
import type { Size } from '../useLayoutSize';
import type { ViewPoint } from './faceViewport';

/** Larger than any screen: the press continues however far the finger moves. */
const MAX_DRAG_DISTANCE = 10_000;
/** In points. About half a ring, so that a tight group can still be tapped quickly. */
const DOUBLE_TAP_SLOP = 7;

interface Tap extends ViewPoint {
  timeMs: number;
}

function isDoubleTap(first: Tap | null, second: Tap): boolean {
  'worklet';
  return (
    first !== null &&
    second.timeMs - first.timeMs < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP_SLOP
  );
}

/**
 * Tracks one finger on the UI thread, and calls `onRelease` where it lifts. A release
 * outside `size`, a second finger and the second tap of a double tap are ignored.
 */
export function usePlotGesture(
  { width, height }: Size,
  onRelease: (point: ViewPoint) => void,
) {
  const touch = useSharedValue<ViewPoint>({ x: 0, y: 0 });
  const isPressed = useSharedValue(false);
  const isMultiTouch = useSharedValue(false);
  const lastTap = useSharedValue<Tap | null>(null);

  const gesture = useLongPressGesture({
    minDuration: 0,
    maxDistance: MAX_DRAG_DISTANCE,
    shouldCancelWhenOutside: false,
    onTouchesDown: ({ numberOfTouches, changedTouches: [finger] }) => {
      'worklet';
      if (finger) touch.set(finger);
      isMultiTouch.set(numberOfTouches > 1);
      isPressed.set(!isMultiTouch.get());
    },
    onTouchesMove: ({ changedTouches: [finger] }) => {
      'worklet';
      if (finger) touch.set(finger);
    },
    onTouchesUp: ({ changedTouches: [finger] }) => {
      'worklet';
      if (!finger || isMultiTouch.get()) return;
      const { x, y } = finger;
      // Timed here: a busy JavaScript thread would receive separate taps together.
      const tap = { x, y, timeMs: Date.now() };
      const isInside = x >= 0 && x <= width && y >= 0 && y <= height;
      if (!isInside || isDoubleTap(lastTap.get(), tap)) return;
      lastTap.set(tap);
      scheduleOnRN(onRelease, tap);
    },
    onFinalize: () => {
      'worklet';
      isPressed.set(false);
    },
  });

  return { gesture, touch, isPressed };
}
