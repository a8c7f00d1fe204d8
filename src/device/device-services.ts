import { Platform } from 'react-native';

import type { PlatformServices, Services } from '@/services/services';

import { createAppIcon } from './app-icon';
import { appState } from './app-state';
import { browser } from './browser';
import { clock } from './clock';
import { dialogs } from './dialogs';
import { display } from './display';
import { createEntitlementProvider } from './entitlement-provider';
import { haptics } from './haptics';
import { installRecord } from './install-record';
import { language } from './language';
import { power } from './power';
import { random } from './random';
import { createSharing } from './sharing';
import { createStorage } from './storage';

const { createPlatformServices }: { createPlatformServices: () => PlatformServices } =
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would put iOS's copy of every sound in the Android app
  Platform.OS === 'ios' ? require('./ios-services') : require('./android-services');

export function createDeviceServices(backendUrl: string): Services {
  return {
    ...createPlatformServices(),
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
    power,
    random,
    sharing: createSharing(backendUrl),
    storage: createStorage(),
  };
}
