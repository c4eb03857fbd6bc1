import { DRILL_IDS } from '../../core/training';
import { DEMO_COACH } from '../../dev/demo/demoCoach';
import {
  insertAssignment,
  insertMessage,
  linkAccounts,
} from '../../dev/demo/linkAccounts';
import { saveRounds } from '../../dev/demo/saveRounds';
import { seedAcademy, simulateStudentRounds } from '../../dev/demo/seedAcademy';
import { renderArcherClip } from '../../dev/testing/archerClip';
import { revokeLink } from '../../server/links/revokeLinks';
import {
  chooseDrill,
  createCode,
  enterCode,
  expectText,
} from '../support/academy';
import { chooseVideo, waitForReport } from '../support/formAnalysis';
import { formatDayOffset } from '../support/training';
import { captureScreen, expect, test } from './fixtures';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondel';

const waitForToastToClose = phone =>
  phone.page.getByRole('alert').waitFor({ state: 'hidden' });

test('Academy', async ({ openPhone, dependencies }) => {
  await seedAcademy(dependencies);
  const coach = await openPhone(DEMO_COACH);
  await captureScreen(coach, 'academy-coach-home');
  await coach.tapButton(/^Students/);
  await captureScreen(coach, 'academy-students');
  await coach.fillField('Search', 'lindx');
  await captureScreen(coach, 'academy-students-no-results');
  await coach.fillField('Search', 'lind');
  await expect(coach.getButton(/^Hugo/)).toHaveCount(0);
  await captureScreen(coach, 'academy-students-search');
  await coach.tapButton(/^Maya/);
  for (const section of ['Rounds', 'Dashboard', 'Form', 'Drills']) {
    await coach.chooseOption(section);
    await captureScreen(coach, `academy-student-${section.toLowerCase()}`);
  }
  await chooseDrill(coach, 'Blank bale');
  await captureScreen(coach, 'academy-assign');
  await coach.fillField('Search', 'beginner');
  const beginnerCount = await coach.getText(/· Beginner$/).count();
  await coach.tapButton('Select all');
  await expect(
    coach.getButton(`Assign to ${beginnerCount + 1} students`),
  ).toBeVisible();
  await captureScreen(coach, 'academy-assign-search');
  await coach.tapButton('Select none');
  await coach.tapButton('Assign to 1 student');
  await coach
    .getButton(/^Blank bale/)
    .first()
    .click();
  await waitForToastToClose(coach);
  await captureScreen(coach, 'academy-assignment');

  const student = await openPhone({ email: 'student7@demo.nockline.test' });
  await captureScreen(student, 'academy-student-home');
  await student.tapButton(/^Blank bale/);
  await captureScreen(student, 'academy-student-assignment');
  await student.tapButton('Back');
  await student.openTabRow('Train', 'Academy');
  await captureScreen(student, 'academy-hub');
  await student.tapButton(/^Helen/);
  await captureScreen(student, 'academy-coach');

  await coach.tapButton('Back');
  await coach.tapButton('Go live');
  await coach.tapButton('Invite another student');
  await captureScreen(coach, 'academy-live-picker');
  await coach.tapButton(/^Hugo/);
  await student.tapDialogButton('Let them watch');
  await expect(coach.getHeading('Hugo Marchand is live')).toBeVisible();
  await coach.chooseOption(/^Maya/);
  await expect(coach.getHeading('Waiting for Maya Lindqvist')).toBeVisible();
  await captureScreen(coach, 'academy-live-switch');
  // A pending invitation opens a dialog in every later capture that uses Maya's account.
  await coach.tapButton('Stop');
  await expect(coach.getHeading('Hugo Marchand is live')).toBeVisible();
});

test('Linking and live', async ({ createAccount, openPhone }) => {
  const coach = await openPhone(
    await createAccount({ name: LONG_NAME, role: 'coach' }),
  );
  const student = await openPhone(await createAccount({ name: 'Sam Reed' }));
  await coach.tapButton(/^Students/);
  await captureScreen(coach, 'academy-students-empty');
  await coach.tapButton('Invite students');
  const code = await createCode(coach);
  await coach.chooseOption('5');
  await coach.tapButton('Make 5 codes');
  await coach.page
    .context()
    .grantPermissions(['clipboard-read', 'clipboard-write']);
  await expect(coach.getButton(/^Share code/)).toHaveCount(6);
  await coach
    .getButton(/^Share code/)
    .first()
    .click();
  await expectText(coach, 'Shared, not used yet');
  await captureScreen(coach, 'academy-codes');
  await coach.tapButton('Back');

  await student.tapButton('Messages');
  await student.tapButton('Enter a code');
  await captureScreen(student, 'academy-enter-code');
  await enterCode(student, code);
  await captureScreen(student, 'academy-consent');
  await student.tapButton('Link with coach');
  await expectText(student, 'No messages yet');
  await student.tapButton('Back');

  await coach.tapButton('Go live');
  await coach.tapButton(/^Sam Reed/);
  await captureScreen(coach, 'academy-live-waiting');
  await captureScreen(student, 'academy-live-invitation');
  await student.tapDialogButton('Let them watch');
  await student.startRound();
  for (const x of [0.05, 0.3, -0.1, 0.22, 0.34, 0.12]) {
    await student.tapFace(x, Math.sin(x * 40) / 5);
  }
  await coach.sendMessage('Drifting right. Check your string picture.');
  await captureScreen(coach, 'academy-live');
  await captureScreen(student, 'academy-live-student');
  await student.tapButton('Switch to keypad');
  await student.pressKeys(['X', '9']);
  await expect(coach.getByRole('group', /^End 3 total 19/)).toBeVisible();
  await captureScreen(coach, 'academy-live-keypad');
});

test('Assigned drills', async ({
  account,
  createAccount,
  openPhone,
  dependencies,
}) => {
  const coach = await createAccount({ name: 'Helen Marsh', role: 'coach' });
  const link = await linkAccounts(
    dependencies,
    'coach',
    coach.accountId,
    account.accountId,
  );
  const { blankBale, tapedFeet, gripLine } = DRILL_IDS;
  for (const [index, drillId] of [blankBale, tapedFeet, gripLine].entries()) {
    await insertAssignment(dependencies, {
      linkId: link.id,
      drillId,
      dueDate: formatDayOffset(2 * index - 1),
    });
  }
  const student = await openPhone(account);
  await student.tapButton('All 3 assigned drills');
  await captureScreen(student, 'academy-assignments');
});

test('Shared form report', async ({
  createAccount,
  openPhone,
  dependencies,
}, testInfo) => {
  const coachAccount = await createAccount({
    name: 'Helen Marsh',
    role: 'coach',
  });
  const studentAccount = await createAccount({
    name: 'Sam Reed',
    isPremium: true,
  });
  const link = await linkAccounts(
    dependencies,
    'coach',
    coachAccount.accountId,
    studentAccount.accountId,
  );
  const clipPath = testInfo.outputPath('shot.mp4');
  await renderArcherClip(clipPath);
  const student = await openPhone(studentAccount);
  await student.openTabRow('Train', 'Form capture');
  await chooseVideo(student, clipPath);
  await waitForReport(student);
  await captureScreen(student, 'academy-own-report');
  await student.tapButton('Share to coach');
  await student.fillField('Message (optional)', 'Is my elbow too high?');
  await student.tapButton('Send');

  const coach = await openPhone(coachAccount);
  await coach.tapButton('Messages');
  await coach.tapButton(/^Sam Reed/);
  await captureScreen(coach, 'academy-chat');
  await coach.tapButton(/^Form report/);
  await expect(coach.getButton('Play')).toBeEnabled();
  await captureScreen(coach, 'academy-student-report');

  coach.expectConsoleError(/404/);
  await coach.setOffline(true);
  await revokeLink(dependencies, link);
  await coach.setOffline(false);
  await expect(coach.page.locator('video')).toHaveCount(0);
  await captureScreen(coach, 'academy-revoked-report');
  await coach.tapButton('Back');
  await captureScreen(coach, 'academy-unlinked');
});

test('Friends and chat', async ({ createAccount, openPhone, dependencies }) => {
  const account = await createAccount();
  await saveRounds(
    dependencies.database,
    account.accountId,
    simulateStudentRounds(2, 1, new Date()),
  );
  const phone = await openPhone(account);
  await phone.tapButton('Friends');
  await captureScreen(phone, 'friends-empty');

  for (const [index, name] of [LONG_NAME, 'Tom Okafor'].entries()) {
    const { accountId } = await createAccount({ name });
    const link = await linkAccounts(
      dependencies,
      'friend',
      accountId,
      account.accountId,
    );
    const [round] = simulateStudentRounds(index, 1, new Date());
    await saveRounds(dependencies.database, accountId, [round]);
    await insertMessage(dependencies, accountId, {
      linkId: link.id,
      body: 'From club night. Beat that!',
      attachment: { type: 'round', id: round.id },
    });
  }
  await phone.page.reload();
  await phone.tapButton(/^Indoor 18/);
  await captureScreen(phone, 'friends-round-summary');
  await phone.tapButton('Share to friends');
  await phone.tapButton('Select all');
  await captureScreen(phone, 'friends-share');
  await phone.tapButton('Send to 2 people');
  await phone.tapButton('Done');

  await phone.tapButton('Friends');
  await waitForToastToClose(phone);
  await captureScreen(phone, 'friends-feed');
  await phone.tapButton(/^Tom Okafor/);
  await captureScreen(phone, 'friends-round');
  await phone.tapButton('Back');
  await phone.chooseOption('Your friends');
  await phone.tapButton(/^Tom Okafor/);
  await captureScreen(phone, 'friends-menu');
  await phone.tapDialogButton('Chat');
  await phone.sendMessage('Rematch on Thursday?');
  await captureScreen(phone, 'friends-chat');
  await phone.tapButton('More actions');
  await phone.tapDialogButton('Report');
  await phone.chooseOption('Spam');
  await captureScreen(phone, 'friends-report');
  await phone.tapButton('Send report');
  await expect(phone.getHeading('Friends')).toBeVisible();
  await phone.tapButton('Back');
  await phone.tapButton('Messages');
  await waitForToastToClose(phone);
  await captureScreen(phone, 'friends-messages');
  await phone.tapButton('Removed and blocked');
  await captureScreen(phone, 'friends-blocked');
});
