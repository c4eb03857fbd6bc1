import type { BlastCount } from '../../core/training';

export type NotificationChannel = 'reminders' | 'matches' | 'timer';

export interface LocalNotification {
  /** Scheduling an id again replaces its notification. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** Without it, or if it has passed, the notification is shown at once. */
  date?: Date;
  /** Makes it an alarm: exact, with this buzzer as its sound. Needs the alarm permission. */
  blastCount?: BlastCount;
}

export interface Notifications {
  /** Prompts if the archer has not decided yet. Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** Whether notifications and, on Android, exact alarms are allowed. Never prompts. */
  hasAlarmPermission(): Promise<boolean>;
  /** Opens Android's settings page for exact alarms, which have no prompt. */
  openAlarmSettings(): Promise<void>;
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Removes the channel's scheduled and displayed notifications. */
  cancelNotifications(channel: NotificationChannel): Promise<void>;
}
