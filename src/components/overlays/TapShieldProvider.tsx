import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { createRequiredContext } from '../../createRequiredContext';
import { MIN_TOUCH_SIZE } from '../../theme';

export const DOUBLE_TAP_INTERVAL_MS = 400;

interface PagePosition {
  pageX: number;
  pageY: number;
}

const [TapShieldContext, useTapShield] =
  createRequiredContext<(tap: PagePosition) => void>('TapShieldContext');

export { useTapShield };

/**
 * Briefly covers the position of a tap, so that the second tap of a double tap does not
 * reach a control that the first one revealed there.
 */
export function TapShieldProvider({ children }: PropsWithChildren) {
  const rootRef = useRef<View>(null);
  const [position, setPosition] = useState<{
    left: number;
    top: number;
  } | null>(null);

  const shieldTap = useCallback(({ pageX, pageY }: PagePosition) => {
    // A press from a screen reader or a keyboard has no position.
    if (!pageX || !pageY) return;
    rootRef.current?.measure((_x, _y, _width, _height, rootX, rootY) =>
      setPosition({ left: pageX - rootX, top: pageY - rootY }),
    );
  }, []);

  useEffect(() => {
    if (!position) return;
    const timer = setTimeout(() => setPosition(null), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [position]);

  return (
    <TapShieldContext value={shieldTap}>
      <View ref={rootRef} collapsable={false} style={styles.root}>
        {children}
        {position && (
          <View collapsable={false} style={[styles.shield, position]} />
        )}
      </View>
    </TapShieldContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  shield: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    margin: -MIN_TOUCH_SIZE / 2,
    // On Android, gesture handlers look through a view that has no background.
    backgroundColor: '#00000001',
  },
});
