import notifee, { AlarmType, AuthorizationStatus } from '@notifee/react-native';
import { notifeeNotifications } from '../notifications';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);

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
  const date = new Date(Date.now() + 3_600_000);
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
