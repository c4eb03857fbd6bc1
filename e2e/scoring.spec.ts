import { expect, test } from './support/fixtures';
import { failStorageWrites } from './support/storage';

const repeatKey = (label, count) => Array(count).fill(label);

async function expectEnd(phone, endNumber, values) {
  await expect(
    phone.getButton(new RegExp(`^End ${endNumber}, arrow`)),
  ).toHaveText(values);
}

/** Presses every button in one task, so that no save finishes between the presses. */
async function pressInBurst(phone, labels) {
  const buttons = await Promise.all(
    labels.map(label => phone.getButton(label).elementHandle()),
  );
  await phone.page.evaluate(
    elements => elements.forEach(element => element.click()),
    buttons,
  );
}

test('acceptance 2: taps at r = 0.03, 0.25 and 1.2 score X, 8 and M', async ({
  phone,
}) => {
  await phone.startRound('Indoor 18 m', 'Target face');
  await phone.tapFace(0.03, 0);
  await phone.tapFace(-0.25, 0);
  await phone.tapFace(0, 1.2);

  await expectEnd(phone, 1, ['X', '8', 'M']);
  await expect(phone.getByRole('group', 'End total 18')).toBeVisible();
  await expect(phone.getText(/^1\sX$/)).toBeVisible();
});

test('acceptance 3: a group at (0.3, 0.1) shows a bias to the right', async ({
  phone,
}) => {
  await phone.startRound();
  await phone.tapFace(0.3, 0.1);
  await phone.tapFace(0.35, 0.15);
  await phone.tapFace(0.25, 0.05);

  await expect(
    phone.getText(/Spread (0\.9|1\.0)\scm · Bias right/),
  ).toBeVisible();
});

test('acceptance 4: a WA 720 with 70 arrows closes only by ending early', async ({
  phone,
}) => {
  await phone.startRound('WA 720', 'Keypad');
  await phone.pressKeys(repeatKey('9', 70));
  await expect(phone.getByRole('group', '630, 70 / 72 arrows')).toBeVisible();

  await phone.tapButton('Close round');
  await expect(phone.getHeading('2 arrows still to shoot')).toBeVisible();
  await phone.tapDialogButton('Keep scoring');
  await expect(phone.getText('End 12 of 12')).toBeVisible();

  await phone.tapButton('Close round');
  await phone.tapDialogButton('End early');
  await expect(
    phone.getText('Incomplete: ended early after 70 of 72 arrows'),
  ).toBeVisible();
  await phone.tapButton('Done');
  await phone.openTab('Score');
  await expect(phone.getButton(/WA 720.*630.*Incomplete/)).toBeVisible();
});

test('Undo and Close wait for the taps that are still being saved', async ({
  phone,
}) => {
  await phone.startRound('WA 720', 'Keypad');
  await phone.pressKeys(['10']);
  await expectEnd(phone, 1, ['10']);
  await pressInBurst(phone, ['9', '8', 'Undo', '7', 'Close round']);
  await expect(phone.getHeading('69 arrows still to shoot')).toBeVisible();
  await phone.tapDialogButton('Keep scoring');
  await expectEnd(phone, 1, ['10', '9', '7']);

  await expect(phone.getButton('Close round')).toBeEnabled();
  await pressInBurst(phone, [...repeatKey('9', 69), 'Close round']);
  await expect(phone.getByRole('group', '647, / 720')).toBeVisible();
});

test('72 nines total 648, and the screen takes no 73rd arrow', async ({
  phone,
}) => {
  await phone.startRound('WA 720', 'Keypad');
  await phone.pressKeys(repeatKey('9', 73));
  await expect(phone.getButton('9')).toBeDisabled();
  await phone.tapButton('Switch to target face');
  await phone.tapFace(0, 0);
  await phone.tapButton('Close round');

  await expect(phone.getByRole('group', '648, / 720')).toBeVisible();
});

test('dragging shows a magnifier clear of the finger and scores where it lifts', async ({
  phone,
}) => {
  await phone.startRound();
  const { mouse } = phone.page;
  const start = await phone.locateOnFace(0.6, 0);
  const end = await phone.locateOnFace(0.15, 0);
  await mouse.move(start.x, start.y);
  await mouse.down();
  await mouse.move(end.x, end.y, { steps: 5 });

  const magnifier = phone.page.getByTestId('magnifier');
  await expect(magnifier).toHaveText('9');
  const { x, y, width } = await magnifier.boundingBox();
  const lensRadius = width / 2;
  expect(
    Math.hypot(x + lensRadius - end.x, y + lensRadius - end.y),
  ).toBeGreaterThan(lensRadius + 30);
  const magnifiedFace = await magnifier.locator('circle').first().boundingBox();
  const faceRadius = magnifiedFace.width / 2;
  expect((x + lensRadius - magnifiedFace.x) / faceRadius - 1).toBeCloseTo(
    0.15,
    1,
  );

  await mouse.up();
  await expectEnd(phone, 1, ['9']);
  await expect(magnifier).toBeHidden();
});

test('a double tap on the face scores one arrow', async ({ phone }) => {
  await phone.startRound();
  // A fixed clock makes the interval independent of the machine's load.
  const nowMs = Date.now();
  await phone.page.clock.setFixedTime(nowMs);
  await phone.tapFace(0.15, 0);
  await phone.tapFace(0.16, 0);
  await phone.tapFace(0.25, 0);
  await phone.page.clock.setFixedTime(nowMs + 500);
  await phone.tapFace(0.25, 0);
  await expectEnd(phone, 1, ['9', '8', '8']);
});

test('the keypad sheet corrects or moves a plotted arrow', async ({
  phone,
}) => {
  await phone.startRound();
  for (const x of [0.15, 0.25, 0.35]) await phone.tapFace(x, 0);
  await phone.tapButton('End 1, arrow 2: 8');
  await phone.tapDialogButton('9');
  await expectEnd(phone, 1, ['9', '9', '7']);
  await expect(phone.getText(/^Spread 1\.[34]\scm/)).toBeVisible();

  await phone.tapButton('End 1, arrow 2: 9');
  await phone.tapDialogButton('M');
  await expect(phone.getText(/^Spread (1\.9|2\.[01])\scm/)).toBeVisible();

  await phone.tapButton('End 1, arrow 2: M');
  await phone.tapDialogButton('Move');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await phone.tapFace(0, 0.45);
  await expectEnd(phone, 1, ['9', '6', '7']);
});

test('a failed save is reported below the score, and a failed undo can be retried', async ({
  phone,
}) => {
  await phone.startRound('Keypad');
  await phone.pressKeys(['9', '8']);
  await phone.tapButton('End 1, arrow 1: 9');
  await phone.tapDialogButton('7');
  await expectEnd(phone, 1, ['7', '8']);
  const restoreWrites = await failStorageWrites(phone);
  await phone.tapButton('Undo');

  const toast = await phone.page.getByRole('alert').boundingBox();
  const total = await phone
    .getByRole('group', '15, 2 / 60 arrows')
    .boundingBox();
  expect(toast.y).toBeGreaterThanOrEqual(total.y + total.height);
  await restoreWrites();
  await phone.tapButton('Undo');
  await expectEnd(phone, 1, ['9', '8']);
});

test('a zoomed face scores the same, and a line cutter is raised once', async ({
  phone,
}) => {
  await phone.startRound();
  await phone.getByRole('checkbox', 'Zoom').click();
  await phone.tapFace(0.215, 0);
  await expectEnd(phone, 1, ['8']);

  await phone.tapButton('Line cutter');
  await expectEnd(phone, 1, ['9']);
  await expect(phone.getButton('Line cutter')).toBeDisabled();
  await phone.tapButton('Undo');
  await expectEnd(phone, 1, ['8']);
});

test('an earlier end can be edited, and undo reverses each change in turn', async ({
  phone,
}) => {
  await phone.startRound('Keypad');
  await phone.pressKeys(['X', '9', '8', '7']);
  await phone.tapButton('End 1, arrow 2: 9');
  await phone.tapDialogButton('M');
  await expectEnd(phone, 1, ['X', 'M', '8']);
  await phone.tapButton('End 1, arrow 2: M');
  await phone.tapButton('Remove');
  await expectEnd(phone, 1, ['X', '8']);

  await phone.tapButton('Undo');
  await expectEnd(phone, 1, ['X', 'M', '8']);
  await phone.tapButton('Undo');
  await expectEnd(phone, 1, ['X', '9', '8']);
  await phone.tapButton('Undo');
  await expect(phone.getByRole('group', '27, 3 / 60 arrows')).toBeVisible();
});

test('the keypad offers only the values of the face', async ({ phone }) => {
  const keys = phone.getButton(/^(X|M|\d+)$/);
  await phone.startRound('Triple face', 'Keypad');
  await expect(keys).toHaveText(['X', '10', '9', '8', '7', '6', 'M']);

  await phone.tapButton('Back');
  await phone.startRound('3D');
  await expect(keys).toHaveText(['11', '10', '8', '5', 'M']);
  await expect(phone.getText('Target 1 of 24')).toBeVisible();
});

test('a restart loses no arrow, and Home offers to continue', async ({
  phone,
}) => {
  phone.expectConsoleError(/ERR_FAILED/);
  await phone.page.route('**/sync', route => route.abort());
  await phone.startRound('Keypad');
  await phone.pressKeys(['10', '9', '9', '8']);
  await expectEnd(phone, 2, ['8']);

  await phone.page.reload();
  await expect(
    phone.getButton('Saved on this phone, not yet to your account'),
  ).toBeVisible();
  await phone.tapButton('Continue round');
  await expect(phone.getByRole('group', '36, 4 / 60 arrows')).toBeVisible();
});

test('an old scorecard in yards is copied in, repeated and deleted', async ({
  phone,
}) => {
  await phone.tapButton('Score your first round');
  for (const option of ['Custom', 'Yards', 'Keypad'])
    await phone.chooseOption(option);
  await phone.selectFromDropdown('Face', 'Five-zone, 9 to 1');
  await phone.fillField('Distance', '0');
  await phone.fillField('Ends', '1');
  await phone.fillField('Date', '2019-03-31');
  await phone.tapButton('Start round');
  await expect(phone.getText('Enter a number from 1 to 200 yd.')).toBeVisible();

  await phone.fillField('Distance', '20,0');
  await phone.tapButton('Start round');
  await phone.pressKeys(['9', '7', '5']);
  await expectEnd(phone, 1, ['9', '7', '5']);
  await phone.tapButton('Close round');
  await expect(phone.getText('31 Mar 2019 · 20 yd')).toBeVisible();
  await phone.tapButton('Done');

  await phone.tapButton('Repeat last round');
  await expect(phone.getText('End 1 of 1 · 20 yd')).toBeVisible();
  await phone.tapButton('More actions');
  await phone.tapDialogButton('Delete round');
  await phone.tapDialogButton('Delete');
  await phone.openTab('Score');
  await expect(phone.getButton(/^Custom 20\syd/)).toHaveText([
    /31 Mar 2019.*21/,
  ]);
});

test('the second tap of a double tap does not reach the next screen', async ({
  phone,
}) => {
  await phone.startRound();
  await phone.tapFace(0, 0);
  await phone.tapButton('Back');
  await phone.getButton('Continue round').dblclick({ delay: 60 });

  await phone.tapButton('Switch to keypad');
  await expect(phone.getButton('M')).toBeVisible();
  await expectEnd(phone, 1, ['X']);
});

test('a new distance is announced, and entries stay in view after a correction', async ({
  phone,
}) => {
  await phone.startRound('WA 1440', 'Keypad');
  await phone.pressKeys(repeatKey('9', 36));
  await expect(phone.getText('Next end: 70 m · 122 cm face')).toBeVisible();

  await phone.pressKeys(repeatKey('9', 13));
  await expect(phone.getButton('End 9, arrow 1: 9')).toBeInViewport();
  await phone.tapButton('End 1, arrow 1: 9');
  await phone.tapDialogButton('8');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await expect(phone.getButton('End 1, arrow 1: 8')).toBeInViewport();
  await phone.pressKeys(['7']);
  await expect(phone.getButton('End 9, arrow 2: 7')).toBeInViewport();
});

test('an undo after reopening names the arrow that it removed and can put it back', async ({
  phone,
}) => {
  await phone.startRound('Keypad');
  await phone.pressKeys(['9', '8']);
  await phone.tapButton('Back');
  await phone.tapButton('Continue round');
  await phone.tapButton('Undo');

  await expect(
    phone.getText('Removed the last arrow: 8 in end 1.'),
  ).toBeVisible();
  await phone.tapButton('Put it back');
  await expectEnd(phone, 1, ['9', '8']);
});
