import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { renderArcherClip, type ArcherClipOptions } from './archerClip';

/** The MP4 that `renderArcherClip` writes. */
export async function renderClipBytes(
  options?: ArcherClipOptions,
): Promise<Buffer> {
  const directory = await mkdtemp(path.join(tmpdir(), 'nockline-clip-'));
  const clipPath = path.join(directory, 'shot.mp4');
  try {
    await renderArcherClip(clipPath, options);
    return await readFile(clipPath);
  } finally {
    await rm(directory, { recursive: true });
  }
}
