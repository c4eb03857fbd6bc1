import { unionBy } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View, type FlatList } from 'react-native';
import type {
  MentalConversation,
  MentalMessage,
} from '../../../../core/protocol/mentalChat';
import { AppText } from '../../../components/AppText';
import { MessageBubble } from '../../../components/chat/MessageBubble';
import { List } from '../../../components/List';
import { Tappable } from '../../../components/Tappable';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  useTheme,
} from '../../../theme';
import { ActionButton } from './ActionButton';
import type { OutgoingMessage } from './useConversation';

interface Props {
  conversation: MentalConversation;
  /** The archer's message that awaits a reply. */
  pendingMessage: OutgoingMessage | null;
  onChoose(label: string): unknown;
}

export function Transcript({ conversation, pendingMessage, onChoose }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const listRef = useRef<FlatList<MentalMessage>>(null);
  // Typed text stays in the composer until the server has stored it.
  const pendingMessages: MentalMessage[] = pendingMessage?.isChoice
    ? [
        {
          id: pendingMessage.messageId,
          author: 'archer',
          text: pendingMessage.text,
        },
      ]
    : [];
  const messages = unionBy(
    conversation.messages,
    pendingMessages,
    ({ id }) => id,
  ).reverse();

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [messages.length]);

  const choices = (
    <View style={styles.choices}>
      {conversation.choices.map(label => (
        <Tappable
          key={label}
          style={styles.choice}
          onPress={() => onChoose(label)}
        >
          <AppText variant="chip" color="accent">
            {label}
          </AppText>
        </Tappable>
      ))}
    </View>
  );

  return (
    <List
      ref={listRef}
      inverted
      data={messages}
      ListHeaderComponent={
        pendingMessage ? (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.accent}
            style={styles.indicator}
          />
        ) : (
          choices
        )
      }
      renderItem={({ item: { author, text, action } }) => (
        <MessageBubble
          text={text}
          authorName={t(`mental.chat.authors.${author}`)}
          isOwn={author === 'archer'}
        >
          {action && <ActionButton action={action} />}
        </MessageBubble>
      )}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 6,
  },
  choice: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: colors.accent,
  },
  indicator: { alignSelf: 'flex-start', padding: SPACING.md },
}));
