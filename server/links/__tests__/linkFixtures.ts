import { randomUUID } from 'node:crypto';
import { linkAccounts } from '../../../dev/demo/linkAccounts';
import { saveRounds } from '../../../dev/demo/saveRounds';
import { simulateStudentRounds } from '../../../dev/demo/seedAcademy';
import { connectPlayer } from '../../matches/__tests__/duelPlayers';

export const PRIVATE_NOTES = 'Nervous before the last end';

export async function insertRound({ database, getNow }, ownerId) {
  const [round] = simulateStudentRounds(0, 1, getNow());
  round.fields.notes = PRIVATE_NOTES;
  await saveRounds(database, ownerId, [round]);
  return round.id;
}

/** Two connected accounts and their link. In a coach link, `issuer` is the coach. */
export async function createLinkedPair(backend, kind) {
  const accounts = [
    await backend.createAccount({ role: 'coach' }),
    await backend.createAccount(),
  ];
  const { id: linkId } = await linkAccounts(
    backend.dependencies,
    kind,
    ...accounts.map(account => account.accountId),
  );
  const [issuer, redeemer] = await Promise.all(
    accounts.map(async account => {
      const member = await connectPlayer(account, backend.apiUrl);
      return {
        ...member,
        sendMessage: (body, fields) =>
          member.sendEvent('chat:send', {
            id: randomUUID(),
            linkId,
            body,
            ...fields,
          }),
        getBody: async url => (await member.sendRequest(`GET ${url}`)).body,
        /** A socket delivers in order, so every earlier event precedes this acknowledgement. */
        flushEvents: () => member.sendEvent('flush', {}),
      };
    }),
  );
  return { issuer, redeemer, linkId };
}
