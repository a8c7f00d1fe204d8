import { requireNativeModule } from 'expo';
import { openURL } from 'expo-linking';
import * as ExpoNotifications from 'expo-notifications';

import { parseJson } from '@/core/parse-json';
import { stampedRunSchema } from '@/core/run-schema';
import type { Cancel } from '@/services/system';
import type { SystemSurfaces } from '@/services/system-surfaces';
import { surfacesPlan } from '@/surfaces/ios/plan';

/** `modules/ios-surfaces` */
interface IosSurfacesModule {
  storedSnapshot(): string | null;
  show(plan: string): Promise<void>;
  addListener(event: 'onRunChanged', listener: () => void): void;
}

export function createIosSurfaces(): SystemSurfaces {
  const native = requireNativeModule<IosSurfacesModule>('IosSurfaces');

  return {
    show: (snapshot) => native.show(JSON.stringify(surfacesPlan(snapshot, Date.now()))),
    readRun: () => parseJson(stampedRunSchema, native.storedSnapshot() ?? ''),
    onRunChanged: (listener) => native.addListener('onRunChanged', listener),
    followQuestions,
  };
}

/**
 * A control that meets a running timer posts a notification with a link to the question. The app
 * follows it at a tap, which may be what launched it, or at once if it is in front.
 */
function followQuestions(): Cancel {
  const arrivals = ExpoNotifications.addNotificationReceivedListener(openQuestion);
  const taps = ExpoNotifications.addNotificationResponseReceivedListener(openTappedQuestion);
  openTappedQuestion();
  return () => {
    arrivals.remove();
    taps.remove();
  };
}

function openTappedQuestion(): void {
  const tap = ExpoNotifications.getLastNotificationResponse();
  if (!tap) return;
  ExpoNotifications.clearLastNotificationResponse();
  openQuestion(tap.notification);
}

function openQuestion({ request }: ExpoNotifications.Notification): void {
  const link = request.content.data?.questionLink;
  if (typeof link === 'string') openURL(link).catch(console.error);
}
