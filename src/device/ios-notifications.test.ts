import { scheduleNotificationAsync } from 'expo-notifications';

import { createIosNotifications } from './ios-notifications';
import { at, fakeTheClock } from '../../dev/testing/times';

jest.mock('react-native', () => ({}));
jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  scheduleNotificationAsync: jest.fn(),
}));

const alert = {
  id: 'end',
  at: at('09:04:59.600'),
  title: 'Time is up',
  body: '',
  channelName: '',
  ringsUntilStopped: false,
};

beforeEach(fakeTheClock);

test('an alert keeps its fraction of a second', async () => {
  await createIosNotifications().schedule([alert]);

  expect(jest.mocked(scheduleNotificationAsync).mock.lastCall?.[0].trigger).toEqual({
    type: 'timeInterval',
    seconds: 299.6,
  });
});

test('an alert that has just fallen due is not set again', async () => {
  jest.setSystemTime(at('09:04:59.610'));

  await createIosNotifications().schedule([alert]);

  expect(scheduleNotificationAsync).not.toHaveBeenCalled();
});
