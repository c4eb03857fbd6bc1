import { captureScreen, expect, test } from './fixtures';

test('mental tools', async ({ openPhone }) => {
  const phone = await openPhone({ email: 'maya@demo.nockline.test' });
  await phone.openTabRow('Train', 'Breathing');
  await captureScreen(phone, 'mental-breathing-ready');
  await phone.chooseOption('Wind down');
  await phone.tapButton('Start');
  await expect(phone.getText(/^Hold$/)).toBeVisible();
  await captureScreen(phone, 'mental-breathing');
  await phone.tapButton('Back');

  await phone.openTabRow('Train', 'Routines');
  await captureScreen(phone, 'mental-routines');
  await phone.tapButton('Rehearse');
  await phone.tapButton('Next');
  await captureScreen(phone, 'mental-rehearsal');
  await phone.tapButton('Back');
  await phone.tapButton('New routine');
  await captureScreen(phone, 'mental-routine-editor');
  await phone.tapButton('Back');

  await phone.openTabRow('Train', 'Journal');
  await captureScreen(phone, 'mental-journal');
  await phone.tapButton(/Took one long breath/);
  await captureScreen(phone, 'mental-journal-entry');
  await phone.chooseOption('Great');
  await phone.tapButton('Back');
  await phone.getButton(/^Unsaved draft/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'mental-journal-draft');
  await phone.fillField('Search', 'focus');
  await expect(phone.getButton(/Came straight from work/)).toBeHidden();
  await captureScreen(phone, 'mental-journal-search');

  await phone.openTabRow('Train', 'Target panic');
  await captureScreen(phone, 'mental-programme');
});

test('mental chat', async ({ openPhone }) => {
  const phone = await openPhone({ email: 'maya@demo.nockline.test' });
  await phone.openTabRow('Train', 'AI tools chat');
  await phone.tapButton('New conversation');
  await expect(phone.getButton('Something else')).toBeVisible();
  await captureScreen(phone, 'mental-chat-start');
  await phone.sendMessage('I always blow it when I am about to win');
  await phone.tapButton('Near a win or a best score');
  await phone.tapButton('I am adding up the score');
  await expect(phone.getButton('Add it to my routine')).toBeVisible();
  await captureScreen(phone, 'mental-chat-action');
  await phone.tapButton('Add it to my routine');
  await captureScreen(phone, 'mental-routine-suggestion');
  await phone.tapButton('Back');
  await phone.sendMessage('I do not want to be alive');
  await expect(phone.getButton('Find someone to talk to')).toBeVisible();
  await captureScreen(phone, 'mental-chat-crisis');
  await phone.tapButton('Back');
  await captureScreen(phone, 'mental-chats');
  await phone.tapButton('Get help now');
  await captureScreen(phone, 'mental-help');
});

test('mental empty states', async ({ phone }) => {
  for (const [tool, name] of [
    ['Journal', 'journal'],
    ['Routines', 'routines'],
    ['AI tools chat', 'chats'],
  ]) {
    await phone.openTabRow('Train', tool);
    await captureScreen(phone, `mental-${name}-empty`);
  }
});
