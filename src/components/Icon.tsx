import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme, type Colors } from '../theme';

interface Props {
  icon: LucideIcon;
  color?: keyof Colors;
  size?: number;
}

/** Decorative: the control or the text beside it carries the meaning. */
export function Icon({ icon: Glyph, color = 'mutedText', size = 22 }: Props) {
  return (
    <View aria-hidden>
      <Glyph color={useTheme().colors[color]} size={size} />
    </View>
  );
}
