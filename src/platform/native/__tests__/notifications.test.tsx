import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { notifeeNotifications } from '../notifications';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);

const FUTURE_MS = Date.UTC(2100, 0, 1);
const REMINDER = {
  id: 'a',
  channel: 'reminders',
  title: 'Training today',
  body: '60 arrows',
};

beforeEach(() => jest.clearAllMocks());

test.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
])('requestPermission maps %s to %s', async (status, expectedResult) => {
  notifee.requestPermission.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[status],
  });
  expect(await notifeeNotifications.requestPermission()).toBe(expectedResult);
});

test('a future date sets an inexact alarm on an audible channel', async () => {
  const date = new Date(FUTURE_MS);
  await notifeeNotifications.scheduleNotification({ ...REMINDER, date });

  expect(notifee.createChannel.mock.calls).toMatchObject([
    [{ id: 'reminders', sound: 'default' }],
  ]);
  expect(notifee.createTriggerNotification.mock.calls).toMatchObject([
    [
      { id: 'reminders:a', android: { channelId: 'reminders' } },
      {
        timestamp: date.getTime(),
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    ],
  ]);
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test.each([
  ['AUTHORIZED', 'ENABLED', true],
  ['AUTHORIZED', 'DISABLED', false],
  ['DENIED', 'ENABLED', false],
])(
  'hasAlarmPermission maps notifications %s and alarms %s to %s',
  async (status, alarmSetting, expectedResult) => {
    notifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus[status],
      android: { alarm: AndroidNotificationSetting[alarmSetting] },
    });
    expect(await notifeeNotifications.hasAlarmPermission()).toBe(
      expectedResult,
    );
  },
);

test.each([
  ['android', 400],
  ['ios', 1000],
])(
  'on %s, a blastCount sets an alarm clock with that buzzer',
  async (platformName, expectedOffsetMs) => {
    const replacedPlatform = jest.replaceProperty(Platform, 'OS', platformName);
    await notifeeNotifications.scheduleNotification({
      ...REMINDER,
      channel: 'timer',
      blastCount: 3,
      date: new Date(FUTURE_MS + 400),
    });
    replacedPlatform.restore();

    expect(notifee.createChannel.mock.calls).toMatchObject([
      [{ id: 'timer_3', name: 'Shot timer: 3 blasts', sound: 'buzzer_3' }],
    ]);
    expect(notifee.createTriggerNotification.mock.calls).toMatchObject([
      [
        {
          id: 'timer:a',
          android: { channelId: 'timer_3' },
          ios: { sound: 'buzzer_3.wav' },
        },
        {
          timestamp: FUTURE_MS + expectedOffsetMs,
          alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
        },
      ],
    ]);
  },
);

test.each([undefined, new Date(1000)])(
  'a notification with date %p is displayed immediately',
  async date => {
    await notifeeNotifications.scheduleNotification({ ...REMINDER, date });
    expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  },
);

test('cancelNotifications affects only the given channel', async () => {
  notifee.getTriggerNotificationIds.mockResolvedValue([
    'reminders:a',
    'matches:b',
  ]);
  notifee.getDisplayedNotifications.mockResolvedValue([
    { id: 'reminders:c' },
    { id: 'matches:d' },
    {},
  ]);
  await notifeeNotifications.cancelNotifications('reminders');
  expect(notifee.cancelNotification.mock.calls).toEqual([
    ['reminders:a'],
    ['reminders:c'],
  ]);
});
