import type { Services } from '@/services/services';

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
import { createPlatformServices } from './platform-services';
import { power } from './power';
import { random } from './random';
import { createSharing } from './sharing';
import { createStorage } from './storage';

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
