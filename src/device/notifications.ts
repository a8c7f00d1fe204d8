import * as ExpoNotifications from 'expo-notifications';

import type { Notifications } from '@/services/alerting';
import type { Presence } from '@/services/system';
import type { Alert } from '@/words/alerts';

/** The parts of notifying that differ between iOS and Android. */
export interface NotificationPlatform {
  schedule(alerts: Alert[]): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export function createNotifications(
  platform: NotificationPlatform,
  presence: Presence,
): Notifications {
  // In front, the app plays the sound itself. Android also asks while a tile's command is running.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: !presence.isInFront(),
      shouldShowList: !presence.isInFront(),
      shouldPlaySound: !presence.isInFront(),
      shouldSetBadge: false,
    }),
  });

  return {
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

    // An alert that is still wanted is replaced by its id and never cancelled, so it survives
    // even if the app is suspended halfway through.
    async replaceAll(alerts) {
      const pending = await ExpoNotifications.getAllScheduledNotificationsAsync();
      const unwanted = pending
        .map((request) => request.identifier)
        .filter((id) => !alerts.some((alert) => alert.id === id));
      await Promise.all(unwanted.map(ExpoNotifications.cancelScheduledNotificationAsync));
      await platform.schedule(alerts);
    },

    openSystemSettings: platform.openSystemSettings,
  };
}
