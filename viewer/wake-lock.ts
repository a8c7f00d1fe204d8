import type { PagePart } from './view';

/** Keeps the screen on while the digits are moving and the page can be seen. */
export function createWakeLock(): PagePart {
  let lock: Promise<WakeLockSentinel | void> | undefined;

  function request(): void {
    // Only pages served over HTTPS have the lock, and a device that is saving power may refuse it.
    if ('wakeLock' in navigator) lock ??= navigator.wakeLock.request('screen').catch(console.warn);
  }

  function release(): void {
    void lock?.then((held) => held?.release());
    lock = undefined;
  }

  // Safari refuses until it is asked during a tap.
  document.addEventListener('pointerup', () => {
    if (!lock) return;
    release();
    request();
  });

  return (view) => {
    if (view?.reading.changesAt === undefined || document.hidden) release();
    else request();
  };
}
