import type { Services } from '@/services/services';

import { createIosNotifications } from './ios-notifications';
import { createIosSurfaces } from './ios-surfaces';
import { createSound } from './sound';

/** The services for iOS. On Android, Metro takes `platform-services.android.ts` instead. */
export function createPlatformServices(): Pick<Services, 'notifications' | 'sound' | 'surfaces'> {
  return {
    notifications: createIosNotifications(),
    sound: createSound(),
    surfaces: createIosSurfaces(),
  };
}
