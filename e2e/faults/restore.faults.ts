import path from 'node:path';
import { isEqual } from 'es-toolkit';
import {
  createDatabaseIfMissing,
  dropDatabase,
} from '../../dev/server/databases';
import { runProgram } from '../../dev/testing/subprocess';
import { waitUntil } from '../../dev/testing/waitUntil';
import { Deployment } from './support/deployment';

let deployment, api, phone, newAccountPhone, roundIds;

/** Follows "Backup and restore" in docs/deployment.md. */
beforeAll(async () => {
  deployment = await Deployment.createDeployment();
  const { databaseUrl, directory } = deployment;
  const dumpPath = path.join(directory, 'nockline.dump');
  api = await deployment.startApi();
  phone = await deployment.openPhone(api);
  roundIds = { extended: await phone.scoreRound([10, 9]) };
  await phone.waitUntilSynced();
  await runProgram(
    'pg_dump',
    '--format=custom',
    `--file=${dumpPath}`,
    databaseUrl,
  );

  await phone.addArrows(roundIds.extended, [8, 7]);
  roundIds.created = await phone.scoreRound([6, 5]);
  for (let rotationCount = 0; rotationCount < 3; rotationCount += 1)
    await phone.authSession.refreshTokens(phone.account.accountId);
  newAccountPhone = await deployment.openPhone(api);
  roundIds.ofNewAccount = await newAccountPhone.scoreRound([3, 2]);
  await Promise.all([
    phone.waitUntilSynced(),
    newAccountPhone.waitUntilSynced(),
  ]);

  expect(await api.process.sendSignal('SIGTERM')).toBe(0);
  await phone.addArrows(roundIds.created, [4]);
  await dropDatabase(databaseUrl);
  await createDatabaseIfMissing(databaseUrl);
  await runProgram(
    'pg_restore',
    '--no-owner',
    '--single-transaction',
    `--dbname=${databaseUrl}`,
    dumpPath,
  );
  expect(await deployment.listStoredArrowValues(roundIds.extended)).toEqual([
    10, 9,
  ]);
  for (const scriptName of ['migrate', 'reset-sync-epoch'])
    expect(await deployment.startProcess(scriptName).exit).toBe(0);
  await api.restartProcess();
});
afterAll(() => deployment.stopDeployment());

test('a phone sends back what the backup lacks', async () => {
  await phone.waitUntilSynced();
  expect(await deployment.listStoredArrowValues(roundIds.extended)).toEqual([
    10, 9, 8, 7,
  ]);
  expect(await deployment.listStoredArrowValues(roundIds.created)).toEqual([
    6, 5, 4,
  ]);
  const otherPhone = await deployment.openPhone(api, phone.email);
  expect((await otherPhone.getRound(roundIds.created)).total).toBe(15);
});

test('a refresh token that was issued after the backup still works', async () => {
  await phone.authSession.refreshTokens(phone.account.accountId);
  expect(phone.authSession.state.getState().termination).toBeNull();
});

test('an account that was created after the backup returns when its archer signs in', async () => {
  const { email, account } = newAccountPhone;
  const { state } = newAccountPhone.authSession;
  expect(await waitUntil(() => state.getState().termination)).toEqual({
    code: 'session_expired',
    email,
  });
  await newAccountPhone.restartApp();
  await newAccountPhone.signIn(email);
  expect(newAccountPhone.account.accountId).toBe(account.accountId);
  await waitUntil(async () =>
    isEqual(
      await deployment.listStoredArrowValues(roundIds.ofNewAccount),
      [3, 2],
    ),
  );
});
