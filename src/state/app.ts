import { setupI18n } from '@lingui/core';
import { createStore } from 'tinybase/store';

import type { Services } from '@/services/services';

import { type Alerts, startAlertUpdates } from './alerts';
import { isInFront, updateAppState } from './app-state';
import type { Context } from './context';
import { createDatabase, type Database } from './database';
import { startDisplayUpdates } from './display';
import { reportError } from './errors';
import { startIconUpdates } from './icon';
import { getStateStatus, isStateLoaded, onStateStatusChange } from './load';
import { updateLocale } from './locale';
import { createPurchaseActions, type PurchaseActions } from './purchase';
import { startPurchaseChecks } from './purchase-checks';
import { createRinger } from './ringer';
import {
  adoptOutsideRun,
  clearSeenFinish,
  createRunActions,
  onTimerEdited,
  reloadIdleTimer,
  type RunActions,
} from './run';
import { onSettingsChange } from './settings';
import { startSurfaceUpdates } from './surfaces';
import { createTicker } from './ticker';
import { createTickerSounds } from './ticker-sounds';
import { syncFirstLaunch, updateTrial, startTrialUpdates } from './trial';
import { reportUnreadableData } from './unreadable-data';

/** The app without its screens. It lives as long as the process, even when no screen is shown. */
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
  if (getStateStatus(context) === 'unread') reportError(context, 'load');

  const ringer = createRinger(context);
  const ticker = createTicker(context, createTickerSounds(context, ringer));
  const app: App = {
    ...context,
    run: createRunActions(context, ticker),
    purchase: createPurchaseActions(context, database.sync),
    database,
    alerts: startAlertUpdates(context),
    stopRinging: ringer.stop,
    updateSurfaces: startSurfaceUpdates(context),
    updateDisplay: startDisplayUpdates(context),
    updateIcon: startIconUpdates(context),
  };
  startTrialUpdates(context);
  startPurchaseChecks(context);

  let inFrontSince = appState.launchedAt();

  /** Picks up whatever has changed while the app was closed or in the background. */
  function catchUp(): void {
    updateTrial(context);
    updateLocale(context);
    adoptOutsideRun(context);
    reloadIdleTimer(context);
    updateAppState(context);
    reportUnreadableData(context);
    const missed = ticker.tickSilently(clock.now());
    if (missed) app.alerts.playIfUnheard(missed, inFrontSince);
  }

  function handleLoad(): void {
    catchUp();
    // This is best effort, and nothing that a person could put right.
    if (isStateLoaded(context)) syncFirstLaunch(context).catch(log.error);
  }

  function handleAppStateChange(): void {
    if (appState.isInFront() === isInFront(context)) return;
    // When the app is leaving, a boundary that is just due is still the app's to sound.
    ticker.tick(clock.now());
    inFrontSince = clock.now();
    catchUp();
  }

  function showLatestRun(): void {
    adoptOutsideRun(context);
    reloadIdleTimer(context);
    ticker.tick(clock.now());
  }

  appState.onChange(handleAppStateChange);
  surfaces.onRunChanged(showLatestRun);
  onSettingsChange(context, showLatestRun);
  onTimerEdited(context, showLatestRun);
  onStateStatusChange(context, handleLoad);

  clearSeenFinish(context);
  handleLoad();
  return app;
}
