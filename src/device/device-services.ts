import { Platform } from 'react-native';

import type { Services } from '@/services/services';

import { androidNotifications } from './android-notifications';
import { createAndroidSurfaces } from './android-surfaces';
import { createAppIcon } from './app-icon';
import { browser } from './browser';
import { clock } from './clock';
import { dialogs } from './dialogs';
import { display } from './display';
import { createEntitlementProvider } from './entitlement-provider';
import { haptics } from './haptics';
import { installRecord } from './install-record';
import { iosNotifications } from './ios-notifications';
import { createIosSurfaces } from './ios-surfaces';
import { language } from './language';
import { createNotifications } from './notifications';
import { power } from './power';
import { presence } from './presence';
import { random } from './random';
import { createSharing } from './sharing';
import { createSound } from './sound';
import { createStorage } from './storage';

export function createDeviceServices(backendUrl: string): Services {
  const isIos = Platform.OS === 'ios';
  return {
    appIcon: createAppIcon(),
    browser,
    clock,
    dialogs,
    display,
    entitlements: createEntitlementProvider(backendUrl),
    haptics,
    installRecord,
    language,
    log: console,
    notifications: createNotifications(isIos ? iosNotifications : androidNotifications, presence),
    power,
    presence,
    random,
    sharing: createSharing(backendUrl),
    sound: createSound(),
    storage: createStorage(),
    surfaces: isIos ? createIosSurfaces() : createAndroidSurfaces(),
  };
}
