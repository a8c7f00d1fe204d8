import Constants from 'expo-constants';
import {
  AndroidAudioUsage,
  AndroidImportance,
  dismissNotificationAsync,
  getPresentedNotificationsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Linking } from 'react-native';

import { SECOND_MS } from '@/core/time';
import type { Notifications } from '@/services/alerting';
import type { Alert } from '@/surfaces/alerts';

import { requireSurfacesModule } from './android-surfaces-module';
import { commonNotifications } from './notifications';

/** Android puts off an alarm that is set for sooner than this. */
const MIN_ALARM_DELAY_MS = 5 * SECOND_MS;

const VIBRATION_MS = [0, 250, 250, 250];

/** Android 16 bundles an alert of no group with the ongoing notification, and may silence it. */
const ALERT_GROUP = 'boundaries';

export function createAndroidNotifications(): Notifications {
  const native = requireSurfacesModule();
  return {
    ...commonNotifications,
    // An alert that rings until it is stopped is a notification too, and needs no other permission.
    alarmPermission: commonNotifications.permission,
    askAlarmPermission: commonNotifications.askPermission,
    canScheduleExactly: () => native.canScheduleExactly(),
    openExactAlarmSettings: () => native.openExactAlarmSettings(),
    deliveredIds,

    async dismissDelivered() {
      for (const id of await deliveredIds()) await dismissNotificationAsync(id);
    },

    async schedule(alerts) {
      const onePerChannel = new Map(alerts.map((alert) => [channelId(alert), alert]));
      await Promise.all([...onePerChannel.values()].map(createChannel));
      await Promise.all((await withoutImminent(alerts)).map(scheduleAlert));
    },

    openSystemSettings: () =>
      Linking.sendIntent('android.settings.APP_NOTIFICATION_SETTINGS', [
        {
          key: 'android.provider.extra.APP_PACKAGE',
          value: String(Constants.expoConfig?.android?.package),
        },
      ]),
  };
}

/** The system also lists the ongoing notification, which is not an alert. */
async function deliveredIds(): Promise<string[]> {
  const shown = await getPresentedNotificationsAsync();
  return shown
    .filter(({ request }) => request.content.threadIdentifier === ALERT_GROUP)
    .map(({ request }) => request.identifier);
}

/**
 * A pending alert that is about to sound is left alone. The others are set again, because a forced
 * stop clears the alarms and leaves them listed as pending.
 */
async function withoutImminent(alerts: Alert[]): Promise<Alert[]> {
  const pendingIds = await commonNotifications.pendingIds();
  const earliest = Date.now() + MIN_ALARM_DELAY_MS;
  return alerts.filter(({ id, at }) => at > earliest || !pendingIds.includes(id));
}

/** A channel's sound can't be changed later, so each sound has its own. */
function channelId({ soundFile }: Alert): string {
  return `alert-${soundFile ?? 'silent'}`;
}

async function createChannel(alert: Alert): Promise<void> {
  await setNotificationChannelAsync(channelId(alert), {
    name: alert.channelName,
    importance: AndroidImportance.HIGH,
    sound: alert.soundFile ?? null,
    audioAttributes: { usage: AndroidAudioUsage.ALARM },
    enableVibrate: true,
    showBadge: false,
  });
}

function scheduleAlert(alert: Alert): Promise<string> {
  return scheduleNotificationAsync({
    identifier: alert.id,
    content: {
      title: alert.title,
      body: alert.body,
      sound: alert.soundFile ?? false,
      // With neither a sound nor a pattern, an alert would not even vibrate or pop up.
      vibrate: VIBRATION_MS,
      threadIdentifier: ALERT_GROUP,
      // AlertsReceiver.kt reads this, and makes the notification insistent.
      data: { ringsUntilStopped: alert.ringsUntilStopped },
    },
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      date: alert.at,
      channelId: channelId(alert),
      // The only kind of alarm that Doze doesn't ration.
      delivery: 'alarmClock',
    },
  });
}
