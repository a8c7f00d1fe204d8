import { effect } from 'nanostores';

import { finalPhase } from '@/core/schedule';
import type { NotificationPermission } from '@/services/alerting';
import { alertsFor } from '@/words/alerts';

import type { Context } from '../context';
import { soundChoice } from '../cues';

/** Keeps the pending notifications those of the present run, and asks for them at a Start. */
export function syncAlerts({ state, services, chores, i18n }: Context): void {
  const { notifications, clock } = services;
  let hasAsked = false;

  async function obtainPermission(): Promise<NotificationPermission> {
    const permission = await notifications.permission();
    if (permission !== 'askable') return permission;
    if (hasAsked) return 'denied';

    const isCountingDown = finalPhase(state.$run.get(), clock.now()) !== undefined;
    if (!isCountingDown || !state.$isInFront.get()) return 'askable';

    hasAsked = true;
    await notifications.askPermission();
    return obtainPermission();
  }

  const reschedule = chores.repeatable('alerts', async () => {
    const permission = await obtainPermission();
    state.$notificationPermission.set(permission);
    const alerts = alertsFor(state.$run.get(), clock.now(), soundChoice(state), i18n);
    await notifications.replaceAll(permission === 'granted' ? alerts : []);
  });

  // Coming and going also catch a changed permission or clock.
  effect([state.$run, state.$isPro, state.$locale, state.$isInFront], reschedule);
  state.$settings.listen((settings, before) => {
    if (settings.soundId !== before?.soundId) reschedule();
  });
}
