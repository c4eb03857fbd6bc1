import {
  createEnd,
  expectHeading,
  expireDuelDeadline,
  insertMatch,
  joinRoom,
  openLiveMatch,
  readRoomCode,
  submitEnd,
  TIED_SETS,
} from '../support/matches';
import { captureScreen, expect, test } from './fixtures';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondel';

test('Arena', async ({ createAccount, openPhone, dependencies }) => {
  const account = await createAccount({
    isPremium: true,
    level: 'competitive',
  });
  const phone = await openPhone(account);
  await phone.tapButton(/^Arena/);
  await captureScreen(phone, 'arena-empty');
  await phone.tapButton('New match');
  await captureScreen(phone, 'arena-setup');
  await phone.tapButton('Start match');
  await submitEnd(phone, 'X X 10');
  await expect(phone.getButton('Next set')).toBeVisible();
  await captureScreen(phone, 'arena-set-result');
  await phone.tapButton('Next set');
  await phone.pressKeys(['9']);
  await captureScreen(phone, 'arena-entry');
  await phone.tapButton('Concede');
  await phone.tapDialogButton('Concede');
  await insertMatch(dependencies, {
    hostId: account.accountId,
    format: 'qualification',
    turns: Array(11).fill(createEnd('X 10 9 9 8 6', '9 9 9 8 8 7')),
  });
  await phone.tapButton('Done');
  await captureScreen(phone, 'arena-history');
  await phone.tapButton('Back');
  await captureScreen(phone, 'arena-home');
  await openLiveMatch(phone, 'Arena');
  await submitEnd(phone, 'X 10 9 9 9 8');
  await expectHeading(phone, /^You win/);
  await captureScreen(phone, 'arena-qualification-result');
});

test('Indoor compound', async ({ createAccount, openPhone }) => {
  const phone = await openPhone(
    await createAccount({ isPremium: true, bowType: 'compound' }),
  );
  await phone.tapButton(/^Arena/);
  await phone.tapButton('New match');
  await phone.chooseOption('18 m');
  await phone.getByRole('switch', 'Inner ten').click();
  await captureScreen(phone, 'arena-inner-ten-setup');
  await phone.tapButton('Start match');
  await phone.pressKeys(['10']);
  await expect(phone.getButton('X')).toHaveCount(0);
  await captureScreen(phone, 'arena-inner-ten-entry');
});

test('Duel room', async ({ createAccount, openPhone, dependencies }) => {
  const account = await createAccount();
  const host = await openPhone(account);
  const guest = await openPhone(await createAccount({ name: LONG_NAME }));
  for (const phone of [host, guest]) await phone.tapButton(/^Duel/);
  await captureScreen(host, 'duel-empty');
  await joinRoom(guest, 'nope00');
  await captureScreen(guest, 'duel-wrong-code');
  await host.tapButton('Create a room');
  await captureScreen(host, 'duel-setup');
  await host.tapButton('Create room');
  await captureScreen(host, 'duel-room');
  await joinRoom(guest, await readRoomCode(host));
  await submitEnd(host, '10 9 7');
  await submitEnd(guest, '9 9 9');
  await host.tapButton('Next set');
  await guest.tapButton('Back');
  await captureScreen(host, 'duel-opponent-away');
  await expireDuelDeadline(dependencies, account.accountId);
  await expectHeading(host, 'Duel abandoned');
  await captureScreen(host, 'duel-abandoned');
});

test('Duel shoot-off', async ({ createAccount, openPhone, dependencies }) => {
  const accounts = [
    await createAccount(),
    await createAccount({ name: 'Sam Okafor' }),
  ];
  const [hostId, guestId] = accounts.map(account => account.accountId);
  const turns = [
    ...TIED_SETS,
    createEnd('9 9 9', '10 9 8'),
    { ...createEnd('9', '9'), kind: 'shootOff' },
  ];
  await insertMatch(dependencies, { hostId, guestId, turns });
  const phones = await Promise.all(accounts.map(openPhone));
  const [host, guest] = phones;
  await expect(host.getButton(/^Return to your duel/)).toBeVisible();
  await captureScreen(host, 'duel-home');
  for (const phone of phones) await openLiveMatch(phone, 'Duel');
  await guest.tapFace(-0.1, -0.13);
  await expect(host.getText('Opponent away')).toBeHidden();
  await host.tapFace(0.12, 0.05);
  await captureScreen(host, 'duel-measurement');
  for (const phone of phones) await phone.tapButton('Submit');
  await expectHeading(host, 'You win 6–5');
  await captureScreen(host, 'duel-result');
  await guest.tapButton('Rematch');
  await host.tapButton('Done');
  await host.tapButton(/Challenge$/);
  await captureScreen(host, 'duel-challenge');
});
