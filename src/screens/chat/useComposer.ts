import { messageEvent, sendMessageEvent } from '../../../core/protocol/chat';
import { useAccount } from '../../data/contexts';
import { useMessageDraft } from '../../data/drafts/useMessageDraft';
import { cacheMessage } from '../../data/links/messageCache';
import { useSocketEvent } from '../../data/useSocketEvent';

export function useComposer(linkId: string) {
  const { socket, queryClient } = useAccount();
  const { text, setText, reserveMessageId, confirmMessage } =
    useMessageDraft(linkId);
  useSocketEvent(messageEvent, ({ id }) => confirmMessage(id));

  return {
    value: text,
    onChange: setText,
    async onSend(body: string) {
      const id = reserveMessageId(body);
      const message = await socket.sendEvent(sendMessageEvent, {
        id,
        linkId,
        body,
      });
      confirmMessage(id);
      await cacheMessage(queryClient, message);
    },
  };
}
