import { expect, test } from './support/fixtures';

test('open practice closes after a confirmation, whose backdrop scores no arrow', async ({
  phone,
}) => {
  await phone.tapButton('Score your first round');
  await phone.chooseOption('Custom');
  await phone.fillField('Distance', '10m');
  await phone.getByRole('switch', 'Open practice').click();
  await phone.tapButton('Start round');
  await expect(phone.getButton('Undo')).toBeVisible();
  await phone.tapFace(0.25, 0);

  await phone.tapButton('Close round');
  await expect(phone.getButton('Keep scoring')).toBeInViewport({ ratio: 1 });
  const { x, y } = await phone.locateOnFace(0, 0.5);
  await phone.getButton('Dismiss').click({ position: { x, y } });
  await expect(phone.page.getByRole('dialog')).toBeHidden();

  await phone.tapButton('Close round');
  await phone.tapDialogButton('Close round');
  await expect(phone.getButton('Done')).toBeVisible();
  await expect(phone.getByRole('group', '8, 1 arrow')).toBeVisible();
});

test('the scoring menu opens the glossary', async ({ phone }) => {
  await phone.startRound();
  await phone.tapButton('More actions');
  await phone.tapDialogButton('What the words mean');
  await expect(
    phone.getText('An arrow that touches a line scores the higher ring.'),
  ).toBeVisible();
});
