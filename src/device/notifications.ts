import * as ExpoNotifications from 'expo-notifications';

import type { Notifications } from '@/services/alerting';
import type { AppState } from '@/services/system';

/**
 * In front, the app plays the sound itself, so a notification sounds only if the app is muted.
 * Android also calls this handler in the background, while a tile's command is running.
 */
export function silenceNotificationsInFront(
  { isInFront }: Pick<AppState, 'isInFront'>,
  isAppMuted: () => boolean = () => false,
): void {
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: !isInFront(),
      shouldShowList: !isInFront(),
      shouldPlaySound: !isInFront() || isAppMuted(),
      shouldSetBadge: false,
    }),
  });
}

/** The calls that are the same on iOS and Android. */
export const commonNotifications = {
  async permission() {
    const { granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'askable' : 'denied';
  },

  async askPermission() {
    await ExpoNotifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
  },

  pendingIds,

  async cancelAllExcept(alerts) {
    const unwanted = (await pendingIds()).filter((id) => !alerts.some((alert) => alert.id === id));
    await Promise.all(unwanted.map(ExpoNotifications.cancelScheduledNotificationAsync));
  },

  async deliveredIds() {
    const delivered = await ExpoNotifications.getPresentedNotificationsAsync();
    return delivered.map(({ request }) => request.identifier);
  },
} satisfies Partial<Notifications>;

async function pendingIds(): Promise<string[]> {
  const pending = await ExpoNotifications.getAllScheduledNotificationsAsync();
  return pending.map((request) => request.identifier);
}
