import { getCalendars, getLocales } from 'expo-localization';

import type { Language } from '@/services/system';

export const language: Language = {
  preferredTags: () => getLocales().map((locale) => locale.languageTag),
  formatClockTime: (at) =>
    new Date(at).toLocaleTimeString(getLocales()[0].languageTag, {
      hour: 'numeric',
      minute: '2-digit',
      hourCycle: getCalendars()[0].uses24hourClock ? 'h23' : 'h12',
    }),
};
