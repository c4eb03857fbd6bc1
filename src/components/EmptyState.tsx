import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props extends PropsWithChildren {
  icon?: LucideIcon;
  /** Shown in place of an icon. */
  picture?: ReactNode;
  title: string;
  message?: string;
}

/** A centred message that fills the free space. `children` are its actions. */
export function EmptyState({ icon, picture, title, message, children }: Props) {
  return (
    <View style={styles.container}>
      <View style={styles.picture}>
        {icon ? <Icon icon={icon} color="accent" size={48} /> : picture}
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="mutedText" isCentered>
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  picture: { alignItems: 'center' },
});
