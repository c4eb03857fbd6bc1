import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, StyleSheet, View } from 'react-native';
import { MINUTE_MS } from '../../../core/durations';
import type { Message } from '../../../core/protocol/chat';
import { List } from '../../components/List';
import { QueryContent } from '../../components/QueryContent';
import { StatsLine } from '../../components/StatsLine';
import { formatRelativeDay, formatTime } from '../../format/dates';
import { joinParts } from '../../format/text';
import { usePlatform } from '../../platform/PlatformContext';
import type { LinkProps } from '../links/LinkLoader';
import { MessageItem } from './MessageItem';
import { useMessages } from './useMessages';

const TIME_HEADING_GAP_MS = 15 * MINUTE_MS;

function formatTimeHeading(
  { sentAt }: Message,
  previous: Message | undefined,
  now: Date,
) {
  return previous &&
    Date.parse(sentAt) - Date.parse(previous.sentAt) < TIME_HEADING_GAP_MS
    ? null
    : joinParts(formatRelativeDay(sentAt, now), formatTime(sentAt));
}

export function MessageList({ link }: LinkProps) {
  const { t } = useTranslation();
  const now = usePlatform().clock.getNow();
  const listRef = useRef<FlatList<Message>>(null);
  const { query, loadOlderMessages } = useMessages(link);
  const lastOwnMessageId = query.data?.find(
    message => message.senderId !== link.peer.id,
  )?.id;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [lastOwnMessageId]);

  return (
    <QueryContent query={query}>
      {messages =>
        messages.length === 0 ? (
          <View style={styles.empty}>
            <StatsLine parts={[t('chat.noMessages')]} />
          </View>
        ) : (
          <List
            ref={listRef}
            inverted
            data={messages}
            keyExtractor={message => String(message.sequence)}
            onEndReached={loadOlderMessages}
            renderItem={({ item, index }) => (
              <MessageItem
                link={link}
                message={item}
                timeHeading={formatTimeHeading(item, messages[index + 1], now)}
              />
            )}
          />
        )
      }
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  empty: { flex: 1, justifyContent: 'center' },
});
