import type { Run } from '@/core/run-schema';
import type { SavedTimer } from '@/core/saved-timer';
import type { Services } from '@/services/services';
import { type App, launchApp } from '@/state/app';

import { createPhone, type Phone } from '../stand-ins/phone';
import { createStandIns } from '../stand-ins/services';
import { readRows } from '../stand-ins/storage';

// The app without its screens, for quick tests under Jest's fake timers.

export interface LaunchedApp {
  app: App;
  phone: Phone;
  /** Ends the app with no warning. The phone keeps what was saved. */
  kill(): void;
}

export async function launch(
  phone = createPhone(),
  realServices: Partial<Services> = {},
): Promise<LaunchedApp> {
  const { services, kill } = createStandIns(phone);
  const app = await launchApp({ ...services, ...realServices });
  await pass(0);
  return { app, phone, kill };
}

export async function launchAndStart(timer: Run, phone = createPhone()): Promise<LaunchedApp> {
  const launched = await launch(phone);
  launched.app.run.load(timer);
  launched.app.run.toggle();
  await pass(0);
  return launched;
}

export function pass(ms: number): Promise<void> {
  return jest.advanceTimersByTimeAsync(ms);
}

export async function leaveFor(phone: Phone, ms: number): Promise<void> {
  phone.isInFront.set(false);
  await pass(ms);
  phone.isInFront.set(true);
  await pass(0);
}

/** The timers on the phone's disk, in the order in which they were first saved. */
export function storedTimers(phone: Phone): SavedTimer[] {
  return Object.values(readRows(phone.disk, 'timers')).map((json) => JSON.parse(json));
}
