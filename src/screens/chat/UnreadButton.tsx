import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { UnreadBadge } from '../links/UnreadBadge';

interface Props {
  label: string;
  unreadCount: number;
  onPress(): void;
}

export function UnreadButton({ unreadCount, ...buttonProps }: Props) {
  return (
    <View>
      <IconButton {...buttonProps} icon={MessageCircle} />
      <View style={styles.badge}>
        <UnreadBadge count={unreadCount} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
