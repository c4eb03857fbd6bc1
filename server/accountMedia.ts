import path from 'node:path';

/** The absolute path of the directory that holds every file of the account. */
export function getAccountMediaDirectory(
  mediaDirectory: string,
  accountId: string,
): string {
  return path.resolve(mediaDirectory, accountId);
}
