import type { Boundary } from '@/core/boundaries';
import type { EpochMs } from '@/core/time';
import { type Alert, alertId, alertsFor } from '@/surfaces/alerts';

import { onAppStateChange } from './app-state';
import type { Context } from './context';
import { attempt } from './errors';
import { playPhaseEnd } from './feedback';
import { isRunKnown, onStateStatusChange } from './load';
import { askForPermission, canAlert, refreshPermissions } from './permissions';
import { createQueue } from './queue';
import { onRunChange } from './run';
import { getSettings, onSettingsChange } from './settings';
import { getSnapshot } from './snapshot';
import { storedValue } from './store';

/** `reschedule` and `renew` resolve to true if they worked. */
export interface Alerts {
  /** Removes every alert of an earlier run, pending or delivered, and schedules this run's. */
  reschedule(): Promise<boolean>;
  /** Schedules the coming alerts again, and leaves alone one that is due or ringing. */
  renew(): Promise<boolean>;
  /** Plays a boundary that the ticker didn't see, unless the system has sounded it. */
  playIfUnheard(boundary: Boundary, inFrontSince: EpochMs): void;
}

/** True when the last scheduling failed or wasn't permitted. It is stored, to outlive a kill. */
const areAlertsMissing = storedValue('areAlertsMissing', false);

/** Keeps the pending notifications in step with the run. */
export function startAlertUpdates(context: Context): Alerts {
  const { notifications, clock, log } = context.services;
  const enqueue = createQueue();
  const enqueuePrompt = createQueue();
  /** What the system was last given. It is unknown after a failure. */
  let scheduled: Alert[] | undefined = [];

  async function scheduleWith(send: (alerts: Alert[]) => Promise<void>): Promise<void> {
    if (!isRunKnown(context)) return;
    try {
      const permissions = await refreshPermissions(context);
      // A prompt can stay open for long, and what is already allowed must not wait for it.
      enqueuePrompt(askAndSchedule).catch(log.error);
      const wanted = alertsFor(getSnapshot(context), clock.now());
      const permitted = wanted.filter((alert) => canAlert(permissions, alert.ringsUntilStopped));
      await send(permitted);
      scheduled = permitted;
      areAlertsMissing.set(context, wanted.length > 0 && permitted.length === 0);
    } catch (cause) {
      scheduled = undefined;
      areAlertsMissing.set(context, true);
      throw cause;
    }
  }

  const replaceAll = (): Promise<void> =>
    scheduleWith(async (alerts) => {
      // In this order, an alert that comes due between the two calls is not left ringing.
      await notifications.cancelAllExcept(alerts);
      await notifications.dismissDelivered();
      await notifications.schedule(alerts);
    });

  function scheduleAll(): Promise<void> {
    // After a failure, the alerts of an earlier run may still be pending.
    return scheduled ? scheduleWith((alerts) => notifications.schedule(alerts)) : replaceAll();
  }

  function scheduleNew(): Promise<void> {
    const isNew = ({ id, body }: Alert): boolean =>
      !scheduled?.some((other) => other.id === id && other.body === body);
    return scheduleWith(async (alerts) => {
      // The app has sounded the boundary, so an alert that is running late must not sound it again.
      await notifications.cancelAllExcept(alerts);
      await notifications.schedule(alerts.filter(isNew));
    });
  }

  async function askAndSchedule(): Promise<void> {
    if (await askForPermission(context)) await attemptInTurn(scheduleAll);
  }

  async function wasHeard({ at, next }: Boundary, inFrontSince: EpochMs): Promise<boolean> {
    const isAlarm = !next && getSettings(context).ringUntilStopped;
    if (!canAlert(await refreshPermissions(context), isAlarm)) return false;
    if ((await notifications.deliveredIds()).includes(alertId(at))) return true;
    // The system is silent once the app is on screen, even while the app is still launching.
    if (areAlertsMissing.get(context) || at > inFrontSince) return false;
    // An alert that is overdue and still pending was held up, or lost in a forced stop.
    return !(await notifications.pendingIds()).includes(alertId(at));
  }

  const attemptInTurn = (task: () => Promise<void>): Promise<boolean> =>
    attempt(context, 'alerts', () => enqueue(task));

  onRunChange(context, (hasAdvanced) => attemptInTurn(hasAdvanced ? scheduleNew : replaceAll));
  onSettingsChange(context, () => attemptInTurn(scheduleAll));
  // Reschedule when the app is opened or left, because a permission or the clock may have changed.
  onAppStateChange(context, (isInFront) => attemptInTurn(isInFront ? replaceAll : scheduleAll));
  onStateStatusChange(context, () => attemptInTurn(replaceAll));

  return {
    reschedule: () => attemptInTurn(replaceAll),
    renew: () => attemptInTurn(scheduleAll),
    playIfUnheard(boundary, inFrontSince) {
      // This goes through the queue, to ask the system before the old alerts are removed.
      enqueue(async () => {
        if (!(await wasHeard(boundary, inFrontSince))) playPhaseEnd(context, boundary);
      }).catch(log.error);
    },
  };
}
