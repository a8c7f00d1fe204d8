import type { NotificationHandler, NotificationRequestInput } from 'expo-notifications';

import type { EpochMs } from '@/core/time';
import type { AudioStream } from '@/device/android-sound';

import { createPhone, type Phone } from '../stand-ins/phone';

// Stand-ins for the native modules that make a sound, so that the files in `src/device` can be
// tested for what a person would hear. They follow each platform's documentation.

type Platform = 'ios' | 'android';

let phone = createPhone();
let platform: Platform = 'ios';
let playsInSilentMode = false;
let handler: NotificationHandler | undefined;
let alarm: { at: EpochMs; timeout: ReturnType<typeof setTimeout> } | undefined;
const pending = new Map<string, ReturnType<typeof setTimeout>>();

export function switchToPhone(newPhone: Phone, newPlatform: Platform): void {
  phone = newPhone;
  platform = newPlatform;
  playsInSilentMode = false;
  alarm = undefined;
  pending.clear();
}

function cancelNotification(id: string): void {
  clearTimeout(pending.get(id));
  pending.delete(id);
}

/** An Android channel plays at the alarm volume. On iOS, the silent switch mutes a notification. */
async function deliver({ identifier = '', content }: NotificationRequestInput): Promise<void> {
  pending.delete(identifier);
  const request = { identifier, content };
  const isSilenced =
    phone.isInFront.get() &&
    !(await handler?.handleNotification({ request } as never))?.shouldPlaySound;
  if (!content.sound || isSilenced || (platform === 'ios' && phone.isSilentSwitchOn)) return;
  phone.heard.push(content.data?.ringsUntilStopped ? 'insistent notification' : 'notification');
}

export const expoNotifications = {
  AndroidAudioUsage: {},
  AndroidImportance: {},
  SchedulableTriggerInputTypes: {},
  setNotificationHandler: (newHandler: NotificationHandler) => void (handler = newHandler),
  setNotificationChannelAsync: async () => undefined,
  getPermissionsAsync: async () => ({ granted: phone.permission === 'granted' }),
  getPresentedNotificationsAsync: async () => [],
  dismissAllNotificationsAsync: async () => undefined,
  cancelScheduledNotificationAsync: async (id: string) => cancelNotification(id),
  getAllScheduledNotificationsAsync: async () =>
    [...pending.keys()].map((identifier) => ({ identifier })),
  async scheduleNotificationAsync(request: NotificationRequestInput): Promise<void> {
    const { date, seconds = 0 } = request.trigger as { date?: EpochMs; seconds?: number };
    const delayMs = date === undefined ? seconds * 1000 : date - Date.now();
    cancelNotification(String(request.identifier));
    pending.set(String(request.identifier), setTimeout(deliver, delayMs, request));
  },
};

/** expo-audio plays at the media volume on both platforms. */
export const expoAudio = {
  async setAudioModeAsync(mode: { playsInSilentMode: boolean }): Promise<void> {
    playsInSilentMode = mode.playsInSilentMode;
  },
  createAudioPlayer: () => ({
    replace: () => undefined,
    pause: () => undefined,
    play() {
      const isMuted = phone.mediaVolume === 0 || (phone.isSilentSwitchOn && !playsInSilentMode);
      if (!isMuted) phone.heard.push('app');
    },
  }),
};

const NATIVE_MODULES: Record<string, object> = {
  AndroidSurfaces: { canScheduleExactly: async () => phone.allowsExactAlarms },
  AndroidAudio: {
    readOutput: () => ({ hasHeadphones: phone.hasHeadphones, mediaVolume: phone.mediaVolume }),
    stop: async () => undefined,
    async play(_sound: string, stream: AudioStream) {
      if (stream === 'alarm') phone.heard.push('app');
      else if (phone.mediaVolume > 0) phone.heard.push(phone.hasHeadphones ? 'headphones' : 'app');
    },
  },
  IosSurfaces: {
    isMediaMuted: () => phone.mediaVolume === 0,
    alarmPermission: async () => phone.alarmPermission,
    ringingAlarmAt: async () => (alarm && alarm.at <= Date.now() ? alarm.at : null),
    pendingAlarmAt: async () => (alarm && alarm.at > Date.now() ? alarm.at : null),
    stopRingingAlarm: async () => undefined,
    async cancelPendingAlarm() {
      clearTimeout(alarm?.timeout);
      alarm = undefined;
    },
    async scheduleAlarm(json: string) {
      const { id, at } = JSON.parse(json) as { id: string; at: EpochMs };
      clearTimeout(alarm?.timeout);
      alarm = { at, timeout: setTimeout(() => phone.heard.push('alarm'), at - Date.now()) };
      cancelNotification(id);
    },
  },
};

export const expo = { requireNativeModule: (name: string) => NATIVE_MODULES[name] };
