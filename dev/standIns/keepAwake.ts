let wakeLock: Promise<WakeLockSentinel | null> | null = null;

export function setKeepAwake(isEnabled: boolean): void {
  if (isEnabled) {
    // A browser refuses the lock while the tab is hidden.
    wakeLock ??= navigator.wakeLock.request().catch(() => null);
  } else {
    wakeLock?.then(sentinel => sentinel?.release());
    wakeLock = null;
  }
}
