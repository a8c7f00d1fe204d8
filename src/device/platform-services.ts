import type { Services } from '@/services/services';

import { appState } from './app-state';
import { iosModule } from './ios-module';
import { createIosNotifications } from './ios-notifications';
import { createIosSurfaces } from './ios-surfaces';
import { silenceNotificationsInFront } from './notifications';
import { createSound } from './sound';

/** The services for iOS. On Android, Metro takes `platform-services.android.ts` instead. */
export function createPlatformServices(): Pick<Services, 'notifications' | 'sound' | 'surfaces'> {
  silenceNotificationsInFront(appState, () => iosModule().isMediaMuted());
  return {
    notifications: createIosNotifications(),
    sound: createSound(),
    surfaces: createIosSurfaces(),
  };
}
