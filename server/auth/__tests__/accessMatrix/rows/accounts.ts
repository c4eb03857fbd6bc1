import { randomUUID } from 'node:crypto';
import { generateEmail } from '../../../../../dev/testing/testAccount';
import { insertRound } from '../../../../links/__tests__/linkFixtures';
import { ACTORS, SIGNED_IN } from '../scenario';

const SYNC_REQUEST = {
  protocolVersion: 1,
  cursor: null,
  limit: 2000,
  mutations: [],
};

async function arrangeRefreshToken({ backend }) {
  const { refreshToken } = await backend.createCredentials(generateEmail());
  return { body: { refreshToken } };
}

async function getOwnerSessionId({ sendAsOwner }) {
  return (await sendAsOwner('GET /sessions')).sessions[0].id;
}

const isSignedOut = async account =>
  (await account.sendRequest('GET /sessions')).status === 401;

export const rows = [
  { name: 'GET /health', allowed: ACTORS },
  { name: 'GET /openapi.json', allowed: ACTORS },
  {
    name: 'POST /auth/code',
    allowed: ACTORS,
    arrange: () => ({ body: { email: generateEmail() } }),
  },
  {
    name: 'POST /auth/session',
    allowed: ACTORS,
    async arrange({ backend }) {
      const email = generateEmail();
      await backend.sendRequest('POST /auth/code', { email });
      const { text } = backend.inbox.mails.find(mail => mail.to === email);
      return { body: { email, code: text.match(/\d{6}/)[0] } };
    },
  },
  { name: 'POST /auth/refresh', allowed: ACTORS, arrange: arrangeRefreshToken },
  {
    name: 'POST /auth/sign-out',
    allowed: ACTORS,
    arrange: arrangeRefreshToken,
  },
  {
    name: 'POST /billing/purchases',
    allowed: SIGNED_IN,
    arrange: () => ({
      body: {
        receipt: JSON.stringify({
          id: randomUUID(),
          expiresAt: '2099-01-01T00:00:00.000Z',
        }),
      },
    }),
  },
  {
    name: 'POST /sync',
    variant: 'pull',
    allowed: ['owner'],
    arrange: async ({ dependencies, ownerId }) => ({
      body: SYNC_REQUEST,
      secret: await insertRound(dependencies, ownerId),
    }),
  },
  {
    name: 'POST /sync',
    variant: 'push',
    allowed: ['owner'],
    arrange({ ownerId, sendAsOwner }) {
      const id = randomUUID();
      const mutation = {
        id,
        entity: 'profile',
        recordId: ownerId,
        operation: 'upsert',
        baseVersion: 1,
        fields: { name: id },
      };
      return {
        body: { ...SYNC_REQUEST, mutations: [mutation] },
        isGranted: async () =>
          JSON.stringify(
            await sendAsOwner('POST /sync', SYNC_REQUEST),
          ).includes(id),
      };
    },
  },
  {
    name: 'GET /sessions',
    allowed: ['owner'],
    arrange: async scenario => ({ secret: await getOwnerSessionId(scenario) }),
  },
  {
    name: 'DELETE /sessions/:id',
    allowed: ['owner'],
    arrange: async scenario => ({
      params: { id: await getOwnerSessionId(scenario) },
      isGranted: () => isSignedOut(scenario.owner),
    }),
  },
  {
    name: 'DELETE /account',
    allowed: ['owner'],
    arrange: ({ owner }) => ({ isGranted: () => isSignedOut(owner) }),
  },
];
