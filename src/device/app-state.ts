import { AppState as NativeAppState } from 'react-native';

import type { AppState } from '@/services/system';

export const appState: AppState = {
  // Under Control Centre or a system dialog the app is "inactive", and still gets its own alerts.
  isInFront: () => ['active', 'inactive'].includes(NativeAppState.currentState),
  onChange(listener) {
    NativeAppState.addEventListener('change', listener);
  },
};
