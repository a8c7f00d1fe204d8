import { Platform } from 'react-native';

import type { Services } from '@/services/services';

import { createAndroidNotifications } from './android-notifications';
import { createAndroidSound } from './android-sound';
import { createAndroidSurfaces } from './android-surfaces';
import { createAppIcon } from './app-icon';
import { appState } from './app-state';
import { browser } from './browser';
import { clock } from './clock';
import { dialogs } from './dialogs';
import { display } from './display';
import { createEntitlementProvider } from './entitlement-provider';
import { haptics } from './haptics';
import { installRecord } from './install-record';
import { createIosNotifications } from './ios-notifications';
import { createIosSurfaces } from './ios-surfaces';
import { language } from './language';
import { silenceNotificationsInFront } from './notifications';
import { power } from './power';
import { random } from './random';
import { createSharing } from './sharing';
import { createSound } from './sound';
import { createStorage } from './storage';

export function createDeviceServices(backendUrl: string): Services {
  const isIos = Platform.OS === 'ios';
  silenceNotificationsInFront(appState);
  return {
    appIcon: createAppIcon(),
    appState,
    browser,
    clock,
    dialogs,
    display,
    entitlements: createEntitlementProvider(backendUrl),
    haptics,
    installRecord,
    language,
    log: console,
    notifications: isIos ? createIosNotifications() : createAndroidNotifications(),
    power,
    random,
    sharing: createSharing(backendUrl),
    sound: isIos ? createSound() : createAndroidSound(),
    storage: createStorage(),
    surfaces: isIos ? createIosSurfaces() : createAndroidSurfaces(),
  };
}
