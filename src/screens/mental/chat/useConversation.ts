import { useMutation } from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';
import { toCalendarDate } from '../../../../core/calendarDate';
import { hasCrisisPhrase } from '../../../../core/mental/crisisPhrases';
import { getErrorCode } from '../../../../core/protocol/errors';
import {
  deleteMentalConversationEndpoint,
  getMentalConversationEndpoint,
  sendMentalMessageEndpoint,
} from '../../../../core/protocol/mentalChat';
import { useAccount } from '../../../data/contexts';
import { useMessageDraft } from '../../../data/drafts/useMessageDraft';
import { getApiQueryKey, useApiQuery } from '../../../data/useApiQuery';
import { useAppNavigation, useRouteParams } from '../../../navigation/hooks';
import { usePlatform } from '../../../platform/PlatformContext';
import { useConfirmedDelete } from '../useConfirmedDelete';

export interface OutgoingMessage {
  messageId: string;
  text: string;
  isChoice: boolean;
}

export function useConversation() {
  const { api, queryClient } = useAccount();
  const { clock } = usePlatform();
  const navigation = useAppNavigation();
  const confirmDelete = useConfirmedDelete('chat');
  const params = { id: useRouteParams<'MentalConversation'>().conversationId };
  const query = useApiQuery(getMentalConversationEndpoint, { params });
  const queryKey = getApiQueryKey(getMentalConversationEndpoint, { params });
  const draft = useMessageDraft(params.id);

  const mutation = useMutation({
    mutationFn: (message: OutgoingMessage) =>
      api.callEndpoint(sendMentalMessageEndpoint, {
        params,
        body: { ...message, today: toCalendarDate(clock.getNow()) },
      }),
    async onSuccess(conversation) {
      // A read that began before the message would overwrite the reply.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, conversation);
    },
  });

  async function sendMessage(text: string, isChoice: boolean) {
    const messageId = isChoice ? createUuid() : draft.reserveMessageId(text);
    try {
      await mutation.mutateAsync({ messageId, text, isChoice });
      draft.confirmMessage(messageId);
    } catch (error) {
      if (getErrorCode(error) === 'choice_expired') await query.refetch();
      if (!hasCrisisPhrase(text)) throw error;
      navigation.navigate('MentalHelp');
    }
  }

  return {
    query,
    pendingMessage: mutation.isPending ? mutation.variables : null,
    typedText: draft.text,
    setTypedText: draft.setText,
    sendText: (text: string) => sendMessage(text, false),
    sendChoice: (label: string) => sendMessage(label, true),
    deleteConversation: () =>
      confirmDelete(async () => {
        await api.callEndpoint(deleteMentalConversationEndpoint, { params });
        draft.setText('');
        navigation.goBack();
      }),
  };
}
