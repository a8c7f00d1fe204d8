import { AppState as NativeAppState } from 'react-native';

import type { AppState } from '@/services/system';

interface StartupPerformance {
  rnStartupTiming: { startTime?: number | null };
}

export const appState: AppState = {
  // Under Control Centre or a system dialog the app is "inactive", and still gets its own alerts.
  isInFront: () => ['active', 'inactive'].includes(NativeAppState.currentState),
  launchedAt() {
    // React Native has this property, but its TypeScript types don't list it.
    const { startTime } = (performance as unknown as StartupPerformance).rnStartupTiming;
    return Date.now() - (performance.now() - (startTime ?? performance.now()));
  },
  onChange(listener) {
    NativeAppState.addEventListener('change', listener);
  },
};
