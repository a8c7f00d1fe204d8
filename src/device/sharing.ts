import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import type { Sharing } from '@/services/interaction';

export function createSharing(viewerUrl: string): Sharing {
  return {
    viewerUrl,
    async copy(text) {
      await setStringAsync(text);
    },
    async share(message) {
      await Share.share({ message });
    },
  };
}
