import { requireNativeModule } from 'expo';

import type { EpochMs } from '@/core/time';
import type { Permission } from '@/services/alerting';

/** `modules/ios-surfaces`. A plan or an alert is passed as JSON. */
export interface IosModule {
  storedSnapshot(): string | null;
  show(plan: string): Promise<void>;
  addListener(event: 'onRunChanged', listener: () => void): void;

  alarmPermission(): Promise<Permission | 'unavailable'>;
  askAlarmPermission(): Promise<void>;
  /** Replaces the pending alarm and the alert's notification. If it rejects, both are still there. */
  scheduleAlarm(alert: string): Promise<void>;
  cancelPendingAlarm(): Promise<void>;
  /** The instant for which the ringing alarm was set. */
  ringingAlarmAt(): Promise<EpochMs | null>;
  stopRingingAlarm(): Promise<void>;
}

/** Android loads this file too and has no such module, so the module is looked up on use. */
export function iosModule(): IosModule {
  return requireNativeModule<IosModule>('IosSurfaces');
}
