import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { WritableAtom } from 'nanostores';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/core/time';

import { clockOffsetMs } from './clock-offset';
import { byId } from './elements';

const SECONDS = { unit: 'second', lengthMs: SECOND_MS };
const LARGER_UNITS = [
  { unit: 'day', lengthMs: DAY_MS },
  { unit: 'hour', lengthMs: HOUR_MS },
  { unit: 'minute', lengthMs: MINUTE_MS },
];

/** Says so when this device's clock is out, with a button that corrects the page for it. */
export async function checkClock($clockOffsetMs: WritableAtom<number>, i18n: I18n): Promise<void> {
  const sentAt = Date.now();
  // With no answer there is nothing to compare, and the device's clock stands.
  const answer = await fetch('/healthz', { cache: 'no-store' }).catch(console.warn);
  const offsetMs = answer && clockOffsetMs(answer.headers.get('Date'), sentAt, Date.now());
  if (!offsetMs) return;

  const amount = amountInWords(Math.abs(offsetMs), i18n.locale);
  const warning =
    offsetMs > 0
      ? msg`This device’s clock is ${amount} slow.`
      : msg`This device’s clock is ${amount} fast.`;

  const line = byId('clock');
  const button = document.createElement('button');
  button.textContent = i18n._(msg`Correct the timer`);
  button.addEventListener('click', () => {
    $clockOffsetMs.set(offsetMs);
    line.replaceChildren();
  });
  line.append(i18n._(warning), button);
}

function amountInWords(amountMs: number, locale: string): string {
  const { unit, lengthMs } = LARGER_UNITS.find((one) => amountMs >= 2 * one.lengthMs) ?? SECONDS;
  const count = Math.round(amountMs / lengthMs);
  return count.toLocaleString(locale, { style: 'unit', unit, unitDisplay: 'long' });
}
