import path from 'node:path';
import { getAccountMediaDirectory } from '../accountMedia';
import type { FormSessionRow } from '../db/schema/formAnalysis';

export function getClipPaths(
  mediaDirectory: string,
  { id, ownerId }: Pick<FormSessionRow, 'id' | 'ownerId'>,
) {
  const accountDirectory = getAccountMediaDirectory(mediaDirectory, ownerId);
  const directory = path.join(accountDirectory, 'clips', id);
  return {
    directory,
    /** Kept for retrying and rescoring. It is never served. */
    originalPath: path.join(directory, 'original'),
    replayPath: path.join(directory, 'replay.mp4'),
  };
}
