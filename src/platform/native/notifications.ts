import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
  type TimestampTrigger,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { SECOND_MS } from '../../../core/durations';
import { i18n } from '../../i18n';
import type { LocalNotification, Notifications } from '../notifications';

/** Notifee rejects a timestamp that has passed by the time it is validated. */
const MIN_TRIGGER_DELAY_MS = 50;

// Without a handler, Notifee logs a warning for each delivery in the background.
notifee.onBackgroundEvent(async () => {});

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** A channel's sound is fixed at its creation, so each buzzer has a channel of its own. */
function getAndroidChannel({ channel, blastCount }: LocalNotification) {
  return {
    id: blastCount ? `${channel}_${blastCount}` : channel,
    name: i18n.t(`common.notificationChannels.${channel}`, {
      count: blastCount,
    }),
    importance: AndroidImportance.HIGH,
    // Notifee's default is silence.
    sound: blastCount ? `buzzer_${blastCount}` : 'default',
  };
}

function createTrigger(
  timestampMs: number,
  isAlarm: boolean,
): TimestampTrigger {
  return {
    type: TriggerType.TIMESTAMP,
    // On iOS Notifee truncates to whole seconds, which would fire early or not at all.
    timestamp:
      Platform.OS === 'ios'
        ? Math.ceil(timestampMs / SECOND_MS) * SECOND_MS
        : timestampMs,
    // Doze defers the default WorkManager job, and limits the rate of all alarms but an alarm clock.
    alarmManager: {
      type: isAlarm
        ? AlarmType.SET_ALARM_CLOCK
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    },
  };
}

export const notifeeNotifications: Notifications = {
  requestPermission: async () =>
    isAuthorized(await notifee.requestPermission()),

  async hasAlarmPermission() {
    const settings = await notifee.getNotificationSettings();
    // `android.alarm` is always enabled on iOS and before Android 12.
    return (
      isAuthorized(settings) &&
      settings.android.alarm === AndroidNotificationSetting.ENABLED
    );
  },

  openAlarmSettings: () => notifee.openAlarmPermissionSettings(),

  async scheduleNotification(localNotification) {
    const { id, channel, title, body, date, blastCount } = localNotification;
    const isAlarm = blastCount !== undefined;
    const androidChannel = getAndroidChannel(localNotification);
    const { sound } = androidChannel;
    const notification = {
      id: `${channel}:${id}`,
      title,
      body,
      android: {
        channelId: await notifee.createChannel(androidChannel),
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
        // Android 7 has no channels.
        sound,
        ...(isAlarm && { category: AndroidCategory.ALARM }),
      },
      ios: { sound: isAlarm ? `${sound}.wav` : sound },
    };
    const timestampMs = date?.getTime() ?? 0;
    await (timestampMs > Date.now() + MIN_TRIGGER_DELAY_MS
      ? notifee.createTriggerNotification(
          notification,
          createTrigger(timestampMs, isAlarm),
        )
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
