import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { Haptics } from '@/services/alerting';

export const haptics: Haptics = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  phaseEnd: () => notificationAsync(NotificationFeedbackType.Success),
};
