import { setupI18n } from '@lingui/core';
import { createStore } from 'tinybase/store';

import type { EpochMs } from '@/core/time';
import type { Services } from '@/services/services';

import { type Alerts, syncAlerts } from './alerts';
import { isInFront, updateAppState } from './app-state';
import type { Context } from './context';
import { createDatabase, type Database } from './database';
import { syncDisplay } from './display';
import { reportError } from './errors';
import { syncIcon } from './icon';
import { getStateStatus, isStateLoaded, onStateStatusChange } from './load';
import { updateLocale } from './locale';
import { createPurchaseActions, type PurchaseActions } from './purchase';
import { watchPurchase } from './purchase-checks';
import { createRinger } from './ringer';
import {
  adoptOutsideRun,
  clearSeenFinish,
  createRunActions,
  onTimerEdited,
  refreshIdleRun,
  type RunActions,
} from './run';
import { onSettingsChange } from './settings';
import { syncSurfaces } from './surfaces';
import { createTicker } from './ticker';
import { createTickerSounds } from './ticker-sounds';
import { syncFirstLaunch, updateTrial, watchTrial } from './trial';
import { reportUnreadableData } from './unreadable-data';

/** The whole app but for its screens. It lives as long as the process, with or without them. */
export interface App extends Context {
  run: RunActions;
  purchase: PurchaseActions;
  database: Database;
  alerts: Alerts;
  stopRinging(): void;
  updateSurfaces(): Promise<boolean>;
  updateDisplay(): Promise<boolean>;
  updateIcon(): Promise<boolean>;
}

export async function launchApp(services: Services): Promise<App> {
  const { appState, clock, log, surfaces } = services;
  const context: Context = { store: createStore(), services, i18n: setupI18n() };
  const database = createDatabase(context);

  // A single failure at launch is not worth a banner, so the load gets a second try at once.
  if (!(await database.sync())) await database.sync();
  const status = getStateStatus(context);
  if (status !== 'loaded') reportError(context, status === 'unread' ? 'load' : status);

  const ringer = createRinger(context);
  const ticker = createTicker(context, createTickerSounds(context, ringer));
  const app: App = {
    ...context,
    run: createRunActions(context, ticker.tick),
    purchase: createPurchaseActions(context, database.sync),
    database,
    alerts: syncAlerts(context),
    stopRinging: ringer.stop,
    updateSurfaces: syncSurfaces(context),
    updateDisplay: syncDisplay(context),
    updateIcon: syncIcon(context),
  };
  watchTrial(context);
  watchPurchase(context);

  /** Takes in all that may have changed while the app was closed or behind. */
  function catchUp(inFrontSince: EpochMs): void {
    updateTrial(context);
    updateLocale(context);
    adoptOutsideRun(context);
    refreshIdleRun(context);
    updateAppState(context);
    reportUnreadableData(context);
    const missed = ticker.tickSilently(clock.now());
    if (missed) app.alerts.playIfUnheard(missed, inFrontSince);
  }

  function start(): void {
    clearSeenFinish(context);
    catchUp(appState.launchedAt());
    // This is best effort, and nothing that a person could put right.
    if (isStateLoaded(context)) syncFirstLaunch(context).catch(log.error);
  }

  function refreshRun(): void {
    adoptOutsideRun(context);
    refreshIdleRun(context);
    ticker.tick(clock.now());
  }

  appState.onChange(() => {
    if (appState.isInFront() !== isInFront(context)) catchUp(clock.now());
  });
  surfaces.onRunChanged(refreshRun);
  onSettingsChange(context, refreshRun);
  onTimerEdited(context, refreshRun);
  // When the load only works later, the app starts again from the stored state.
  onStateStatusChange(context, start);
  start();
  return app;
}
