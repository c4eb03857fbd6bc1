import { delay } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  DOUBLE_TAP_INTERVAL_MS,
  useTapShield,
} from './overlays/TapShieldProvider';
import { useErrorToast } from './overlays/ToastContext';

export interface TapProps {
  /** May return a promise. If it throws or rejects, the archer sees the error in a toast. */
  onPress(): unknown;
  isDisabled?: boolean;
  /** Acts on every tap, as a keypad key does. By default, a double tap acts once. */
  isRepeatable?: boolean;
}

interface Props
  extends
    TapProps,
    Omit<PressableProps, 'onPress' | 'disabled' | 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  /** `isBusy` is true once `onPress` has run long enough to need a progress indicator. */
  children: ReactNode | ((isBusy: boolean) => ReactNode);
}

/** The base of every control: pressed feedback, a double-tap guard and error display. */
export function Tappable({
  onPress,
  isDisabled,
  isRepeatable,
  style,
  children,
  ...pressableProps
}: Props) {
  const showError = useErrorToast();
  const shieldTap = useTapShield();
  const [phase, setPhase] = useState<'idle' | 'guarded' | 'busy'>('idle');

  async function runAction() {
    try {
      await onPress();
    } catch (error) {
      showError(error);
    }
  }

  async function runGuardedAction({ nativeEvent }: GestureResponderEvent) {
    shieldTap(nativeEvent);
    setPhase('guarded');
    const action = runAction();
    const interval = delay(DOUBLE_TAP_INTERVAL_MS).then(() => 'elapsed');
    if (await Promise.race([action, interval])) setPhase('busy');
    await Promise.all([action, interval]);
    setPhase('idle');
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={isDisabled || phase !== 'idle'}
      onPress={isRepeatable ? runAction : runGuardedAction}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      {typeof children === 'function' ? children(phase === 'busy') : children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
