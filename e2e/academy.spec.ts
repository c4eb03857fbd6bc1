import { insertAssignment, linkAccounts } from '../dev/demo/linkAccounts';
import { saveRounds } from '../dev/demo/saveRounds';
import { simulateStudentRounds } from '../dev/demo/seedAcademy';
import { revokeLink } from '../server/links/revokeLinks';
import {
  chooseDrill,
  createCode,
  enterCode,
  expectText,
} from './support/academy';
import { expect, test } from './support/fixtures';

test('acceptance 8: a code links once; the coach then assigns, chats, goes live and is unlinked', async ({
  createAccount,
  openPhone,
}) => {
  const coach = await openPhone(await createAccount({ name: 'Helen Marsh' }));
  const student = await openPhone(await createAccount({ name: 'Sam Reed' }));
  student.expectConsoleError(/409/);
  coach.expectConsoleError(/404/);

  await test.step('link', async () => {
    await coach.openTabRow('Train', 'Academy');
    await coach.getByRole('switch', 'I am a coach').click();
    await coach.tapButton('Invite students');
    const code = await createCode(coach);
    await coach.tapButton('Back');

    await student.openTabRow('Train', 'Academy');
    await student.tapButton(/^Enter a coach’s code/);
    await enterCode(student, ` ${code.toLowerCase()} `);
    await expect(student.getHeading('Helen Marsh')).toBeVisible();
    await expectText(student, 'Your journal');
    await student.tapButton('Link with coach');
    await expect(student.getButton(/^Helen Marsh/)).toBeVisible();

    await student.tapButton(/^Enter a coach’s code/);
    await enterCode(student, code);
    await expectText(student, 'That code has already been used');
    await student.tapButton('Back');
  });

  await test.step('assign', async () => {
    await coach.tapButton(/^Students/);
    await coach.tapButton(/^Sam Reed/);
    await coach.chooseOption('Drills');
    await chooseDrill(coach, 'Blank bale');
    await coach.fillField('Note (optional)', 'Eyes closed');
    await coach.tapButton('Assign to 1 student');

    await student.tapButton('Back');
    await expectText(student, 'From Helen Marsh · Eyes closed');
    await student.openTab('Home');
    await student.tapButton(/^Blank bale/);
    await student.tapButton('Mark as done');
    await expectText(coach, 'Done: Today');
    await student.tapButton('Mark as not done');
    await expectText(coach, /^Due: /);

    await expect(student.getButton('Mark as done')).toBeEnabled();
    await student.setOffline(true);
    await student.tapButton('Mark as done');
    await expectText(student, 'Your coach will see it');
    await student.setOffline(false);
    await expectText(coach, 'Done: Today');
    await student.tapButton('Back');
  });

  await test.step('go live and chat', async () => {
    await coach.tapButton('Go live');
    await student.tapDialogButton('Let them watch');
    await student.startRound();
    await expectText(student, 'Watching you live');
    await student.tapFace(0.35, 0);
    await expect(coach.getByRole('group', '7, 1 / 60 arrows')).toBeVisible();
    await student.tapFace(0.25, 0.05);
    await expectText(coach, /Spread.*right/);
    await expectText(coach, 'A centred group can scatter this far');

    await coach.sendMessage('Two clicks right');
    await expect(student.getByRole('img', '1 unread message')).toBeVisible();
    await student.tapButton('Stop');
    await expect(coach.getHeading('Sam Reed is not live')).toBeVisible();
    await student.tapButton('Back');
    await student.tapButton('Messages');
    await student.tapButton(/^Helen Marsh.*Two clicks right/);
    await student.sendMessage('Thanks');
    await expect(coach.getByRole('group', 'Sam Reed: Thanks')).toBeVisible();
  });

  await test.step('unlink', async () => {
    await coach.tapButton('Back');
    await coach.chooseOption('Rounds');
    await coach.tapButton(/^Indoor 18/);
    await expectText(coach, 'Shot by Sam Reed');

    await student.tapButton('More actions');
    await student.tapDialogButton('Unlink');
    await expect(student.getHeading('Unlink from Helen Marsh?')).toBeVisible();
    await student.tapDialogButton('Unlink');
    await expectText(coach, 'This is no longer available');
    // Includes the covered screens.
    await expect(coach.page.getByText('Sam Reed')).toHaveCount(0);
    await expect(coach.getHeading('Round')).toBeVisible();
    await coach.tapButton('Back');
    await expect(coach.getHeading('No students yet')).toBeVisible();
    await expect(student.getHeading('Nobody to message yet')).toBeVisible();
  });
});

test('assigned drills open after a restart without the API, until their link is revoked', async ({
  createAccount,
  openPhone,
  dependencies,
}) => {
  const { accountId: coachId } = await createAccount({ name: 'Helen Marsh' });
  const account = await createAccount();
  const link = await linkAccounts(
    dependencies,
    'coach',
    coachId,
    account.accountId,
  );
  await insertAssignment(dependencies, {
    linkId: link.id,
    dueDate: '2099-01-01',
    note: 'Eyes closed',
  });
  const student = await openPhone(account);
  await student.waitUntilSynced();
  await expect(student.getButton(/^Blank bale/)).toBeVisible();

  async function restartWithoutApi() {
    student.expectConsoleError(/ERR_FAILED/);
    await student.page.route(/\/(links|assignments)$/, route => route.abort());
    await student.page.reload();
    await student.waitUntilSynced();
  }

  await restartWithoutApi();
  await student.tapButton(/^Blank bale From Helen Marsh/);
  await expect(student.getButton('Mark as done')).toBeVisible();
  await expectText(student, 'Eyes closed');

  await revokeLink(dependencies, link);
  await student.tapButton('Back');
  await student.page.unrouteAll();
  await student.page.reload();
  await student.waitUntilSynced();
  await expect(student.getButton(/^Blank bale/)).toHaveCount(0);
  await restartWithoutApi();
  await expect(student.getButton(/^Blank bale/)).toHaveCount(0);
});

test('the live view keeps a draft for each student, and a screen closes with its session or link', async ({
  createAccount,
  openPhone,
  dependencies,
}) => {
  const account = await createAccount({ role: 'coach' });
  for (const name of ['Ana', 'Ben']) {
    const { accountId } = await createAccount({ name });
    await linkAccounts(dependencies, 'coach', account.accountId, accountId);
  }
  const coach = await openPhone(account);
  await coach.tapButton(/^Students/);
  await coach.tapButton('Go live');
  await coach.tapButton(/^Ana/);
  await coach.tapButton('Invite another student');
  await coach.tapButton(/^Ben/);
  await expect(coach.getHeading('Waiting for Ben')).toBeVisible();

  const messageField = coach.getByRole('textbox', 'Message');
  await messageField.fill('Two clicks');
  await coach.chooseOption('Ana');
  await expect(messageField).toHaveValue('');
  await coach.tapButton('Stop');
  await expect(coach.getHeading('Waiting for Ben')).toBeVisible();
  await expect(messageField).toHaveValue('Two clicks');

  await coach.sendMessage('Two clicks right');
  await coach.tapButton('Stop');
  await expect(coach.getHeading('Students')).toBeVisible();

  coach.expectConsoleError(/404/);
  await coach.tapButton(/^Ana/);
  await coach.tapButton('Chat');
  await coach.tapButton('More actions');
  await coach.tapDialogButton('Unlink');
  await expect(coach.getHeading('Unlink from Ana?')).toBeVisible();
  await coach.tapDialogButton('Unlink');
  await expectText(coach, 'You are no longer linked');
  await expect(coach.getHeading('Students')).toBeVisible();
});

test('friends share a round, chat across a reconnect, duel and block', async ({
  createAccount,
  openPhone,
  dependencies,
}) => {
  const anaAccount = await createAccount({ name: 'Ana' });
  const benAccount = await createAccount({ name: 'Ben' });
  const { accountId } = anaAccount;
  await linkAccounts(dependencies, 'friend', accountId, benAccount.accountId);
  await saveRounds(
    dependencies.database,
    accountId,
    simulateStudentRounds(0, 1, new Date()),
  );
  const ana = await openPhone(anaAccount);
  const ben = await openPhone(benAccount);
  for (const phone of [ana, ben]) phone.expectConsoleError(/404/);

  await ben.tapButton('Friends');
  await expect(ben.getHeading('No shared rounds yet')).toBeVisible();
  await ana.tapButton(/^Indoor 18/);
  await ana.tapButton('Share to friends');
  await ana.tapButton('Send');
  await expect(ben.getButton(/^Ana Indoor 18/)).toBeVisible();

  await ben.tapButton('Back');
  await ben.tapButton('Messages');
  await ben.tapButton(/^Ana/);
  await ben.tapButton(/^Indoor 18/);
  await expectText(ben, 'Shot by Ana');
  await ben.tapButton('Back');
  await ben.setOffline(true);
  await expectText(ben, 'Needs connection');
  await ana.tapButton('Back');
  await ana.tapButton('Messages');
  await ana.tapButton(/^Ben/);
  await ana.sendMessage('First');
  await ana.sendMessage('Second');
  await ben.setOffline(false);
  await ana.sendMessage('Third');
  await expect(ben.getByRole('group', /^Ana:/)).toHaveText([
    'Third',
    'Second',
    'First',
  ]);

  await ana.tapButton('Challenge to a duel');
  await ana.tapButton('Send challenge');
  await expect(ana.getHeading('Waiting for Ben')).toBeVisible();
  await ben.tapButton(/^Ana challenges you/);
  await ben.tapButton('Accept');
  await expect(ana.getButton('Submit')).toBeVisible();

  await ana.tapButton('Back');
  await ana.tapButton('More actions');
  await ana.tapDialogButton('Report');
  await ana.chooseOption('Spam');
  await ana.tapButton('Send report');
  await expect(ana.getHeading('Nobody to message yet')).toBeVisible();
  await expectText(ana, 'Your report has been sent');
  await ben.tapButton('Back');
  await expect(ben.getHeading('Nobody to message yet')).toBeVisible();
});
