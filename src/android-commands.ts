import { msg } from '@lingui/core/macro';
import { AppRegistry, Linking, ToastAndroid } from 'react-native';

import type { Command } from '@/core/command';
import type { App } from '@/state/app';
import { isRunKnown } from '@/state/load';
import { getPermissions } from '@/state/permissions';
import { MODES_SCREEN_LINK, readRequest, TIMER_SCREEN_LINK } from '@/surfaces/android/links';
import { CANNOT_RING, replyTo } from '@/surfaces/replies';
import { startLink } from '@/surfaces/start-link';

const FAILURE = msg`That didn’t work. Open the app to check your timer.`;

/** Android starts this task, with no screen, for a notification button, a tile or a shortcut. */
export function registerAndroidCommands(launch: Promise<App>): void {
  const task = async (taskData: unknown): Promise<void> => runHeadlessTask(await launch, taskData);
  AppRegistry.registerHeadlessTask('TimerCommand', () => task);
}

/** This never rejects, because React Native would then hold the phone awake until its timeout. */
async function runHeadlessTask(app: App, taskData: unknown): Promise<void> {
  try {
    const request = readRequest(taskData);
    if (request.kind === 'renew') await Promise.all([app.alerts.renew(), app.updateSurfaces()]);
    else if (request.kind === 'chooseTimer') await Linking.openURL(MODES_SCREEN_LINK);
    // Without the stored run, a start could replace a running timer with no question.
    else if (!isRunKnown(app)) showToast(app.i18n._(FAILURE));
    else await runCommand(app, request.command, request.opensApp);
  } catch (cause) {
    app.services.log.error(cause);
    showToast(app.i18n._(FAILURE));
  }
}

async function runCommand(app: App, command: Command, opensApp: boolean): Promise<void> {
  const result = app.run.command(command);
  const reply = replyTo(command, result, app.i18n);
  if (command.type === 'start' && result.outcome === 'needsConfirmation') {
    await Linking.openURL(startLink(command.timer));
    return;
  }
  if (result.outcome !== 'done') return showToast(reply);

  // The process may end with the task, so the task waits for all that follows from the command.
  const updates = await Promise.all([app.alerts.reschedule(), app.updateSurfaces()]);
  const isSaved = await app.database.sync();

  // A button that has worked needs no words, since its notification changes.
  if (!isSaved || updates.includes(false)) showToast(app.i18n._(FAILURE));
  else if (command.type === 'start') {
    const isSilent = getPermissions(app).notifications !== 'granted';
    showToast(isSilent && command.timer.mode !== 'stopwatch' ? app.i18n._(CANNOT_RING) : reply);
  }
  if (opensApp) await Linking.openURL(TIMER_SCREEN_LINK);
}

function showToast(text: string): void {
  ToastAndroid.show(text, ToastAndroid.LONG);
}
