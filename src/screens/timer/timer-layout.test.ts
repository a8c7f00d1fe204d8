import { type Rect, timerLayout } from './timer-layout';

const insets = { top: 0, right: 0, bottom: 0, left: 0 };

function overlap(a: Rect, b: Rect) {
  const across = a.left < b.left + b.width && b.left < a.left + a.width;
  return across && a.top < b.top + b.height && b.top < a.top + a.height;
}

describe.each([
  { width: 320, height: 568, isSideways: false, fontScale: 2 },
  { width: 393, height: 852, isSideways: false, fontScale: 1 },
  { width: 568, height: 320, isSideways: true, fontScale: 2 },
  { width: 852, height: 393, isSideways: true, fontScale: 1 },
  { width: 1180, height: 820, isSideways: false, fontScale: 1 },
])('on a screen of $width × $height', (screen) => {
  const layout = timerLayout({ ...screen, insets, hasMainButton: true });
  const { gestures, face, caption, menu, runButtons, undo } = layout;

  test('no tap in a row of buttons reaches the face', () => {
    expect([menu, runButtons].filter((row) => overlap(row, gestures))).toEqual([]);
  });

  test('the caption has a place of its own', () => {
    expect([face, menu, runButtons].filter((part) => overlap(part, caption))).toEqual([]);
  });

  test('Undo covers neither the face nor the buttons that it undoes', () => {
    expect([gestures, runButtons].filter((part) => overlap(part, undo))).toEqual([]);
  });

  test('each of five buttons is large enough for a thumb', () => {
    expect(Math.min(runButtons.width / 5, runButtons.height)).toBeGreaterThanOrEqual(44);
  });
});
