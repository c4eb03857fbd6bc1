import { blockSync, corruptStoredValue } from '../support/storage';
import { captureScreen, test } from './fixtures';

test('corrupt storage', async ({ phone, account }) => {
  await phone.startRound('Keypad');
  await phone.pressKeys(['9']);
  await phone.page.reload();
  await phone.waitUntilSynced();
  await blockSync(phone);
  await phone.startRound('Keypad');
  await phone.pressKeys(['9', '8']);
  await corruptStoredValue(phone, account, 'outbox:');
  await corruptStoredValue(phone, account, 'homeSummary');
  await phone.page.reload();

  await phone.tapButton(/^Something saved on this phone/);
  await captureScreen(phone, 'sync-data-loss');
  await phone.tapButton('Got it');
  await captureScreen(phone, 'sync-repairing');
});
