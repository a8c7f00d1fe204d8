import type { Services } from '@/services/services';
import { DamagedTableError } from '@/services/storage';
import type { Snapshot } from '@/surfaces/snapshot';

import { createStandInEntitlements } from './fake-store';
import { createStandInNotifications } from './notifications';
import type { Phone } from './phone';
import { createProcess } from './process';
import { StagedFailure } from './staged-failure';
import { createStandInStorage } from './storage';

/** The services of one launch of the app on a stand-in phone. */
export interface StandIns {
  services: Services;
  /** Ends the launch as the system would: it gets no more events, and has no more effect. */
  kill(): void;
}

export function createStandIns(phone: Phone): StandIns {
  const process = createProcess(phone.failing);
  const { call, cancelWhenKilled, kill } = process;

  const launchedAt = Date.now();

  async function show(snapshot: Snapshot): Promise<void> {
    await call('surfaces');
    phone.shownSnapshot = snapshot;
  }

  const services: Services = {
    appIcon: {
      async set(iconId) {
        await call('icon');
        phone.iconId = iconId;
      },
    },
    browser: { open: async (url) => void phone.opened.push(url) },
    clock: {
      now: () => Date.now(),
      wakeAfter(delayMs, wake) {
        const timeout = setTimeout(() => {
          phone.wakeUps += 1;
          wake();
        }, delayMs + phone.wakeUpLatenessMs);
        return cancelWhenKilled(() => clearTimeout(timeout));
      },
    },
    dialogs: {
      async confirm(question) {
        phone.questions.push(question);
        return phone.confirms;
      },
    },
    display: {
      keepAwake: async (isOn) => void (phone.isKeptAwake = isOn),
      lockLandscape: async (isLocked) => void (phone.isLandscape = isLocked),
    },
    entitlements: createStandInEntitlements(phone.fakeStore),
    haptics: {
      tap: async () => void phone.haptics.push('tap'),
      phaseEnd: async () => void phone.haptics.push('phaseEnd'),
    },
    installRecord: {
      readFirstLaunch: async () => phone.firstLaunchAt,
      writeFirstLaunch: async (at) => void (phone.firstLaunchAt = at),
    },
    language: {
      preferredTags: () => phone.languageTags,
      formatClockTime: (at) => new Date(at).toISOString().slice(11, 16),
    },
    log: { error: logUnlessStaged },
    notifications: createStandInNotifications(phone, process),
    power: {
      isPluggedIn: async () => phone.isPluggedIn.get(),
      onChange: (listener) => cancelWhenKilled(phone.isPluggedIn.listen(listener)),
    },
    appState: {
      launchedAt: () => launchedAt,
      isInFront: () => phone.isInFront.get(),
      onChange: (listener) => cancelWhenKilled(phone.isInFront.listen(listener)),
    },
    random: {
      uuid: () => crypto.randomUUID(),
      bytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
    },
    sharing: {
      viewerUrl: 'https://timer.example',
      copy: async (text) => void (phone.clipboard = text),
      async share(text) {
        await call('share');
        if (phone.dismissesShareSheet) return false;
        phone.opened.push(text);
        return true;
      },
    },
    sound: {
      async play(sound) {
        await call('sound');
        phone.sounds.push(sound);
      },
      stop: async () => undefined,
      speak: async (text) => void phone.speech.push(text),
    },
    storage: createStandInStorage(phone.disk, process),
    surfaces: {
      show,
      showNextPhase: show,
      readRun: () => phone.outsideRun.get(),
      onRunChanged(listener) {
        if (!phone.losesOutsideEvents) cancelWhenKilled(phone.outsideRun.listen(listener));
      },
    },
  };

  return { services, kill };
}

function logUnlessStaged(cause: unknown): void {
  if (!(cause instanceof StagedFailure || cause instanceof DamagedTableError)) console.error(cause);
}
