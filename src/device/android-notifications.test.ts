import {
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPresentedNotificationsAsync,
  type Notification,
  type NotificationRequest,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

import { createAndroidNotifications } from './android-notifications';
import { at } from '../../dev/testing/times';

jest.mock('expo', () => ({
  requireNativeModule: () => ({ canScheduleExactly: async () => false }),
}));
jest.mock('expo-constants', () => ({}));
jest.mock('react-native', () => ({}));
jest.mock('expo-notifications', () => ({
  AndroidAudioUsage: { ALARM: 4 },
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () => []),
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
  getPresentedNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

jest.useFakeTimers({ now: at('09:00:00') });

function alertAt(time: string, soundFile?: string) {
  return {
    id: time,
    at: at(time),
    title: 'Rest',
    body: '',
    soundFile,
    channelName: 'Alerts',
    ringsUntilStopped: false,
  };
}

function listAsPending(identifier: string) {
  const pending = [{ identifier }] as NotificationRequest[];
  jest.mocked(getAllScheduledNotificationsAsync).mockResolvedValueOnce(pending);
}

function scheduled() {
  return jest.mocked(scheduleNotificationAsync).mock.calls.map(([request]) => request);
}

test('an alert is set as an alarm clock, on its sound’s channel', async () => {
  await createAndroidNotifications().schedule([alertAt('09:25:01.500', 'coin.wav')]);

  expect(scheduled().map(({ trigger }) => trigger)).toEqual([
    { type: 'date', date: at('09:25:01.500'), channelId: 'alert-coin.wav', delivery: 'alarmClock' },
  ]);
});

test('alerts are in a group of their own, apart from the ongoing notification', async () => {
  await createAndroidNotifications().schedule([alertAt('09:01:00')]);

  expect(scheduled()).toMatchObject([{ content: { threadIdentifier: 'boundaries' } }]);
});

test('there is one channel for each sound, and one for silent alerts', async () => {
  const alerts = [alertAt('09:01:00', 'coin.wav'), alertAt('09:02:00', 'coin.wav')];

  await createAndroidNotifications().schedule([...alerts, alertAt('09:03:00')]);

  expect(jest.mocked(setNotificationChannelAsync).mock.calls).toMatchObject([
    ['alert-coin.wav', { sound: 'coin.wav' }],
    ['alert-silent', { sound: null }],
  ]);
});

test('a pending alert that is two seconds away is not set again, which would delay it', async () => {
  listAsPending('09:00:02');

  await createAndroidNotifications().schedule([alertAt('09:00:02')]);

  expect(scheduled()).toEqual([]);
});

test('a new alert is set even when it is two seconds away', async () => {
  await createAndroidNotifications().schedule([alertAt('09:00:02')]);

  expect(scheduled()).toMatchObject([{ identifier: '09:00:02' }]);
});

test('a later pending alert is set again, in case a forced stop cleared its alarm', async () => {
  listAsPending('09:00:20');

  await createAndroidNotifications().schedule([alertAt('09:00:20')]);

  expect(scheduled()).toMatchObject([{ identifier: '09:00:20' }]);
});

test('each alert tells Kotlin whether it rings until it is stopped', async () => {
  const finish = { ...alertAt('09:02:00', 'chime.wav'), ringsUntilStopped: true };

  await createAndroidNotifications().schedule([alertAt('09:01:00', 'chime.wav'), finish]);

  expect(scheduled().map(({ content }) => content.data)).toEqual([
    { ringsUntilStopped: false },
    { ringsUntilStopped: true },
  ]);
});

test('with notifications denied, nothing can ring until it is stopped', async () => {
  expect(await createAndroidNotifications().alarmPermission()).toBe('denied');
});

test('a phone that refuses exact alarms is reported', async () => {
  expect(await createAndroidNotifications().canScheduleExactly()).toBe(false);
});

describe('with an alert and the ongoing notification in the shade', () => {
  beforeEach(() => {
    jest
      .mocked(getPresentedNotificationsAsync)
      .mockResolvedValue([
        { request: { identifier: 'finish', content: { threadIdentifier: 'boundaries' } } },
        { request: { identifier: 'ongoing', content: { threadIdentifier: null } } },
      ] as Notification[]);
  });

  test('only the alert counts as delivered', async () => {
    expect(await createAndroidNotifications().deliveredIds()).toEqual(['finish']);
  });

  test('only the alert is dismissed', async () => {
    await createAndroidNotifications().dismissDelivered();

    expect(jest.mocked(dismissNotificationAsync).mock.calls).toEqual([['finish']]);
  });
});
