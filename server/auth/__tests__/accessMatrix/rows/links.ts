import { createLinkRows, PEERS, SIGNED_IN } from '../scenario';

const CODE_REQUEST = { kind: 'coach', count: 1 };
const MEMBERS = ['owner', ...PEERS];

async function issueCode({ sendAsOwner }) {
  return (await sendAsOwner('POST /link-codes', CODE_REQUEST)).codes[0].code;
}

/** The owner's code works for whoever holds it, unless blocked. The owner enters the stranger's. */
function createCodeRow(name) {
  return {
    name,
    allowed: SIGNED_IN.filter(actor => actor !== 'blockedFriend'),
    refusalCode: 'link_code_unknown',
    async arrange({ owner, stranger }, actor) {
      const issuer = actor === 'owner' ? stranger : owner;
      const { body } = await issuer.sendRequest(
        'POST /link-codes',
        CODE_REQUEST,
      );
      return { body: { code: body.codes[0].code } };
    },
  };
}

export const rows = [
  {
    name: 'POST /link-codes',
    allowed: SIGNED_IN,
    arrange: () => ({ body: CODE_REQUEST }),
  },
  {
    name: 'GET /link-codes',
    allowed: ['owner'],
    arrange: async scenario => ({
      query: { kind: 'coach' },
      secret: await issueCode(scenario),
    }),
  },
  {
    name: 'POST /link-codes/cancellation',
    allowed: ['owner'],
    async arrange(scenario) {
      const code = await issueCode(scenario);
      async function isGranted() {
        const { codes } = await scenario.sendAsOwner(
          'GET /link-codes?kind=coach',
        );
        return codes.every(openCode => openCode.code !== code);
      }
      return { body: { code }, isGranted };
    },
  },
  createCodeRow('POST /link-codes/preview'),
  createCodeRow('POST /links'),
  {
    name: 'GET /links',
    allowed: ['owner', 'coach', 'friend'],
    arrange: ({ getLinkId }, actor) => ({ secret: getLinkId(actor) }),
  },
  {
    name: 'GET /links/revoked',
    allowed: ['owner', 'revokedCoach'],
    arrange: ({ getLinkId }) => ({ secret: getLinkId('revokedCoach') }),
  },
  ...createLinkRows('DELETE /links/:linkId', MEMBERS),
  ...createLinkRows('PUT /links/:linkId/block', MEMBERS, () => ({ body: {} })),
  ...createLinkRows('DELETE /links/:linkId/block', MEMBERS),
  ...createLinkRows('POST /links/:linkId/reports', MEMBERS, () => ({
    body: { reason: 'spam', details: '' },
  })),
];
