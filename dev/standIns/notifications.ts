import type { Notifications } from '../../src/platform/notifications';
import { playBuzzer } from './buzzer';

/** `setTimeout` fires at once for a longer delay, and no tab stays open that long. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

const timersByTag = new Map<string, number>();

export const browserNotifications: Notifications = {
  requestPermission: async () =>
    (await Notification.requestPermission()) === 'granted',

  hasAlarmPermission: async () => Notification.permission === 'granted',

  /** A browser has no separate setting for alarms. */
  async openAlarmSettings() {},

  async scheduleNotification({ id, channel, title, body, date, blastCount }) {
    const tag = `${channel}:${id}`;
    const delayMs = Math.min(
      date ? date.getTime() - Date.now() : 0,
      MAX_TIMEOUT_MS,
    );
    clearTimeout(timersByTag.get(tag));
    timersByTag.set(
      tag,
      window.setTimeout(() => {
        new Notification(title, { body, tag });
        if (blastCount) playBuzzer(blastCount);
      }, delayMs),
    );
  },

  async cancelNotifications(channel) {
    for (const [tag, timer] of timersByTag) {
      if (tag.startsWith(`${channel}:`)) clearTimeout(timer);
    }
  },
};
