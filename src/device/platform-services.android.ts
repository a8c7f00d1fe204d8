import type { Services } from '@/services/services';

import { createAndroidNotifications } from './android-notifications';
import { createAndroidSound } from './android-sound';
import { createAndroidSurfaces } from './android-surfaces';
import { appState } from './app-state';
import { silenceNotificationsInFront } from './notifications';

/** A file of its own keeps iOS's code, and a second copy of every sound, out of the Android app. */
export function createPlatformServices(): Pick<Services, 'notifications' | 'sound' | 'surfaces'> {
  silenceNotificationsInFront(appState);
  return {
    notifications: createAndroidNotifications(),
    sound: createAndroidSound(),
    surfaces: createAndroidSurfaces(),
  };
}
