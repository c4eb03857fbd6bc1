import path from 'node:path';
import { getAccountMediaDirectory } from '../../accountMedia';
import type { ImportRow } from '../../db/schema/imports';

/** The uploaded file. It is deleted once it is imported or discarded. */
export function getImportFilePath(
  mediaDirectory: string,
  { id, ownerId }: Pick<ImportRow, 'id' | 'ownerId'>,
): string {
  const accountDirectory = getAccountMediaDirectory(mediaDirectory, ownerId);
  return path.join(accountDirectory, 'imports', id);
}
