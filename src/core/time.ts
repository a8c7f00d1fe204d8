/** An instant: milliseconds since 1970 UTC, so no time zone or daylight saving touches it. */
export type EpochMs = number;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface TimeParts {
  hours: number;
  minutes: number;
  seconds: number;
}

export function timeParts(totalSeconds: number): TimeParts {
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

/** `MM:SS`, or `H:MM:SS` from one hour on. */
export function formatTime(totalSeconds: number): string {
  const { hours, minutes, seconds } = timeParts(totalSeconds);
  const underAnHour = `${twoDigits(minutes)}:${twoDigits(seconds)}`;
  return hours > 0 ? `${hours}:${underAnHour}` : underAnHour;
}

function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
