import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { i18n } from '../../i18n';
import type { Notifications } from '../notifications';

export const notifeeNotifications: Notifications = {
  async requestPermission() {
    const { authorizationStatus } = await notifee.requestPermission();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },

  async scheduleNotification({ id, channel, title, body, date }) {
    const channelId = await notifee.createChannel({
      id: channel,
      name: i18n.t(`common.notificationChannels.${channel}`),
      importance: AndroidImportance.HIGH,
      // Notifee's default is silence, and a channel's sound cannot be changed later.
      sound: 'default',
    });
    const notification = {
      id: `${channel}:${id}`,
      title,
      body,
      android: {
        channelId,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
        // Android 7 has no channels.
        sound: 'default',
      },
      ios: { sound: 'default' },
    };
    const timestamp = date?.getTime() ?? 0;
    await (timestamp > Date.now()
      ? notifee.createTriggerNotification(notification, {
          type: TriggerType.TIMESTAMP,
          timestamp,
          // Doze defers the default WorkManager job, and an exact alarm needs a permission.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        })
      : notifee.displayNotification(notification));
  },

  async cancelNotifications(channel) {
    const scheduledIds = await notifee.getTriggerNotificationIds();
    const displayed = await notifee.getDisplayedNotifications();
    const ids = [...scheduledIds, ...displayed.flatMap(({ id }) => id ?? [])];
    await Promise.all(
      ids
        .filter(id => id.startsWith(`${channel}:`))
        .map(id => notifee.cancelNotification(id)),
    );
  },
};
