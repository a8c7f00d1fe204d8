import Constants from 'expo-constants';
import {
  AndroidAudioUsage,
  AndroidImportance,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Linking } from 'react-native';

import type { Alert } from '@/words/alerts';

import type { NotificationPlatform } from './notifications';

export const androidNotifications: NotificationPlatform = {
  async schedule(alerts) {
    const onePerChannel = new Map(alerts.map((alert) => [channelId(alert), alert]));
    await Promise.all([...onePerChannel.values()].map(createChannel));
    await Promise.all(alerts.map(scheduleAlert));
  },

  openSystemSettings: () =>
    Linking.sendIntent('android.settings.APP_NOTIFICATION_SETTINGS', [
      {
        key: 'android.provider.extra.APP_PACKAGE',
        value: String(Constants.expoConfig?.android?.package),
      },
    ]),
};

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
    content: { title: alert.title, body: alert.body, sound: alert.soundFile ?? false },
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      date: alert.at,
      channelId: channelId(alert),
      // The only kind of alarm that Doze doesn't ration.
      delivery: 'alarmClock',
    },
  });
}
