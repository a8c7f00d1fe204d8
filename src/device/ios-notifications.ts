import {
  dismissAllNotificationsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
} from 'expo-notifications';
import { Linking } from 'react-native';

import { SECOND_MS } from '@/core/time';
import type { Notifications } from '@/services/alerting';
import type { Alert } from '@/surfaces/alerts';

import { commonNotifications } from './notifications';

export function createIosNotifications(): Notifications {
  return {
    ...commonNotifications,
    alarmPermission: async () => 'unavailable',
    askAlarmPermission: async () => undefined,
    canScheduleExactly: async () => true,
    openExactAlarmSettings: () => Linking.openSettings(),
    dismissDelivered: dismissAllNotificationsAsync,
    async schedule(alerts) {
      // An alert that fell due on its way here has just sounded, and would sound again.
      await Promise.all(alerts.filter(({ at }) => at > Date.now()).map(scheduleAlert));
    },
    openSystemSettings: () => Linking.openSettings(),
  };
}

function scheduleAlert({ id, at, title, body, soundFile }: Alert): Promise<string> {
  // A date trigger is floored to the second. An interval is exact, but must be above zero.
  const seconds = Math.max(at - Date.now(), 1) / SECOND_MS;
  return scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: soundFile ?? false, interruptionLevel: 'timeSensitive' },
    trigger: { type: SchedulableTriggerInputTypes.TIME_INTERVAL, seconds },
  });
}
