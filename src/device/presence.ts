import { AppState } from 'react-native';

import type { Presence } from '@/services/system';

export const presence: Presence = {
  // Under Control Centre or a system dialog the app is "inactive", and still gets its own alerts.
  isInFront: () => AppState.currentState === 'active' || AppState.currentState === 'inactive',
  onChange(listener) {
    AppState.addEventListener('change', listener);
  },
};
