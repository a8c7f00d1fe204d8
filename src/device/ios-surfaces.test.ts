import { EventEmitter } from 'node:events';

import { STOPWATCH } from '@/core/modes';

import { createIosSurfaces } from './ios-surfaces';
import { snapshotOf } from '../../dev/testing/snapshots';

const LINK = 'dotmatrixtimer://start?mode=pomodoro';
const QUESTION = { request: { content: { data: { questionLink: LINK } } } };
const ALERT = { request: { content: { data: {} } } };

let mockPhone: { events: EventEmitter; opened: string[]; stored?: string; lastTap?: object };

jest.mock('expo', () => ({
  requireNativeModule: () => ({
    storedSnapshot: () => mockPhone.stored ?? null,
    show: async (plan: string) => (mockPhone.stored = JSON.parse(plan).stored.snapshot),
  }),
}));
jest.mock('expo-notifications', () => ({
  addNotificationReceivedListener: (listener: () => void) =>
    mockPhone.events.on('arrival', listener),
  addNotificationResponseReceivedListener: (listener: () => void) =>
    mockPhone.events.on('tap', listener),
  getLastNotificationResponse: () => mockPhone.lastTap ?? null,
  clearLastNotificationResponse: () => delete mockPhone.lastTap,
}));
jest.mock('expo-linking', () => ({
  openURL: async (url: string) => mockPhone.opened.push(url),
}));

beforeEach(() => {
  mockPhone = { events: new EventEmitter(), opened: [] };
});

function tap(notification: object) {
  mockPhone.lastTap = { notification };
  mockPhone.events.emit('tap', mockPhone.lastTap);
}

test('there is no run to read before one has been shown', () => {
  expect(createIosSurfaces().readRun()).toBeUndefined();
});

test('the run that was shown is read back with its stamp', async () => {
  const surfaces = createIosSurfaces();

  await surfaces.show({ ...snapshotOf(STOPWATCH), changedAt: 42 });

  expect(surfaces.readRun()).toEqual({ run: STOPWATCH, changedAt: 42 });
});

test('a tap on a control’s question opens it in the app', () => {
  createIosSurfaces().followQuestions?.();

  tap(QUESTION);

  expect(mockPhone.opened).toEqual([LINK]);
});

test('a tap that launched the app opens the question once, though its event comes too', () => {
  tap(QUESTION);

  createIosSurfaces().followQuestions?.();
  mockPhone.events.emit('tap', { notification: QUESTION });

  expect(mockPhone.opened).toEqual([LINK]);
});

test('a tap that launched the app waits until there are screens to ask on', () => {
  tap(QUESTION);

  createIosSurfaces();

  expect(mockPhone.opened).toEqual([]);
});

test('with the app in front, the question opens without a tap', () => {
  createIosSurfaces().followQuestions?.();

  mockPhone.events.emit('arrival', QUESTION);

  expect(mockPhone.opened).toEqual([LINK]);
});

test('a tap on a timer’s alert opens no link', () => {
  createIosSurfaces().followQuestions?.();

  tap(ALERT);

  expect(mockPhone.opened).toEqual([]);
});
