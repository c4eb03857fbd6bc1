import { captureScreen, test } from './fixtures';

const MAYA = { email: 'maya@demo.nockline.test' };
const TOM = { email: 'tom@demo.nockline.test' };
const INES = { email: 'ines@demo.nockline.test' };

async function captureSection(phone, heading, name) {
  await phone.getHeading(heading).evaluate(element => element.scrollIntoView());
  await captureScreen(phone, name);
}

test('dashboard of a plotted history', async ({ openPhone }) => {
  const phone = await openPhone(MAYA);
  await phone.waitUntilSynced();
  await captureScreen(phone, 'dashboard-home');
  await phone.tapButton(/^Dashboard/);
  await captureScreen(phone, 'dashboard');
  await phone.tapButton('What the figures mean');
  await captureScreen(phone, 'dashboard-glossary');
  await phone.tapDialogButton('Done');
  await captureSection(phone, 'Where the points go', 'dashboard-group');
  await phone.tapButton(/^Set a goal/);
  await captureScreen(phone, 'dashboard-goal');
  await phone.tapButton('Save goal');
  await phone.getButton(/^Goal/).evaluate(element => element.scrollIntoView());
  await captureScreen(phone, 'dashboard-distribution');
  await captureSection(phone, 'Predicted scores', 'dashboard-volume');
  await phone.tapButton('Other…');
  await captureScreen(phone, 'dashboard-arrow-log');
});

test('dashboard filters', async ({ openPhone }) => {
  const phone = await openPhone(TOM);
  await phone.tapButton(/^Dashboard/);
  await phone.chooseOption('All');
  await captureScreen(phone, 'dashboard-handicap');
  await phone.chooseOption('Other');
  await captureScreen(phone, 'dashboard-keypad');
  await phone.tapButton(/^Period and setup/);
  await phone.chooseOption('30 days');
  await captureScreen(phone, 'dashboard-filters');
  await phone.tapDialogButton('Done');
  await captureScreen(phone, 'dashboard-not-enough-data');
});

test('personal best, catalogue and sight advice', async ({ openPhone }) => {
  const phone = await openPhone(INES);
  await phone.tapButton(/^Dashboard/);
  await phone.tapButton(/^Indoor 18 m/);
  await captureScreen(phone, 'dashboard-personal-best');
  await phone.tapButton('Done');
  await phone.tapButton('See all 195 rounds');
  await captureScreen(phone, 'dashboard-catalogue');
  await phone.fillField('Search', 'national');
  await phone.tapButton(/^National 60-50/);
  await captureScreen(phone, 'dashboard-catalogue-setup');
  await phone.tapButton('Start round');
  const shootEnd = async (offset, radius) => {
    for (let index = 0; index < 6; index += 1) {
      await phone.tapFace(
        offset + radius * Math.sin(index),
        offset + radius * Math.cos(index),
      );
    }
  };
  await shootEnd(0.12, 0.3);
  await captureScreen(phone, 'dashboard-scoring-chance');
  await shootEnd(0.25, 0.15);
  await captureScreen(phone, 'dashboard-scoring-advice');
  await phone.tapButton(/^Adjust aim/);
  await captureScreen(phone, 'dashboard-scoring-advice-sheet');
});
