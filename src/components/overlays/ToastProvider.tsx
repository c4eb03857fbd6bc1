import {
  useIsFocused,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {
  useCallback,
  useEffect,
  useReducer,
  type PropsWithChildren,
} from 'react';
import { AccessibilityInfo, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createRequiredContext } from '../../createRequiredContext';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { ToastContext, type Toast } from './ToastContext';

const TOAST_DURATION_MS = 6000;
/** Clears the screen header. */
const TOP_OFFSET = 56;

function selectToast(current: Toast | null, next: Toast | null) {
  return current && next?.isLowPriority ? current : next;
}

interface ToastState {
  toast: Toast | null;
  dismissToast(): void;
  /** Adds `delta` to the number of focused outlets. */
  adjustOutletCount(delta: number): void;
}

const [ToastStateContext, useToastState] =
  createRequiredContext<ToastState>('ToastStateContext');

export function ToastProvider({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useReducer(selectToast, null);
  const [outletCount, adjustOutletCount] = useReducer(
    (count: number, delta: number) => count + delta,
    0,
  );
  const dismissToast = useCallback(() => setToast(null), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      <ToastStateContext value={{ toast, adjustOutletCount, dismissToast }}>
        {children}
        {outletCount === 0 && (
          <ToastCard
            style={[styles.floating, { top: insets.top + TOP_OFFSET }]}
          />
        )}
      </ToastStateContext>
    </ToastContext>
  );
}

/** While its screen is focused, toasts appear here instead of under the header. */
export function ToastOutlet({ style }: Pick<ViewProps, 'style'>) {
  const { adjustOutletCount } = useToastState();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    adjustOutletCount(1);
    return () => adjustOutletCount(-1);
  }, [adjustOutletCount, isFocused]);
  return isFocused && <ToastCard style={style} />;
}

/** Dismisses a toast that has an action once the route on which it appeared loses focus. */
export function ToastRouteScope({
  navigation,
}: {
  navigation: NavigationContainerRef<ParamListBase>;
}) {
  const { toast, dismissToast } = useToastState();
  useEffect(() => {
    if (!toast?.action) return;
    const routeKey = navigation.getCurrentRoute()?.key;
    return navigation.addListener('state', () => {
      if (navigation.getCurrentRoute()?.key !== routeKey) dismissToast();
    });
  }, [dismissToast, navigation, toast]);
  return null;
}

function ToastCard({ style }: Pick<ViewProps, 'style'>) {
  const styles = useStyles();
  const { toast, dismissToast } = useToastState();
  if (!toast) return null;
  const { message, isError, action } = toast;

  return (
    <View
      role="alert"
      style={[
        styles.toast,
        isError && styles.errorToast,
        !action && styles.inert,
        style,
      ]}
    >
      {isError && <Icon icon={CircleAlert} color="error" />}
      <AppText style={styles.message}>{message}</AppText>
      {action && (
        <Button
          variant="text"
          label={action.label}
          onPress={() => {
            dismissToast();
            return action.onPress();
          }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  floating: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
  },
  toast: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.default,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.4)',
  },
  errorToast: { borderColor: colors.error },
  inert: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: SPACING.md },
}));
