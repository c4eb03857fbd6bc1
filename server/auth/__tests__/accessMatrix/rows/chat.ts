import { randomUUID } from 'node:crypto';
import { insertRound } from '../../../../links/__tests__/linkFixtures';
import { createLinkRows } from '../scenario';

const ACTIVE_MEMBERS = ['owner', 'coach', 'friend'];

export const rows = [
  ...createLinkRows('chat:send', ACTIVE_MEMBERS, linkId => ({
    body: { id: randomUUID(), linkId, body: 'Hello' },
  })),
  ...createLinkRows('GET /links/:linkId/messages', ACTIVE_MEMBERS),
  ...createLinkRows('PUT /links/:linkId/read-sequence', ACTIVE_MEMBERS, () => ({
    body: { sequence: 1 },
  })),
  ...createLinkRows(
    'DELETE /links/:linkId/attachments/:attachmentId',
    ['owner'],
    async (_linkId, { shareWithPeers }) => {
      const attachmentId = randomUUID();
      await shareWithPeers('round', attachmentId);
      return { params: { attachmentId } };
    },
  ),
  {
    name: 'GET /feed',
    allowed: ['friend'],
    async arrange({ dependencies, ownerId, shareWithPeers }) {
      const roundId = await insertRound(dependencies, ownerId);
      await shareWithPeers('round', roundId);
      return { secret: roundId };
    },
  },
];
