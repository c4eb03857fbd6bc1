import { expect, test } from './support/fixtures';

test('a conversation ends in a breathing drill, and the next one asks about it', async ({
  createAccount,
  openPhone,
}) => {
  const phone = await openPhone(await createAccount({ isPremium: true }));
  await phone.openTabRow('Train', 'AI tools chat');
  await phone.tapButton('New conversation');
  await phone.sendMessage('i get so nervous and shaky at tournaments');
  await phone.tapButton('On the shooting line');
  await expect(phone.getText('What do you notice first?')).toBeVisible();

  await phone.fillField('Message', 'unsent text');
  await phone.tapButton('Get help now');
  await expect(phone.getButton(/^Call 988/)).toBeVisible();

  await phone.page.clock.install();
  await phone.page.reload();
  await phone.openTabRow('Train', 'AI tools chat');
  await phone.tapButton(/^Nerves/);
  const messageField = phone.getByRole('textbox', 'Message');
  await expect(messageField).toHaveValue('unsent text');
  await phone.tapButton('Shaking or a racing heart');
  await expect(phone.getText('How long does it last?')).toBeVisible();
  await phone.sendMessage('most of the round');
  await expect(messageField).toHaveValue('');
  await phone.tapButton('Start the breathing drill');
  await expect(phone.getByRole('radio', 'Box')).toBeChecked();
  await phone.tapButton('Start');
  await expect(phone.getText('Breath 1 of 4')).toBeVisible();
  await phone.page.clock.fastForward(64_000);
  await expect(phone.getText('Finished')).toBeVisible();

  await phone.page.reload();
  await phone.openTabRow('Train', 'AI tools chat');
  await phone.tapButton('New conversation');
  await expect(
    phone.getText('Last time I suggested box breathing. How did it go?'),
  ).toBeVisible();

  await phone.setOffline(true);
  await expect(phone.getText('Needs connection')).toBeVisible();
  await messageField.fill('I want to end my life');
  await phone.tapButton('Send');
  await expect(phone.getButton(/^Call 988/)).toBeVisible();
  await phone.tapButton('Back');
  await expect(messageField).toHaveValue('I want to end my life');
});

test('a journal draft survives a restart, and saved offline it reaches a second device', async ({
  phone,
  account,
  openPhone,
}) => {
  await phone.openTabRow('Train', 'Journal');
  await phone.tapButton('New entry');
  await phone.fillField('Notes', 'Calm in the wind');
  await phone.tapButton('Save');
  await expect(phone.getText('Choose one.')).toBeVisible();
  await phone.page.reload();
  await phone.openTabRow('Train', 'Journal');
  await phone.setOffline(true);
  await phone.tapButton(/^Unsaved draft/);
  await expect(phone.getByRole('textbox', 'Notes')).toHaveValue(
    'Calm in the wind',
  );
  await phone.chooseOption('Good');
  await phone.fillField('Tags', '#Outdoors, Café');
  await phone.tapButton('Save');
  await expect(phone.getButton(/^Today · Good/)).toBeVisible();
  await expect(phone.getButton(/^Unsaved draft/)).toBeHidden();

  const secondPhone = await openPhone(account);
  await secondPhone.openTabRow('Train', 'Journal');
  await expect(secondPhone.getText('No entries yet')).toBeVisible();
  await phone.setOffline(false);
  await expect(secondPhone.getButton(/Calm in the wind/)).toBeVisible();
  await secondPhone.fillField('Search', 'rain');
  await expect(secondPhone.getText('No entries match')).toBeVisible();
  await secondPhone.fillField('Search', 'cafe WIND');
  await expect(secondPhone.getButton(/Calm in the wind/)).toBeVisible();
});

test('a free archer reorders a routine template, rehearses it and logs a programme session', async ({
  phone,
}) => {
  await phone.setOffline(true);
  await phone.openTabRow('Train', 'Routines');
  await phone.tapButton('New routine');
  await phone.fillField('Step 2', 'Shoulders down');
  await phone.tapButton('Move step 2 up');
  await phone.tapButton('Save');
  await phone.tapButton('Rehearse');
  await expect(phone.getButton('Previous')).toBeDisabled();
  await expect(phone.getText('Shoulders down')).toBeVisible();
  await phone.tapButton('Next');
  await expect(phone.getText('Set my feet and stand tall')).toBeVisible();
  await phone.tapButton('Back');

  await phone.openTabRow('Train', 'Target panic');
  await phone.tapButton('In control');
  await expect(
    phone.getText('1 of 3 controlled sessions in a row'),
  ).toBeVisible();
});
