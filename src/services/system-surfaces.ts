import type { StampedRun } from '@/core/run-schema';
import type { Snapshot } from '@/surfaces/snapshot';

import type { Cancel } from './system';

/** The lock screen, the widgets, the controls and the voice actions. */
export interface SystemSurfaces {
  show(snapshot: Snapshot): Promise<void>;
  /** For surfaces that can't follow a run from one phase to the next by themselves. */
  showNextPhase?(snapshot: Snapshot): Promise<void>;
  /** The surfaces' own copy of the run, where they can change it with the app closed. */
  readRun(): StampedRun | undefined;
  onRunChanged(listener: () => void): void;
  /** Opens in the app what a control asks, where it can't open the app itself. */
  followQuestions?(): Cancel;
}
