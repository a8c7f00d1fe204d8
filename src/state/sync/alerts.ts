import { effect } from 'nanostores';

import { lastPhaseAhead } from '@/core/schedule';
import type { Permission } from '@/services/alerting';
import { alertsFor } from '@/surfaces/alerts';

import type { Context } from '../context';

/** Keeps the pending notifications those of the present run, and asks for them at a Start. */
export function syncAlerts({ state, services, chores }: Context): void {
  const { notifications, clock } = services;
  let hasAsked = false;

  async function obtainPermission(): Promise<Permission> {
    const permission = await notifications.permission();
    if (permission !== 'askable') return permission;
    if (hasAsked) return 'denied';

    const isCountingDown = lastPhaseAhead(state.$run.get(), clock.now()) !== undefined;
    if (!isCountingDown || !state.$isInFront.get()) return 'askable';

    hasAsked = true;
    await notifications.askPermission();
    return obtainPermission();
  }

  const reschedule = chores.repeatable('alerts', async () => {
    const permission = await obtainPermission();
    state.$notificationPermission.set(permission);
    const alerts = alertsFor(
      {
        ...state.$stampedRun.get(),
        chosenSettings: state.$chosenSettings.get(),
        trial: state.$trial.get(),
        purchased: state.$purchase.get().purchased,
        locale: state.$locale.get(),
        lastPresetMinutes: state.$lastPresetMinutes.get(),
      },
      clock.now(),
    );
    await notifications.cancelAllExcept(alerts);
    await notifications.schedule(permission === 'granted' ? alerts : []);
  });

  // Coming and going also catch a changed permission or clock.
  effect([state.$run, state.$isPro, state.$locale, state.$isInFront], reschedule);
  state.$settings.listen((settings, before) => {
    if (settings.soundId !== before?.soundId) reschedule();
  });
}
