import { addBatteryStateListener, BatteryState, getBatteryStateAsync } from 'expo-battery';

import type { Power } from '@/services/system';

// A phone that holds its charge at 80 % is plugged in, but "not charging".
const PLUGGED_IN = [BatteryState.CHARGING, BatteryState.FULL, BatteryState.NOT_CHARGING];

export const power: Power = {
  isPluggedIn: async () => PLUGGED_IN.includes(await getBatteryStateAsync()),
  onChange(listener) {
    addBatteryStateListener(listener);
  },
};
