import { randomUUID } from 'node:crypto';
import { REPORT_REASONS } from '../../../core/protocol/links';
import { DRILL_IDS } from '../../../core/training';
import {
  getSession,
  uploadClip,
} from '../../../server/formAnalysis/__tests__/clipRequests';
import {
  connectPlayer,
  playEnds,
  startDuel,
  TARGET,
} from '../../../server/matches/__tests__/duelPlayers';
import { insertMessage } from '../../demo/linkAccounts';
import { parseArrowLabels } from '../../testing/arrowLabels';
import { importFile } from '../../testing/importRequests';
import { renderClipBytes } from '../../testing/renderClipBytes';
import { waitUntil } from '../../testing/waitUntil';
import { requestBody, sendMentalMessage } from './fixtureSupport';

// Each function below uses the real API and worker, and resolves to the routes that read its records.

async function analyseClip(account) {
  const clipId = await uploadClip(
    account,
    await renderClipBytes({ faults: { bowElbowDegrees: 150 } }),
  );
  await waitUntil(
    async () => (await getSession(account, clipId)).status !== 'analysing',
  );
  return ['GET /form-sessions', `GET /form-sessions/${clipId}/report`];
}

async function playMatches({ apiUrl }, account, peer) {
  const host = await connectPlayer(account, apiUrl);
  const guest = await connectPlayer(peer, apiUrl);
  const duel = await startDuel(host, guest);
  await playEnds(duel.id, 3, [host, 'X 10 9'], [guest, '9 9 8']);
  host.socket.close();
  guest.socket.close();

  const { id } = await requestBody(account, 'POST /arena/matches', {
    id: randomUUID(),
    mode: 'matchplay',
    target: TARGET,
  });
  await requestBody(account, `POST /arena/matches/${id}/turns`, {
    turnIndex: 0,
    arrows: parseArrowLabels('10 9 M'),
  });
  return ['GET /matches/open', 'GET /matches/history?opponentType=friend'];
}

async function createLinks(backend, account, coach) {
  async function createLink(issuer, kind) {
    const { codes } = await requestBody(issuer, 'POST /link-codes', {
      kind,
      count: 1,
    });
    return (await requestBody(account, 'POST /links', { code: codes[0].code }))
      .linkId;
  }

  const linkId = await createLink(coach, 'coach');
  const { rounds } = await requestBody(
    coach,
    `GET /archers/${account.accountId}/rounds`,
  );
  await insertMessage(backend.dependencies, account.accountId, {
    linkId,
    body: 'My best yet',
    attachment: { type: 'round', id: rounds[0].id },
  });
  await insertMessage(backend.dependencies, coach.accountId, {
    linkId,
    body: 'Well shot',
  });
  await requestBody(coach, 'POST /assignments', {
    batchId: randomUUID(),
    linkIds: [linkId],
    drillId: DRILL_IDS.blankBale,
    dueDate: '2026-06-20',
    note: 'Eyes closed',
  });

  const blockedLinkId = await createLink(
    await backend.createAccount(),
    'friend',
  );
  await requestBody(account, `POST /links/${blockedLinkId}/reports`, {
    reason: REPORT_REASONS[0],
    details: 'Adverts',
  });
  await requestBody(account, `PUT /links/${blockedLinkId}/block`, {});
  await requestBody(account, 'POST /link-codes', { kind: 'friend', count: 1 });
  return [
    'GET /links',
    'GET /links/revoked',
    'GET /link-codes?kind=friend',
    'GET /assignments',
    `GET /links/${linkId}/messages`,
  ];
}

async function startConversation(account) {
  const { id } = await requestBody(account, 'POST /mental-conversations');
  let conversation = await sendMentalMessage(
    account,
    id,
    'I freeze below the gold',
    false,
  );
  while (!conversation.messages.some(message => message.action))
    conversation = await sendMentalMessage(
      account,
      id,
      conversation.choices[0],
      true,
    );
  return ['GET /mental-conversations', `GET /mental-conversations/${id}`];
}

async function importSheet(account) {
  const { id } = await importFile(
    account,
    'Date,Distance,1,2,3\n2026-03-14,18,X,9,8\n,,9,99,8',
  );
  return ['GET /imports', `GET /imports/${id}`];
}

/** Gives the premium `account` every kind of record that does not sync. */
export async function createOnlineRecords(backend, account) {
  const coach = await backend.createAccount({ role: 'coach' });
  const routes = [
    ...(await importSheet(account)),
    ...(await analyseClip(account)),
    ...(await playMatches(backend, account, coach)),
    ...(await createLinks(backend, account, coach)),
    ...(await startConversation(account)),
  ];
  await requestBody(account, 'POST /coach-reports', { utcOffsetMin: 0 });
  return routes;
}
