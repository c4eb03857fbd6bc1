import { memoize, Mutex } from 'es-toolkit';
import type {
  LocalNotification,
  NotificationChannel,
  Notifications,
} from './notifications';

export type ChannelNotification = Omit<LocalNotification, 'channel'>;

const getChannelMutex = memoize<(channel: NotificationChannel) => Mutex>(
  () => new Mutex(),
);

/** Calls for one `channel` run in order, so that none schedules after a later one has cancelled. */
export async function replaceNotifications(
  notifications: Notifications,
  channel: NotificationChannel,
  replacements: readonly ChannelNotification[],
): Promise<void> {
  const mutex = getChannelMutex(channel);
  await mutex.acquire();
  try {
    await notifications.cancelNotifications(channel);
    for (const replacement of replacements)
      await notifications.scheduleNotification({ ...replacement, channel });
  } finally {
    mutex.release();
  }
}
