import { atom, type WritableAtom } from 'nanostores';

import type { StampedRun } from '@/core/run-schema';
import type { IconId } from '@/core/settings';
import type { AudibleSound } from '@/core/sounds';
import type { EpochMs } from '@/core/time';
import type { Permission } from '@/services/alerting';
import type { Question } from '@/services/interaction';
import type { Alert } from '@/surfaces/alerts';
import type { Snapshot } from '@/surfaces/snapshot';

import { createSeller, type Seller } from './seller';
import { createMemoryDisk, type Disk } from './storage';

export type FailingCall = 'load' | 'save' | 'schedule' | 'sound' | 'surfaces' | 'icon';

/** A phone as plain data. It outlives the app that runs on it, as a real one does. */
export interface Phone {
  // How it is set, and how its owner answers.
  languageTags: string[];
  permission: Permission;
  grantsPermission: boolean;
  confirms: boolean;
  $isInFront: WritableAtom<boolean>;
  $isPluggedIn: WritableAtom<boolean>;
  /** Set this as a voice action or a control would. */
  $outsideRun: WritableAtom<StampedRun | undefined>;
  seller: Seller;

  // Its faults.
  failing: Set<FailingCall>;
  wakeUpLatenessMs: number;
  schedulingDelayMs: number;

  // What the app has done to it.
  disk: Disk;
  firstLaunchAt?: EpochMs;
  wakeUps: number;
  pendingAlerts: Alert[];
  sounds: AudibleSound[];
  speech: string[];
  haptics: ('tap' | 'phaseEnd')[];
  questions: Question[];
  /** Addresses, shared texts, and "notification settings". */
  opened: string[];
  clipboard: string;
  isKeptAwake: boolean;
  isLandscape: boolean;
  iconId: IconId;
  shownSnapshot?: Snapshot;
}

export function createPhone(setUp: Partial<Phone> = {}): Phone {
  return {
    languageTags: ['en-US'],
    permission: 'askable',
    grantsPermission: true,
    confirms: true,
    $isInFront: atom(true),
    $isPluggedIn: atom(false),
    $outsideRun: atom(),
    seller: createSeller(),
    failing: new Set(),
    wakeUpLatenessMs: 0,
    schedulingDelayMs: 0,
    disk: createMemoryDisk(),
    wakeUps: 0,
    pendingAlerts: [],
    sounds: [],
    speech: [],
    haptics: [],
    questions: [],
    opened: [],
    clipboard: '',
    isKeptAwake: false,
    isLandscape: false,
    iconId: 'default',
    ...setUp,
  };
}
