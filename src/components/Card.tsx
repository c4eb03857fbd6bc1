import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface Props extends PropsWithChildren {
  title?: string;
  /** A picture or an icon beside the content. */
  leading?: ReactNode;
  /** Makes the whole card a button, with a chevron. */
  onPress?(): unknown;
}

export function Card({ title, leading, onPress, children }: Props) {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <View style={styles.content}>
        {title !== undefined && <AppText variant="heading">{title}</AppText>}
        {children}
      </View>
    </>
  );

  return onPress ? (
    <Tappable style={styles.card} onPress={onPress}>
      {content}
      <Icon icon={ChevronRight} />
    </Tappable>
  ) : (
    <View style={styles.card}>{content}</View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.default,
    backgroundColor: colors.surface,
  },
  content: { flex: 1, gap: SPACING.sm },
}));
