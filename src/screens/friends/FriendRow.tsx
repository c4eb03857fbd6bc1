import MessageCircle from 'lucide-react-native/icons/message-circle';
import Swords from 'lucide-react-native/icons/swords';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../components/overlays/DialogProvider';
import { useAppNavigation } from '../../navigation/hooks';
import type { LinkProps } from '../links/LinkLoader';
import { formatPeerCategory } from '../links/linkText';
import { PeerRow } from '../links/PeerRow';
import { UnreadBadge } from '../links/UnreadBadge';
import { useLinkMenuItems } from '../links/useLinkMenuItems';

export function FriendRow({ link }: LinkProps) {
  const { t } = useTranslation();
  const { showMenu } = useDialogs();
  const navigation = useAppNavigation();
  const { report, remove, block } = useLinkMenuItems(link);
  const { id: friendId, name } = link.peer;
  const chat = {
    label: t('chat.open'),
    icon: MessageCircle,
    onPress: () => navigation.navigate('Chat', { linkId: link.id }),
  };
  const challenge = {
    label: t('friends.challenge'),
    icon: Swords,
    onPress: () =>
      navigation.navigate('MatchSetup', { opponentType: 'friend', friendId }),
  };

  return (
    <PeerRow
      name={name}
      subtitle={formatPeerCategory(link)}
      trailing={<UnreadBadge count={link.unreadCount} />}
      onPress={() => showMenu(name, [chat, challenge, report, remove, block])}
    />
  );
}
