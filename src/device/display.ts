import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';

import type { Display } from '@/services/interaction';

// Expo's own development tools hold the default tag.
const KEEP_AWAKE_TAG = 'running-timer';

export const display: Display = {
  async keepAwake(isOn) {
    // On Android the tag outlives its window, and taking it again does nothing for a new one.
    await deactivateKeepAwake(KEEP_AWAKE_TAG);
    if (isOn) await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  },
  lockLandscape: (isLocked) => (isLocked ? lockAsync(OrientationLock.LANDSCAPE) : unlockAsync()),
};
