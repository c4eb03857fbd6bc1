import type { PropsWithChildren, ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import { AppText } from '../../components/AppText';
import { Tappable, type TapProps } from '../../components/Tappable';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { Avatar } from './Avatar';

interface Props extends PropsWithChildren, TapProps, AccessibilityProps {
  name: string;
  subtitle: string;
  trailing?: ReactNode;
}

/** A coach, student or friend. `children` follow the subtitle. */
export function PeerRow({
  name,
  subtitle,
  trailing,
  children,
  ...tapProps
}: Props) {
  const styles = useStyles();
  return (
    <Tappable {...tapProps} style={styles.row}>
      <Avatar name={name} />
      <View style={styles.texts}>
        <AppText variant="button" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color="mutedText" numberOfLines={2}>
          {subtitle}
        </AppText>
        {children}
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </Tappable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.default,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, gap: 2 },
  trailing: { alignItems: 'flex-end', gap: SPACING.xs },
}));
