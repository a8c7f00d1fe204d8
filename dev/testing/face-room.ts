import { timerLayout } from '@/screens/timer/timer-layout';

// What the timer screen leaves for the face on a 393 × 852 pt phone, with its safe areas.

export const PORTRAIT = timerLayout(
  { width: 393, height: 852 },
  { top: 59, right: 0, bottom: 34, left: 0 },
).face;

export const LANDSCAPE = timerLayout(
  { width: 852, height: 393 },
  { top: 0, right: 59, bottom: 21, left: 59 },
).face;
