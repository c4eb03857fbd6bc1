import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../theme';
import { ScreenHeader } from './ScreenHeader';

interface Props extends PropsWithChildren {
  title: string;
  /** Icon buttons at the end of the header. */
  headerActions?: ReactNode;
  /** Full-width actions, fixed above the tab bar and the keyboard. */
  footer?: ReactNode;
  /** `fixed` is for content that fits the screen or is a `List`. */
  layout?: 'scroll' | 'fixed';
}

export function Screen({
  title,
  headerActions,
  footer,
  layout = 'scroll',
  children,
}: Props) {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.fill, safeAreaPadding]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScreenHeader title={title} actions={headerActions} />
        {layout === 'scroll' ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, styles.scrollContent]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.fill]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: SPACING.xs, paddingHorizontal: SPACING.md },
  scrollContent: { flexGrow: 1, gap: SPACING.md, paddingBottom: SPACING.md },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
