import type { PlatformServices } from '@/services/services';

import { appState } from './app-state';
import { iosModule } from './ios-module';
import { createIosNotifications } from './ios-notifications';
import { createIosSound } from './ios-sound';
import { createIosSurfaces } from './ios-surfaces';
import { silenceNotificationsInFront } from './notifications';

export function createPlatformServices(): PlatformServices {
  silenceNotificationsInFront(appState, () => iosModule().isMediaMuted());
  return {
    notifications: createIosNotifications(),
    sound: createIosSound(),
    surfaces: createIosSurfaces(),
  };
}
