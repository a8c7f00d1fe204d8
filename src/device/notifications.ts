import * as ExpoNotifications from 'expo-notifications';

import type { Notifications } from '@/services/alerting';
import type { Alert } from '@/words/alerts';

/** The parts of notifying that differ between iOS and Android. */
export interface NotificationPlatform {
  schedule(alerts: Alert[]): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export function createNotifications(platform: NotificationPlatform): Notifications {
  // In front, the app plays the sound itself.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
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
