import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { AppText } from '../AppText';

interface Props extends PropsWithChildren {
  text: string;
  /** Read by screen readers, which cannot see the bubble's side. */
  authorName: string;
  isOwn: boolean;
}

/** `children` follow the text: an action, a time or a delivery state. */
export function MessageBubble({ text, authorName, isOwn, children }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, isOwn ? styles.own : styles.other]}>
      <View accessible role="group" aria-label={`${authorName}: ${text}`}>
        <AppText selectable color={isOwn ? 'onPrimary' : 'text'}>
          {text}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bubble: {
    maxWidth: '88%',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.default * 1.5,
  },
  own: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: 2,
    backgroundColor: colors.primary,
  },
  other: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: 2,
    backgroundColor: colors.surface,
  },
}));
