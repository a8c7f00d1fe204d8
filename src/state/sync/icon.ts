import { computed, effect } from 'nanostores';

import { isLive } from '@/core/run';

import type { Context } from '../context';

/** Changing the icon can close the app, so the end of a trial waits until no timer is live. */
export function syncIcon({ state, services, chores }: Context): void {
  const $iconId = computed([state.$settings, state.$isPro, state.$run], (settings, isPro, run) =>
    !isPro && isLive(run, services.clock.now()) ? undefined : settings.iconId,
  );

  const apply = chores.repeatable('icon', async () => {
    const iconId = $iconId.get();
    if (iconId && state.$isInFront.get()) await services.appIcon.set(iconId);
  });

  effect([$iconId, state.$isInFront], apply);
}
