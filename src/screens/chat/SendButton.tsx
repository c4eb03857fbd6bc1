import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import type { Attachment } from '../../../core/protocol/chat';
import { Button } from '../../components/Button';
import { useDialogs } from '../../components/overlays/DialogProvider';
import { useAppNavigation } from '../../navigation/hooks';

const RECIPIENT_OPTIONS = [
  { peerRole: 'coach', icon: GraduationCap },
  { peerRole: 'friend', icon: Users },
] as const;

/** Offers "Share to coach" and "Share to friends". */
export function SendButton({ attachment }: { attachment: Attachment }) {
  const { t } = useTranslation();
  const { showMenu } = useDialogs();
  const navigation = useAppNavigation();
  const label = t('chat.share.title');
  const menuItems = RECIPIENT_OPTIONS.map(({ peerRole, icon }) => ({
    label: t(`chat.share.${peerRole}.title`),
    icon,
    onPress: () =>
      navigation.navigate('ShareAttachment', { attachment, peerRole }),
  }));
  return (
    <Button
      variant="secondary"
      label={label}
      onPress={() => showMenu(label, menuItems)}
    />
  );
}
