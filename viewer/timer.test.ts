import { toggle } from '@/core/run';

import { createTimer } from './timer';
import type { TimerView } from './view';
import { INTERVALS, T, TEN_MINUTES } from '../dev/testing/viewer-links';

const READY = 'v=2&p=Work,20,&p=Rest,10,&g=2&st=ready';

const stored = new Map<string, string>();
const show = jest.fn<void, [TimerView | undefined]>();

function shown() {
  const reading = show.mock.lastCall?.[0]?.reading;
  return `${reading?.time} ${reading?.status}`;
}

function openPage(fragment: string, correctionMs = 0) {
  const location = { hash: `#${fragment}` };
  Object.assign(globalThis, { location, window: new EventTarget(), document: new EventTarget() });
  const clock = { now: () => Date.now() + correctionMs, errorMs: jest.fn(), correct: jest.fn() };
  const timer = createTimer(clock, show);
  timer.update();
  return timer;
}

beforeEach(() => {
  jest.useFakeTimers({ now: T });
  stored.clear();
  Object.assign(globalThis, {
    sessionStorage: { getItem: stored.get.bind(stored), setItem: stored.set.bind(stored) },
    // An open channel of Node's own would keep Jest from ending.
    MessageChannel: jest.fn(() => ({ port1: {} })),
  });
});

describe('a running link', () => {
  test('turns over on the sharer’s second, when it is opened mid-second', () => {
    jest.setSystemTime(T + 700);
    openPage(TEN_MINUTES);

    jest.advanceTimersByTime(300);

    expect(shown()).toBe('09:59 running');
  });

  test('wakes once a second, and not after the finish', () => {
    openPage(TEN_MINUTES);
    show.mockClear();

    jest.advanceTimersByTime(900_000);

    expect(show).toHaveBeenCalledTimes(600);
  });

  test('shows 03:20 at once in a tab that comes back at 400 s', () => {
    openPage(TEN_MINUTES);
    jest.setSystemTime(T + 400_000);

    document.dispatchEvent(new Event('visibilitychange'));

    expect(shown()).toBe('03:20 running');
  });

  test('is followed when it replaces another in the address', () => {
    openPage(TEN_MINUTES);

    location.hash = `#${INTERVALS}`;
    window.dispatchEvent(new Event('hashchange'));
    jest.advanceTimersByTime(1000);

    expect(shown()).toBe('00:19 running');
  });

  test('can’t be paused', () => {
    openPage(TEN_MINUTES).apply(toggle);

    expect(shown()).toBe('10:00 running');
  });
});

describe('a ready link', () => {
  test('waits until it is started', () => {
    openPage(READY);

    jest.advanceTimersByTime(5000);

    expect(shown()).toBe('00:20 idle');
  });

  test('starts a phase that waits for a tap at that tap', () => {
    const timer = openPage(READY);
    timer.apply(toggle);
    jest.advanceTimersByTime(60_000);

    timer.apply(toggle);
    jest.advanceTimersByTime(1000);

    expect(shown()).toBe('00:09 running');
  });

  test('is not moved by a correction of the clock', () => {
    openPage(READY, 180_000).apply(toggle);

    expect(shown()).toBe('00:20 running');
  });

  test('runs on through a reload', () => {
    openPage(READY).apply(toggle);
    jest.advanceTimersByTime(5000);

    openPage(READY);

    expect(shown()).toBe('00:15 running');
  });

  test('runs in a browser that refuses storage', () => {
    jest.spyOn(console, 'warn').mockImplementation();
    Object.assign(globalThis, { sessionStorage: null });

    openPage(READY).apply(toggle);

    expect(shown()).toBe('00:20 running');
  });
});
