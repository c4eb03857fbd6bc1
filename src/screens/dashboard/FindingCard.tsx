import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import type { Colors } from '../../theme';

interface Props {
  icon: LucideIcon;
  color: keyof Colors;
  title: string;
  message: string;
}

/** A conclusion, with the figures behind it. */
export function FindingCard({ icon, color, title, message }: Props) {
  return (
    <Card leading={<Icon icon={icon} color={color} size={26} />}>
      <View style={styles.texts}>
        <AppText variant="button" color={color}>
          {title}
        </AppText>
        <AppText variant="caption" color="mutedText">
          {message}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 2 },
});
