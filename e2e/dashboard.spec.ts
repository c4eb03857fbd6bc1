import {
  findCatalogueRound,
  pickFormat,
  STANDARD_FORMATS,
} from '../core/scoring';
import { DEMO_ARCHERS } from '../dev/demo/demoArchers';
import { saveRounds } from '../dev/demo/saveRounds';
import { simulateHistory } from '../dev/demo/seedDemoAccounts';
import { expect, test } from './support/fixtures';
import { submitForm } from './support/garage';

function saveHistory({ database }, { accountId }, overrides) {
  const archer = {
    ...DEMO_ARCHERS[0],
    formats: [STANDARD_FORMATS.wa18],
    ...overrides,
  };
  return saveRounds(database, accountId, simulateHistory(archer, new Date()));
}

test('the dashboard, its filters and a goal work offline', async ({
  dependencies,
  account,
  openPhone,
}) => {
  await saveHistory(dependencies, account, {
    roundCount: 24,
    dayCount: 480,
    initialSpreadFactor: 2,
    model: { sigmaX: 0.08, sigmaY: 0.16, lastThirdSpreadFactor: 1.5 },
  });
  const phone = await openPhone(account);
  await phone.waitUntilSynced();
  await phone.setOffline(true);
  await phone.tapButton(/^Dashboard/);

  await expect(phone.getText('Improving over 24 rounds')).toBeVisible();
  await expect(
    phone.getText('Fatigue above 5% · A real pattern'),
  ).toBeVisible();
  await expect(
    phone
      .getByRole('group', /^(Up and down|Left and right|Off centre|Flyers):/)
      .first(),
  ).toHaveAccessibleName(/^Up and down/);
  await expect(phone.getByRole('checkbox', 'Heat map')).toBeChecked();
  await phone.tapButton('Use all 24 plotted rounds');
  await expect(
    phone.getText(/^1,440 arrows · 90% group [\d.]+\scm\swide/),
  ).toBeVisible();

  await phone.tapButton(/^Set a goal/);
  await phone.fillField('Goal score', '601');
  await phone.tapButton('Save goal');
  await expect(
    phone.getText('Enter a whole number from 1 to 600.'),
  ).toBeVisible();
  await phone.fillField('Goal score', '595');
  await phone.tapButton('Save goal');
  await expect(
    phone.getButton(/^Goal 595, Under 1% chance today/),
  ).toBeVisible();

  await phone.tapButton(/^Period and setup/);
  await phone.chooseOption('30 days');
  await phone.tapDialogButton('Done');
  await expect(phone.getHeading('Not enough data')).toBeVisible();
  await phone.tapButton('Show all time and all setups');
  await phone.chooseOption('All');
  await expect(
    phone.getText('Handicap · 24 rounds · All formats'),
  ).toBeVisible();
  await phone.tapButton('Deep-dive');
  await expect(phone.getHeading(/Premium/).first()).toBeVisible();
});

test('equal scores get a readable axis, and every round type fits the screen', async ({
  dependencies,
  account,
  openPhone,
}) => {
  const { wa18, wa720_70, wa1440_70 } = STANDARD_FORMATS;
  await saveHistory(dependencies, account, {
    roundCount: 11,
    formats: [
      pickFormat(findCatalogueRound('portsmouth')),
      wa18,
      { ...wa720_70, roundType: 'outdoor70' },
      wa720_70,
      wa1440_70,
    ],
    model: { sigmaX: 0.001, sigmaY: 0.001 },
  });
  const phone = await openPhone(account);
  await phone.waitUntilSynced();
  await phone.tapButton(/^Dashboard/);
  await expect(phone.getByRole('radio', 'Other')).toBeInViewport({ ratio: 1 });
  await expect(
    phone.getByRole('img', /^Average arrow/).getByText('10.0', { exact: true }),
  ).toBeVisible();
});

test('deleting the selected setup clears its filter', async ({ phone }) => {
  await phone.openTab('Garage');
  await submitForm(phone, 'Add a setup', { Name: 'Outdoor' });
  await phone.openTab('Score');
  await phone.tapButton('Dashboard');
  await phone.tapButton(/^Period and setup/);
  await phone.chooseOption('Outdoor');
  await phone.tapDialogButton('Done');
  await expect(phone.getText('No complete round matches')).toBeVisible();

  await phone.openTab('Garage');
  await phone.tapButton(/^Outdoor/);
  await phone.tapButton('More actions');
  await phone.tapDialogButton('Delete setup');
  await phone.tapDialogButton('Delete');
  await phone.openTab('Score');
  await expect(phone.getText('Complete 3 more rounds')).toBeVisible();
});

test('unscored arrows count toward the week before any round exists', async ({
  phone,
}) => {
  await phone.openTab('Score');
  await phone.tapButton('Dashboard');
  await expect(phone.getHeading('Not enough data')).toBeVisible();
  await phone.tapButton('+30');
  await expect(phone.getText('This week 30 ·')).toBeVisible();
  await phone.tapButton('Undo');
  await phone.tapButton('Other…');
  await phone.fillField('Arrows', '45');
  await phone.tapButton('Log arrows');
  await expect(phone.getText('This week 45 ·')).toBeVisible();
  await phone.tapButton('Undo');
  await expect(phone.getText('This week 45 ·')).toBeHidden();
});

test('a bias could be chance until the evidence calls for a sight move', async ({
  phone,
}) => {
  async function shootEnd() {
    await phone.tapFace(0.3, 0);
    await phone.tapFace(0.35, 0.05);
    await phone.tapFace(0.25, -0.05);
  }
  await phone.startRound();
  await shootEnd();
  await expect(phone.getText('Bias right · Could be chance')).toBeVisible();
  await shootEnd();
  await phone.tapButton(/^Move sight (5\.9|6\.[01])\scm off/);
  await expect(phone.getHeading('Move your sight right')).toBeVisible();
  await phone.tapDialogButton('I moved my sight');
  await expect(phone.getButton(/^Move sight/)).toBeHidden();
  await expect(phone.getText(/Bias right$/)).toBeVisible();

  await phone.page.reload();
  await phone.tapButton('Continue round');
  await shootEnd();
  await expect(phone.getText('Bias right · Could be chance')).toBeVisible();
});

test("advice is worded for the round's bow, not the profile's", async ({
  phone,
}) => {
  await phone.openTab('Garage');
  await phone.tapButton('Add a setup');
  await phone.fillField('Name', 'Field bow');
  await phone.chooseOption('Barebow');
  await phone.tapButton(/^Save/);
  await phone.openTab('Home');
  await phone.startRound();
  for (const y of [0, 0.1, -0.1, 0, 0.1, -0.1]) await phone.tapFace(0.3, y);
  await expect(phone.getButton(/^Adjust aim/)).toBeVisible();
});

test('a catalogue round gets a handicap, and a better one is a personal best', async ({
  phone,
}) => {
  async function scoreRound(label) {
    await phone.tapButton('Start round');
    await phone.pressKeys(Array(24).fill(label));
    await expect(phone.getText('24 / 24 arrows')).toBeVisible();
    await phone.tapButton('Close round');
  }
  await phone.tapButton('Score your first round');
  await phone.chooseOption('Keypad');
  await phone.tapButton('Search all 195 rounds');
  await phone.fillField('Search', '2 doz 30y');
  await phone.tapButton(/^2 Doz @ 30y/);
  await expect(phone.getByRole('radio', 'Outdoor')).toBeChecked();
  await scoreRound('5');
  await phone.tapButton(/^Handicap \d+$/);
  await expect(phone.getText(/^Lower is better/)).toBeVisible();
  await phone.tapDialogButton('Done');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await expect(phone.getText(/^Personal best$/)).toBeHidden();

  await phone.tapButton('Done');
  await phone.tapButton('New round');
  await phone.tapButton('Search all 195 rounds');
  const firstRow = phone.getButton(/\d+ arrows/).first();
  await expect(firstRow).toHaveAccessibleName(/^2 Doz @ 30y/);
  await firstRow.click();
  await scoreRound('7');
  await expect(phone.getText('48 points above your next best.')).toBeVisible();
  await phone.tapButton('Done');
  await expect(phone.getText(/^Personal best$/)).toBeVisible();
});
