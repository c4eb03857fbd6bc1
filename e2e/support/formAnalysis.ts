import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect } from '@playwright/test';
import {
  renderArcherClip,
  runTrustedFfmpeg,
} from '../../dev/testing/archerClip';
import type { Phone } from './phone';

const ANALYSIS_TIMEOUT_MS = 60_000;
const UPRIGHT_FILTER = 'crop=432:ih,pad=432:768:0:-1:gray';
/** Leaves time to tap Record before the draw, and Stop before the camera repeats the file. */
const STILL_PADDING_FILTER =
  'tpad=start_mode=clone:start_duration=2.5:stop_mode=clone:stop_duration=10';

/** For `test.extend`: a browser whose camera shows one shot by a drawn archer. */
export const ARCHER_CAMERA_FIXTURES = {
  launchOptions: [
    async ({ launchOptions }, provideFixture) => {
      const directory = await mkdtemp(path.join(tmpdir(), 'nockline-camera-'));
      const clipPath = path.join(directory, 'shot.mp4');
      const cameraPath = path.join(directory, 'upright.mjpeg');
      await renderArcherClip(clipPath);
      await runTrustedFfmpeg(
        ['-i', clipPath],
        ['-vf', `${UPRIGHT_FILTER},${STILL_PADDING_FILTER}`, '-q:v', '3'],
        cameraPath,
      );
      await provideFixture({
        ...launchOptions,
        args: [
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${cameraPath}`,
        ],
      });
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],
};

export async function allowCamera({ page }: Phone) {
  await page.context().grantPermissions(['camera', 'microphone']);
}

export async function chooseVideo(phone: Phone, file) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton('Choose a video');
  await (await fileChooser).setFiles(file);
}

export function createUnreadableVideo(sizeBytes: number) {
  return {
    name: 'shot.mp4',
    mimeType: 'video/mp4',
    buffer: Buffer.alloc(sizeBytes, 1),
  };
}

/** Resolves once a report is shown and no rescore is running. */
export async function waitForReport(phone: Phone) {
  await expect(phone.getButton('Move release')).toBeVisible({
    timeout: ANALYSIS_TIMEOUT_MS,
  });
  await expect(phone.getButton('Play')).toBeEnabled();
}

/** Takes the phone offline when it sends its second chunk. */
export async function interruptNextUpload(phone: Phone) {
  let chunkCount = 0;
  await phone.page.route('**/form-sessions/*/video', async route => {
    chunkCount += 1;
    if (chunkCount !== 2) return route.continue();
    await phone.setOffline(true);
    await route.abort('internetdisconnected');
  });
}
