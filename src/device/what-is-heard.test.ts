import { singleTimer } from '@/core/modes';
import { launchApp } from '@/state/app';
import { changeSettings } from '@/state/settings';

import { createAndroidNotifications } from './android-notifications';
import { createAndroidSound } from './android-sound';
import { createIosNotifications } from './ios-notifications';
import { createIosSound } from './ios-sound';
import { silenceNotificationsInFront } from './notifications';
import { createPhone, type Phone } from '../../dev/stand-ins/phone';
import { createStandIns } from '../../dev/stand-ins/services';
import { pass } from '../../dev/testing/launch';
import { switchToPhone } from '../../dev/testing/native-stand-ins';
import { fakeTheClock } from '../../dev/testing/times';

function mockNative() {
  return jest.requireActual('../../dev/testing/native-stand-ins');
}
jest.mock('expo', () => mockNative().expo);
jest.mock('expo-audio', () => mockNative().expoAudio);
jest.mock('expo-notifications', () => mockNative().expoNotifications);
jest.mock('expo-constants', () => ({}));
jest.mock('expo-speech', () => ({}));
jest.mock('react-native', () => ({}));

const STATES = {
  'nothing muted': {},
  'the media volume at zero': { mediaVolume: 0 },
  'the silent switch on': { isSilentSwitchOn: true },
  headphones: { hasHeadphones: true },
  'muted headphones': { hasHeadphones: true, mediaVolume: 0 },
  'alarms refused': { alarmPermission: 'denied' },
  'no AlarmKit': { alarmPermission: 'unavailable' },
  'notifications off': { permission: 'denied' },
} satisfies Record<string, Partial<Phone>>;

type Case = [platform: 'ios' | 'android', place: 'in front' | 'behind', state: keyof typeof STATES];

// The last two columns are what is heard at the finish, and with "Ring until stopped".
const TABLE: [...Case, string, string][] = [
  ['android', 'in front', 'nothing muted', 'app', 'app, app'],
  ['android', 'in front', 'the media volume at zero', 'app', 'app, app'],
  ['android', 'in front', 'the silent switch on', 'app', 'app, app'],
  ['android', 'in front', 'headphones', 'headphones', 'headphones, headphones'],
  ['android', 'in front', 'muted headphones', 'app', 'app, app'],
  ['android', 'in front', 'notifications off', 'app', 'app, app'],
  ['android', 'behind', 'nothing muted', 'notification', 'insistent notification'],
  ['android', 'behind', 'the media volume at zero', 'notification', 'insistent notification'],
  ['android', 'behind', 'the silent switch on', 'notification', 'insistent notification'],
  ['android', 'behind', 'notifications off', 'nothing', 'nothing'],
  ['ios', 'in front', 'nothing muted', 'app', 'app, app'],
  ['ios', 'in front', 'the media volume at zero', 'notification', 'alarm'],
  ['ios', 'in front', 'the silent switch on', 'app', 'app, app'],
  ['ios', 'in front', 'notifications off', 'app', 'app, app'],
  ['ios', 'behind', 'nothing muted', 'notification', 'alarm'],
  ['ios', 'behind', 'the media volume at zero', 'notification', 'alarm'],
  ['ios', 'behind', 'the silent switch on', 'nothing', 'alarm'],
  ['ios', 'behind', 'notifications off', 'nothing', 'alarm'],
  ['ios', 'behind', 'alarms refused', 'notification', 'notification'],
  ['ios', 'behind', 'no AlarmKit', 'notification', 'notification'],
];

beforeEach(fakeTheClock);

/** Launches the app with the real sound and notification code of a platform. */
function launchOn(platform: Case[0], phone: Phone) {
  switchToPhone(phone, platform);
  const { services } = createStandIns(phone);
  silenceNotificationsInFront(
    services.appState,
    () => platform === 'ios' && phone.mediaVolume === 0,
  );
  const device =
    platform === 'ios'
      ? { sound: createIosSound(), notifications: createIosNotifications(phone.isInFront.get) }
      : { sound: createAndroidSound(), notifications: createAndroidNotifications() };
  return launchApp({ ...services, ...device });
}

/** What is heard of a ten-second timer, up to four seconds after its finish. */
async function listen([platform, place, state]: Case, ringUntilStopped: boolean) {
  const phone = createPhone({
    permission: 'granted',
    alarmPermission: 'granted',
    ...STATES[state],
  });
  const app = await launchOn(platform, phone);
  changeSettings(app, { ringUntilStopped });
  app.run.load(singleTimer(10));
  app.run.toggle();
  await pass(1000);

  phone.isInFront.set(place === 'in front');
  await pass(13_000);

  return phone.heard.join(', ') || 'nothing';
}

describe.each(TABLE)('on %s, %s, with %s,', (platform, place, state, once, ringing) => {
  test(`the finish is heard as: ${once}`, async () => {
    expect(await listen([platform, place, state], false)).toBe(once);
  });

  test(`a finish that rings until stopped is heard as: ${ringing}`, async () => {
    expect(await listen([platform, place, state], true)).toBe(ringing);
  });
});
