import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { clamp, range } from 'es-toolkit';
import type { Handedness } from '../../core/protocol/entities/profile';
import { drawArcher, type ArcherPosture } from './drawArcher';
import { runProgram } from './subprocess';

export const ARCHER_CLIP_ANCHOR_SECONDS = 1.3;
export const ARCHER_CLIP_RELEASE_SECONDS = 2.5;
export const ARCHER_CLIP_SECONDS = 3.6;

const FRAME_RATE = 30;
const DRAW_SECONDS = 0.9;
const RECOIL_SECONDS = 0.25;
const BOW_ARM_DROP_SECONDS = 0.1;
const LET_DOWN_SECONDS = 0.9;

export interface ArcherClipOptions {
  /** Each value is the extreme that the shot reaches. */
  faults?: Partial<Omit<ArcherPosture, 'isStringHeld'>>;
  handedness?: Handedness;
  /** From the anchor to the release. Negative for a release before the draw is complete. */
  holdSeconds?: number;
  /** The archer eases the string forward instead of releasing it. */
  isLetDown?: boolean;
  /** Seconds of the clip per real second, for slow motion. */
  timeScale?: number;
}

function getPosture(
  timeSeconds: number,
  {
    faults = {},
    holdSeconds = ARCHER_CLIP_RELEASE_SECONDS - ARCHER_CLIP_ANCHOR_SECONDS,
    isLetDown = false,
  }: ArcherClipOptions,
): ArcherPosture {
  const getProgress = (startSeconds: number, durationSeconds: number) =>
    clamp((timeSeconds - startSeconds) / durationSeconds, 0, 1);
  const easeInOut = (progress: number) =>
    (1 - Math.cos(Math.PI * progress)) / 2;
  const drawn = easeInOut(
    getProgress(
      ARCHER_CLIP_RELEASE_SECONDS - holdSeconds - DRAW_SECONDS,
      DRAW_SECONDS,
    ),
  );
  const letDown = isLetDown
    ? easeInOut(getProgress(ARCHER_CLIP_RELEASE_SECONDS, LET_DOWN_SECONDS))
    : 0;
  const recoil = isLetDown
    ? 0
    : getProgress(ARCHER_CLIP_RELEASE_SECONDS, RECOIL_SECONDS);
  return {
    leanDegrees: faults.leanDegrees ?? 0,
    bowElbowDegrees: faults.bowElbowDegrees ?? 180,
    bowArmDropDegrees:
      (faults.bowArmDropDegrees ?? 0) *
      getProgress(ARCHER_CLIP_RELEASE_SECONDS, BOW_ARM_DROP_SECONDS),
    drawFraction: (faults.drawFraction ?? 1) * (drawn - letDown),
    recoilFraction:
      (faults.recoilFraction ?? 1) * Math.sin((Math.PI / 2) * recoil),
    isStringHeld: isLetDown || timeSeconds < ARCHER_CLIP_RELEASE_SECONDS,
  };
}

/** Runs FFmpeg on trusted input, overwriting its output. */
export async function runTrustedFfmpeg(
  ...argumentGroups: (string | string[])[]
): Promise<void> {
  await runProgram(
    'ffmpeg',
    '-loglevel',
    'error',
    '-y',
    ...argumentGroups.flat(),
  );
}

/** Renders one shot by a drawn archer, seen from the chest. `outputPath`'s extension sets the format. */
export async function renderArcherClip(
  outputPath: string,
  options: ArcherClipOptions = {},
): Promise<void> {
  const framesPerRealSecond = FRAME_RATE * (options.timeScale ?? 1);
  const frameDirectory = await mkdtemp(path.join(tmpdir(), 'nockline-archer-'));
  try {
    await Promise.all(
      range(Math.round(ARCHER_CLIP_SECONDS * framesPerRealSecond)).map(index =>
        writeFile(
          path.join(frameDirectory, `${index}.svg`),
          drawArcher(getPosture(index / framesPerRealSecond, options)),
        ),
      ),
    );
    await runTrustedFfmpeg(
      ['-framerate', String(FRAME_RATE)],
      ['-i', path.join(frameDirectory, '%d.svg')],
      [
        '-vf',
        options.handedness === 'left'
          ? 'hflip,format=yuv420p'
          : 'format=yuv420p',
      ],
      ['-preset', 'ultrafast', outputPath],
    );
  } finally {
    await rm(frameDirectory, { recursive: true });
  }
}
