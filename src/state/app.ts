import { readingAt } from '@/core/reading';
import { reset } from '@/core/run';
import type { Settings } from '@/core/settings';
import type { Services } from '@/services/services';

import { createChores } from './chores';
import type { Context } from './context';
import { createCues, type Cues } from './cues';
import { openDatabase } from './database';
import { createI18n } from './i18n';
import { createPurchaseActions, type PurchaseActions } from './purchase-actions';
import { checkPurchase } from './purchase-checks';
import { createRunActions, type RunActions } from './run-actions';
import { createSavedTimers, type SavedTimers } from './saved-timers';
import { createState } from './state';
import { syncAlerts } from './sync/alerts';
import { syncDisplay } from './sync/display';
import { syncFirstLaunch } from './sync/first-launch';
import { syncIcon } from './sync/icon';
import { syncIdleRun } from './sync/idle-run';
import { followPresence } from './sync/presence';
import { announcePhases } from './sync/spoken-phases';
import { adoptOutsideRun, syncSurfaces } from './sync/surfaces';
import { watchTrialEnd } from './sync/trial-end';
import { startTicker } from './ticker';

/** The whole app but for its screens. It lives as long as the process, with or without them. */
export interface App extends Context {
  run: RunActions;
  timers: SavedTimers;
  cues: Cues;
  purchase: PurchaseActions;
  changeSettings(change: Partial<Settings>): void;
}

export async function launchApp(services: Services): Promise<App> {
  const chores = createChores(services.log);
  const database = await openDatabase(services, chores);
  const state = createState(database.state, services);
  const context: Context = { state, services, chores, i18n: createI18n(state.$locale) };
  const timers = createSavedTimers(database.timers, context);
  const cues = createCues(context);

  clearSeenFinish(context);
  adoptOutsideRun(context);

  syncIdleRun(context, timers);
  startTicker(context, cues);
  announcePhases(context, cues);
  syncAlerts(context);
  syncSurfaces(context);
  syncDisplay(context);
  syncIcon(context);
  followPresence(context, cues);
  watchTrialEnd(context);
  checkPurchase(context);
  // Best effort, and nothing that a person could put right.
  syncFirstLaunch(context).catch(services.log.error);

  return {
    ...context,
    run: createRunActions(context, cues),
    timers,
    cues,
    purchase: createPurchaseActions(context),
    changeSettings(change) {
      state.$chosenSettings.set({ ...state.$chosenSettings.get(), ...change });
    },
  };
}

/** A finish is only stored once it has been on screen. Overtime that still counts is kept. */
function clearSeenFinish({ state, services }: Context): void {
  const { run, changedAt } = state.$stampedRun.get();
  const reading = readingAt(run, services.clock.now(), state.$chosenSettings.get().endBehaviour);
  if (run.progress.status === 'finished' && reading.changesAt === undefined) {
    state.$stampedRun.set({ run: reset(run), changedAt });
  }
}
