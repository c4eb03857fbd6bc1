import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, type Colors } from '../theme';
import { Icon } from './Icon';
import { Tappable, type TapProps } from './Tappable';

interface Props extends TapProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  color?: keyof Colors;
}

export function IconButton({
  icon,
  label,
  color = 'text',
  ...tapProps
}: Props) {
  return (
    <Tappable {...tapProps} aria-label={label} style={styles.button}>
      <Icon icon={icon} color={color} size={24} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
