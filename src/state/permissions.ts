import { lastPhaseAhead } from '@/core/schedule';
import type { Permission } from '@/services/alerting';

import { isInFront } from './app-state';
import type { Context } from './context';
import { getRun } from './run';
import { getSettings } from './settings';
import { sessionValue } from './store';

export interface Permissions {
  notifications: Permission;
  /** For a finish that rings until it is stopped. */
  alarms: Permission | 'unavailable';
  canScheduleExactly: boolean;
}

const KINDS = ['notifications', 'alarms'] as const;
type Kind = (typeof KINDS)[number];

const permissions = sessionValue<Permissions>('permissions', {
  notifications: 'askable',
  alarms: 'askable',
  canScheduleExactly: true,
});
/** Android lets an app ask again after a refusal, but once in a launch is enough. */
const asked = sessionValue<Kind[]>('askedPermissions', []);

export const getPermissions = permissions.get;
export const usePermissions = permissions.use;

/** Whether the system will give an alert. An alarm needs no notification. */
export function canAlert({ notifications, alarms }: Permissions, isAlarm: boolean): boolean {
  return notifications === 'granted' || (isAlarm && alarms === 'granted');
}

export async function refreshPermissions(context: Context): Promise<Permissions> {
  const system = context.services.notifications;
  const [notifications, alarms, canScheduleExactly] = await Promise.all([
    system.permission(),
    system.alarmPermission(),
    system.canScheduleExactly(),
  ]);
  const wasAsked = (kind: Kind): boolean => asked.get(context).includes(kind);
  const areNotificationsRefused = notifications === 'askable' && wasAsked('notifications');
  // On Android the two are one permission, so that refusal counts for alarms too.
  const areAlarmsRefused = alarms === 'askable' && (wasAsked('alarms') || areNotificationsRefused);
  permissions.set(context, {
    notifications: areNotificationsRefused ? 'denied' : notifications,
    alarms: areAlarmsRefused ? 'denied' : alarms,
    canScheduleExactly,
  });
  return permissions.get(context);
}

/**
 * Asks for notifications at the first Start, or for alarms once ringing is switched on. Resolves to
 * whether there was anything to ask.
 */
export async function askForPermission(context: Context): Promise<boolean> {
  const { notifications: system, clock } = context.services;
  const isNeeded = {
    notifications: lastPhaseAhead(getRun(context), clock.now()) !== undefined,
    alarms: getSettings(context).ringUntilStopped,
  };
  const kind = KINDS.find((each) => isNeeded[each] && permissions.get(context)[each] === 'askable');
  if (!kind || !isInFront(context)) return false;

  await (kind === 'alarms' ? system.askAlarmPermission() : system.askPermission());
  asked.update(context, (kinds) => [...kinds, kind]);
  return true;
}
