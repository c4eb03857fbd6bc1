import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Message } from '../../../core/protocol/chat';
import { AppText } from '../../components/AppText';
import { MessageBubble } from '../../components/chat/MessageBubble';
import { SPACING } from '../../theme';
import type { LinkProps } from '../links/LinkLoader';
import { AttachmentCard } from './AttachmentCard';
import { WithdrawButton } from './WithdrawButton';

interface Props extends LinkProps {
  message: Message;
  /** Shown above the first message after a pause. */
  timeHeading: string | null;
}

export const MessageItem = memo(function MessageItem({
  link,
  message,
  timeHeading,
}: Props) {
  const { t } = useTranslation();
  const isOwn = message.senderId !== link.peer.id;
  const attachmentId = (message.round ?? message.formReport)?.id;

  return (
    <View style={styles.item}>
      {timeHeading !== null && (
        <AppText
          variant="caption"
          color="mutedText"
          isCentered
          style={styles.heading}
        >
          {timeHeading}
        </AppText>
      )}
      {message.body !== '' && (
        <MessageBubble
          text={message.body}
          authorName={isOwn ? t('chat.you') : link.peer.name}
          isOwn={isOwn}
        />
      )}
      {message.attachmentType && (
        <View style={[styles.attachment, isOwn && styles.own]}>
          <AttachmentCard message={message} />
          {isOwn && attachmentId !== undefined && link.peerRole !== 'coach' && (
            <View style={styles.own}>
              <WithdrawButton link={link} attachmentId={attachmentId} />
            </View>
          )}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  item: { gap: SPACING.xs },
  heading: { paddingVertical: SPACING.xs },
  attachment: { width: '88%' },
  own: { alignSelf: 'flex-end' },
});
