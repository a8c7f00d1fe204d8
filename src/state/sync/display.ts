import { computed, effect } from 'nanostores';

import type { Context } from '../context';

/** Holds the screen awake while the face counts, and turns it as Settings asks. */
export function syncDisplay({ state, services, chores }: Context): void {
  const { display, power } = services;

  const $keepAwake = computed([state.$reading, state.$settings], (reading, settings) =>
    reading.changesAt === undefined ? 'off' : settings.keepAwake,
  );
  const $isLandscape = computed(state.$settings, (settings) => settings.landscape);

  const apply = chores.repeatable('display', async () => {
    // Both belong to the app's window, and Android has none while the app runs headless.
    if (!state.$isInFront.get()) return;
    const choice = $keepAwake.get();
    await display.keepAwake(
      choice === 'charging' ? await power.isPluggedIn() : choice === 'always',
    );
    await display.lockLandscape($isLandscape.get());
  });

  effect([$keepAwake, $isLandscape, state.$isInFront], apply);
  effect($keepAwake, (choice) => (choice === 'charging' ? power.onChange(apply) : undefined));
}
