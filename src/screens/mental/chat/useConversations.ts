import {
  getMentalConversationEndpoint,
  listMentalConversationsEndpoint,
  startMentalConversationEndpoint,
} from '../../../../core/protocol/mentalChat';
import { useAccount } from '../../../data/contexts';
import { getApiQueryKey, useApiQuery } from '../../../data/useApiQuery';
import { useIsPremium } from '../../../data/useIsPremium';
import { useAppNavigation } from '../../../navigation/hooks';

export function useConversations() {
  const { api, queryClient } = useAccount();
  const navigation = useAppNavigation();
  const isPremium = useIsPremium();
  const openConversation = (conversationId: string) =>
    navigation.navigate('MentalConversation', { conversationId });

  async function startConversation() {
    if (!isPremium) return navigation.navigate('Paywall');
    const conversation = await api.callEndpoint(
      startMentalConversationEndpoint,
      {},
    );
    queryClient.setQueryData(
      getApiQueryKey(getMentalConversationEndpoint, {
        params: { id: conversation.id },
      }),
      conversation,
    );
    openConversation(conversation.id);
  }

  return {
    query: useApiQuery(listMentalConversationsEndpoint, {}),
    isPremium,
    openConversation,
    startConversation,
  };
}
