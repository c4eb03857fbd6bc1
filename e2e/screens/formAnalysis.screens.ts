import {
  renderArcherClip,
  runTrustedFfmpeg,
} from '../../dev/testing/archerClip';
import {
  allowCamera,
  ARCHER_CAMERA_FIXTURES,
  chooseVideo,
  createUnreadableVideo,
  interruptNextUpload,
  waitForReport,
} from '../support/formAnalysis';
import { captureScreen, expect, test as base } from './fixtures';

const test = base.extend(ARCHER_CAMERA_FIXTURES);

const scrollToTop = locator =>
  locator.evaluate(element => element.scrollIntoView());

test('capture and upload', async ({ openPhone, createAccount }) => {
  const phone = await openPhone(await createAccount({ isPremium: true }));
  await phone.openTab('Train');
  await captureScreen(phone, 'form-section');
  await phone.tapButton(/^Form reports/);
  await captureScreen(phone, 'form-reports-empty');
  await phone.page.context().grantPermissions([]);
  await phone.tapButton('Film a shot');
  await captureScreen(phone, 'form-capture-denied');

  await allowCamera(phone);
  await phone.tapButton('Try again');
  await phone.selectFromDropdown('Self-timer', '20 s');
  await captureScreen(phone, 'form-capture');
  await phone.chooseOption('Rear');
  await phone.tapButton('Record');
  await captureScreen(phone, 'form-capture-countdown');
  await phone.tapButton('Cancel');
  await phone.selectFromDropdown('Self-timer', 'Off');
  await phone.chooseOption('Side');
  await phone.tapButton('Record');
  await captureScreen(phone, 'form-capture-recording');
  await phone.tapButton('Discard');

  await interruptNextUpload(phone);
  await chooseVideo(phone, createUnreadableVideo(2_500_000));
  await expect(phone.getHeading('Upload paused')).toBeVisible();
  await captureScreen(phone, 'form-upload-paused');
  await phone.tapButton('Back');
  await captureScreen(phone, 'form-reports-offline');
  await phone.setOffline(false);
  await phone.tapButton(/^Today/);
  await expect(phone.getHeading('This video cannot be read')).toBeVisible();
  await captureScreen(phone, 'form-failed');
});

test('report', async ({ openPhone, createAccount }, testInfo) => {
  const phone = await openPhone(await createAccount({ isPremium: true }));
  const clipPath = testInfo.outputPath('shot.mp4');
  const twoShotPath = testInfo.outputPath('shots.mp4');
  for (const faults of [
    { leanDegrees: 10, bowElbowDegrees: 140 },
    { bowElbowDegrees: 150 },
  ]) {
    await renderArcherClip(clipPath, { faults });
    await runTrustedFfmpeg(['-stream_loop', '1', '-i', clipPath], twoShotPath);
    await phone.openTabRow('Train', 'Form capture');
    await chooseVideo(phone, twoShotPath);
    await waitForReport(phone);
    await phone.tapButton('Back');
  }
  await phone.tapButton(/^Form reports/);
  await captureScreen(phone, 'form-reports');

  await phone
    .getButton(/^Today/)
    .first()
    .click();
  await waitForReport(phone);
  await captureScreen(phone, 'form-report');
  await phone.tapButton('Move release');
  await captureScreen(phone, 'form-report-release');
  await phone.tapButton('Cancel');
  for (const layer of ['Angles', 'Hand path', 'Compare'])
    await phone.getByRole('checkbox', layer).click();
  await captureScreen(phone, 'form-report-compare');
  await scrollToTop(phone.getButton(/Work on this first/));
  await captureScreen(phone, 'form-report-notes');
  await scrollToTop(phone.getText('Progress from this angle'));
  await captureScreen(phone, 'form-report-history');
});

test('partial report', async ({ openPhone, createAccount }, testInfo) => {
  const phone = await openPhone(await createAccount({ isPremium: true }));
  const clipPath = testInfo.outputPath('shot.mp4');
  const obliquePath = testInfo.outputPath('oblique.mp4');
  await renderArcherClip(clipPath);
  await runTrustedFfmpeg(
    ['-i', clipPath, '-vf', 'scale=448:ih,setsar=1'],
    obliquePath,
  );
  await phone.openTabRow('Train', 'Form capture');
  await phone.chooseOption('Other');
  await chooseVideo(phone, obliquePath);
  await waitForReport(phone);
  await phone.tapButton(/^Stance.*Partly visible/);
  await scrollToTop(phone.getButton('Move release'));
  await captureScreen(phone, 'form-report-partial');
});

test('snap shot', async ({ openPhone, createAccount }, testInfo) => {
  const phone = await openPhone(await createAccount({ isPremium: true }));
  const clipPath = testInfo.outputPath('shot.mp4');
  await renderArcherClip(clipPath, {
    holdSeconds: 0,
    faults: { recoilFraction: 0 },
  });
  await phone.openTabRow('Train', 'Form capture');
  await chooseVideo(phone, clipPath);
  await waitForReport(phone);
  await scrollToTop(phone.getButton('Move release'));
  await captureScreen(phone, 'form-report-snap-shot');
  await phone.tapButton('Back');
  await phone.tapButton(/^Form reports/);
  await phone.getText('Work on: Anchor (no hold)').waitFor();
  await captureScreen(phone, 'form-reports-snap-shot');
});
