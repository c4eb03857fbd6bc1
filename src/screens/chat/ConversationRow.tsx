import { useTranslation } from 'react-i18next';
import type { Link } from '../../../core/protocol/links';
import { AppText } from '../../components/AppText';
import { formatRelativeDay } from '../../format/dates';
import { joinParts } from '../../format/text';
import { i18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/hooks';
import { usePlatform } from '../../platform/PlatformContext';
import type { LinkProps } from '../links/LinkLoader';
import { PeerRow } from '../links/PeerRow';
import { UnreadBadge } from '../links/UnreadBadge';

function formatPreview({ lastMessage, peer }: Link): string {
  if (!lastMessage) return i18n.t('chat.noMessages');
  const { attachmentType, preview, senderId } = lastMessage;
  const text = joinParts(
    attachmentType && i18n.t(`chat.attachmentPreviews.${attachmentType}`),
    preview,
  );
  return senderId === peer.id ? text : i18n.t('chat.ownPreview', { text });
}

export function ConversationRow({ link }: LinkProps) {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const navigation = useAppNavigation();
  const { lastMessage, unreadCount } = link;
  return (
    <PeerRow
      name={link.peer.name}
      subtitle={joinParts(
        t(`links.roles.${link.peerRole}`),
        lastMessage && formatRelativeDay(lastMessage.sentAt, clock.getNow()),
      )}
      trailing={<UnreadBadge count={unreadCount} />}
      onPress={() => navigation.navigate('Chat', { linkId: link.id })}
    >
      <AppText
        variant="caption"
        color={unreadCount > 0 ? 'text' : 'mutedText'}
        numberOfLines={1}
      >
        {formatPreview(link)}
      </AppText>
    </PeerRow>
  );
}
