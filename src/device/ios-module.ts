import { requireNativeModule } from 'expo';

import type { EpochMs } from '@/core/time';
import type { Permission } from '@/services/alerting';

/** `modules/ios-surfaces`. A plan or an alert is passed as JSON. */
export interface IosModule {
  storedSnapshot(): string | null;
  show(plan: string): Promise<void>;
  addListener(event: 'onRunChanged', listener: () => void): void;

  /** Whether the media volume is at zero. iOS can miss a change made in the background. */
  isMediaMuted(): boolean;

  alarmPermission(): Promise<Permission | 'unavailable'>;
  askAlarmPermission(): Promise<void>;
  /** Sets an alarm in place of the pending one and of the alert's notification. */
  scheduleAlarm(alert: string): Promise<void>;
  cancelPendingAlarm(): Promise<void>;
  /** The instant for which an alarm is set that has not begun to ring. */
  pendingAlarmAt(): Promise<EpochMs | null>;
  /** The instant for which the ringing alarm was set. */
  ringingAlarmAt(): Promise<EpochMs | null>;
  stopRingingAlarm(): Promise<void>;
}

export function requireIosModule(): IosModule {
  return requireNativeModule<IosModule>('IosSurfaces');
}
