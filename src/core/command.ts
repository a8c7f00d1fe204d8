import * as z from 'zod/mini';

import { singleTimer, STOPWATCH } from './modes';
import { blockSchema } from './routine-schema';
import { isLive, pause, reset, resume, start } from './run';
import type { Countdown, Run } from './run-schema';
import type { EpochMs } from './time';

/** A timer asked for from outside the app: by voice, a control, a tile or a shortcut. */
export const timerRequestSchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.literal('duration'), durationSec: z.coerce.number() }),
  z.object({ mode: z.enum(['pomodoro', 'stopwatch']) }),
]);

export const commandSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('start'),
    timer: timerRequestSchema,
    /** The person has agreed to replace the running or paused timer. */
    isConfirmed: z.optional(z.boolean()),
  }),
  z.object({ type: z.enum(['pause', 'resume', 'reset']) }),
]);

export type TimerRequest = z.infer<typeof timerRequestSchema>;
export type Command = z.infer<typeof commandSchema>;

export type CommandResult =
  | { outcome: 'done'; run: Run }
  | { outcome: 'needsConfirmation' | 'noTimerRunning' | 'durationOutOfRange' };

/** `pomodoro` is the idle Pomodoro, in the person's language and with their settings. */
export function applyCommand(
  run: Run,
  command: Command,
  now: EpochMs,
  pomodoro: Countdown,
): CommandResult {
  if (command.type === 'start') {
    const timer = requestedTimer(command.timer, pomodoro);
    if (!timer) return { outcome: 'durationOutOfRange' };
    const mustAsk = isLive(run, now) && !command.isConfirmed;
    return mustAsk ? { outcome: 'needsConfirmation' } : { outcome: 'done', run: start(timer, now) };
  }
  const applies = command.type === 'reset' ? run.progress.status !== 'idle' : isLive(run, now);
  if (!applies) return { outcome: 'noTimerRunning' };
  const transitions = { pause, resume, reset };
  return { outcome: 'done', run: transitions[command.type](run, now) };
}

/** The idle run that a request stands for. There is none for a duration out of range. */
export function requestedTimer(request: TimerRequest, pomodoro: Countdown): Run | undefined {
  if (request.mode !== 'duration') return request.mode === 'pomodoro' ? pomodoro : STOPWATCH;
  const duration = blockSchema.shape.durationSec.safeParse(request.durationSec);
  return duration.success ? singleTimer(duration.data) : undefined;
}
