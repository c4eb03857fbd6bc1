import type { PlatformServices } from '../platform/platformServices';
import { deletePendingClips } from './formAnalysis/clipUploader';
import { STORED_IMPORT_NAME } from './importExport/uploadImportFile';
import { getAccountStorageName } from './storage/accountStorageName';
import { JsonStorage } from './storage/jsonStorage';

const ERASED_ACCOUNTS_KEY = 'erasedAccountIds';

type ErasurePlatform = Pick<
  PlatformServices,
  'openStorage' | 'files' | 'notifications'
>;

async function clearAccountStorage(
  { openStorage, files }: ErasurePlatform,
  accountId: string,
): Promise<void> {
  const storage = openStorage(getAccountStorageName(accountId));
  await deletePendingClips(new JsonStorage(storage), files);
  await storage.clear();
}

async function readErasedAccountIds(deviceStorage: JsonStorage) {
  return (await deviceStorage.readValue<string[]>(ERASED_ACCOUNTS_KEY)) ?? [];
}

/** Removes the records, files and notifications of a deleted account from this phone. */
export async function eraseAccount(
  platform: ErasurePlatform,
  deviceStorage: JsonStorage,
  accountId: string,
): Promise<void> {
  const { files, notifications } = platform;
  await deviceStorage.writeValue(ERASED_ACCOUNTS_KEY, [
    ...(await readErasedAccountIds(deviceStorage)),
    accountId,
  ]);
  await Promise.all([
    clearAccountStorage(platform, accountId),
    files.deleteStoredFile(STORED_IMPORT_NAME),
    files.deleteSharedFiles(),
    notifications.cancelNotifications('reminders'),
    notifications.cancelNotifications('matches'),
  ]);
}

/** Runs at start-up: a crash can interrupt an erasure, and an in-flight write can complete after it. */
export async function repeatErasures(
  platform: ErasurePlatform,
  deviceStorage: JsonStorage,
): Promise<void> {
  const accountIds = await readErasedAccountIds(deviceStorage);
  if (accountIds.length === 0) return;
  for (const accountId of accountIds)
    await clearAccountStorage(platform, accountId);
  await deviceStorage.removeValues([ERASED_ACCOUNTS_KEY]);
}
