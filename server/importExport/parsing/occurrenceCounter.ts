/** Returns a function that counts the earlier calls with the same key. */
export function createOccurrenceCounter(): (key: unknown) => number {
  const countsByKey = new Map<unknown, number>();
  return key => {
    const count = countsByKey.get(key) ?? 0;
    countsByKey.set(key, count + 1);
    return count;
  };
}
