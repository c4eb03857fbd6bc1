import { useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import {
  messageEvent,
  sendMessageEvent,
  type Message,
  type NewMessage,
} from '../../../core/protocol/chat';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { useAccount } from '../../data/contexts';
import { cacheMessage } from '../../data/links/messageCache';
import { useSocketEvent } from '../../data/useSocketEvent';

/** Keeps a draft for each link. Its text stays until the server has stored the message. */
export function useComposer(linkId: string) {
  const { socket, queryClient } = useAccount();
  const [drafts, setDrafts] = useState<Record<string, string>>({});
  /** By link id. A retry reuses the message id, so a lost acknowledgement causes no duplicate. */
  const unconfirmedMessages = useRef(new Map<string, NewMessage>());

  function confirmMessage(message: Message) {
    if (unconfirmedMessages.current.get(message.linkId)?.id !== message.id)
      return;
    unconfirmedMessages.current.delete(message.linkId);
    // Text that was typed after sending stays in the draft.
    setDrafts(current => ({
      ...current,
      [message.linkId]: (current[message.linkId] ?? '')
        .replace(message.body, '')
        .trimStart(),
    }));
  }

  useSocketEvent(messageEvent, confirmMessage);
  useDiscardGuard(Object.values(drafts).some(draft => draft.trim() !== ''));

  return {
    value: drafts[linkId] ?? '',
    onChange: (text: string) =>
      setDrafts(current => ({ ...current, [linkId]: text })),
    async onSend(body: string) {
      const previous = unconfirmedMessages.current.get(linkId);
      const payload =
        previous?.body === body ? previous : { id: createUuid(), linkId, body };
      unconfirmedMessages.current.set(linkId, payload);
      const message = await socket.sendEvent(sendMessageEvent, payload);
      confirmMessage(message);
      await cacheMessage(queryClient, message);
    },
  };
}
