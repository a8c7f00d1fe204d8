import type { Haptics, Notifications, Sound } from './alerting';
import type { EntitlementProvider } from './entitlement-provider';
import type { AppIcon, Browser, Dialogs, Display, Sharing } from './interaction';
import type { InstallRecord, Storage } from './storage';
import type { AppState, Clock, Language, Log, Power, Random } from './system';
import type { SystemSurfaces } from './system-surfaces';

/** Everything outside the app. An entry point hands these in: real ones, or stand-ins. */
export interface Services {
  appIcon: AppIcon;
  appState: AppState;
  browser: Browser;
  clock: Clock;
  dialogs: Dialogs;
  display: Display;
  entitlements: EntitlementProvider;
  haptics: Haptics;
  installRecord: InstallRecord;
  language: Language;
  log: Log;
  notifications: Notifications;
  power: Power;
  random: Random;
  sharing: Sharing;
  sound: Sound;
  storage: Storage;
  surfaces: SystemSurfaces;
}

/** The services that differ between iOS and Android. */
export type PlatformServices = Pick<Services, 'notifications' | 'sound' | 'surfaces'>;
