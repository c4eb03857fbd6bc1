import { v4 as createUuid } from 'uuid';
import { useDraft } from './useDraft';

/** A composer's text, which is kept until the server has stored the message. */
export function useMessageDraft(conversationId: string) {
  const { draft, updateDraft } = useDraft('message', conversationId);
  return {
    text: draft?.text ?? '',
    setText: (text: string) =>
      updateDraft(current => (text === '' ? null : { ...current, text })),
    /** A retry of `body` gets the same id, so a lost acknowledgement causes no duplicate. */
    reserveMessageId(body: string): string {
      const previous = draft?.unconfirmedMessage;
      const id = previous?.body === body ? previous.id : createUuid();
      updateDraft(
        current => current && { ...current, unconfirmedMessage: { id, body } },
      );
      return id;
    },
    /** Removes the message's body from the draft. Text that was typed after sending stays. */
    confirmMessage: (messageId: string) =>
      updateDraft(current => {
        if (current?.unconfirmedMessage?.id !== messageId) return current;
        const { body } = current.unconfirmedMessage;
        const text = current.text.replace(body, '').trimStart();
        return text === '' ? null : { text };
      }),
  };
}
