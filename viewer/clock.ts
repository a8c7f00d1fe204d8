import type { EpochMs } from '@/core/time';

import { clockOffsetMs, TOLERANCE_MS } from './clock-offset';
import { load, save } from './tab-storage';

const RETRY_MS = 10_000;

/** The device's clock, checked against the server's. */
export interface Clock {
  now: () => EpochMs;
  /** What would have to be added to `now`, when it is known to be wrong. */
  errorMs: () => number | undefined;
  /** Adds the error to `now`, and keeps that correction right from then on. */
  correct: () => void;
}

export function createClock(onUpdate: () => void): Clock {
  let correctionMs = load<number>('clock-correction') ?? 0;
  let errorMs: number | undefined;
  let knownPageStart = pageStart();
  let latestRetry: ReturnType<typeof setTimeout> | undefined;

  function setCorrection(ms: number): void {
    correctionMs = ms;
    errorMs = undefined;
    save('clock-correction', ms);
  }

  async function check(): Promise<void> {
    // The retry is set first, so that it also follows a request that hangs.
    clearTimeout(latestRetry);
    const retry = setTimeout(check, RETRY_MS);
    latestRetry = retry;

    const sentAt = Date.now();
    const answer = await fetch('/healthz', { method: 'HEAD', cache: 'no-store' }).catch(
      console.warn,
    );
    const isLatestCheck = retry === latestRetry;
    if (!answer?.ok || !isLatestCheck) return;
    clearTimeout(retry);

    const date = answer.headers.get('Date');
    errorMs = clockOffsetMs(date, sentAt + correctionMs, Date.now() + correctionMs);
    // Someone who has corrected the timer once is not asked again.
    if (errorMs && correctionMs) setCorrection(clockOffsetMs(date, sentAt, Date.now()) ?? 0);
    onUpdate();
  }

  /** A jump means that the clock was set or that the device slept. Only the server knows which. */
  function checkAfterJump(): void {
    const jumpMs = pageStart() - knownPageStart;
    if (Math.abs(jumpMs) < TOLERANCE_MS) return;
    knownPageStart += jumpMs;
    errorMs = undefined;
    // A jump by just the amount of the correction means that someone has set the clock right.
    const wasSetRight = Math.abs(jumpMs - correctionMs) < TOLERANCE_MS;
    if (wasSetRight) setCorrection(0);
    void check();
  }

  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) void check();
  });
  void check();

  return {
    now() {
      checkAfterJump();
      return Date.now() + correctionMs;
    },
    errorMs: () => errorMs,
    correct() {
      setCorrection(errorMs ?? correctionMs);
      onUpdate();
      void check();
    },
  };
}

/** When the page was opened, by the device's clock. This moves only when that clock jumps. */
function pageStart(): EpochMs {
  return Date.now() - performance.now();
}
