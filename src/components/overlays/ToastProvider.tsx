import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useReducer, type PropsWithChildren } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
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

export function ToastProvider({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useReducer(selectToast, null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View
          role="alert"
          style={[
            styles.toast,
            toast.isError && styles.errorToast,
            !toast.action && styles.inert,
            { top: insets.top + TOP_OFFSET },
          ]}
        >
          {toast.isError && <Icon icon={CircleAlert} color="error" />}
          <AppText style={styles.message}>{toast.message}</AppText>
          {toast.action && (
            <Button
              variant="text"
              label={toast.action.label}
              onPress={() => {
                setToast(null);
                return toast.action?.onPress();
              }}
            />
          )}
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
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
