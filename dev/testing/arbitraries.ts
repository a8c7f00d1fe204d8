import * as fc from 'fast-check';

import { phasedTimer } from '@/core/modes';
import { routineSchema } from '@/core/routine-schema';
import { addMinute, goBack, isLive, pause, resume, skipPhase, start } from '@/core/run';

import { at } from './times';

// Random routines and runs for the property tests.

function optional<T>(value: fc.Arbitrary<T>): fc.Arbitrary<T | undefined> {
  return fc.option(value, { nil: undefined, freq: 2 });
}

export const hexColors = fc.stringMatching(/^#[0-9A-F]{6}$/);
export const optionalColors = optional(hexColors);

export const characters = fc.oneof(
  fc.constantFrom(...',&=#%+*_ \n2C'),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
);

const blocks = fc.record({
  name: fc.string({ unit: characters, maxLength: 20, size: 'max' }).map((name) => name.trim()),
  durationSec: fc.oneof(fc.integer({ min: 5, max: 8 }), fc.integer({ min: 5, max: 10_800 })),
  colorHex: optionalColors,
});

export const routines = fc
  .record({
    warmUp: optional(blocks),
    blocks: fc.array(blocks, { minLength: 1, maxLength: 5 }),
    rounds: fc.oneof(fc.integer({ min: 1, max: 3 }), fc.integer({ min: 1, max: 99 })),
    coolDown: optional(blocks),
    skipsLastBlock: fc.boolean(),
    hasGaps: fc.boolean(),
    sets: fc.oneof(fc.constant(1), fc.integer({ min: 1, max: 4 })),
    setRest: optional(blocks),
    waitsForTap: fc.constantFrom(false, false, true),
    warningsSec: fc.uniqueArray(fc.integer({ min: 1, max: 600 }), { maxLength: 2 }),
  })
  .filter((routine) => routineSchema.safeParse(routine).success);

/** Waits about as long as the short blocks often land in a gap. */
export const waits = fc.oneof(
  fc.nat(20_000),
  fc.integer({ min: 5000, max: 9500 }),
  fc.nat(3_600_000),
);

const histories = fc.array(
  fc.tuple(fc.constantFrom(pause, resume, skipPhase, goBack, addMinute), waits),
);

/** A running or paused countdown with any past, and the time that it has come to. */
export const liveRuns = fc
  .tuple(routines, histories)
  .map(([routine, history]) =>
    history.reduce(
      ({ run, now }, [transition, waitMs]) => ({ run: transition(run, now), now: now + waitMs }),
      { run: start(phasedTimer({ name: 'Mine', routine }), at('09:00:00')), now: at('09:00:00') },
    ),
  )
  .filter(({ run, now }) => isLive(run, now));
