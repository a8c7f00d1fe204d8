import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { SECOND_MS } from '@/core/time';
import type { Sharing } from '@/services/interaction';

/**
 * Until the system's sheet has come up, the button under it can be tapped again. The sheet's promise
 * can't tell when that is over, because Android resolves it at once.
 */
const SHEET_OPENING_MS = SECOND_MS;

export function createSharing(viewerUrl: string): Sharing {
  let openingSheet: ReturnType<typeof Share.share> | undefined;

  return {
    viewerUrl,
    async copy(text) {
      await setStringAsync(text);
    },
    async share(message) {
      if (!openingSheet) {
        openingSheet = Share.share({ message });
        setTimeout(() => (openingSheet = undefined), SHEET_OPENING_MS);
      }
      const { action } = await openingSheet;
      return action !== Share.dismissedAction;
    },
  };
}
