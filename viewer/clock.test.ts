import { MINUTE_MS } from '@/core/time';

import { createClock } from './clock';

/** The server's clock stands still, in the middle of the second that its `Date` header gives. */
const SERVER_NOW = 1_718_000_000_500;

const request = jest.spyOn(globalThis, 'fetch');
const answerAt = (now: number) =>
  new Response(null, { headers: { date: new Date(now).toUTCString() } });
const waitForAnswer = () => jest.advanceTimersByTimeAsync(0);

jest.spyOn(console, 'warn').mockImplementation();

beforeEach(() => {
  const stored = new Map<string, string>();
  const sessionStorage = { getItem: stored.get.bind(stored), setItem: stored.set.bind(stored) };
  Object.assign(globalThis, { sessionStorage, document: new EventTarget() });
  request.mockResolvedValue(answerAt(SERVER_NOW));
});

async function openPage(minutesFast: number) {
  jest.useFakeTimers({ now: SERVER_NOW + minutesFast * MINUTE_MS });
  // The page reads the clock each time it is told of an update.
  const clock = createClock(() => clock.now());
  await waitForAnswer();
  return clock;
}

async function openAndCorrect() {
  const clock = await openPage(3);
  clock.correct();
  await waitForAnswer();
  return clock;
}

test('a right clock has no error', async () => {
  expect((await openPage(0)).errorMs()).toBeUndefined();
});

test('a wrong clock is left as it is until someone corrects it', async () => {
  expect((await openPage(3)).now()).toBe(SERVER_NOW + 3 * MINUTE_MS);
});

describe('a correction', () => {
  test('gives the server’s time', async () => {
    expect((await openAndCorrect()).now()).toBe(SERVER_NOW);
  });

  test('is kept through a reload', async () => {
    await openAndCorrect();

    expect((await openPage(3)).now()).toBe(SERVER_NOW);
  });

  test('is dropped when the clock was mended before a reload', async () => {
    await openAndCorrect();

    expect((await openPage(0)).now()).toBe(SERVER_NOW);
  });

  test('is dropped when the clock is mended, also with the server out of reach', async () => {
    const clock = await openAndCorrect();
    request.mockRejectedValue(new Error('Offline'));

    jest.setSystemTime(SERVER_NOW);

    expect(clock.now()).toBe(SERVER_NOW);
  });

  test('does nothing when the clock was mended first', async () => {
    const clock = await openPage(3);
    jest.setSystemTime(SERVER_NOW);

    clock.correct();

    expect(clock.now()).toBe(SERVER_NOW);
  });

  test('is renewed when the clock is set to another wrong time', async () => {
    const clock = await openAndCorrect();

    jest.setSystemTime(SERVER_NOW + 7 * MINUTE_MS);
    clock.now();
    await waitForAnswer();

    expect(clock.now()).toBe(SERVER_NOW);
  });
});

describe('the check is made again', () => {
  test('after the clock has jumped', async () => {
    const clock = await openPage(0);

    jest.setSystemTime(SERVER_NOW - 5 * MINUTE_MS);
    clock.now();
    await waitForAnswer();

    expect(clock.errorMs()).toBe(5 * MINUTE_MS);
  });

  test('on a return to the tab', async () => {
    const clock = await openPage(0);
    request.mockResolvedValue(answerAt(SERVER_NOW + 5 * MINUTE_MS));

    document.dispatchEvent(new Event('visibilitychange'));
    await waitForAnswer();

    expect(clock.errorMs()).toBe(5 * MINUTE_MS);
  });

  test.each([
    ['fails', () => Promise.reject(new Error('Offline'))],
    ['is refused', () => Promise.resolve(new Response(null, { status: 502 }))],
    ['hangs', () => new Promise<Response>(() => {})],
  ])('ten seconds after a request that %s', async (_, firstRequest) => {
    request.mockImplementationOnce(firstRequest);
    const clock = await openPage(3);

    await jest.advanceTimersByTimeAsync(10_000);

    expect(clock.errorMs()).toBe(SERVER_NOW - Date.now());
  });
});
