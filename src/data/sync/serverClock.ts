import { createStore } from 'zustand/vanilla';
import { MINUTE_MS } from '../../../core/durations';
import type { Clock } from '../../platform/platformServices';

/** The phone's clock, corrected to the minute by the server's time at the last sync. */
export class ServerClock implements Clock {
  readonly state = createStore(() => ({ offsetMs: 0 }));
  private readonly phoneClock: Clock;

  constructor(phoneClock: Clock) {
    this.phoneClock = phoneClock;
  }

  getNow(): Date {
    return new Date(
      this.phoneClock.getNow().getTime() + this.state.getState().offsetMs,
    );
  }

  setTime(serverTime: string): void {
    const differenceMs =
      Date.parse(serverTime) - this.phoneClock.getNow().getTime();
    // Rounding keeps network latency from changing the offset on every sync.
    const offsetMs = Math.round(differenceMs / MINUTE_MS) * MINUTE_MS;
    if (offsetMs !== this.state.getState().offsetMs)
      this.state.setState({ offsetMs });
  }
}
