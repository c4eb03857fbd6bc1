import Info from 'lucide-react-native/icons/info';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useDialogs } from './overlays/DialogProvider';
import { Tappable } from './Tappable';

interface Props extends PropsWithChildren {
  label: string;
}

/** Shows `label`, and opens a sheet with `children` as its explanation. */
export function InfoButton({ label, children }: Props) {
  const { showExplanation } = useDialogs();
  return (
    <Tappable
      style={styles.button}
      onPress={() => showExplanation(label, children)}
    >
      <AppText variant="button">{label}</AppText>
      <Icon icon={Info} color="accent" size={16} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
