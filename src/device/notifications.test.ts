import * as ExpoNotifications from 'expo-notifications';

import type { Alert } from '@/surfaces/alerts';

import { commonNotifications, silenceNotificationsInFront } from './notifications';

jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [{ identifier: 'old' }, { identifier: 'end' }],
}));

const expo = jest.mocked(ExpoNotifications);

test('only the alerts that are no longer wanted are cancelled', async () => {
  await commonNotifications.cancelAllExcept([{ id: 'end' } as Alert]);

  expect(expo.cancelScheduledNotificationAsync.mock.calls.map(([id]) => id)).toEqual(['old']);
});

test.each([
  ['granted', { granted: true, canAskAgain: true }],
  ['askable', { granted: false, canAskAgain: true }],
  ['denied', { granted: false, canAskAgain: false }],
])('the permission reads as %s when the system says %j', async (permission, answer) => {
  expo.getPermissionsAsync.mockResolvedValue(
    answer as ExpoNotifications.NotificationPermissionsStatus,
  );

  expect(await commonNotifications.permission()).toBe(permission);
});

test.each([
  { isInFront: true, isAppMuted: false, shouldPlaySound: false, shouldShowBanner: false },
  { isInFront: true, isAppMuted: true, shouldPlaySound: true, shouldShowBanner: false },
  { isInFront: false, isAppMuted: false, shouldPlaySound: true, shouldShowBanner: true },
])('an alert is presented as %j', async ({ isInFront, isAppMuted, ...expected }) => {
  silenceNotificationsInFront({ isInFront: () => isInFront }, () => isAppMuted);
  const handler = expo.setNotificationHandler.mock.lastCall?.[0];

  const behaviour = await handler?.handleNotification({} as ExpoNotifications.Notification);

  expect(behaviour).toMatchObject(expected);
});
