import { timerLayout } from '@/screens/timer/timer-layout';

// What the timer screen leaves for the face on a 393 × 852 pt phone, with its safe areas.

const DEFAULTS = { fontScale: 1, hasMainButton: false };

export const PORTRAIT = timerLayout({
  ...DEFAULTS,
  width: 393,
  height: 852,
  insets: { top: 59, right: 0, bottom: 34, left: 0 },
  isSideways: false,
}).face;

export const LANDSCAPE = timerLayout({
  ...DEFAULTS,
  width: 852,
  height: 393,
  insets: { top: 0, right: 59, bottom: 21, left: 59 },
  isSideways: true,
}).face;
