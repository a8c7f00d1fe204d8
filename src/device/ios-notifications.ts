import {
  dismissAllNotificationsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
} from 'expo-notifications';
import { Linking } from 'react-native';

import { SECOND_MS } from '@/core/time';
import type { Notifications } from '@/services/alerting';
import { type Alert, alertId } from '@/surfaces/alerts';

import { requireIosModule } from './ios-module';
import { commonNotifications } from './notifications';

/**
 * In front the app rings by itself, and an alarm can't be silenced as a notification can. So an app
 * in front cancels the alarm this long before the finish. Until then the alarm stays set, in case
 * the app is killed.
 */
const TAKE_OVER_MS = 2 * SECOND_MS;

/**
 * Each alert is a notification, except that a finish which rings until stopped is an AlarmKit
 * alarm where that is possible. AlarmKit's errors are only logged, so that the notifications work
 * without it.
 */
export function createIosNotifications(isInFront: () => boolean): Notifications {
  const native = requireIosModule();
  let alarmId: string | undefined;
  let takeOverTimer: ReturnType<typeof setTimeout> | undefined;

  async function scheduleAlert(alert: Alert): Promise<void> {
    if (alert.ringsUntilStopped) return scheduleRingingFinish(alert);
    // A change of settings can turn the alarm back into a notification.
    if (alert.id === alarmId) await cancelAlarm();
    await scheduleNotification(alert);
  }

  async function scheduleRingingFinish(alert: Alert): Promise<void> {
    clearTimeout(takeOverTimer);
    const takeOverAt = alert.at - TAKE_OVER_MS;
    if (Date.now() >= takeOverAt && canAppBeHeard()) return takeOver(alert);

    if (!(await tryToScheduleAlarm(alert))) {
      await cancelAlarm();
      return scheduleNotification(alert);
    }
    alarmId = alert.id;
    takeOverTimer = setTimeout(() => {
      if (canAppBeHeard()) void takeOver(alert);
    }, takeOverAt - Date.now());
  }

  function canAppBeHeard(): boolean {
    return isInFront() && !native.isMediaMuted();
  }

  async function tryToScheduleAlarm(alert: Alert): Promise<boolean> {
    if ((await native.alarmPermission()) !== 'granted') return false;
    try {
      await native.scheduleAlarm(JSON.stringify(alert));
      return true;
    } catch (error) {
      console.error(error);
      return false;
    }
  }

  /**
   * Swaps the alarm for a notification, which sounds if the app is killed in the last seconds. It
   * may be refused, since notifications can be off. The two calls are sent together, so that a
   * pause can't come between them.
   */
  async function takeOver(alert: Alert): Promise<void> {
    await Promise.allSettled([cancelAlarm(), scheduleNotification(alert)]);
  }

  async function cancelAlarm(): Promise<void> {
    clearTimeout(takeOverTimer);
    alarmId = undefined;
    await native.cancelPendingAlarm().catch(console.error);
  }

  return {
    ...commonNotifications,
    openSystemSettings: () => Linking.openSettings(),
    alarmPermission: () => native.alarmPermission(),
    askAlarmPermission: () => native.askAlarmPermission().catch(console.error),
    canScheduleExactly: async () => true,
    openExactAlarmSettings: () => Linking.openSettings(),

    async schedule(alerts) {
      await Promise.all(alerts.filter(isAhead).map(scheduleAlert));
    },

    async cancelAllExcept(alerts) {
      if (!alerts.some((alert) => alert.ringsUntilStopped)) await cancelAlarm();
      await commonNotifications.cancelAllExcept(alerts);
    },

    async pendingIds() {
      const ids = await commonNotifications.pendingIds();
      const alarmAt = await native.pendingAlarmAt().catch(console.error);
      return alarmAt ? [...ids, alertId(alarmAt)] : ids;
    },

    async deliveredIds() {
      const ids = await commonNotifications.deliveredIds();
      const alarmAt = await native.ringingAlarmAt().catch(console.error);
      return alarmAt ? [...ids, alertId(alarmAt)] : ids;
    },

    async dismissDelivered() {
      await native.stopRingingAlarm().catch(console.error);
      await dismissAllNotificationsAsync();
    },
  };
}

/** An alert that fell due on its way here has just sounded, and must not be scheduled again. */
function isAhead({ at }: Alert): boolean {
  return at > Date.now();
}

async function scheduleNotification({ id, at, title, body, soundFile }: Alert): Promise<void> {
  // A date trigger is floored to the second, so the trigger is an interval.
  const seconds = (at - Date.now()) / SECOND_MS;
  if (seconds <= 0) return;
  await scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: soundFile ?? false, interruptionLevel: 'timeSensitive' },
    trigger: { type: SchedulableTriggerInputTypes.TIME_INTERVAL, seconds },
  });
}
