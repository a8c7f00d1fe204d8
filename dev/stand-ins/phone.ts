import type { StampedRun } from '@/core/run-schema';
import type { IconId } from '@/core/settings';
import type { AudibleSound } from '@/core/sounds';
import type { EpochMs } from '@/core/time';
import type { Permission } from '@/services/alerting';
import type { Question } from '@/services/interaction';
import type { Alert } from '@/surfaces/alerts';
import type { Snapshot } from '@/surfaces/snapshot';

import { createFakeStore, type FakeStore } from './fake-store';
import { type Observable, observable } from './observable';
import type { FailingCall } from './process';
import { createMemoryDisk, type Disk } from './storage';

/** A phone as plain data. It outlives the app that runs on it, as a real one does. */
export interface Phone {
  // How it is set, and how its owner answers.
  languageTags: string[];
  permission: Permission;
  alarmPermission: Permission | 'unavailable';
  allowsExactAlarms: boolean;
  grantsPermission: boolean;
  confirms: boolean;
  mediaVolume: number;
  isSilentSwitchOn: boolean;
  hasHeadphones: boolean;
  dismissesShareSheet: boolean;
  isInFront: Observable<boolean>;
  isPluggedIn: Observable<boolean>;
  /** Set this as a voice action or a control would. */
  outsideRun: Observable<StampedRun | undefined>;
  fakeStore: FakeStore;

  // Its faults.
  failing: Set<FailingCall>;
  wakeUpLatenessMs: number;
  /** How long it takes to schedule each alert. */
  schedulingDelayMs: number;
  /** The app isn't told that the outside run has changed, as when it is suspended. */
  losesOutsideEvents: boolean;

  // What the app has done to it.
  disk: Disk;
  firstLaunchAt?: EpochMs;
  wakeUps: number;
  alertsScheduled: number;
  pendingAlerts: Alert[];
  nextAlertTimeout?: ReturnType<typeof setTimeout>;
  /** Every alert that the system has given. */
  alertsGiven: Alert[];
  /** Those of them that it still shows. */
  deliveredAlerts: Alert[];
  sounds: AudibleSound[];
  /** Where each sound that got past the volume and the silent switch came from. */
  heard: string[];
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
    alarmPermission: 'askable',
    allowsExactAlarms: true,
    grantsPermission: true,
    confirms: true,
    mediaVolume: 1,
    isSilentSwitchOn: false,
    hasHeadphones: false,
    dismissesShareSheet: false,
    isInFront: observable(true),
    isPluggedIn: observable(false),
    outsideRun: observable<StampedRun | undefined>(undefined),
    fakeStore: createFakeStore(),
    failing: new Set(),
    wakeUpLatenessMs: 0,
    schedulingDelayMs: 0,
    losesOutsideEvents: false,
    disk: createMemoryDisk(),
    wakeUps: 0,
    alertsScheduled: 0,
    pendingAlerts: [],
    alertsGiven: [],
    deliveredAlerts: [],
    sounds: [],
    heard: [],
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
