import { failStorageWrites } from '../support/storage';
import { captureScreen, expect, test } from './fixtures';

const MAYA = { email: 'maya@demo.nockline.test' };
const TOM = { email: 'tom@demo.nockline.test' };

test('round setup and scoring', async ({ openPhone }) => {
  const phone = await openPhone(MAYA);
  await phone.tapButton('New round');
  await captureScreen(phone, 'round-setup');
  await phone.chooseOption('Custom');
  await captureScreen(phone, 'round-setup-custom');
  await phone.chooseOption('WA 720');
  await phone.tapButton('Start round');
  for (let index = 0; index < 18; index += 1) {
    await phone.tapFace(
      0.2 + 0.13 * Math.sin(index * 2.1),
      0.1 + 0.16 * Math.cos(index * 1.3),
    );
  }
  await captureScreen(phone, 'scoring-face');
  await phone.tapButton('What the words mean');
  await captureScreen(phone, 'scoring-glossary');
  await phone.tapDialogButton('Done');
  await phone.tapButton(/^End 3, arrow 2/);
  await captureScreen(phone, 'scoring-arrow-sheet');
  await phone.tapDialogButton('Move');
  await captureScreen(phone, 'scoring-move-arrow');
  await phone.tapButton('Switch to keypad');
  await phone.pressKeys(['X', '6', '3', 'M']);
  await captureScreen(phone, 'scoring-keypad');
  await phone.tapButton('Close round');
  await captureScreen(phone, 'scoring-end-early');
  await phone.tapDialogButton('Keep scoring');
  await phone.tapButton('Back');
  await captureScreen(phone, 'home');
});

test('inner ten, magnifier and full storage', async ({ openPhone }) => {
  const phone = await openPhone(TOM);
  await phone.tapButton('New round');
  await phone.chooseOption('Indoor 18 m');
  await captureScreen(phone, 'round-setup-inner-ten');
  await phone.chooseOption('Target face');
  await phone.tapButton('Start round');
  await phone.tapFace(0.1, 0.1);
  const { x, y } = await phone.locateOnFace(0.15, 0);
  await phone.page.mouse.move(x, y);
  await phone.page.mouse.down();
  await captureScreen(phone, 'scoring-magnifier');
  await failStorageWrites(phone);
  await phone.page.mouse.up();
  await captureScreen(phone, 'scoring-storage-full');
  await phone.tapButton('Switch to keypad');
  await captureScreen(phone, 'scoring-storage-full-keypad');
});

test('history and round summary', async ({ openPhone }) => {
  const phone = await openPhone(MAYA);
  await phone.openTab('Score');
  await captureScreen(phone, 'history');
  await phone
    .getButton(/^WA 1440/)
    .first()
    .click();
  await captureScreen(phone, 'round-summary');
  await phone.getText(/· 90% group/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'round-summary-group');
  await phone.tapButton('More actions');
  await captureScreen(phone, 'round-menu');
  await phone.tapDialogButton('Edit details and notes');
  await captureScreen(phone, 'round-details');
});

test('sight advice beside the X count', async ({ phone }) => {
  await phone.startRound();
  await phone.tapFace(0, 0);
  for (let index = 1; index < 15; index += 1)
    await phone.tapFace(0.25, 0.1 * ((index % 3) - 1));
  await expect(phone.getButton(/^Move sight/)).toBeVisible();
  await expect(phone.getText('15 / 60 · 1 X')).toBeVisible();
  await captureScreen(phone, 'scoring-advice-x-count');
});
