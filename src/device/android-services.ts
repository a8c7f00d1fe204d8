import type { PlatformServices } from '@/services/services';

import { createAndroidNotifications } from './android-notifications';
import { createAndroidSound } from './android-sound';
import { createAndroidSurfaces } from './android-surfaces';
import { appState } from './app-state';
import { silenceNotificationsInFront } from './notifications';

export function createPlatformServices(): PlatformServices {
  silenceNotificationsInFront(appState);
  return {
    notifications: createAndroidNotifications(),
    sound: createAndroidSound(),
    surfaces: createAndroidSurfaces(),
  };
}
