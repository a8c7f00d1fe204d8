import type { Notifications } from '@/services/alerting';

import type { Phone } from './phone';
import type { AppProcess } from './process';

export function createStandInNotifications(phone: Phone, { call }: AppProcess): Notifications {
  const answer = (): 'granted' | 'denied' => (phone.grantsPermission ? 'granted' : 'denied');

  return {
    permission: async () => phone.permission,
    askPermission: async () => void (phone.permission = answer()),
    openSystemSettings: async () => void phone.opened.push('notification settings'),
    alarmPermission: async () => phone.alarmPermission,
    askAlarmPermission: async () => void (phone.alarmPermission = answer()),
    canScheduleExactly: async () => phone.allowsExactAlarms,
    openExactAlarmSettings: async () => void phone.opened.push('exact alarm settings'),

    async schedule(alerts) {
      const delayMs = phone.schedulingDelayMs * alerts.length;
      if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
      await call('schedule');
      const others = phone.pendingAlerts.filter(({ id }) => !alerts.some((a) => a.id === id));
      phone.pendingAlerts = [...others, ...alerts].sort((a, b) => a.at - b.at);
      phone.alertsScheduled += alerts.length;
      deliverDueAlerts(phone);
    },
    async cancelAllExcept(alerts) {
      await call('schedule');
      phone.pendingAlerts = phone.pendingAlerts.filter(({ id }) => alerts.some((a) => a.id === id));
    },
    pendingIds: async () => phone.pendingAlerts.map(({ id }) => id),
    deliveredIds: async () => phone.deliveredAlerts.map(({ id }) => id),
    async dismissDelivered() {
      await call();
      phone.deliveredAlerts = [];
    },
  };
}

/** The system gives each alert at its time, with or without the app, unless the app is in front. */
function deliverDueAlerts(phone: Phone): void {
  const due = phone.pendingAlerts.filter(({ at }) => at <= Date.now());
  phone.pendingAlerts = phone.pendingAlerts.slice(due.length);
  if (!phone.isInFront.get() && phone.permission === 'granted') {
    phone.deliveredAlerts.push(...due);
    phone.alertsGiven.push(...due);
  }

  clearTimeout(phone.nextAlertTimeout);
  const [next] = phone.pendingAlerts;
  if (next) phone.nextAlertTimeout = setTimeout(deliverDueAlerts, next.at - Date.now(), phone);
}
