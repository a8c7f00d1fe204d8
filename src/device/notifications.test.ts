import * as ExpoNotifications from 'expo-notifications';

import { iosNotifications } from './ios-notifications';
import { createNotifications } from './notifications';
import { at, fakeTheClock } from '../../dev/testing/times';

jest.mock('react-native', () => ({}));
jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  setNotificationHandler: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [{ identifier: 'old' }, { identifier: 'end' }],
}));

const expo = jest.mocked(ExpoNotifications);
const inFront = { isInFront: () => true, onChange: () => {} };
const alert = { id: 'end', at: at('09:04:59.600'), title: 'Time is up', body: '', channelName: '' };

beforeEach(fakeTheClock);

test('only the alerts that are no longer wanted are cancelled', async () => {
  await createNotifications(iosNotifications, inFront).replaceAll([alert]);

  expect(expo.cancelScheduledNotificationAsync.mock.calls.map(([id]) => id)).toEqual(['old']);
});

test('an alert on iOS keeps its fraction of a second', async () => {
  await createNotifications(iosNotifications, inFront).replaceAll([alert]);

  expect(expo.scheduleNotificationAsync.mock.lastCall?.[0].trigger).toEqual({
    type: 'timeInterval',
    seconds: 299.6,
  });
});

test('an alert on iOS that has just fallen due is not set again', async () => {
  jest.setSystemTime(at('09:04:59.610'));

  await createNotifications(iosNotifications, inFront).replaceAll([alert]);

  expect(expo.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('an alert that arrives in front is silent and unseen', async () => {
  createNotifications(iosNotifications, inFront);
  const handler = expo.setNotificationHandler.mock.lastCall?.[0];

  const behaviour = await handler?.handleNotification({
    request: { identifier: 'alert-1' },
  } as ExpoNotifications.Notification);

  expect(behaviour).toMatchObject({ shouldPlaySound: false, shouldShowBanner: false });
});
