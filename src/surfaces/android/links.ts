import * as z from 'zod/mini';

import { type Command, commandSchema } from '@/core/command';

// A button, tile, shortcut or alarm sends its request as a link, in an intent that only this app can
// send. SetTimerActivity turns the assistant's request into such a link too.

export const TIMER_SCREEN_LINK = 'dotmatrixtimer://';
export const MODES_SCREEN_LINK = 'dotmatrixtimer://modes';

export function buttonLink(type: Exclude<Command['type'], 'start'>): string {
  return `dotmatrixtimer://${type}`;
}

export type Request =
  | { kind: 'command'; command: Command; opensApp: boolean }
  /** The assistant was asked for a timer of no particular length. */
  | { kind: 'chooseTimer' }
  /** The plan and the pending alerts are running out. */
  | { kind: 'renew' };

const taskDataSchema = z.object({ link: z.string() });

/** Throws when the task's data is not a request. */
export function readRequest(taskData: unknown): Request {
  const { host, searchParams } = new URL(taskDataSchema.parse(taskData).link);
  if (host === 'renew') return { kind: 'renew' };

  const durationSec = searchParams.get('durationSec') ?? undefined;
  if (host === 'set-timer') {
    if (durationSec === undefined) return { kind: 'chooseTimer' };
    const command = commandSchema.parse({
      type: 'start',
      timer: { mode: 'duration', durationSec },
    });
    return { kind: 'command', command, opensApp: searchParams.get('skipUi') !== 'true' };
  }

  const timer = { mode: searchParams.get('mode'), durationSec };
  return { kind: 'command', command: commandSchema.parse({ type: host, timer }), opensApp: false };
}
