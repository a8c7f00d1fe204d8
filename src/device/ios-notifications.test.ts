import type { Notifications } from '@/services/alerting';
import type { Alert } from '@/surfaces/alerts';

import { createIosNotifications } from './ios-notifications';
import { at, fakeTheClock } from '../../dev/testing/times';

const FINISH: Alert = {
  id: `alert-${at('09:05:00')}`,
  at: at('09:05:00'),
  title: 'Time is up',
  body: '5 minutes',
  soundFile: 'chime.wav',
  channelName: '',
  ringsUntilStopped: false,
};
const RINGING_FINISH = { ...FINISH, ringsUntilStopped: true };

function createIPhone() {
  return {
    isInFront: true,
    mayNotify: true,
    alarmPermission: 'granted',
    isAlarmKitBroken: false,
    alarmLatenessMs: 0,
    isMediaMuted: false,
    /** The seconds until each pending notification, by its id. */
    notifications: new Map<string, number>(),
    hasDeliveredNotifications: false,
    alarmAt: null as number | null,
  };
}

let mockPhone = createIPhone();
const mockIsRinging = () =>
  mockPhone.alarmAt !== null && mockPhone.alarmAt + mockPhone.alarmLatenessMs <= Date.now();

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  getPermissionsAsync: async () => ({ granted: mockPhone.mayNotify }),
  async scheduleNotificationAsync(request: { identifier: string; trigger: { seconds: number } }) {
    if (!mockPhone.mayNotify) throw new Error('Notifications are not allowed');
    mockPhone.notifications.set(request.identifier, request.trigger.seconds);
  },
  cancelScheduledNotificationAsync: async (id: string) => mockPhone.notifications.delete(id),
  getAllScheduledNotificationsAsync: async () =>
    [...mockPhone.notifications.keys()].map((identifier) => ({ identifier })),
  getPresentedNotificationsAsync: async () => [],
  dismissAllNotificationsAsync: async () => (mockPhone.hasDeliveredNotifications = false),
}));
jest.mock('expo', () => {
  function callAlarmKit() {
    if (mockPhone.isAlarmKitBroken) throw new Error('AlarmKit failed');
  }
  return {
    requireNativeModule: () => ({
      isMediaMuted: () => mockPhone.isMediaMuted,
      alarmPermission: async () => mockPhone.alarmPermission,
      async scheduleAlarm(json: string) {
        callAlarmKit();
        mockPhone.alarmAt = JSON.parse(json).at;
        mockPhone.notifications.delete(JSON.parse(json).id);
      },
      async cancelPendingAlarm() {
        callAlarmKit();
        if (!mockIsRinging()) mockPhone.alarmAt = null;
      },
      pendingAlarmAt: async () => (mockIsRinging() ? null : mockPhone.alarmAt),
      ringingAlarmAt: async () => (mockIsRinging() ? mockPhone.alarmAt : null),
      async stopRingingAlarm() {
        if (mockIsRinging()) mockPhone.alarmAt = null;
      },
    }),
  };
});

let notifications: Notifications;

beforeEach(() => {
  fakeTheClock();
  mockPhone = createIPhone();
  notifications = createIosNotifications(() => mockPhone.isInFront);
});

afterEach(() => jest.restoreAllMocks());

/** As the app does after each change to the run. */
async function reschedule(alerts: Alert[]) {
  await notifications.cancelAllExcept(alerts);
  await notifications.schedule(alerts);
}

const waitUntil = (time: string) => jest.advanceTimersByTimeAsync(at(time) - Date.now());

/** What the system holds, and would sound even if the app were killed now. */
function pending() {
  const alarms = mockPhone.alarmAt === null ? [] : ['alarm'];
  return [...alarms, ...[...mockPhone.notifications].map(() => 'notification')];
}

test('an alert keeps its fraction of a second', async () => {
  await reschedule([{ ...FINISH, at: at('09:04:59.600') }]);

  expect(mockPhone.notifications.get(FINISH.id)).toBe(299.6);
});

test('an alert that has just fallen due is not scheduled again', async () => {
  await waitUntil('09:05:00.010');

  await reschedule([FINISH]);

  expect(pending()).toEqual([]);
});

test('an ordinary finish is a notification, even where alarms are allowed', async () => {
  await reschedule([FINISH]);

  expect(pending()).toEqual(['notification']);
});

test('delivered notifications can be cleared', async () => {
  mockPhone.hasDeliveredNotifications = true;

  await notifications.dismissDelivered();

  expect(mockPhone.hasDeliveredNotifications).toBe(false);
});

describe('a finish that rings until stopped', () => {
  test('is an alarm from the start, so an app that is killed in front still rings', async () => {
    await reschedule([RINGING_FINISH]);

    await waitUntil('09:04:57');

    expect(pending()).toEqual(['alarm']);
  });

  test('stays an alarm while the app is behind', async () => {
    await reschedule([RINGING_FINISH]);
    mockPhone.isInFront = false;

    await waitUntil('09:04:59.999');

    expect(pending()).toEqual(['alarm']);
  });

  test('is left to an app that is in front two seconds before zero', async () => {
    await reschedule([RINGING_FINISH]);

    await waitUntil('09:04:58');

    expect(pending()).toEqual(['notification']);
  });

  test('is left to an app in front with notifications off too', async () => {
    mockPhone.mayNotify = false;
    await waitUntil('09:04:59');

    await reschedule([RINGING_FINISH]);

    expect(pending()).toEqual([]);
  });

  test('is left to an app that returns in the last second', async () => {
    mockPhone.isInFront = false;
    await reschedule([RINGING_FINISH]);
    await waitUntil('09:04:59');

    mockPhone.isInFront = true;
    await reschedule([RINGING_FINISH]);

    expect(pending()).toEqual(['notification']);
  });

  test('is an alarm again when the app is left in the last second', async () => {
    await reschedule([RINGING_FINISH]);
    await waitUntil('09:04:59');

    mockPhone.isInFront = false;
    await notifications.schedule([RINGING_FINISH]);

    expect(pending()).toEqual(['alarm']);
  });

  test('stays an alarm in front when the media volume is at zero', async () => {
    await reschedule([RINGING_FINISH]);
    mockPhone.isMediaMuted = true;

    await waitUntil('09:04:59.999');

    expect(pending()).toEqual(['alarm']);
  });

  test('leaves nothing behind after a pause at the instant when the app takes over', async () => {
    await reschedule([RINGING_FINISH]);
    jest.advanceTimersByTime(at('09:04:58') - Date.now());

    await reschedule([]);
    await waitUntil('09:04:59');

    expect(pending()).toEqual([]);
  });

  test('is only an alarm when the app is left at the instant when it takes over', async () => {
    await reschedule([RINGING_FINISH]);
    jest.advanceTimersByTime(at('09:04:58') - Date.now());

    mockPhone.isInFront = false;
    await notifications.schedule([RINGING_FINISH]);
    await waitUntil('09:04:59');

    expect(pending()).toEqual(['alarm']);
  });

  test('gets no late notification when AlarmKit throws only after zero', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    mockPhone.isInFront = false;
    mockPhone.isAlarmKitBroken = true;

    const scheduling = notifications.schedule([RINGING_FINISH]);
    jest.setSystemTime(at('09:05:00.050'));
    await scheduling;

    expect(pending()).toEqual([]);
  });

  test.each(['unavailable', 'askable', 'denied'])(
    'is a notification where alarms are %s',
    async (permission) => {
      mockPhone.alarmPermission = permission;

      await reschedule([RINGING_FINISH]);

      expect(pending()).toEqual(['notification']);
    },
  );

  test('is a notification when AlarmKit throws', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    mockPhone.isAlarmKitBroken = true;

    await reschedule([RINGING_FINISH]);

    expect(pending()).toEqual(['notification']);
  });

  test('becomes a notification when the setting is switched off mid-run', async () => {
    await reschedule([RINGING_FINISH]);

    await notifications.schedule([FINISH]);

    expect(pending()).toEqual(['notification']);
  });

  test('stays when more alerts are added at a phase change', async () => {
    await reschedule([RINGING_FINISH]);

    await notifications.schedule([{ ...FINISH, id: 'phase', at: at('09:04:00') }]);

    expect(pending()).toEqual(['alarm', 'notification']);
  });

  test('leaves nothing behind after a pause or a reset', async () => {
    await reschedule([RINGING_FINISH]);

    await reschedule([]);
    await waitUntil('09:04:59');

    expect(pending()).toEqual([]);
  });

  test('moves to the finish of a run that replaces it', async () => {
    await reschedule([RINGING_FINISH]);

    await reschedule([{ ...RINGING_FINISH, id: 'later', at: at('09:10:00') }]);
    await waitUntil('09:06:00');

    expect(mockPhone.alarmAt).toBe(at('09:10:00'));
  });
});

test('an alarm that is late counts as pending, so the app knows that it was not heard', async () => {
  mockPhone.isInFront = false;
  mockPhone.alarmLatenessMs = 20_000;
  await reschedule([RINGING_FINISH]);

  await waitUntil('09:05:10');

  expect(await notifications.pendingIds()).toEqual([FINISH.id]);
});

describe('a ringing alarm', () => {
  beforeEach(async () => {
    mockPhone.isInFront = false;
    await reschedule([RINGING_FINISH]);
    await waitUntil('09:05:10');
  });

  test('counts as delivered', async () => {
    expect(await notifications.deliveredIds()).toEqual([FINISH.id]);
  });

  test('is stopped with the delivered notifications', async () => {
    await notifications.dismissDelivered();

    expect(mockIsRinging()).toBe(false);
  });
});
