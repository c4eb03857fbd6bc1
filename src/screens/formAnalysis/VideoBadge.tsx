import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '../../components/AppText';
import { OVERLAY_COLORS, RADIUS, SPACING } from '../../theme';

interface Props extends PropsWithChildren {
  label?: string;
  style?: ViewStyle;
}

/** A label that stays legible over any picture. `children` precede it. */
export function VideoBadge({ label, style, children }: Props) {
  return (
    <View style={[styles.badge, style]}>
      {children}
      {label !== undefined && (
        <AppText variant="stats" color="onPrimary">
          {label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.chip,
    backgroundColor: OVERLAY_COLORS.scrim,
  },
});
