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

const permissions = sessionValue<Permissions>('permissions', {
  notifications: 'askable',
  alarms: 'askable',
  canScheduleExactly: true,
});
/** Android lets an app ask again after a refusal, but once in a launch is enough. */
const refused = sessionValue('wasPermissionRefused', false);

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
  const isRefused = notifications === 'askable' && refused.get(context);
  permissions.set(context, {
    notifications: isRefused ? 'denied' : notifications,
    alarms: isRefused ? 'denied' : alarms,
    canScheduleExactly,
  });
  return permissions.get(context);
}

/** Asks for alarms when ringing is switched on, and for notifications at the first Start. */
export async function askForPermissions(context: Context): Promise<Permissions> {
  const { notifications: system, clock } = context.services;

  async function askIfNeeded(kind: 'notifications' | 'alarms', isNeeded: boolean): Promise<void> {
    if (!isNeeded || !isInFront(context) || permissions.get(context)[kind] !== 'askable') return;
    await (kind === 'alarms' ? system.askAlarmPermission() : system.askPermission());
    if ((await refreshPermissions(context))[kind] !== 'askable') return;
    refused.set(context, true);
    await refreshPermissions(context);
  }

  await refreshPermissions(context);
  await askIfNeeded('notifications', lastPhaseAhead(getRun(context), clock.now()) !== undefined);
  await askIfNeeded('alarms', getSettings(context).ringUntilStopped);
  return permissions.get(context);
}
