import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { MAX_MENTAL_MESSAGE_LENGTH } from '../../../../core/protocol/mentalChat';
import { Button } from '../../../components/Button';
import { MessageComposer } from '../../../components/chat/MessageComposer';
import { IconButton } from '../../../components/IconButton';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { StatsLine } from '../../../components/StatsLine';
import { useIsPremium } from '../../../data/useIsPremium';
import { useAppNavigation } from '../../../navigation/hooks';
import { useIsOnline } from '../../../platform/useIsOnline';
import { HelpLink } from '../help/HelpLink';
import { Transcript } from './Transcript';
import { useConversation } from './useConversation';

/** Without premium, a conversation can still be read and deleted. */
export function ConversationScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const isPremium = useIsPremium();
  const {
    query,
    pendingMessage,
    typedText,
    setTypedText,
    sendText,
    sendChoice,
    deleteConversation,
  } = useConversation();
  const openPaywall = () => navigation.navigate('Paywall');

  return (
    <Screen
      title={t('mental.chat.title')}
      layout="fixed"
      headerActions={
        <IconButton
          icon={Trash}
          label={t('mental.chat.delete')}
          onPress={deleteConversation}
        />
      }
      footer={
        <>
          {!isOnline && (
            <StatsLine color="warning" parts={[t('common.needsConnection')]} />
          )}
          {isPremium ? (
            <MessageComposer
              value={typedText}
              placeholder={t('mental.chat.placeholder')}
              maxLength={MAX_MENTAL_MESSAGE_LENGTH}
              onChange={setTypedText}
              onSend={sendText}
            />
          ) : (
            <Button label={t('mental.chat.unlock')} onPress={openPaywall} />
          )}
        </>
      }
    >
      <HelpLink />
      {/* A failed refetch must not hide a transcript that is already loaded. */}
      <QueryContent
        query={{ ...query, error: query.data ? null : query.error }}
      >
        {conversation => (
          <Transcript
            conversation={conversation}
            pendingMessage={pendingMessage}
            onChoose={isPremium ? sendChoice : openPaywall}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
