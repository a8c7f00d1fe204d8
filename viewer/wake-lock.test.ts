import { setImmediate as settle } from 'node:timers/promises';

import { createWakeLock } from './wake-lock';
import { TEN_MINUTES, viewAfter } from '../dev/testing/viewer-links';

const RUNNING = viewAfter(TEN_MINUTES, 0);
const FINISHED = viewAfter(TEN_MINUTES, 600_000);

let locksHeld = 0;
const request = jest.fn(async () => {
  locksHeld += 1;
  return { release: () => (locksHeld -= 1) };
});

const setHidden = (hidden: boolean) => Object.assign(document, { hidden });

beforeEach(() => {
  locksHeld = 0;
  Object.assign(globalThis, { navigator: { wakeLock: { request } }, document: new EventTarget() });
});

test('one lock keeps the screen awake while the timer runs', () => {
  const show = createWakeLock();

  show(RUNNING);
  show(RUNNING);

  expect(locksHeld).toBe(1);
});

test('the screen may sleep after the finish', async () => {
  const show = createWakeLock();
  show(RUNNING);

  show(FINISHED);
  await settle();

  expect(locksHeld).toBe(0);
});

test('a tab that comes back asks again, since a hidden one loses its lock', () => {
  const show = createWakeLock();
  show(RUNNING);
  setHidden(true);
  show(RUNNING);

  setHidden(false);
  show(RUNNING);

  expect(request).toHaveBeenCalledTimes(2);
});

test('a browser that refused at first is asked again at a tap', () => {
  jest.spyOn(console, 'warn').mockImplementation();
  request.mockRejectedValueOnce(new Error('Tap first'));
  const show = createWakeLock();
  show(RUNNING);

  document.dispatchEvent(new Event('pointerup'));

  expect(locksHeld).toBe(1);
});
