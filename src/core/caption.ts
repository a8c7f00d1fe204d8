import { type EpochMs, formatTime, HOUR_MS, SECOND_MS } from './time';

// What the captions of the app and of the viewer have in common. Each has its own words.

/** Leaves out the parts that are empty. */
export function joinCaption(parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** `4:37` or `1:05:00`. It rounds up, as a countdown does. */
export function formatDuration(ms: number): string {
  return formatTime(Math.ceil(ms / SECOND_MS)).replace(/^0/, '');
}

/** Without these marks, a name in Arabic or Hebrew would swap places with the number after it. */
export function isolateName(name: string): string {
  return /[\u0590-\u08FF]/.test(name) ? `\u2068${name}\u2069` : name;
}

/** After half a day, the time of day alone no longer says when a timer ended. */
export function needsDate(finishedAt: EpochMs, now: EpochMs): boolean {
  return now - finishedAt >= 12 * HOUR_MS;
}
