import type { Notifications } from '@/services/alerting';
import type { Services } from '@/services/services';
import type { Cancel } from '@/services/system';

import type { FailingCall, Phone } from './phone';
import { createStandInEntitlements } from './seller';
import { StagedFailure } from './staged-failure';
import { createStandInStorage } from './storage';

/** The services of one launch of the app on a stand-in phone. */
export interface StandIns {
  services: Services;
  /** Ends the launch as the system would: no more wake-ups, and no more events. */
  kill(): void;
}

export function createStandIns(phone: Phone): StandIns {
  const subscriptions: Cancel[] = [];

  function untilKilled(cancel: Cancel): Cancel {
    subscriptions.push(cancel);
    return cancel;
  }

  const services: Services = {
    appIcon: {
      async set(iconId) {
        attempt(phone, 'icon');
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
        return untilKilled(() => clearTimeout(timeout));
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
    entitlements: createStandInEntitlements(phone.seller),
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
    notifications: createStandInNotifications(phone),
    power: {
      isPluggedIn: async () => phone.$isPluggedIn.get(),
      onChange: (listener) => untilKilled(phone.$isPluggedIn.listen(listener)),
    },
    appState: {
      isInFront: () => phone.$isInFront.get(),
      onChange: (listener) => untilKilled(phone.$isInFront.listen(listener)),
    },
    random: {
      uuid: () => crypto.randomUUID(),
      bytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
    },
    sharing: {
      viewerUrl: 'https://timer.example',
      copy: async (text) => void (phone.clipboard = text),
      share: async (text) => void phone.opened.push(text),
    },
    sound: {
      async play(sound) {
        attempt(phone, 'sound');
        phone.sounds.push(sound);
      },
      stop: async () => undefined,
      speak: async (text) => void phone.speech.push(text),
    },
    storage: createStandInStorage(phone.disk, (call) => attempt(phone, call)),
    surfaces: {
      async show(snapshot) {
        attempt(phone, 'surfaces');
        phone.shownSnapshot = snapshot;
      },
      readRun: () => phone.$outsideRun.get(),
      onRunChanged: (listener) => untilKilled(phone.$outsideRun.listen(listener)),
    },
  };

  return { services, kill: () => subscriptions.forEach((cancel) => cancel()) };
}

function createStandInNotifications(phone: Phone): Notifications {
  return {
    permission: async () => phone.permission,
    async askPermission() {
      phone.permission = phone.grantsPermission ? 'granted' : 'denied';
    },
    alarmPermission: async () => 'granted',
    askAlarmPermission: async () => undefined,
    canScheduleExactly: async () => true,
    openExactAlarmSettings: async () => undefined,
    cancelAllExcept: async () => undefined,
    deliveredIds: async () => [],
    dismissDelivered: async () => undefined,
    async schedule(alerts) {
      if (phone.schedulingDelayMs > 0) {
        await new Promise((resolve) => setTimeout(resolve, phone.schedulingDelayMs));
      }
      attempt(phone, 'schedule');
      phone.pendingAlerts = alerts;
    },
    openSystemSettings: async () => void phone.opened.push('notification settings'),
  };
}

function attempt(phone: Phone, call: FailingCall): void {
  if (phone.failing.has(call)) throw new StagedFailure(`The stand-in's "${call}" is set to fail`);
}

function logUnlessStaged(cause: unknown): void {
  if (!(cause instanceof StagedFailure)) console.error(cause);
}
