import type { MomentStore } from './moment';

/** Keeps the screen on while the digits are moving and the page can be seen. */
export function keepAwake($moment: MomentStore): void {
  // Browsers offer the lock only to pages served over HTTPS.
  if (!('wakeLock' in navigator)) return;

  let lock: Promise<WakeLockSentinel | void> | undefined;

  function release(): void {
    void lock?.then((held) => held?.release());
    lock = undefined;
  }

  function update(): void {
    if ($moment.get()?.reading.changesAt === undefined || document.hidden) return release();
    // A device that is saving power may refuse, and the timer counts on without it.
    lock ??= navigator.wakeLock.request('screen').catch(console.warn);
  }

  $moment.subscribe(update);
  // Safari refuses until it is asked during a tap.
  document.addEventListener('pointerup', () => {
    release();
    update();
  });
}
