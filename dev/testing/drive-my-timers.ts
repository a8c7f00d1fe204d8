import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Routine } from '@/core/routine';
import type { TimerDefinition } from '@/core/saved-timer';

import { type OpenApp, openApp, perform, press } from './drive-app';
import { tabata } from './timers';
import { createPhone, type Phone } from '../stand-ins/phone';
import { writeRows } from '../stand-ins/storage';

/** Work for 20 s and Rest for 10 s, 8 rounds with no gaps, unless changed. */
export function intervals(name: string, change: Partial<Routine> = {}): TimerDefinition {
  return { name, routine: tabata(change).routine };
}

/** A phone on which these were saved earlier, with the ids `timer-0`, `timer-1` and so on. */
export function phoneWith(timers: object[]): Phone {
  const phone = createPhone();
  const createdAt = '2027-01-01T00:00:00.000Z';
  const rows = timers.map((timer, index) => {
    const id = `timer-${index}`;
    return [id, JSON.stringify({ ...timer, id, createdAt, updatedAt: createdAt })];
  });
  writeRows(phone.disk, 'timers', Object.fromEntries(rows));
  return phone;
}

export function goToMyTimers(): Promise<void> {
  return perform(() => router.navigate('/modes/timers'));
}

export async function openMyTimers(timers: object[] = []): Promise<OpenApp> {
  const opened = await openApp(phoneWith(timers));
  await goToMyTimers();
  return opened;
}

/** Goes straight to the editor of a saved timer, or of a new one, which is quicker than by taps. */
export async function openEditor(timer?: TimerDefinition): Promise<OpenApp> {
  const opened = await openApp(phoneWith(timer ? [timer] : []));
  await perform(() => router.navigate(timer ? '/editor?id=timer-0' : '/editor'));
  return opened;
}

export async function pressTimerAction(timerName: string, action: string | RegExp): Promise<void> {
  await press(`Show actions for ${timerName}`);
  await press(action);
}

/** Presses the Delete that a swipe uncovers behind the row at that place, counted from 1. */
export async function pressDeleteBehindRow(place: number): Promise<void> {
  const button = screen.getAllByText('Delete', { includeHiddenElements: true })[place - 1]?.parent;
  await perform(() => button?.props.onClick({ nativeEvent: {} }));
}
