import { createStore } from 'zustand/vanilla';
import { MINUTE_MS } from '../../../core/durations';
import { getErrorCode, type ErrorCode } from '../../../core/protocol/errors';
import type { PlatformServices } from '../../platform/platformServices';
import { isRejectedDelete } from '../store/rejections';
import { getBackoffDelayMs } from './backoff';
import { getRetryDelayMs } from './mutationBatch';
import { ServerClock } from './serverClock';
import { syncStore, type SyncOptions } from './syncStore';

/** Lets the arrows of one end share a request. */
const WRITE_DEBOUNCE_MS = 600;
const POLL_INTERVAL_MS = 5 * MINUTE_MS;

interface SyncActivity {
  /** Why the last attempt failed; null after a success. */
  errorCode: ErrorCode | null;
}

type SchedulerOptions = SyncOptions &
  Pick<PlatformServices, 'connectivity' | 'appState'> & {
    reportError(error: unknown): void;
  };

/** Syncs after a write, on reconnecting and on a change of app state, and retries with backoff. */
export class SyncScheduler {
  readonly activity = createStore<SyncActivity>(() => ({ errorCode: null }));
  readonly serverClock: ServerClock;
  private readonly options: SchedulerOptions;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private lastSync: Promise<unknown> = Promise.resolve();
  private queuedSync: Promise<void> | null = null;
  private failureCount = 0;
  private isStarted = false;

  constructor(options: SchedulerOptions) {
    this.options = options;
    this.serverClock = new ServerClock(options.clock);
  }

  /** Returns the function that stops the scheduler. */
  startScheduling(): () => void {
    const { store, connectivity, appState } = this.options;
    const unsubscribeFunctions = [
      connectivity.subscribe(() => this.scheduleSync()),
      appState.subscribe(() => this.scheduleSync()),
      store.state.subscribe((state, previous) => {
        const hasNewWork =
          state.pendingCount > previous.pendingCount ||
          (state.isRepairing && !previous.isRepairing);
        if (hasNewWork && this.failureCount === 0)
          this.scheduleSync(WRITE_DEBOUNCE_MS);
      }),
    ];
    this.isStarted = true;
    this.scheduleSync();
    return () => {
      this.isStarted = false;
      clearTimeout(this.timer);
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    };
  }

  /** Syncs in the background, replacing any scheduled attempt. */
  scheduleSync(delayMs = 0): void {
    clearTimeout(this.timer);
    if (!this.isStarted || !this.options.connectivity.getState().isOnline)
      return;
    this.timer = setTimeout(
      () => this.syncNow().catch(this.options.reportError),
      delayMs,
    );
  }

  /** Resolves once a sync that started after this call has finished; rejects if it fails. */
  syncNow(): Promise<void> {
    if (!this.queuedSync) {
      this.queuedSync = this.lastSync.then(() => {
        this.queuedSync = null;
        return this.runSync();
      });
      this.lastSync = Promise.allSettled([this.queuedSync]);
    }
    return this.queuedSync;
  }

  private async runSync(): Promise<void> {
    try {
      await syncStore({
        ...this.options,
        onResponse: ({ serverTime }) => {
          this.serverClock.setTime(serverTime);
          this.activity.setState({ errorCode: null });
        },
      });
      this.failureCount = 0;
      this.scheduleSync(this.getIdleDelayMs());
    } catch (error) {
      this.failureCount += 1;
      this.activity.setState({ errorCode: getErrorCode(error) });
      // The jitter spreads the phones that return after an outage.
      this.scheduleSync(
        getBackoffDelayMs(this.failureCount) * (0.5 + Math.random()),
      );
      throw error;
    }
  }

  private getIdleDelayMs(): number {
    const { store, clock } = this.options;
    const nowMs = clock.getNow().getTime();
    const retryDelaysMs = store.outboxEntries.flatMap(entry =>
      entry.rejection && !isRejectedDelete(entry)
        ? getRetryDelayMs(entry.rejection, nowMs)
        : [],
    );
    return Math.min(POLL_INTERVAL_MS, ...retryDelaysMs);
  }
}
