import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { Command, CommandResult } from '@/core/command';

import { CANNOT_RING, replyTo } from '../replies';
import { startLink } from '../start-link';
import { MODES_SCREEN_LINK, readRequest, TIMER_SCREEN_LINK } from './links';

/** The little that a headless task needs of the app. */
export interface CommandedApp {
  i18n: I18n;
  run: { command(command: Command): CommandResult };
  state: { $notificationPermission: { get(): string } };
  chores: {
    $problems: { get(): readonly string[] };
    retryOf(problem: 'alerts' | 'surfaces'): (() => void) | undefined;
    settled(): Promise<void>;
  };
}

/** How a task with no screen reaches the person. */
export interface Outlets {
  toast(text: string): void;
  open(link: string): Promise<unknown>;
  logError(cause: unknown): void;
}

/** After one of these, a command has not had its whole effect. */
const COMMAND_PROBLEMS = ['load', 'newerFormat', 'saveState', 'alerts', 'surfaces'];

/** The task never rejects: React Native would hold the phone awake until its timeout. */
export function createCommandTask(
  launch: Promise<CommandedApp>,
  outlets: Outlets,
): (taskData: unknown) => Promise<void> {
  return (taskData) => launch.then((app) => serve(app, taskData, outlets)).catch(outlets.logError);
}

async function serve(app: CommandedApp, taskData: unknown, outlets: Outlets): Promise<void> {
  try {
    const request = readRequest(taskData);
    if (request.kind === 'renew') await renew(app);
    else if (request.kind === 'chooseTimer') await outlets.open(MODES_SCREEN_LINK);
    else await obey(app, request.command, request.opensApp, outlets);
  } catch (cause) {
    outlets.logError(cause);
    outlets.toast(failure(app.i18n));
  }
}

async function renew({ chores }: CommandedApp): Promise<void> {
  chores.retryOf('alerts')?.();
  chores.retryOf('surfaces')?.();
  await chores.settled();
}

async function obey(
  app: CommandedApp,
  command: Command,
  opensApp: boolean,
  { toast, open }: Outlets,
): Promise<void> {
  const result = app.run.command(command);
  await app.chores.settled();

  if (command.type === 'start' && result.outcome === 'needsConfirmation') {
    await open(startLink(command.timer));
    return;
  }
  const reply = replyOf(app, command, result);
  if (reply) toast(reply);
  if (opensApp && result.outcome === 'done') await open(TIMER_SCREEN_LINK);
}

/** A button that has worked needs no words: its notification changes. */
function replyOf(app: CommandedApp, command: Command, result: CommandResult): string | undefined {
  const { i18n, state, chores } = app;
  if (result.outcome !== 'done') return replyTo(command, result, i18n);

  const hasFailed = chores.$problems.get().some((problem) => COMMAND_PROBLEMS.includes(problem));
  if (hasFailed) return failure(i18n);
  if (command.type !== 'start') return undefined;

  const canAlert = state.$notificationPermission.get() === 'granted';
  return canAlert || command.timer.mode === 'stopwatch'
    ? replyTo(command, result, i18n)
    : i18n._(CANNOT_RING);
}

function failure(i18n: I18n): string {
  return i18n._(msg`That didn’t work. Open the app to check your timer.`);
}
