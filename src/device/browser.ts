import { Linking } from 'react-native';

import type { Browser } from '@/services/interaction';

/** The person's own browser, which has their saved cards and outlives the app. */
export const browser: Browser = {
  open: (url) => Linking.openURL(url),
};
