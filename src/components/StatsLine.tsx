import { joinParts, type OptionalText } from '../format/text';
import type { Colors } from '../theme';
import { AppText } from './AppText';

interface Props {
  parts: OptionalText[];
  color?: keyof Colors;
}

export function StatsLine({ parts, color = 'mutedText' }: Props) {
  return (
    <AppText variant="stats" color={color} isCentered>
      {joinParts(...parts)}
    </AppText>
  );
}
