import type { Run } from '@/core/run-schema';
import type { EpochMs } from '@/core/time';

/** The instant from which the system counts a running stopwatch up. Pauses have moved it later. */
export function stopwatchZeroAt(run: Run): EpochMs | undefined {
  if (run.mode !== 'stopwatch' || run.progress.status !== 'running') return undefined;
  return run.progress.startedAt - run.progress.elapsedMs;
}
