import { type EpochMs, formatTime, HOUR_MS, SECOND_MS } from './time';

// What the captions of the app and of the viewer have in common. Each has its own words.

const SEPARATOR = ' · ';
/** A longer part might not fit on one line. */
const MAX_UNBROKEN_LENGTH = 24;

/** Leaves out the parts that are empty. */
export function joinCaption(parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(SEPARATOR);
}

/** Keeps each short part on one line, so that "Ends at" is never parted from its time. */
export function wrapBetweenParts(caption: string): string {
  return caption
    .split(SEPARATOR)
    .map((part) => (part.length > MAX_UNBROKEN_LENGTH ? part : part.replaceAll(' ', '\u00A0')))
    .join('\u00A0· ');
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
