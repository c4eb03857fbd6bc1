import { generateAiSubmission } from '../core/matches';
import { setVisibility, stubNotifications } from './support/background';
import { expect, test } from './support/fixtures';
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
} from './support/matches';

function expectAwayNotification({ page }) {
  return expect
    .poll(() => page.evaluate(() => window.notificationTitle))
    .toBe('Your duel is live');
}

test('acceptance 7: a recurve match at 5–5 starts a one-arrow shoot-off', async ({
  createAccount,
  openPhone,
  dependencies,
}) => {
  const account = await createAccount({ isPremium: true });
  const match = await insertMatch(dependencies, {
    hostId: account.accountId,
    turns: TIED_SETS,
  });
  const phone = await openPhone(account);
  await openLiveMatch(phone, 'Arena');
  await expectHeading(phone, 'You need about 28 to win the match');

  const opponentArrows = generateAiSubmission(match.aiOpponent, match);
  await submitEnd(phone, opponentArrows.map(arrow => arrow.value).join(' '));
  await expect(phone.getText('Level at 5–5')).toBeVisible();
  await phone.tapButton('Start shoot-off');
  await expectHeading(phone, 'One-arrow shoot-off');
  await submitEnd(phone, '1');
  await expectHeading(phone, 'Mira Halvard wins 6–5');

  await phone.tapButton('Rematch');
  await expectHeading(phone, 'You need about 25 to win the set');
  await phone.tapButton('Back');
  await expect(phone.getByRole('group', 'Lost: 1')).toBeVisible();
  await expect(
    phone.getButton(/^Mira Halvard \(AI\).*5–6 Lost$/),
  ).toBeVisible();
});

test('a finished qualification opens as a round', async ({
  createAccount,
  openPhone,
  dependencies,
}) => {
  const account = await createAccount({ isPremium: true });
  await insertMatch(dependencies, {
    hostId: account.accountId,
    format: 'qualification',
    turns: Array(11).fill(createEnd('X 10 9 9 9 8', '9 9 9 8 8 8')),
  });
  const phone = await openPhone(account);
  await openLiveMatch(phone, 'Arena');
  await submitEnd(phone, 'X 10 9 9 9 8');
  await phone.tapButton('View round');
  await expect(phone.getByRole('group', /^660, \/ 720/)).toBeVisible();
});

test('two phones play a whole duel through a dropped connection and a restart', async ({
  createAccount,
  openPhone,
}) => {
  const host = await openPhone(await createAccount({ name: 'Ada' }));
  const guest = await openPhone(await createAccount({ name: 'Ben' }));
  const tapOnBothPhones = name =>
    Promise.all([host, guest].map(phone => phone.tapButton(name)));

  await tapOnBothPhones(/^Duel/);
  await host.tapButton('Create a room');
  await host.chooseOption('18 m');
  await host.tapButton('Create room');
  await joinRoom(guest, 'nope00');
  await expect(guest.getText('No room has that code')).toBeVisible();
  const roomCode = await readRoomCode(host);
  await stubNotifications(host);
  await setVisibility(host, 'hidden');
  await joinRoom(guest, roomCode.toLowerCase());
  await expectAwayNotification(host);
  await setVisibility(host, 'visible');

  await submitEnd(host, 'X 10 9');
  await expectHeading(host, 'Waiting for Ben');
  await expect(guest.getText('Has shot')).toBeVisible();
  await expect(guest.getByRole('img', 'Ada shot nothing yet')).toBeVisible();
  await submitEnd(guest, '9 9 8');
  await expectHeading(guest, 'Ada takes the set');
  await tapOnBothPhones('Next set');

  await guest.setOffline(true);
  await guest.pressKeys(['9', '8']);
  await expect(guest.getText('Needs connection')).toBeVisible();
  await expect(host.getText(/Opponent away.* 2:5\d/)).toBeVisible({
    timeout: 40_000,
  });
  await expect(host.getHeading(/^You need about \d+ to/)).toBeInViewport({
    ratio: 1,
  });
  await submitEnd(host, '10 9 9');
  await guest.setOffline(false);
  await expect(host.getText('Opponent away')).toBeHidden();

  await guest.page.reload();
  await expect(guest.getButton(/^Return to your duel/)).toBeInViewport();
  await guest.tapButton(/^Return to your duel/);
  await expect(guest.getByRole('img', 'You shot 9, 8')).toBeVisible();
  await submitEnd(guest, '7');
  await tapOnBothPhones('Next set');

  await Promise.all([submitEnd(host, '9 9 9'), submitEnd(guest, '9 9 M')]);
  await expectHeading(host, 'You win 6–0');
  await expectHeading(guest, 'Ada wins 6–0');
  await guest.tapButton('Rematch');
  await host.tapButton('Accept rematch');
  await expectHeading(guest, 'Shoot 3 arrows');
});

test('a duel warns in the background, resumes after abandonment and ends on distance', async ({
  createAccount,
  openPhone,
  dependencies,
}) => {
  const accounts = [
    await createAccount({ name: 'Ada' }),
    await createAccount({ name: 'Ben' }),
  ];
  const [hostId, guestId] = accounts.map(account => account.accountId);
  await insertMatch(dependencies, {
    hostId,
    guestId,
    turns: [...TIED_SETS, createEnd('9 9 9', '9 9 9')],
  });
  const phones = await Promise.all(accounts.map(openPhone));
  const [host, guest] = phones;
  for (const phone of phones) await openLiveMatch(phone, 'Duel');
  await expectHeading(guest, 'One-arrow shoot-off');
  await expect(host.getText('Opponent away')).toBeHidden();

  await stubNotifications(guest);
  await setVisibility(guest, 'hidden');
  await expectAwayNotification(guest);
  await expect(host.getText('Opponent away')).toBeVisible();
  await expireDuelDeadline(dependencies, hostId);
  await expectHeading(host, 'Duel abandoned');
  await host.tapButton('Back');
  await setVisibility(guest, 'visible');
  await guest.tapButton('Resume duel');
  await guest.tapButton('Back');
  await expect(guest.getButton(/Abandoned$/)).toBeVisible();
  await host.tapButton(/Wants to resume$/);
  await expect(host.getText('Ben wants to resume')).toBeVisible();
  await host.tapButton('Resume duel');
  await expect(guest.getButton(/Abandoned$/)).toBeHidden();
  await guest.tapButton(/Live$/);

  for (const phone of phones) await submitEnd(phone, '9');
  for (const phone of phones) await phone.tapButton('Mark your arrow');
  await host.tapFace(0, 0);
  await expect(host.getText('That spot does not score 9')).toBeVisible();
  await host.tapFace(0.18, 0);
  await guest.tapFace(0, -0.12);
  for (const phone of phones) await phone.tapButton('Submit');
  await expectHeading(host, 'Ben wins 6–5');
});
