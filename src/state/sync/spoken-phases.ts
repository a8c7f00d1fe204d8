import type { Reading } from '@/core/reading';

import type { Context } from '../context';
import type { Cues } from '../cues';

/** Names each phase once. After a boundary it waits one tick, so as not to talk over the chime. */
export function announcePhases({ state }: Context, cues: Cues): void {
  let previous = state.$reading.get();
  let isNameDue = false;

  state.$reading.listen((reading) => {
    const isNewPhase = reading.phase?.index !== previous.phase?.index;
    const followsChime = isNewPhase && previous.status === 'running';
    if (isNewPhase || previous.status === 'idle') isNameDue = isAtItsStart(reading);
    previous = reading;

    if (!isNameDue || followsChime || reading.status !== 'running') return;
    isNameDue = false;
    if (reading.phase && state.$isInFront.get()) cues.phaseBegan(reading.phase);
  });
}

/** False for a phase that began while the app was away. */
function isAtItsStart({ phase, seconds }: Reading): boolean {
  return phase !== undefined && seconds >= phase.durationSec;
}
