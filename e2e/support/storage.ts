/** Truncates the last stored value of `account` whose key starts with `keyPrefix`. */
export function corruptStoredValue(phone, { accountId }, keyPrefix) {
  return phone.page.evaluate(
    async ([databaseName, prefix]) => {
      const getResult = request =>
        new Promise(
          resolve => (request.onsuccess = () => resolve(request.result)),
        );
      const database = await getResult(indexedDB.open(databaseName));
      const entries = database
        .transaction('entries', 'readwrite')
        .objectStore('entries');
      const keys = await getResult(entries.getAllKeys());
      await getResult(
        entries.put(
          '{"',
          keys.findLast(key => key.startsWith(prefix)),
        ),
      );
      await new Promise(resolve => (entries.transaction.oncomplete = resolve));
    },
    [`Browser/account-${accountId}`, keyPrefix],
  );
}

export async function blockSync(phone) {
  phone.expectConsoleError(/ERR_FAILED/);
  await phone.page.route('**/sync', route => route.abort());
}

/** Makes every storage write fail. Returns the function that restores writes. */
export async function failStorageWrites({ page }) {
  const restoreHandle = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Quota exceeded', 'QuotaExceededError');
    };
    return () => void (IDBObjectStore.prototype.put = put);
  });
  return () => restoreHandle.evaluate(restoreWrites => restoreWrites());
}
