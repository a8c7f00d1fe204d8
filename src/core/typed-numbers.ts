/** What is typed in the two fields of a duration. */
export interface TypedDuration {
  minutes: string;
  seconds: string;
}

/** Full-width, Arabic and Persian digits. In each, a code point's last hex digit is its value. */
const OTHER_DIGITS = /[\uFF10-\uFF19\u0660-\u0669\u06F0-\u06F9]/g;
const COLON = /[:：]/;

/** A whole number as a person types or pastes it. NaN for anything else. */
export function readWholeNumber(text: string): number {
  const digits = text.trim().replace(OTHER_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/**
 * The seconds that the two fields mean, or NaN. An empty field counts as zero, and a whole time
 * such as `1:30`, in either field, stands for both.
 */
export function readDuration({ minutes, seconds }: TypedDuration): number {
  const wholeTime = [minutes, seconds].find((text) => COLON.test(text));
  const parts = wholeTime?.split(COLON) ?? [minutes, seconds];
  if (parts.length > 3) return NaN;
  return parts.reduce((total, part) => total * 60 + readWholeNumber(part.trim() || '0'), 0);
}

/** Two digits in each field. For NaN, both are empty. */
export function writeDuration(durationSec: number): TypedDuration {
  if (!Number.isSafeInteger(durationSec)) return { minutes: '', seconds: '' };
  return {
    minutes: String(Math.floor(durationSec / 60)).padStart(2, '0'),
    seconds: String(durationSec % 60).padStart(2, '0'),
  };
}

/** A whole time in the other field would overrule this one, so it is first split over the two. */
export function typeInField(
  typed: TypedDuration,
  field: keyof TypedDuration,
  text: string,
): TypedDuration {
  const otherText = field === 'minutes' ? typed.seconds : typed.minutes;
  const before = COLON.test(otherText) ? writeDuration(readDuration(typed)) : typed;
  return { ...before, [field]: text };
}
