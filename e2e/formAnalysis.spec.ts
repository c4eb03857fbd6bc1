import { readFile } from 'node:fs/promises';
import { runTrustedFfmpeg } from '../dev/testing/archerClip';
import { FFMPEG_SKIP_REASON } from '../dev/testing/ffmpegSupport';
import { listSessions } from '../server/formAnalysis/sessionQueries';
import { expect, test } from './support/fixtures';
import {
  allowCamera,
  ARCHER_CAMERA_FIXTURES,
  chooseVideo,
  createUnreadableVideo,
  interruptNextUpload,
  waitForReport,
} from './support/formAnalysis';

test('acceptance 11: Form capture shows a free archer the paywall, and opens after a purchase', async ({
  phone,
}) => {
  await phone.openTabRow('Train', 'Form capture');
  await expect(phone.getButton('Subscribe')).toBeVisible();
  await expect(phone.getButton('Choose a video')).toBeHidden();

  await phone.tapButton('Subscribe');
  await expect(phone.getHeading('Form capture')).toBeVisible();
  await expect(phone.getButton('Choose a video')).toBeVisible();
});

test('acceptance 12: an upload that loses the network stays uploading, has no report, and resumes', async ({
  openPhone,
  createAccount,
  dependencies,
}) => {
  const account = await createAccount({ isPremium: true });
  const phone = await openPhone(account);
  const readSessions = async () =>
    (await listSessions(dependencies.database, account.accountId)).sessions;
  await phone.openTabRow('Train', 'Form capture');
  await expect(phone.getHeading('No access to the camera')).toBeVisible();
  await interruptNextUpload(phone);
  await chooseVideo(phone, createUnreadableVideo(2_500_000));

  await expect(phone.getHeading('Upload paused')).toBeVisible();
  await expect(phone.getText('Uploading · 41%')).toBeVisible();
  await expect(phone.getButton('Try again')).toBeVisible();
  expect(await readSessions()).toMatchObject([
    { status: 'uploading', receivedBytes: 1024 * 1024, summary: null },
  ]);

  await phone.page.goto('about:blank');
  await phone.setOffline(false);
  await phone.page.goto('/');
  await expect.poll(readSessions).toMatchObject([{ receivedBytes: 2_500_000 }]);
});

const cameraTest = test.extend(ARCHER_CAMERA_FIXTURES);

cameraTest.describe('with FFmpeg', () => {
  cameraTest.skip(FFMPEG_SKIP_REASON !== null, FFMPEG_SKIP_REASON);

  cameraTest(
    'a long video is refused before uploading, and a damaged one fails with the reason',
    async ({ openPhone, createAccount }, testInfo) => {
      const longClipPath = testInfo.outputPath('long.mp4');
      await runTrustedFfmpeg(
        ['-f', 'lavfi', '-i', 'color=size=64x64:rate=1:duration=70'],
        longClipPath,
      );
      const phone = await openPhone(await createAccount({ isPremium: true }));
      await phone.openTabRow('Train', 'Form capture');
      await chooseVideo(phone, longClipPath);
      await expect(
        phone.getText('A video can last up to 60 seconds'),
      ).toBeVisible();

      await chooseVideo(phone, createUnreadableVideo(1000));
      await expect(phone.getHeading('This video cannot be read')).toBeVisible();
      await phone.tapButton('Delete clip');
      await phone.tapDialogButton('Delete');
      await phone.tapButton(/^Form reports/);
      await expect(phone.getHeading('No form reports yet')).toBeVisible();
    },
  );

  cameraTest(
    'a filmed shot is analysed, replayed, shared and rescored',
    async ({ openPhone, createAccount }) => {
      const phone = await openPhone(await createAccount({ isPremium: true }));
      const { page } = phone;
      const readVideoProperty = name =>
        page.locator('video').evaluate((video, key) => video[key], name);
      const skeleton = phone
        .getByRole('img', /^Replay/)
        .getByTestId('skeleton')
        .locator('path')
        .first();
      const scrubber = phone.getByRole('slider', 'Replay position');
      const readPlayhead = async () =>
        parseFloat(await scrubber.getAttribute('aria-valuetext'));

      await allowCamera(phone);
      await phone.openTabRow('Train', 'Form capture');
      await phone.tapButton('Record');
      // After 7 s, the drawn archer has finished the shot.
      await expect(phone.getText(/Recording · 13/)).toBeVisible();
      await phone.tapButton('Stop and analyse');
      await waitForReport(phone);
      for (const name of [
        'Stance',
        'Anchor',
        'Bow arm',
        'Release',
        'Follow-through',
      ])
        await expect(
          phone.getByRole('group', new RegExp(`^${name}: \\d+$`)),
        ).toBeVisible();

      const anchorPath = await skeleton.getAttribute('d');
      await phone.tapButton('Go to Draw');
      await expect(skeleton).not.toHaveAttribute('d', anchorPath);
      const drawSeconds = await readPlayhead();
      await phone.tapButton('Next frame');
      expect((await readPlayhead()) - drawSeconds).toBeGreaterThan(0);
      expect(await readVideoProperty('currentTime')).toBeCloseTo(
        await readPlayhead(),
        1,
      );

      await phone.tapButton('Speed: 1×');
      await phone.tapButton('Play');
      await expect.poll(readPlayhead).toBeGreaterThan(drawSeconds + 0.2);
      await phone.tapButton('Pause');
      expect(await readVideoProperty('playbackRate')).toBe(0.5);
      await phone.getByRole('checkbox', 'Skeleton').click();
      await expect(skeleton).toBeHidden();

      const download = page.waitForEvent('download');
      await phone.tapButton('Save or share the video');
      expect(
        (await readFile(await (await download).path())).toString(
          'latin1',
          4,
          8,
        ),
      ).toBe('ftyp');

      await phone.tapButton('Move release');
      const releaseSeconds = await readPlayhead();
      await scrubber.dragTo(scrubber, {
        targetPosition: { x: 10, y: 20 },
        steps: 4,
      });
      expect(await readPlayhead()).toBeLessThan(releaseSeconds);
      await phone.tapButton('Go to Release');
      for (let stepCount = 0; stepCount < 3; stepCount += 1)
        await phone.tapButton('Previous frame');
      const movedSeconds = await readPlayhead();
      await phone.tapButton('Rescore');
      await expect(phone.getText('Scoring with the new release')).toBeVisible();
      await waitForReport(phone);
      await expect(
        phone.getText(`Release ${movedSeconds.toFixed(2)}`),
      ).toBeVisible();
    },
  );
});
