import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Routine } from '@/core/routine';
import type { TimerDraft } from '@/core/saved-timer';
import { DOUBLE_TAP_MS } from '@/ui/double-tap';

import { chooseMode, type OpenApp, openApp, perform, press, wait } from './drive-app';
import { tabata } from './timers';
import { createPhone, type Phone } from '../stand-ins/phone';

/** Work for 20 s and Rest for 10 s, 8 rounds with no gaps, unless changed. */
export function intervals(name: string, change: Partial<Routine> = {}): TimerDraft {
  return { name, routine: tabata(change).routine };
}

/** A phone on which these were saved earlier, with the ids `timer-0`, `timer-1` and so on. */
export function phoneWith(timers: object[]): Phone {
  const phone = createPhone();
  const createdAt = '2027-01-01T00:00:00.000Z';
  const rows = timers.map((timer, index) => {
    const id = `timer-${index}`;
    return [id, { json: JSON.stringify({ ...timer, id, createdAt, updatedAt: createdAt }) }];
  });
  phone.disk.setItem('timers', JSON.stringify(Object.fromEntries(rows)));
  return phone;
}

export async function openMyTimers(timers: object[] = []): Promise<OpenApp> {
  const opened = await openApp(phoneWith(timers));
  await chooseMode('My timers');
  return opened;
}

/** Goes straight to the editor of a saved timer, or of a new one, which is quicker than by taps. */
export async function openEditor(timer?: TimerDraft): Promise<OpenApp> {
  const opened = await openApp(phoneWith(timer ? [timer] : []));
  await perform(() => router.navigate(timer ? '/editor?id=timer-0' : '/editor'));
  await pause();
  return opened;
}

export async function pressTimerAction(timerName: string, action: string | RegExp): Promise<void> {
  await press(`Show actions for ${timerName}`);
  await pressAndPause(action);
}

/** Waits as a person does between two separate taps, so that the second is not ignored. */
export function pause(): Promise<void> {
  return wait(DOUBLE_TAP_MS);
}

export async function pressAndPause(name: string | RegExp): Promise<void> {
  await press(name);
  await pause();
}

/** The second tap of a double tap. Jest lays nothing out, so this looks for a cover itself. */
export async function pressUnlessCovered(name: string | RegExp): Promise<void> {
  if (!screen.queryByTestId('tap-guard')) await press(name);
}

/** Presses the Delete that a swipe uncovers behind the row at that place, counted from 1. */
export async function pressDeleteBehindRow(place: number): Promise<void> {
  const button = screen.getAllByText('Delete', { includeHiddenElements: true })[place - 1]?.parent;
  await perform(() => button?.props.onClick({ nativeEvent: {} }));
}
