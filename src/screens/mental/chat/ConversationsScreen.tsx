import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { List } from '../../../components/List';
import { ListRow } from '../../../components/ListRow';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { formatRelativeDay } from '../../../format/dates';
import { joinParts } from '../../../format/text';
import { usePlatform } from '../../../platform/PlatformContext';
import { HelpLink } from '../help/HelpLink';
import { useConversations } from './useConversations';

export function ConversationsScreen() {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const { query, isPremium, openConversation, startConversation } =
    useConversations();
  return (
    <Screen
      title={t('mental.chat.title')}
      layout="fixed"
      footer={
        <Button
          label={t(isPremium ? 'mental.chat.new' : 'mental.chat.unlock')}
          onPress={startConversation}
        />
      }
    >
      <HelpLink />
      <QueryContent query={query}>
        {({ conversations }) => (
          <List
            data={conversations}
            renderItem={({ item: { id, topic, preview, updatedAt } }) => (
              <ListRow
                icon={MessageCircle}
                title={t(`mental.chat.topics.${topic ?? 'offTopic'}`)}
                subtitle={joinParts(
                  formatRelativeDay(updatedAt, clock.getNow()),
                  preview,
                )}
                onPress={() => openConversation(id)}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon={MessageCircle}
                title={t('mental.chat.emptyTitle')}
                message={t('mental.chat.emptyMessage')}
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
