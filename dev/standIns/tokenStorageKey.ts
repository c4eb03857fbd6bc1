/** The `localStorage` key that stands in for a device's keychain entry. */
export function getTokenStorageKey(deviceName: string): string {
  return `${deviceName}/tokens`;
}
