import { beginTrial } from '@/core/trial';
import type { Snapshot } from '@/surfaces/snapshot';

import type { Context } from './context';
import { getLocale } from './locale';
import { getIsPaid } from './purchase';
import { getLastPresetMinutes } from './recent-timers';
import { getStampedRun } from './run';
import { getChosenSettings } from './settings';
import { getTrial } from './trial';

export function getSnapshot(context: Context): Snapshot {
  return {
    ...getStampedRun(context),
    chosenSettings: getChosenSettings(context),
    trial: getTrial(context) ?? beginTrial(context.services.clock.now()),
    purchased: getIsPaid(context),
    locale: getLocale(context),
    lastPresetMinutes: getLastPresetMinutes(context),
  };
}
