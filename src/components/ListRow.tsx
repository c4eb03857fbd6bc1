import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface Props extends PropsWithChildren {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** A value or a control at the end of the row. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  /** A row with `onPress` has a chevron unless this is false. */
  hasChevron?: boolean;
  onPress?(): unknown;
}

/** `children` follow the subtitle. */
export function ListRow({
  title,
  subtitle,
  icon,
  trailing,
  isDestructive,
  hasChevron = true,
  onPress,
  children,
}: Props) {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon icon={icon} color={isDestructive ? 'error' : 'accent'} />}
      <View style={styles.texts}>
        <AppText variant="button" color={isDestructive ? 'error' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="mutedText">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing}
    </>
  );

  return onPress ? (
    <Tappable style={styles.row} onPress={onPress}>
      {content}
      {hasChevron && <Icon icon={ChevronRight} />}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.default,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, gap: 2 },
}));
