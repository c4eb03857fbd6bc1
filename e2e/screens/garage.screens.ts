import { addMarks, fillFields } from '../support/garage';
import { captureScreen, test } from './fixtures';

async function openGarage(openPhone, archerName) {
  const phone = await openPhone({ email: `${archerName}@demo.nockline.test` });
  await phone.openTab('Garage');
  return phone;
}

test('an empty garage and a new setup', async ({ phone }) => {
  await phone.openTab('Garage');
  await captureScreen(phone, 'garage-empty');
  await phone.tapButton(/^Sight marks/);
  await captureScreen(phone, 'garage-marks-no-setup');
  await phone.tapButton('Back');
  await phone.tapButton('Add a setup');
  await phone.chooseOption('Barebow');
  await captureScreen(phone, 'garage-form');
  await fillFields(phone, {
    Name: 'Indoor barebow with the heavy arrows 2027',
    Tiller: '-40',
  });
  await phone.tapButton('Save');
  await phone.getText('Enter a number from').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'garage-form-error');
  await phone.fillField('Tiller', '-4');
  await phone.tapButton('Save');
  await captureScreen(phone, 'garage-long-name');
  await phone.tapButton(/^Sight marks/);
  await captureScreen(phone, 'garage-marks-empty');
  await phone.tapButton('Add a mark');
  await fillFields(phone, { Distance: '18', Mark: '12' });
  await captureScreen(phone, 'garage-mark-form-barebow');
});

test('a compound setup in imperial units', async ({ openPhone }) => {
  const phone = await openGarage(openPhone, 'tom');
  await captureScreen(phone, 'garage');
  await phone.tapButton(/^Target bow/);
  await captureScreen(phone, 'garage-setup');
  await phone.tapButton(/^Paper tuning/);
  await phone.chooseOption('Tail left');
  await captureScreen(phone, 'garage-paper-compound');
});

test('calculators', async ({ openPhone }) => {
  const phone = await openGarage(openPhone, 'maya');
  await phone.tapButton(/^Wind calculator/);
  await phone.fillField('Wind speed', '3');
  await captureScreen(phone, 'garage-wind');
  await phone.fillField('Wind speed', '16');
  await phone.chooseOption('10 o’clock');
  await phone.getByRole('img', /^Where to aim/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'garage-wind-strong');
  await phone.tapButton('Back');
  await phone.tapButton(/^Spine calculator/);
  await captureScreen(phone, 'garage-spine');
  await phone.fillField('Draw weight', '80');
  await captureScreen(phone, 'garage-spine-outside');
  await phone.tapButton('Back');
  await phone.tapButton(/^FOC calculator/);
  await captureScreen(phone, 'garage-foc');
});

test('sight marks', async ({ openPhone }) => {
  const phone = await openGarage(openPhone, 'maya');
  await phone.tapButton(/^Sight marks/);
  await phone.fillField('Predict a distance', '40');
  await captureScreen(phone, 'garage-marks');
  await phone.getText('Bold is measured').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'garage-marks-card');
  await addMarks(phone, { 50: '6,9' });
  await phone.getText('Dots are measured').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'garage-marks-outlier');
  await phone.tapButton(/Disagrees with the rest/);
  await captureScreen(phone, 'garage-mark-form');
});

test('tuning guides', async ({ openPhone }) => {
  const phone = await openGarage(openPhone, 'ines');
  await phone.tapButton(/^Paper tuning/);
  await phone.chooseOption('Tail high left');
  await captureScreen(phone, 'garage-paper');
  await phone.tapButton('Back');
  await phone.tapButton(/^Bare-shaft tuning/);
  await phone.chooseOption('Bare shaft left');
  await captureScreen(phone, 'garage-bare-shaft');
  await phone.getByRole('checkbox', /^1\./).click();
  await phone.tapButton(/^Note on 2\./);
  await phone.fillField('Note', 'Shafts 7 and 8, two turns of tape.');
  await captureScreen(phone, 'garage-steps');
});
