import { appState } from '@/device/app-state';
import { browser } from '@/device/browser';
import { clock } from '@/device/clock';
import { createIosSound } from '@/device/ios-sound';
import { createSharing } from '@/device/sharing';
import { type App, launchApp } from '@/state/app';

import { devEntitlements, devServerUrl } from './backend';
import { devCommands } from './commands';
import { createPhone } from './stand-ins/phone';
import { createStandIns } from './stand-ins/services';

/** For looking at screens: a stand-in phone, with the few services that a browser has too. */
export async function launchDevApp(): Promise<App> {
  const backendUrl = devServerUrl(location.hostname);
  const phone = createPhone({ disk: localStorage, languageTags: [...navigator.languages] });
  phone.fakeStore.entitlement = { purchased: true };
  const { services } = createStandIns(phone);

  const app = await launchApp({
    ...services,
    appState: { ...appState, launchedAt: services.appState.launchedAt },
    browser,
    clock,
    dialogs: { confirm: async ({ title, message }) => confirm(`${title}\n\n${message}`) },
    entitlements: devEntitlements(phone.fakeStore, backendUrl),
    language: {
      ...services.language,
      formatClockTime: (at) => new Date(at).toLocaleTimeString([], { timeStyle: 'short' }),
    },
    sharing: {
      ...createSharing(backendUrl),
      // In a browser, React Native's `Share` doesn't say whether the text was sent.
      share: (text) => navigator.share({ text }).then(() => true),
    },
    // Stopping a sound calls the native iOS module, which a browser doesn't have.
    sound: { ...createIosSound(), stop: services.sound.stop },
  });

  Object.assign(globalThis, { dev: { ...devCommands(app, phone.fakeStore), app, phone } });
  return app;
}
