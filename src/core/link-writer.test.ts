import { DEFAULT_APPEARANCE } from './appearance';
import { linkFragment } from './link-writer';
import { phasedTimer, singleTimer } from './modes';
import type { Countdown } from './run-schema';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time';
import { POMODORO, tabata, TALK, THREE_TABATAS, WAITING_POMODORO } from '../../dev/testing/timers';

const T = 1_718_000_000_000;

function running(timer: Countdown, leftMs: number, startedAt = T): Countdown {
  const endsAt = startedAt + leftMs;
  return { ...timer, progress: { status: 'running', phaseIndex: 0, startedAt, endsAt } };
}

function fragmentNamed(name: string) {
  const routine = { ...singleTimer(60).routine, blocks: [{ name, durationSec: 60 }] };
  return linkFragment(running(phasedTimer({ name, routine }), 60_000), DEFAULT_APPEARANCE, T);
}

test('keys at their default are left out', () => {
  expect(linkFragment(running(singleTimer(600), 600_000), DEFAULT_APPEARANCE, T)).toBe(
    'v=1&p=,600,&t=1718000000000&r=600000&st=running',
  );
});

test('a Pomodoro is written as its two blocks, its rounds and its cool-down', () => {
  expect(linkFragment(running(POMODORO, 1_500_000), DEFAULT_APPEARANCE, T)).toBe(
    'v=1&nm=Pomodoro&p=Work,1500,FF5A4E&p=Break,300,34C759&d=Long+break,900,3D9BFF&n=4&x=1' +
      '&t=1718000000000&r=1500000&st=running',
  );
});

test('every appearance setting has a key', () => {
  const fragment = linkFragment(
    running(singleTimer(600), 600_000),
    {
      styleId: 'crt',
      schemeId: 'amber',
      customText: '#FFB000',
      customBackground: '#101010',
      dotWeight: 2,
      dotShape: 'round',
      palette: 'neon',
      colorByPhase: true,
      endBehaviour: 'overtime',
    },
    T,
  );

  expect(fragment).toContain(
    's=crt&c=amber&fg=FFB000&bg=101010&dw=2&ds=round&pl=neon&cp=1&e=overtime',
  );
});

test('the link stays the same while a phase runs untouched', () => {
  const run = running(POMODORO, 1_500_000);

  expect(linkFragment(run, DEFAULT_APPEARANCE, T + 1_499_999)).toBe(
    linkFragment(run, DEFAULT_APPEARANCE, T),
  );
});

test('a link made in a gap counts from the end of the gap', () => {
  const fragment = linkFragment(running(POMODORO, 1_500_000), DEFAULT_APPEARANCE, T + 1_500_200);

  expect(fragment).toContain('&i=1&t=1718001501500&r=300000&st=running');
});

test('a paused link has the time that was left', () => {
  const progress = { status: 'paused', phaseIndex: 2, pausedRemainingMs: 843_210 } as const;

  expect(linkFragment({ ...POMODORO, progress }, DEFAULT_APPEARANCE, T)).toContain(
    '&i=2&t=1718000000000&r=843210&st=paused',
  );
});

test('a phase lengthened past 24 hours is told from 24 hours before its end', () => {
  const run = running(singleTimer(600), DAY_MS + MINUTE_MS);

  expect(linkFragment(run, DEFAULT_APPEARANCE, T + HOUR_MS)).toContain(
    '&t=1718000060000&r=86400000&st=running',
  );
});

test('a fraction of a millisecond, which a native clock can give, is not written', () => {
  const run = running(singleTimer(600), 600_000, T + 0.25);

  expect(linkFragment(run, DEFAULT_APPEARANCE, T + 1)).toContain(
    '&t=1718000000000&r=600000&st=running',
  );
});

test('an idle timer is written as ready, with a letter for each block’s sound', () => {
  const timer = tabata({
    warmUp: { name: 'Warm', durationSec: 10 },
    blocks: [
      { name: 'Work', durationSec: 20, soundId: 'falling' },
      { name: 'Rest', durationSec: 10, soundId: 'rising' },
    ],
  });

  expect(linkFragment(timer, DEFAULT_APPEARANCE, T)).toBe(
    'v=2&nm=Tabata&w=Warm,10,&p=Work,20,&p=Rest,10,&n=8&g=0&so=0fr&st=ready',
  );
});

test.each([
  ['warnings', TALK, /^v=1&.*&a=300&a=60&/],
  [
    'a rest between sets but one set',
    tabata({ setRest: { name: 'R', durationSec: 5 } }),
    /^v=1&(?!.*&b=)/,
  ],
  ['sets', THREE_TABATAS, /^v=2&.*&b=Recover,60,&n=8&k=3&/],
  ['waits for a tap', WAITING_POMODORO, /^v=2&.*&g=2&/],
])('a run with %s is written in the oldest version that can say it', (_, timer, expected) => {
  expect(linkFragment(running(timer, 20_000), DEFAULT_APPEARANCE, T)).toMatch(expected);
});

test('a timer that has run out has no link', () => {
  const run = running(singleTimer(600), 600_000);

  expect(linkFragment(run, DEFAULT_APPEARANCE, T + 600_000)).toBeUndefined();
});

test('characters that a chat would take for markup or for the end of the link are escaped', () => {
  expect(fragmentNamed(`*a* _b_ ~(c)' <d>"!`)).toContain(
    'p=%2Aa%2A+%5Fb%5F+%7E%28c%29%27+%3Cd%3E%22%21,60,',
  );
});

test('half an emoji in a name is written as the replacement character', () => {
  expect(fragmentNamed('Go \ud83d')).toContain('p=Go+%EF%BF%BD,60,');
});
