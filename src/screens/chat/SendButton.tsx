import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import type { Attachment } from '../../../core/protocol/chat';
import { Button } from '../../components/Button';
import { useDialogs } from '../../components/overlays/DialogProvider';
import { useLinks } from '../../data/links/linkQueries';
import { useAppNavigation } from '../../navigation/hooks';

const RECIPIENT_OPTIONS = [
  { peerRole: 'coach', icon: GraduationCap },
  { peerRole: 'friend', icon: Users },
] as const;

/** Offers "Share to coach" and "Share to friends", without a menu if only one has recipients. */
export function SendButton({ attachment }: { attachment: Attachment }) {
  const { t } = useTranslation();
  const { showMenu } = useDialogs();
  const navigation = useAppNavigation();
  const peerRoles = useLinks().map(link => link.peerRole);
  const label = t('chat.share.title');
  const menuItems = RECIPIENT_OPTIONS.map(({ peerRole, icon }) => ({
    label: t(`chat.share.${peerRole}.title`),
    icon,
    hasRecipients: peerRoles.includes(peerRole),
    onPress: () =>
      navigation.navigate('ShareAttachment', { attachment, peerRole }),
  }));
  const availableItems = menuItems.filter(item => item.hasRecipients);
  const onlyItem = availableItems.length === 1 ? availableItems[0] : undefined;
  return (
    <Button
      variant="secondary"
      label={onlyItem?.label ?? label}
      onPress={onlyItem?.onPress ?? (() => showMenu(label, menuItems))}
    />
  );
}
