import { expect, test as base } from './support/fixtures';
import { addMarks, fillFields, submitForm } from './support/garage';

const test = base.extend({
  /** A phone on the Garage tab, with one recurve setup named "Outdoor". */
  garagePhone: async ({ phone }, provideFixture) => {
    await phone.openTab('Garage');
    await submitForm(phone, 'Add a setup', { Name: 'Outdoor' });
    await provideFixture(phone);
  },
});

async function expectTexts(phone, ...texts) {
  for (const text of texts) await expect(phone.getText(text)).toBeVisible();
}

test('acceptance 5: two marks predict 5.0 at 40 m and refuse 90 m', async ({
  garagePhone: phone,
}) => {
  await phone.setOffline(true);
  await phone.tapButton(/^Sight marks/);
  await addMarks(phone, { 30: '4,0', 50: '6.0' });
  await phone.fillField('Predict a distance', '40');
  await expectTexts(phone, /^≈\s5\.0$/);
  await phone.fillField('Predict a distance', '90');
  await expectTexts(phone, 'They predict from 15 to 75 m.');
  await expect(phone.getText(/^Predicted$/)).toBeHidden();

  await phone.chooseOption('Yards');
  await phone.fillField('Predict a distance', '42');
  await expectTexts(phone, '≈ 4.84');

  await phone.tapButton(/^50\sm/);
  await phone.tapButton('Delete mark');
  await expectTexts(phone, 'add marks at two different distances');
  await phone.tapButton('Undo');
  await expectTexts(phone, '≈ 4.84');
});

test('a new mark starts from the predicted distance, in the unit of the newest mark', async ({
  garagePhone: phone,
}) => {
  await phone.tapButton(/^Sight marks/);
  await phone.tapButton('Add a mark');
  await phone.chooseOption('Yards');
  await fillFields(phone, { Distance: '20', Mark: '2' });
  await phone.tapButton('Save');
  await expect(phone.getButton(/^20\syd/)).toBeVisible();
  await phone.fillField('Predict a distance', '60');
  await submitForm(phone, 'Add a mark', { Mark: '6' });
  await expect(phone.getButton(/^60\syd/)).toBeVisible();
});

test('scoring shows the sight mark for the distance', async ({
  garagePhone: phone,
}) => {
  await phone.tapButton(/^Sight marks/);
  await addMarks(phone, { 10: '2', 30: '4' });
  await phone.openTab('Home');
  await phone.startRound();
  await expectTexts(phone, /18\sm\s·\sMark\s≈\s2\.8$/);
});

test('acceptance 6: 3 m/s from 3 o’clock at 70 m drifts 23.1 cm, or 23 clicks', async ({
  phone,
}) => {
  await phone.openTab('Garage');
  await phone.tapButton(/^Wind calculator/);
  await fillFields(phone, { Distance: '70', 'Wind speed': '3' });
  await phone.chooseOption('3 o’clock');
  await expectTexts(
    phone,
    'Drift 23.1 cm left · 122 cm face',
    'Aim 3.8 rings right',
  );
  await expect(phone.getText(/clicks/)).toBeHidden();
  await phone.fillField('Movement per click', '1');
  await expectTexts(phone, 'Or move the sight 23 clicks left');

  await phone.fillField('Wind speed', '10,8');
  await phone.chooseOption('km/h');
  await phone.chooseOption('9 o’clock');
  await expectTexts(phone, 'Drift 23.1 cm right');
  for (const hour of [12, 6]) {
    await phone.chooseOption(`${hour} o’clock`);
    await expectTexts(phone, 'Drift 0.0 cm ·', 'Aim at the middle', '0 clicks');
  }
});

test('spine and FOC answer, refuse, and share values through the setup', async ({
  garagePhone: phone,
}) => {
  await phone.tapButton(/^FOC calculator/);
  await fillFields(phone, { 'Arrow length': '28', 'Balance point': '15' });
  await expectTexts(phone, 'Below the usual 7 to 20%');
  await phone.fillField('Balance point', '17,5');
  await expectTexts(phone, 'FOC 12.5%');
  await phone.tapButton('Save to this setup');
  await phone.tapButton('Back');

  await phone.tapButton(/^Spine calculator/);
  await fillFields(phone, { 'Draw weight': '40', Spine: '500' });
  await expectTexts(phone, 'Spine 570 to 640', 'Your 500 arrows are stiffer');
  await phone.fillField('Draw weight', '80');
  await expectTexts(phone, 'Outside the chart');
  await phone.fillField('Draw weight', '400');
  await expectTexts(phone, 'Enter a number from 5 to 100 lb.');
  await fillFields(phone, { 'Draw weight': '40', 'Point weight': '6,5' });
  await expectTexts(phone, 'Check this below: Point weight.');
});

test('a tuning guide diagnoses by hand, and keeps checkmarks and notes', async ({
  garagePhone: phone,
}) => {
  await phone.tapButton(/^Bare-shaft tuning/);
  await phone.chooseOption('Bare shaft left');
  await expectTexts(phone, 'The arrow is too stiff');
  await phone.chooseOption('Left-handed');
  await expectTexts(phone, 'The arrow is too weak');

  await phone.getByRole('checkbox', /^1\./).click();
  await phone.tapButton(/^Note on 2\./);
  await phone.fillField('Note', 'Shafts 7 and 8');
  await phone.tapButton('Back');
  await phone.tapButton(/^Bare-shaft tuning/);
  await expectTexts(phone, '1 of 7 steps done', 'Shafts 7 and 8');
});

test('a duplicate becomes the default, counts its arrows, and leaves its round when deleted', async ({
  garagePhone: phone,
}) => {
  await phone.tapButton(/^Outdoor/);
  await phone.tapButton('More actions');
  await phone.tapDialogButton('Duplicate setup');
  await expect(phone.getHeading('Outdoor (copy)')).toBeVisible();
  await phone.getByRole('switch', 'Default setup').click();
  await expect(phone.getByRole('switch', 'Default setup')).toBeChecked();

  await phone.openTab('Home');
  await phone.startRound('Keypad');
  await phone.pressKeys(['9', '8']);
  await phone.tapButton('Back');
  await phone.openTab('Garage');
  await expectTexts(phone, '2 arrows · Average 8.50');

  await phone.tapButton('More actions');
  await phone.tapDialogButton('Delete setup');
  await phone.tapDialogButton('Delete');
  await expect(phone.getButton(/^Outdoor/)).toHaveCount(1);
  await phone.openTab('Home');
  await expect(phone.getByRole('group', '17, 2 / 60 arrows')).toBeVisible();
});

test('two phones that edit different fields offline both keep their change', async ({
  garagePhone: phone,
  account,
  openPhone,
}) => {
  const secondPhone = await openPhone(account);
  await secondPhone.openTab('Garage');
  const phones = [phone, secondPhone];
  for (const device of phones) await device.tapButton(/^Outdoor/);
  for (const device of phones) await device.setOffline(true);
  await submitForm(phone, 'Edit setup', { Riser: 'Blue riser' });
  await submitForm(secondPhone, 'Edit setup', { Tiller: '-4,5' });
  for (const device of phones) await device.setOffline(false);
  for (const device of phones)
    await expectTexts(device, 'Blue riser', '-4.5 mm');
});

for (const [bowType, expectedPicture, expectedTextCount] of [
  ['Compound', /^A sight/, 0],
  ['Barebow', /^Three fingers/, 1],
]) {
  test(`marks and tuning steps are worded for the setup: ${bowType}`, async ({
    phone,
  }) => {
    const crawlTexts = phone.getText(/(your|one) crawl/i);
    await phone.openTab('Garage');
    await phone.tapButton('Add a setup');
    await phone.fillField('Name', 'Field bow');
    await phone.chooseOption(bowType);
    await phone.tapButton('Save');

    await phone.tapButton(/^Paper tuning/);
    await expectTexts(phone, 'Use straight arrows');
    await expect(crawlTexts).toHaveCount(expectedTextCount);
    await phone.tapButton('Back');
    await phone.tapButton(/^Sight marks/);
    await expect(phone.getByRole('img', expectedPicture)).toBeVisible();
    await expect(crawlTexts).toHaveCount(expectedTextCount);
    await phone.tapButton('Add a mark');
    await expect(phone.getHeading('New mark')).toBeVisible();
    await expect(crawlTexts).toHaveCount(expectedTextCount);
  });
}
