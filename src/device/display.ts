import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';

import type { Display } from '@/services/interaction';

// Expo's own development tools hold the default tag.
const KEEP_AWAKE_TAG = 'running-timer';

export const display: Display = {
  keepAwake: (isOn) =>
    isOn ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
  lockLandscape: (isLocked) => (isLocked ? lockAsync(OrientationLock.LANDSCAPE) : unlockAsync()),
};
