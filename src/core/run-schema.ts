import * as z from 'zod/mini';

import { phaseCount } from './routine';
import { routineSchema } from './routine-schema';

const instant = z.number();
const count = z.int().check(z.gte(0));
const idle = z.object({ status: z.literal('idle') });

export const countdownSchema = z
  .object({
    mode: z.enum(['preset', 'custom', 'pomodoro', 'phased']),
    /** Empty for a preset or a custom duration. */
    name: z.string(),
    /** The saved timer that the routine is a copy of. */
    sourceId: z.optional(z.string()),
    routine: routineSchema,
    progress: z.discriminatedUnion('status', [
      idle,
      /** The phase counts from `startedAt` to `endsAt`. Before `startedAt` comes the gap. */
      z.object({
        status: z.literal('running'),
        phaseIndex: count,
        startedAt: instant,
        endsAt: instant,
      }),
      z.object({ status: z.literal('paused'), phaseIndex: count, pausedRemainingMs: count }),
      z.object({ status: z.literal('finished'), finishedAt: instant }),
    ]),
  })
  .check(
    z.refine(
      ({ routine, progress }) =>
        !('phaseIndex' in progress) || progress.phaseIndex < phaseCount(routine),
    ),
  );

const stopwatchSchema = z.object({
  mode: z.literal('stopwatch'),
  progress: z.discriminatedUnion('status', [
    idle,
    /** `elapsedMs` is what had been counted by `startedAt`. */
    z.object({ status: z.literal('running'), startedAt: instant, elapsedMs: count }),
    z.object({ status: z.literal('paused'), elapsedMs: count }),
  ]),
});

export const runSchema = z.union([countdownSchema, stopwatchSchema]);

/** A run with the time of a person's last change to it. Of two copies, the later one is right. */
export const stampedRunSchema = z.object({ run: runSchema, changedAt: instant });

export type Countdown = z.infer<typeof countdownSchema>;
export type Stopwatch = z.infer<typeof stopwatchSchema>;
export type Run = Countdown | Stopwatch;
export type StampedRun = z.infer<typeof stampedRunSchema>;
