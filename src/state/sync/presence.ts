import type { Boundary } from '@/core/boundaries';
import { chooseLocale } from '@/core/locale';

import type { Context } from '../context';
import type { Cues } from '../cues';
import { noteTime } from '../state';
import { passBoundaries } from '../ticker';
import { adoptOutsideRun } from './surfaces';

/** Catches up with all that may have changed while the app was away. */
export function followPresence(context: Context, cues: Cues): void {
  const { state, services, chores } = context;

  async function chimeIfUnheard(ended: Boundary): Promise<void> {
    const hadFailed = chores.$problems.get().includes('alerts');
    const wasDenied = state.$notificationPermission.get() === 'denied';
    const isAllowed = (await services.notifications.permission()) === 'granted';
    if (hadFailed || wasDenied || !isAllowed) cues.phaseEnded(ended);
  }

  function catchUp(): void {
    state.$locale.set(chooseLocale(services.language.preferredTags()));
    adoptOutsideRun(context);
    const ended = passBoundaries(state, services.clock.now());
    if (ended) chimeIfUnheard(ended).catch(services.log.error);
  }

  function update(): void {
    const isInFront = services.appState.isInFront();
    if (isInFront === state.$isInFront.get()) return;
    noteTime(state, services.clock.now());
    if (isInFront) catchUp();
    state.$isInFront.set(isInFront);
  }

  services.appState.onChange(update);
  update();
}
