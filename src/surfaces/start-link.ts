import type { TimerRequest } from '@/core/command';

/** Opens the app, which asks before it replaces a running or paused timer with this one. */
export function startLink(timer: TimerRequest): string {
  const duration = timer.mode === 'duration' ? `&durationSec=${timer.durationSec}` : '';
  return `dotmatrixtimer://start?mode=${timer.mode}${duration}`;
}
