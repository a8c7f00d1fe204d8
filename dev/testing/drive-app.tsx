import path from 'node:path';

import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { requireContext } from 'expo-router/internal/testing';
import type { ComponentType, ReactNode } from 'react';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { Root } from '@/root';
import { type App, launchApp } from '@/state/app';
import { DOUBLE_TAP_MS } from '@/state/tap-guard';

import { POMODORO } from './timers';
import { createPhone, type Phone } from '../stand-ins/phone';
import { createStandIns } from '../stand-ins/services';

// Drives the whole rendered app as a person would. Jest's clock starts each test at 09:00:00 UTC.

export const routes = requireContext(path.join(__dirname, '../../src/app'));

export interface OpenApp {
  app: App;
  phone: Phone;
  /** Ends the app with no warning. The phone keeps what was saved. */
  kill(): Promise<void>;
}

export async function openApp(
  phone = createPhone(),
  wrapper?: ComponentType<{ children: ReactNode }>,
): Promise<OpenApp> {
  const standIns = createStandIns(phone);
  const launch = launchApp(standIns.services);
  const app = await launch;
  await render(<Root launch={launch} routes={routes} />, { wrapper });
  await wait(0);

  async function kill(): Promise<void> {
    standIns.kill();
    await screen.unmount();
  }
  return { app, phone, kill };
}

/** Lets time pass. */
export async function wait(ms: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

/** Lets time pass with the app in front, but renders only its last second. */
export async function skipAhead(ms: number): Promise<void> {
  jest.setSystemTime(Date.now() + ms - 1000);
  await wait(1000);
}

/** Does something to the app or the phone, and lets all that follows from it happen. */
export async function perform(action: () => unknown): Promise<void> {
  await act(async () => void action());
  await wait(0);
}

export async function press(name: string | RegExp): Promise<void> {
  await waitOutDoubleTap();
  await pressAtOnce(name);
}

/** A press that follows the last one at once. */
export async function pressAtOnce(name: string | RegExp): Promise<void> {
  await fireEvent.press(screen.getByRole('button', { name }));
  await wait(0);
}

/** Picks a radio button, from the group with that test id if several have its name. */
export async function pick(name: string, groupId?: string): Promise<void> {
  const group = groupId ? within(screen.getByTestId(groupId)) : screen;
  await fireEvent.press(group.getByRole('radio', { name }));
  await wait(0);
}

export async function setSwitch(name: string, isOn: boolean): Promise<void> {
  await fireEvent(screen.getByRole('switch', { name }), 'valueChange', isOn);
  await wait(0);
}

/** Two taps, with no redraw between them. */
export async function doubleTap(name: string): Promise<void> {
  await waitOutDoubleTap();
  const { onClick } = screen.getByRole('button', { name }).props;
  await perform(() => {
    onClick({ nativeEvent: {} });
    onClick({ nativeEvent: {} });
  });
}

/** Replaces a field's text, and stays in the field. */
export async function type(label: string, text: string): Promise<void> {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await wait(0);
}

export async function chooseScreenReaderAction(
  element: ReturnType<typeof screen.getByLabelText>,
  actionName: string,
): Promise<void> {
  await fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await wait(0);
}

/** The timer screen's face. Its name is what a screen reader says. */
export function face(): ReturnType<typeof screen.getByTestId> {
  return screen.getByTestId('timer');
}

/** Whether the tap guard's cover is up. Jest lays nothing out, so the cover stops no press here. */
export function isScreenCovered(): boolean {
  return screen.queryAllByTestId('screen-cover').length > 0;
}

/** A person's next tap comes later than the second tap of a double tap would. */
async function waitOutDoubleTap(): Promise<void> {
  if (isScreenCovered()) await wait(DOUBLE_TAP_MS);
}

/** A tap that follows the last one at once. */
export async function tapFaceAtOnce(): Promise<void> {
  await perform(() => fireGestureHandler(getByGestureTestId('tap')));
}

export async function tapFace(): Promise<void> {
  await waitOutDoubleTap();
  await tapFaceAtOnce();
}

export async function holdFace(): Promise<void> {
  await waitOutDoubleTap();
  await perform(() => fireGestureHandler(getByGestureTestId('hold')));
}

export async function chooseMode(name: string | RegExp): Promise<void> {
  await holdFace();
  await press(name);
}

export async function startPomodoro(phone = createPhone()): Promise<OpenApp> {
  const opened = await openApp(phone);
  await perform(() => opened.app.run.load(POMODORO));
  await tapFace();
  return opened;
}
