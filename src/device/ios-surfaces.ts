import { openURL } from 'expo-linking';
import * as ExpoNotifications from 'expo-notifications';

import { parseJson } from '@/core/parse-json';
import { stampedRunSchema } from '@/core/run-schema';
import type { Cancel } from '@/services/system';
import type { SystemSurfaces } from '@/services/system-surfaces';
import { surfacesPlan } from '@/surfaces/ios/plan';

import { requireIosModule } from './ios-module';

export function createIosSurfaces(): SystemSurfaces {
  const native = requireIosModule();

  const show: SystemSurfaces['show'] = (snapshot) =>
    native.show(JSON.stringify(surfacesPlan(snapshot, Date.now())));

  return {
    show,
    showNextPhase: show,
    readRun: () => parseJson(stampedRunSchema, native.storedSnapshot() ?? ''),
    onRunChanged: (listener) => native.addListener('onRunChanged', listener),
    followQuestions,
  };
}

/**
 * A control can't ask whether to replace a timer, so it posts a notification with a link to that
 * question. An app in front opens the link at once. Otherwise the link opens when the notification
 * is tapped, even if that tap is what launches the app.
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
