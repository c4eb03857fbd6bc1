import { randomUUID } from 'node:crypto';
import { SIGNED_IN } from '../scenario';

function createConversationRow(name, getRequest = () => ({})) {
  return {
    name,
    allowed: ['owner'],
    async arrange({ sendAsOwner }) {
      const conversation = await sendAsOwner('POST /mental-conversations');
      return {
        params: { id: conversation.id },
        ...(await getRequest(conversation, sendAsOwner)),
      };
    },
  };
}

function createChoiceMessage({ choices: [text] }) {
  return { messageId: randomUUID(), text, isChoice: true, today: '2027-01-01' };
}

export const rows = [
  { name: 'POST /mental-conversations', allowed: SIGNED_IN },
  createConversationRow(
    'GET /mental-conversations',
    async (conversation, sendAsOwner) => {
      const { id } = conversation;
      await sendAsOwner(
        `POST /mental-conversations/${id}/messages`,
        createChoiceMessage(conversation),
      );
      return { secret: id };
    },
  ),
  createConversationRow('GET /mental-conversations/:id'),
  createConversationRow(
    'DELETE /mental-conversations/:id',
    ({ id }, sendAsOwner) => ({
      isGranted: () =>
        sendAsOwner(`GET /mental-conversations/${id}`).then(
          () => false,
          () => true,
        ),
    }),
  ),
  createConversationRow(
    'POST /mental-conversations/:id/messages',
    conversation => ({
      body: createChoiceMessage(conversation),
    }),
  ),
];
