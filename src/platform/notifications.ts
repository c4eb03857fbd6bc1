export type NotificationChannel = 'reminders' | 'matches';

export interface LocalNotification {
  /** Scheduling an id again replaces its notification. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** Without it, or if it has passed, the notification is shown at once. */
  date?: Date;
}

export interface Notifications {
  /** Prompts if the archer has not decided yet. Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Removes the channel's scheduled and displayed notifications. */
  cancelNotifications(channel: NotificationChannel): Promise<void>;
}
