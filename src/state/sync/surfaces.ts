import { computed, effect } from 'nanostores';

import { isLive } from '@/core/run';

import type { Context } from '../context';

/** Takes over the surfaces' run when a voice action or a control has changed it since. */
export function adoptOutsideRun({ state, services, chores }: Context): void {
  try {
    const outside = services.surfaces.readRun();
    if (!outside || outside.changedAt <= state.$stampedRun.get().changedAt) return;
    if (!isLive(state.$run.get(), outside.changedAt)) state.$sharedRun.set(null);
    state.$undoableRun.set(null);
    state.$stampedRun.set(outside);
  } catch (cause) {
    services.log.error(cause);
    chores.report('surfaces');
  }
}

export function syncSurfaces(context: Context): void {
  const { state, services, chores } = context;

  const show = chores.repeatable('surfaces', () =>
    services.surfaces.show({
      ...state.$stampedRun.get(),
      chosenSettings: state.$chosenSettings.get(),
      trial: state.$trial.get(),
      purchased: state.$purchase.get().purchased,
      locale: state.$locale.get(),
      lastPresetMinutes: state.$lastPresetMinutes.get(),
    }),
  );

  const $proUntil = computed([state.$trial, state.$purchase], (trial, { purchased }) =>
    purchased ? Infinity : trial.trialEndsAt,
  );
  effect([state.$stampedRun, state.$settings, $proUntil, state.$locale, state.$isInFront], show);
  services.surfaces.onRunChanged(() => adoptOutsideRun(context));
}
