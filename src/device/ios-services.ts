import type { PlatformServices } from '@/services/services';

import { appState } from './app-state';
import { requireIosModule } from './ios-module';
import { createIosNotifications } from './ios-notifications';
import { createIosSound } from './ios-sound';
import { createIosSurfaces } from './ios-surfaces';
import { silenceNotificationsInFront } from './notifications';

export function createPlatformServices(): PlatformServices {
  silenceNotificationsInFront(appState, () => requireIosModule().isMediaMuted());
  return {
    notifications: createIosNotifications(appState.isInFront),
    sound: createIosSound(),
    surfaces: createIosSurfaces(),
  };
}
