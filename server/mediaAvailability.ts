import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** The failures of a volume that is full, read-only, unmounted or owned by another user. */
const VOLUME_ERROR_CODE =
  /^(EACCES|EPERM|EROFS|ENOSPC|EDQUOT|ENOTDIR|EIO|ESTALE)$/;

export function isMediaUnavailable(error: unknown): boolean {
  return VOLUME_ERROR_CODE.test((error as NodeJS.ErrnoException).code ?? '');
}

export async function isMediaWritable(
  mediaDirectory: string,
): Promise<boolean> {
  const probePath = path.join(mediaDirectory, `.probe-${randomUUID()}`);
  try {
    await writeFile(probePath, probePath).finally(() =>
      rm(probePath, { force: true }),
    );
    return true;
  } catch {
    return false;
  }
}
