import type { Locale } from '@/core/locale';
import type { AudibleSound } from '@/core/sounds';
import type { Alert } from '@/surfaces/alerts';

export type Permission = 'granted' | 'askable' | 'denied';

/** The alerts that the system gives while the app is in the background. */
export interface Notifications {
  permission(): Promise<Permission>;
  askPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;

  /** Whether an alert may ring until it is stopped. If not, it sounds once like any other. */
  alarmPermission(): Promise<Permission | 'unavailable'>;
  askAlarmPermission(): Promise<void>;

  /** False on Android 12 with "Alarms & reminders" off, where alerts come minutes late. */
  canScheduleExactly(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;

  /** Each alert replaces the pending one that has its id. */
  schedule(alerts: Alert[]): Promise<void>;
  cancelAllExcept(alerts: Alert[]): Promise<void>;
  pendingIds(): Promise<string[]>;

  /** The ids of the alerts that the system has given and still shows. */
  deliveredIds(): Promise<string[]>;
  /** Removes those alerts, and stops one that is still ringing. */
  dismissDelivered(): Promise<void>;
}

/** Sounds and speech duck other audio while they last. */
export interface Sound {
  /** Replaces the sound that is playing. */
  play(sound: AudibleSound): Promise<void>;
  stop(): Promise<void>;
  speak(text: string, locale: Locale): Promise<void>;
}

export interface Haptics {
  tap(): Promise<void>;
  phaseEnd(): Promise<void>;
}
