import * as fc from 'fast-check';

import {
  DEFAULT_APPEARANCE,
  DOT_SHAPES,
  DOT_WEIGHTS,
  END_BEHAVIOURS,
  PALETTE_IDS,
  SCHEME_IDS,
  STYLE_IDS,
} from './appearance';
import { LIMITS } from './limits';
import { readLink } from './link-reader';
import { linkFragment } from './link-writer';
import { phasedTimer, singleTimer } from './modes';
import { readingAt } from './reading';
import type { Block } from './routine';
import { pause, resume, start } from './run';
import type { Run } from './run-schema';
import { BLOCK_SOUND_IDS } from './sounds';
import { DAY_MS } from './time';
import {
  characters,
  liveRuns,
  optionalColors,
  routines,
  waits,
} from '../../dev/testing/arbitraries';

const T = 1_718_000_000_000;
const SEEDED = { seed: 20_240_610, numRuns: 500 };

function share(run: Run, now: number, appearance = DEFAULT_APPEARANCE) {
  const fragment = run.mode !== 'stopwatch' && linkFragment(run, appearance, now);
  if (!fragment) throw new Error('The run has no link');
  return fragment;
}

function shareAndOpen(run: Run, now: number, appearance = DEFAULT_APPEARANCE) {
  const fragment = share(run, now, appearance);
  const link = readLink(new URL(`https://timer.example/#${fragment}`).hash.slice(1));
  if (!link) throw new Error(`The link is invalid: ${fragment}`);
  return link;
}

const appearances = fc.record({
  styleId: fc.constantFrom(...STYLE_IDS),
  schemeId: fc.constantFrom(...SCHEME_IDS),
  dotWeight: fc.constantFrom(...DOT_WEIGHTS),
  dotShape: fc.constantFrom(...DOT_SHAPES),
  customText: optionalColors,
  customBackground: optionalColors,
  palette: fc.constantFrom(...PALETTE_IDS),
  colorByPhase: fc.boolean(),
  endBehaviour: fc.constantFrom(...END_BEHAVIOURS),
});

test.each(['running', 'paused', 'gap'])(
  'any run shared in the state "%s" reads back to the same display at any later time',
  (status) => {
    const runs = liveRuns.filter(({ run, now }) => readingAt(run, now).status === status);

    fc.assert(
      fc.property(runs, fc.oneof(waits, fc.nat(2 * DAY_MS)), ({ run, now }, laterMs) => {
        const opened = shareAndOpen(run, now).run;

        expect(readingAt(opened, now + laterMs, 'overtime')).toEqual(
          readingAt(run, now + laterMs, 'overtime'),
        );
      }),
      { ...SEEDED, numRuns: 40 },
    );
  },
);

test('any appearance reads back the same', () => {
  fc.assert(
    fc.property(appearances, (appearance) => {
      const link = shareAndOpen(start(singleTimer(600), T), T, appearance);

      expect(link.appearance).toEqual(appearance);
    }),
    SEEDED,
  );
});

test('no fragment makes the reader throw, or gives a run that cannot be shown', () => {
  const keys = fc.constantFrom(
    ...'v nm p w b d n k x g a so i t st r s c fg bg dw ds pl cp e'.split(' '),
  );
  const values = fc.oneof(
    fc.string({ unit: characters }),
    fc.constantFrom('', '%', '%E0%A4', ',,', 'A,5,', 'A,10800,ffffff', 'paused', '__proto__'),
    fc.nat(4),
    fc.maxSafeNat(),
    fc.double(),
  );
  const damagedLinks = fc
    .array(fc.tuple(keys, values), { maxLength: 3 })
    .map((pairs) => pairs.map(([key, value]) => `${key}=${value}&`).join(''))
    .map((damage) => `${damage}v=1&p=A,20,&p=B,10,&t=${T}&st=running&r=20000`);

  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: characters }), damagedLinks), waits, (text, waitMs) => {
      const link = readLink(text);

      expect(link ? readingAt(link.run, T + waitMs).time : 'invalid').toMatch(
        /^(invalid|(\d+:)?\d\d:\d\d)$/,
      );
    }),
    { ...SEEDED, numRuns: 2000 },
  );
});

test('any timer that has not been started reads back whole, with its name and sounds', () => {
  const sounds = fc.infiniteStream(fc.constantFrom(undefined, ...BLOCK_SOUND_IDS));

  fc.assert(
    fc.property(routines, sounds, (silent, soundIds) => {
      const withSound = (block: Block) => ({ ...block, soundId: soundIds.next().value });
      const routine = {
        ...silent,
        warmUp: silent.warmUp && withSound(silent.warmUp),
        blocks: silent.blocks.map(withSound),
        setRest: silent.setRest && silent.sets > 1 ? withSound(silent.setRest) : undefined,
        coolDown: silent.coolDown && withSound(silent.coolDown),
        hasGaps: silent.hasGaps || silent.waitsForTap,
      };
      const timer = phasedTimer({ name: 'Legs & core', routine });

      expect(shareAndOpen(timer, T).run).toEqual(timer);
    }),
    { ...SEEDED, numRuns: 100 },
  );
});

test.each([
  ['running', start(singleTimer(600), T)],
  ['ready', singleTimer(600, [60])],
])('a %s link cut short anywhere is invalid, and never another time', (_, run) => {
  const fragment = share(run, T);

  const cuts = [...fragment].map((_, length) => fragment.slice(0, length));

  expect(cuts.filter((cut) => readLink(cut) ?? readLink(`${cut},`))).toEqual([]);
});

test('10 minutes, paused from 120 s to 180 s and then shared, show 06:00 at 300 s', () => {
  const resumed = resume(pause(start(singleTimer(600), T), T + 120_000), T + 180_000);

  const { run } = shareAndOpen(resumed, T + 181_000);

  expect(readingAt(run, T + 300_000).time).toBe('06:00');
});

test.each(['Rest, 50% & <b>more<', '& <b>more</b> #2 💪'])('the name %s arrives as is', (name) => {
  const routine = { ...singleTimer(60).routine, blocks: [{ name, durationSec: 60 }] };

  const { run } = shareAndOpen(start(phasedTimer({ name, routine }), T), T);

  expect(readingAt(run, T).label).toBe(name);
});

test('the largest timer that the app allows fits in a link', () => {
  const block = { name: '💪'.repeat(20), durationSec: 800, colorHex: '#FFB000' };
  const blocks = Array(LIMITS.blocks).fill(block);
  const routine = { ...singleTimer(60).routine, warmUp: block, blocks, coolDown: block };

  const { run } = shareAndOpen(start(phasedTimer({ name: 'Long', routine }), T), T);

  expect(run.routine).toEqual(routine);
});
