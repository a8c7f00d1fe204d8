import type { Locale } from '@/core/locale';
import type { AudibleSound } from '@/core/sounds';
import type { Alert } from '@/words/alerts';

export type NotificationPermission = 'granted' | 'askable' | 'denied';

export interface Notifications {
  permission(): Promise<NotificationPermission>;
  askPermission(): Promise<void>;
  /** Makes these the only pending alerts. */
  replaceAll(alerts: Alert[]): Promise<void>;
  openSystemSettings(): Promise<void>;
}

/** Both duck other audio while they last. */
export interface Sound {
  play(sound: AudibleSound): Promise<void>;
  speak(text: string, locale: Locale): Promise<void>;
}

export interface Haptics {
  tap(): Promise<void>;
  phaseEnd(): Promise<void>;
}
