import * as fc from 'fast-check';

import { boundariesToSchedule } from './boundaries';
import { phasedTimer } from './modes';
import { parseJson } from './parse-json';
import { readingAt } from './reading';
import { phaseCount, type Routine } from './routine';
import { addMinute, advance, pause, projectedEnd, resume, skipPhase, start } from './run';
import { type Countdown, runSchema } from './run-schema';
import { phasesAhead } from './schedule';
import { liveRuns, routines, waits } from '../../dev/testing/arbitraries';

fc.configureGlobal({ seed: 20_270_301, numRuns: 200 });

const unbrokenRoutines = routines.map((routine) => ({ ...routine, waitsForTap: false }));
const countingRuns = liveRuns.filter(({ run, now }) => readingAt(run, now).status === 'running');

/** The slow and obvious way: list every phase, and add up. */
function endsByListing(routine: Routine) {
  const { warmUp, blocks, rounds, sets, setRest, coolDown, skipsLastBlock, hasGaps } = routine;
  const oneSet = Array.from({ length: rounds }, () => blocks).flat();
  if (skipsLastBlock) oneSet.pop();
  const allSets = Array.from({ length: sets }, () => [...oneSet, setRest]).flat();
  const phases = [warmUp, ...allSets.slice(0, -1), coolDown].filter((block) => block !== undefined);
  let end = 0;
  return phases.map((phase, index) => {
    end += phase.durationSec * 1000 + (hasGaps && index > 0 ? 1500 : 0);
    return end;
  });
}

test('every phase ends when a plain list of the phases says', () => {
  fc.assert(
    fc.property(unbrokenRoutines, (routine) => {
      const run = start(phasedTimer({ name: 'Mine', routine }), 0);

      const ends = phasesAhead(run, 0, Infinity).map((phase) => phase.endsAt);

      expect(ends).toEqual(endsByListing(routine));
    }),
  );
});

test('a run woken at any time is in the phase that the list says', () => {
  fc.assert(
    fc.property(unbrokenRoutines, waits, (routine, now) => {
      const run = start(phasedTimer({ name: 'Mine', routine }), 0);
      const expected = endsByListing(routine).findIndex((end) => end > now);
      fc.pre(expected >= 0);

      expect(readingAt(run, now).phase?.index).toBe(expected);
    }),
  );
});

test('waking on the way changes nothing that shows later', () => {
  fc.assert(
    fc.property(liveRuns, waits, waits, ({ run, now }, first, second) => {
      const later = now + first + second;

      expect(readingAt(advance(run, now + first), later)).toEqual(readingAt(run, later));
    }),
  );
});

test('a reading holds until the instant that it names, and no longer', () => {
  fc.assert(
    fc.property(countingRuns, ({ run, now }) => {
      const reading = readingAt(run, now);
      const changesAt = Number(reading.changesAt);

      expect(readingAt(run, changesAt - 1)).toEqual(reading);
      expect(readingAt(run, changesAt)).not.toEqual(reading);
    }),
  );
});

test('a pause puts the end off by exactly its length', () => {
  fc.assert(
    fc.property(countingRuns, waits, ({ run, now }, pauseMs) => {
      const resumed = resume(pause(run, now), now + pauseMs);

      expect(projectedEnd(resumed, now + pauseMs)).toBe(Number(projectedEnd(run, now)) + pauseMs);
    }),
  );
});

test('one more minute puts the end off by exactly a minute', () => {
  fc.assert(
    fc.property(liveRuns, ({ run, now }) => {
      expect(projectedEnd(addMinute(run, now), now)).toBe(Number(projectedEnd(run, now)) + 60_000);
    }),
  );
});

test('a skip lands on the next phase at its full length', () => {
  fc.assert(
    fc.property(liveRuns, ({ run, now }) => {
      const nextIndex = Number(readingAt(run, now).phase?.index) + 1;
      fc.pre(nextIndex < phaseCount((run as Countdown).routine));

      const { phase, seconds } = readingAt(skipPhase(run, now), now);

      expect(phase).toMatchObject({ index: nextIndex, durationSec: seconds });
    }),
  );
});

test('any run is the same after being stored and read', () => {
  fc.assert(
    fc.property(liveRuns, ({ run }) => {
      expect(parseJson(runSchema, JSON.stringify(run))).toEqual(run);
    }),
  );
});

test('each alert falls on the instant at which the face changes phase', () => {
  fc.assert(
    fc.property(countingRuns, ({ run, now }) => {
      for (const { at, ended, next } of boundariesToSchedule(run, now)) {
        const after = readingAt(run, at);

        expect(readingAt(run, at - 1).phase?.index).toBe(ended.index);
        expect(next ? after.phase?.index : after.status).toBe(next?.index ?? 'finished');
      }
    }),
  );
});
